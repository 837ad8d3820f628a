import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { itemNameSchema } from '../../../domain/names';
import { RequestError } from '../../../src/shared/api/requestError';
import { MenuSheet } from '../../../src/shared/ui/MenuSheet';
import { PromptSheet } from '../../../src/shared/ui/PromptSheet';
import { renderInShell } from '../support/renderInShell';

beforeEach(() => jest.useFakeTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function submitName(text, onSubmit) {
  await renderInShell(
    <PromptSheet
      visible
      title="Rename"
      label="Name"
      submitLabel="Save"
      schema={itemNameSchema}
      onSubmit={onSubmit}
      onClose={jest.fn()}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(0);
}

test('a prompt shows a validation error inline and does not submit', async () => {
  const onSubmit = jest.fn();
  await submitName('a/b', onSubmit);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Names can\'t contain "/".',
  );
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a prompt keeps the typed text when the server refuses it', async () => {
  await submitName('Selects', () =>
    Promise.reject(
      new RequestError(409, 'name_conflict', 'That name is taken.'),
    ),
  );
  expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Selects');
});

test('a menu action runs only after its modal is dismissed', async () => {
  const onSelect = jest.fn();
  function Menu() {
    const [visible, setVisible] = useState(true);
    return (
      <MenuSheet
        visible={visible}
        title="Add"
        items={[{ label: 'Camera', onSelect }]}
        onClose={() => setVisible(false)}
      />
    );
  }
  await renderInShell(<Menu />);
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  await advanceTime(200);
  expect(onSelect).not.toHaveBeenCalled();
  await advanceTime(500);
  expect(onSelect).toHaveBeenCalledTimes(1);
});
