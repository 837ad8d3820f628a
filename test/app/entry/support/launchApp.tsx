import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Dimensions, Linking, NativeModules } from 'react-native';
import { installNativeModules } from './installNativeModules';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

let Root;

/** Runs index.js, and keeps the component that it registers. */
export function loadEntry() {
  installNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [name, getRoot] = registerComponent.mock.lastCall;
  expect(name).toBe('Circletake');
  Root = getRoot();
}

/** A cold start, with `account` in the keychain, from a tap on `link`. */
export async function launchApp({ account, link, size = PHONE }) {
  NativeModules.RNAsyncStorage.databases.clear();
  if (account) {
    await require('../../../../src/device/phone/keychainTokenStore')
      .createKeychainTokenStore()
      .writeTokens(JSON.stringify(account));
  }
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  Linking.getInitialURL.mockResolvedValue(link ?? null);
  render(<Root />);
}

const measuredViews = new WeakSet();

/** Stands in for native layout, which some views wait for before they show their content. */
function measureNewViews() {
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  const views = screen.UNSAFE_root.findAll(
    view =>
      typeof view.type === 'string' &&
      view.props.onLayout &&
      !measuredViews.has(view),
  );
  for (const view of views) {
    measuredViews.add(view);
    const { onLayout } = view.props;
    act(() => {
      onLayout({ nativeEvent: { layout }, persist() {} });
    });
  }
}

/** A browser shows text outside a `Text`, and a phone does not. */
function listBareText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => type === 'View' || type === 'RCTScrollView',
  ).flatMap(view => view.children.filter(child => typeof child === 'string'));
}

export async function waitForScreen(query) {
  const result = await waitFor(
    () => {
      measureNewViews();
      return query();
    },
    { timeout: 30_000 },
  );
  expect(listBareText()).toEqual([]);
  return result;
}

/** Finds `text` as a screen reader would: as text, or as a control's label. */
export function waitForText(text) {
  return waitForScreen(
    () => screen.queryAllByLabelText(text)[0] ?? screen.getAllByText(text)[0],
  );
}
