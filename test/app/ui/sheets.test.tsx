import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { itemNameSchema } from '../../../domain/names';
import { RequestError } from '../../../src/shared/api/requestError';
import { ConfirmSheet } from '../../../src/shared/ui/ConfirmSheet';
import { MenuSheet } from '../../../src/shared/ui/MenuSheet';
import { PromptSheet } from '../../../src/shared/ui/PromptSheet';
import { Sheet } from '../../../src/shared/ui/Sheet';
import { renderInShell } from '../support/renderInShell';

beforeEach(() => jest.useFakeTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function finishClosingSheet() {
  await advanceTime(200);
  await advanceTime(500);
}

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

test('a request that fails after its sheet was dismissed shows a toast', async () => {
  const error = new RequestError(503, 'busy', 'The server is busy.');
  function Confirmation() {
    const [visible, setVisible] = useState(true);
    return (
      <ConfirmSheet
        visible={visible}
        title="Archive Spot A?"
        message="It becomes read-only."
        confirmLabel="Archive"
        onConfirm={() =>
          new Promise((_resolve, reject) => setTimeout(reject, 2000, error))
        }
        onClose={() => setVisible(false)}
      />
    );
  }
  await renderInShell(<Confirmation />);
  fireEvent.press(screen.getByRole('button', { name: 'Archive' }));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await finishClosingSheet();
  await advanceTime(2000);
  expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
});

test('a sheet waits until an open sibling is gone', async () => {
  const renderSheets = isFirstVisible => (
    <>
      <Sheet visible={isFirstVisible} title="First" />
      <Sheet visible title="Second" />
    </>
  );
  await renderInShell(renderSheets(true));
  expect(screen.queryByText('Second')).toBeNull();

  screen.rerender(renderSheets(false));
  await finishClosingSheet();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet that unmounts while open does not block the next', async () => {
  await renderInShell(<Sheet key="first" visible title="First" />);
  screen.rerender(<Sheet key="second" visible title="Second" />);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet inside a sheet opens over it', async () => {
  await renderInShell(
    <Sheet visible title="Outer">
      <Sheet visible title="Inner" />
    </Sheet>,
  );
  expect(screen.getByText('Inner')).toBeOnTheScreen();
});
