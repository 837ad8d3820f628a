import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { dateServices } from '../../../src/device/phone/dates';
import { renderInShell } from '../support/renderInShell';

beforeEach(() => jest.useFakeTimers());

async function openPicker(value) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderInShell(
    <dateServices.DatePicker visible title="Due" value={value} {...handlers} />,
  );
  return handlers;
}

test('the picker opens on the local day of the value', async () => {
  await openPicker('2027-03-01');
  expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(
    new Date(2027, 2, 1),
  );
});

test('a picked instant becomes its local date', async () => {
  const { onSelect } = await openPicker(null);
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'change',
    { type: 'set' },
    new Date(2027, 11, 31, 23, 59),
  );
  fireEvent.press(screen.getByText('Done'));
  expect(onSelect).toHaveBeenCalledWith('2027-12-31');
});

test('cancelling closes the picker without a date', async () => {
  const { onSelect, onClose } = await openPicker('2027-03-01');
  fireEvent.press(screen.getByText('Cancel'));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
