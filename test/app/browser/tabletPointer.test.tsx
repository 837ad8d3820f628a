import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { renderBrowser } from './renderBrowser';

const SCRUB_SHEET = {
  key: 'media/scrub.jpg',
  tileWidth: 160,
  tileHeight: 90,
  columnCount: 10,
  rowCount: 1,
  tileCount: 10,
  intervalMs: 1000,
};
// In FlashList's mock, the list is 400 points wide and each row 100 high.
const LAST_COLUMN_X = 370;
const SECOND_ROW_Y = 130;
// React Native's mock of View lacks this method of the real one.
View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});

const getFirstTile = () => screen.getByRole('button', { name: 'Take 1' });

function emitPointerEvent(name: string, values: object, tile = getFirstTile()) {
  fireEvent(tile, name, {
    nativeEvent: { pointerType: 'mouse', clientX: 30, clientY: 30, ...values },
  });
}

test('a click with Cmd selects a tile', async () => {
  await renderBrowser(['Take 1', 'Take 2']);
  emitPointerEvent('pointerDown', { button: 0, metaKey: true });
  fireEvent.press(getFirstTile());
  expect(screen.getByRole('checkbox', { name: 'Take 1' })).toBeChecked();
});

test('a click with Shift selects the range from the last click', async () => {
  await renderBrowser(['Take 1', 'Take 2', 'Take 3']);
  emitPointerEvent('pointerDown', { button: 0, metaKey: true });
  fireEvent.press(getFirstTile());
  const lastTile = screen.getByRole('checkbox', { name: 'Take 3' });
  emitPointerEvent(
    'pointerDown',
    { button: 0, shiftKey: true, clientX: LAST_COLUMN_X },
    lastTile,
  );
  fireEvent.press(lastTile);
  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('a mouse drag onto a folder moves the asset', async () => {
  const api = await renderBrowser(['Take 1'], {
    permissions: ['view', 'organize'],
    params: { folderId: 'root' },
    valuesByName: { 'Take 1': { folderId: 'root' } },
  });
  api.checkProtocol = async () => {};
  api.request = jest.fn(() => new Promise(() => {}));
  emitPointerEvent('pointerMove', { buttons: 0 });
  const origin = { pointerType: PointerType.MOUSE, x: 30, y: SECOND_ROW_Y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-move'), [
      { ...origin, state: State.BEGAN },
      { ...origin, state: State.ACTIVE, y: 30 },
      { ...origin, state: State.END, y: 30 },
    ]),
  );
  expect(api.request.mock.calls.map(([, path]) => path)).toContainEqual(
    expect.stringContaining('/move'),
  );
});

test('a right click opens the menu, and its release does nothing', async () => {
  await renderBrowser(['Take 1', 'Take 2']);
  const tile = getFirstTile();
  emitPointerEvent('pointerDown', { button: 2, ctrlKey: true });
  fireEvent.press(tile);
  expect(
    await screen.findByRole('heading', { name: 'Take 1' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('a hovering pointer skims only its own tile', async () => {
  const values = { scrubSheet: SCRUB_SHEET };
  await renderBrowser(['Take 1', 'Take 2'], {
    valuesByName: { 'Take 1': values, 'Take 2': values },
  });
  emitPointerEvent('pointerMove', { buttons: 0 });
  expect(screen.getAllByTestId('skim-frame')).toHaveLength(1);
});
