import { act, render, screen, waitFor } from '@testing-library/react-native';
import { once } from 'es-toolkit';
import { AppRegistry, Dimensions, Linking, NativeModules } from 'react-native';
import { installNativeModules } from './installNativeModules';
import { MemoryRealm } from './MemoryRealm';
import { discardViewTree, listNativeViews, shareViewTree } from './nativeViews';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

// Some waits cover FFmpeg, whose niceness gives it little CPU beside another suite.
const WAIT_TIMEOUT_MS = 90_000;
const STACK_FRAME_LIMIT = 2;
const CALL_SITE_FRAME_LIMIT = 20;

let Root;
let calledLayoutHandlers: WeakSet<object>;

/** Each read of an export of React Native calls `require`, which is slow in Jest. */
function memoizeReactNativeExports() {
  const reactNative = require('react-native');
  const descriptors = Object.getOwnPropertyDescriptors(reactNative);
  for (const [name, { get }] of Object.entries(descriptors)) {
    if (get) {
      Object.defineProperty(reactNative, name, { get: once(get) });
    }
  }
}

/** Runs index.js, and keeps the component that it registers. */
export function loadEntry() {
  // For each element, React's development build captures a stack and reads the clock.
  // Jest's defaults are 100 frames, and a clock that records its calls.
  Error.stackTraceLimit = STACK_FRAME_LIMIT;
  performance.now = Date.now;
  // Libraries warn about each other's deprecated calls.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  installNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [name, getRoot] = registerComponent.mock.lastCall;
  expect(name).toBe('Circletake');
  Root = getRoot();
  memoizeReactNativeExports();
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

/** Stands in for native layout, which some views wait for before they show their content. False if no view is new. */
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
  return handlers.length > 0;
}

/** A browser shows text outside a `Text`, and a phone does not. */
function listBareText() {
  return listNativeViews()
    .filter(({ type }) => type === 'View' || type === 'RCTScrollView')
    .flatMap(view => view.children ?? [])
    .filter(child => typeof child === 'string');
}

function captureCallSite() {
  Error.stackTraceLimit = CALL_SITE_FRAME_LIMIT;
  const callSite = new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms`);
  Error.stackTraceLimit = STACK_FRAME_LIMIT;
  return callSite;
}

/** For a `query` that causes no render, and so can read one snapshot of the views in each poll. */
export async function waitForViews(query) {
  const callSite = captureCallSite();
  let bareTexts;
  const runQuery = () => {
    const result = query();
    bareTexts = listBareText();
    return result;
  };
  const result = await waitFor(
    () =>
      shareViewTree(() =>
        measureNewViews() ? shareViewTree(runQuery) : runQuery(),
      ),
    {
      timeout: WAIT_TIMEOUT_MS,
      onTimeout: error =>
        Object.assign(error, { stack: `${error.message}\n${callSite.stack}` }),
    },
  );
  expect(bareTexts).toEqual([]);
  return result;
}

export function waitForScreen(query) {
  return waitForViews(() => {
    discardViewTree();
    return query();
  });
}

/** Finds `text` as a screen reader would: as text, or as a control's label. */
export function waitForText(text) {
  return waitForViews(() => {
    // Not getAllByText, which formats the whole tree for each failed poll.
    const element =
      screen.queryAllByLabelText(text)[0] ?? screen.queryAllByText(text)[0];
    if (!element) {
      throw new Error(`No text or label matches ${text}`);
    }
    return element;
  });
}
