import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { BackHandler, Modal, Platform, RefreshControl } from 'react-native';
import { renderBrowser } from './renderBrowser';

afterEach(() => jest.restoreAllMocks());

test('pulling the list fetches new assets', async () => {
  const assetNames = ['Take 1'];
  await renderBrowser(assetNames);
  assetNames.push('Take 2');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(
    await screen.findByRole('button', { name: 'Take 2' }),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('rows below the viewport are drawn once the Filter sheet closes', async () => {
  await renderBrowser(range(1, 37).map(number => `Take ${number}`));
  const countTiles = () =>
    screen.getAllByTestId('asset-tile', { includeHiddenElements: true }).length;
  await waitFor(() => expect(countTiles()).toBe(36));

  fireEvent.press(screen.getByText('Filter'));
  fireEvent.changeText(
    await screen.findByLabelText('Words in the name'),
    'Take',
  );
  await waitFor(() => expect(countTiles()).toBeLessThan(36));

  fireEvent.press(screen.getByText(/^Show 36/));
  await waitFor(() => expect(countTiles()).toBe(36));
});

test("Android's Back closes a sheet, then leaves multi-select, then goes up", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  // Android sends Back to an open modal, and otherwise to the listeners, newest first.
  const pressBack = () =>
    act(async () => {
      const modal = screen.UNSAFE_queryByType(Modal);
      if (modal) {
        modal.props.onRequestClose();
      } else {
        [...listeners].reverse().some(listener => listener());
      }
    });

  await renderBrowser(['Take 1']);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Select' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Take 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'Status' }));
  await screen.findByRole('radio', { name: 'Approved' });

  await pressBack();
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
  await pressBack();
  expect(
    screen.getByRole('heading', { name: 'Alpine spot' }),
  ).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
