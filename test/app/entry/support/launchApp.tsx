import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Dimensions, Linking, NativeModules } from 'react-native';
import { installNativeModules } from './installNativeModules';
import { MemoryRealm } from './MemoryRealm';
import { listNativeViews } from './nativeViews';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

let Root;
let calledLayoutHandlers: WeakSet<object>;

/** Runs index.js, and keeps the component that it registers. */
export function loadEntry() {
  // For each element, React's development build captures a stack and reads the clock.
  // Jest's defaults are 100 frames, and a clock that records its calls.
  Error.stackTraceLimit = 10;
  performance.now = Date.now;
  // Libraries warn about each other's deprecated calls.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  installNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [name, getRoot] = registerComponent.mock.lastCall;
  expect(name).toBe('Circletake');
  Root = getRoot();
}

function renderRoot(link) {
  calledLayoutHandlers = new WeakSet();
  Linking.getInitialURL.mockResolvedValue(link ?? null);
  render(<Root />);
}

/** The first start of an installation, with `account` in the keychain, from a tap on `link`. */
export async function launchApp({ account, link, size = PHONE }) {
  NativeModules.RNAsyncStorage.databases.clear();
  MemoryRealm.storedRecords = new Map();
  if (account) {
    await require('../../../../src/device/phone/keychainTokenStore')
      .createKeychainTokenStore()
      .writeTokens(JSON.stringify(account));
  }
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  renderRoot(link);
}

/** A cold start that keeps what the running app has stored. */
export function relaunchApp(link: string) {
  screen.unmount();
  renderRoot(link);
}

/** Stands in for native layout, which some views wait for before they show their content. */
function measureNewViews() {
  const { width } = Dimensions.get('window');
  const layout = { x: 0, y: 0, width, height: 300 };
  const handlers = listNativeViews()
    .map(view => view.props.onLayout)
    .filter(onLayout => onLayout && !calledLayoutHandlers.has(onLayout));
  act(() => {
    for (const onLayout of handlers) {
      calledLayoutHandlers.add(onLayout);
      onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
}

/** A browser shows text outside a `Text`, and a phone does not. */
function listBareText() {
  return listNativeViews()
    .filter(({ type }) => type === 'View' || type === 'RCTScrollView')
    .flatMap(view => view.children ?? [])
    .filter(child => typeof child === 'string');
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
