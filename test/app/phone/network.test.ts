import { NativeModules } from 'react-native';
import { createNetInfoModule } from '../support/nativeModules';

const WIFI = { type: 'wifi', isConnected: true, details: { strength: 80 } };

const netInfo = createNetInfoModule();
NativeModules.RNCNetInfo = netInfo;
global.fetch = jest.fn(() => new Promise(() => {}));
const { watchNetwork } = require('../../../src/device/phone/network');

const listener = jest.fn();
let unsubscribe;

beforeEach(async () => {
  netInfo.emitState(WIFI);
  listener.mockClear();
  unsubscribe = watchNetwork(listener);
  await new Promise(resolve => setImmediate(resolve));
});
afterEach(() => unsubscribe());

test('losing and regaining the link are reported', () => {
  netInfo.emitState({ type: 'none', isConnected: false, details: null });
  netInfo.emitState(WIFI);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a move from Wi-Fi to cellular is reported, so that sockets reconnect', () => {
  netInfo.emitState({ type: 'cellular', isConnected: true, details: {} });
  expect(listener.mock.calls).toEqual([[true]]);
});

test('a change of signal strength is not reported', () => {
  netInfo.emitState({ ...WIFI, details: { strength: 30 } });
  expect(listener).not.toHaveBeenCalled();
});

test('a studio network with no internet counts as connected', () => {
  netInfo.emitState({ type: 'none', isConnected: false, details: null });
  netInfo.emitState({ ...WIFI, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('no third party is probed', () => {
  expect(fetch).not.toHaveBeenCalled();
});
