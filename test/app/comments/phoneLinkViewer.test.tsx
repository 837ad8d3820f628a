import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import WebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { commentServices } from '../../../src/device/phone/comments';
import { LinkSheet } from '../../../src/shared/links/LinkSheet';
import { createTestDevice, renderInShell } from '../support/renderInShell';

// The library's JavaScript runs as it is; only its native module is replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

const PAGE_URL = 'https://example.com/reel';

const UNSAFE_URLS = [
  // eslint-disable-next-line no-script-url -- The input under test.
  'javascript:alert(1)',
  'circletake://app/verify',
  'file:///notes.txt',
];

function findNativeView() {
  return screen.UNSAFE_root.findAll(node => node.type === 'RNCWebView')[0];
}

function emitNativeEvent(name, nativeEvent) {
  fireEvent(findNativeView(), name, {
    nativeEvent,
    persist() {},
    isDefaultPrevented: () => true,
  });
}

function renderSheet(url = PAGE_URL) {
  return renderInShell(
    <LinkSheet url={url} onClose={jest.fn()} />,
    createTestDevice(commentServices),
  );
}

test('the page gets no cookies and no bridge to the app', async () => {
  await renderSheet();
  expect(findNativeView().props).toMatchObject({
    incognito: true,
    messagingEnabled: false,
  });
});

test.each([
  ['http://example.org', true],
  ...UNSAFE_URLS.map(url => [url, false]),
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  await renderSheet();
  emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  expect(
    WebViewModule.shouldStartLoadWithLockIdentifier,
  ).toHaveBeenLastCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('an unsafe first address mounts no web view', async () => {
  await renderSheet(UNSAFE_URLS[0]);
  expect(findNativeView()).toBeUndefined();
});

test.each([
  ['https://example.org/next', 'https://example.org/next'],
  [UNSAFE_URLS[1], PAGE_URL],
])(
  'a new window for %s leaves the view on %s',
  async (targetUrl, expectedUrl) => {
    await renderSheet();
    emitNativeEvent('openWindow', { targetUrl });
    expect(findNativeView().props.newSource.uri).toBe(expectedUrl);
  },
);

test('the title follows the host after a redirect', async () => {
  await renderSheet();
  emitNativeEvent('loadingStart', { url: 'https://login.example.org/start' });
  expect(
    screen.getByRole('heading', { name: 'login.example.org' }),
  ).toBeTruthy();
});

test('Retry loads a failed page again', async () => {
  await renderSheet();
  emitNativeEvent('loadingError', { code: -1009, description: 'Offline' });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(findNativeView()).toBeDefined();
});
