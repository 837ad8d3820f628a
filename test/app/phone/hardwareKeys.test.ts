import { DeviceEventEmitter, NativeModules, TextInput } from 'react-native';
import { watchKeys } from '../../../src/device/phone/hardwareKeys';

const listener = jest.fn();
let stopWatching;
let focusedInput;

// React Native's mock of TextInput lacks `State`.
TextInput.State = { currentlyFocusedInput: () => focusedInput };

function pressKey(key, hasShift = false) {
  DeviceEventEmitter.emit('hardwareKeyPress', { key, hasShift });
}

beforeEach(() => {
  NativeModules.HardwareKeys = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  focusedInput = null;
  listener.mockClear();
  stopWatching = watchKeys(listener);
});

afterEach(() => stopWatching());

test.each([
  ['C', false, 'c'],
  [' ', false, ' '],
  ['ArrowLeft', true, 'arrowleft'],
])('the native key "%s" reaches the listener', (nativeKey, hasShift, key) => {
  pressKey(nativeKey, hasShift);
  expect(listener.mock.calls).toEqual([[{ key, hasShift }]]);
});

test('no key is a shortcut once a text input has the focus', () => {
  focusedInput = { blur: jest.fn() };
  pressKey('5');
  pressKey('Escape');
  expect(listener).not.toHaveBeenCalled();
});

test('Escape blurs the focused text input', () => {
  focusedInput = { blur: jest.fn() };
  pressKey('Escape');
  expect(focusedInput.blur).toHaveBeenCalledTimes(1);
});

test('unsubscribing lets the native module release the keys', () => {
  stopWatching();
  expect(NativeModules.HardwareKeys.removeListeners.mock.calls).toEqual([[1]]);
});
