import DateTimePicker from '@react-native-community/datetimepicker';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { EMPTY_FILTER } from '../../../domain/filtering';
import { dateServices } from '../../../src/device/phone/dates';
import { DEFAULT_VIEW } from '../../../src/features/browser/viewPrefs';
import { renderBrowser } from './renderBrowser';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

function renderCollection(filter = {}) {
  return renderBrowser(['Take 1', 'Take 2'], {
    permissions: ['view', 'organize'],
    deviceServices: dateServices,
    params: { collectionId: 'selects' },
    valuesByName: {
      'Take 1': {
        createdAt: new Date(2027, 0, 9, 23, 59).toISOString(),
        custom: { shot: 'wide' },
      },
      'Take 2': { createdAt: new Date(2027, 0, 10).toISOString() },
    },
    fields: [
      {
        id: 'shot',
        name: 'Shot',
        type: 'select',
        options: ['Wide'],
        optionIds: ['wide'],
      },
    ],
    collections: [
      {
        id: 'selects',
        projectId: 'project',
        name: 'Selects',
        folderId: 'root',
        filter: { ...EMPTY_FILTER, includeSubfolders: true, ...filter },
        view: DEFAULT_VIEW,
      },
    ],
  });
}

test("a day from the phone's date picker ends Date added at that day's midnight", async () => {
  await renderCollection();
  await pressButton(/^Filter/);
  await pressButton(/^Date added/);
  await pressButton(/^To/);
  const picker = within(
    screen
      .UNSAFE_getAllByType(dateServices.DatePicker)
      .find(({ props }) => props.visible),
  );
  const wheel = await waitFor(() => picker.UNSAFE_getByType(DateTimePicker));
  fireEvent(wheel, 'change', { type: 'set' }, new Date(2027, 0, 9, 12));
  fireEvent.press(picker.getByText('Done'));
  expect(await screen.findByText('Show 1 asset')).toBeOnTheScreen();
});

test('removing a deleted option reaches the team only on Save', async () => {
  const api = await renderCollection({
    custom: { shot: { type: 'anyOf', ids: ['wide', 'deleted'] } },
  });
  const request = jest.spyOn(api, 'request');
  await pressButton(/uses a deleted field or option/);
  expect(request).not.toHaveBeenCalled();

  await pressButton('Save changes for the team');
  await screen.findByText('Saved "Selects" for the team');
  const [, , , { body }] = request.mock.calls[0];
  expect(body.filter.custom.shot.ids).toEqual(['wide']);
});

test('Select all takes the assets of subfolders', async () => {
  await renderCollection();
  await pressButton('More');
  await pressButton('Select');
  await pressButton('Select all');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});
