import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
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
// React Native's mock of View lacks this method of the real one.
View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});

const getFirstTile = () => screen.getByRole('button', { name: 'Take 1' });

function emitPointerEvent(name: string, values: object) {
  fireEvent(getFirstTile(), name, {
    nativeEvent: { pointerType: 'mouse', clientX: 30, clientY: 30, ...values },
  });
}

test('a click with Cmd selects a tile', async () => {
  await renderBrowser(['Take 1', 'Take 2']);
  emitPointerEvent('pointerDown', { button: 0, metaKey: true });
  fireEvent.press(getFirstTile());
  expect(screen.getByRole('checkbox', { name: 'Take 1' })).toBeChecked();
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
