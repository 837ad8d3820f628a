import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  TextInput,
} from 'react-native';

// The isolated adapter must share these instances with the test.
jest.doMock('react', () => React);
const reactNative = { Dimensions, Keyboard, Platform, TextInput };
jest.doMock('react-native', () => reactNative);

const SCREEN_HEIGHT = Dimensions.get('screen').height;
const buildDockedFrame = height => ({
  height,
  screenY: SCREEN_HEIGHT - height,
});

const getInput = () => screen.getByLabelText('Comment');

/** Loads the adapter again, since it subscribes to its platform's events on import. */
function renderInput(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  let Input;
  jest.isolateModules(() => {
    Input =
      require('../../../src/device/phone/TabletMultilineInput').TabletMultilineInput;
  });
  const handlers = { onSubmitEditing: jest.fn(), onFocus: jest.fn() };
  render(<Input multiline aria-label="Comment" {...handlers} />);
  fireEvent(getInput(), 'focus');
  return handlers;
}

function emitKeyboardEvent(name, endCoordinates) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates }));
}

/** Replays RCTTextInputComponentView.mm and ReactTextInputManager.kt. */
function emitEnterEvent() {
  if (getInput().props.submitBehavior === 'submit') {
    fireEvent(getInput(), 'submitEditing');
  }
}

function pressEnter() {
  emitEnterEvent();
  if (Platform.OS === 'android') {
    emitEnterEvent();
  }
}

describe.each([
  ['ios', 'keyboardDidChangeFrame'],
  ['android', 'keyboardDidShow'],
])('on %s', (platform, showEvent) => {
  test('each Enter submits once without a soft keyboard', () => {
    const { onSubmitEditing } = renderInput(platform);
    pressEnter();
    pressEnter();
    expect(onSubmitEditing).toHaveBeenCalledTimes(2);
  });

  test("Enter submits while a hardware keyboard's toolbar shows", () => {
    const { onSubmitEditing } = renderInput(platform);
    emitKeyboardEvent(showEvent, buildDockedFrame(69));
    pressEnter();
    expect(onSubmitEditing).toHaveBeenCalledTimes(1);
  });

  test('Enter inserts a newline on a docked soft keyboard', () => {
    renderInput(platform);
    emitKeyboardEvent(showEvent, buildDockedFrame(340));
    expect(getInput()).toHaveProp('submitBehavior', 'newline');
  });

  test('onFocus is forwarded', () => {
    expect(renderInput(platform).onFocus).toHaveBeenCalledTimes(1);
  });
});

test("Enter inserts a newline on an iPad's floating keyboard", () => {
  renderInput('ios');
  emitKeyboardEvent('keyboardDidChangeFrame', { height: 295, screenY: 200 });
  emitKeyboardEvent('keyboardDidHide', buildDockedFrame(0));
  expect(getInput()).toHaveProp('submitBehavior', 'newline');
});

test("Enter inserts a newline on Android's floating keyboard", () => {
  renderInput('android');
  emitKeyboardEvent('keyboardDidShow', buildDockedFrame(0));
  expect(getInput()).toHaveProp('submitBehavior', 'newline');
});

test.each([
  ['ios', 'keyboardDidChangeFrame', 'keyboardDidChangeFrame', 340],
  ['android', 'keyboardDidShow', 'keyboardDidHide', 0],
])(
  'Enter submits on %s after the soft keyboard closes',
  (platform, showEvent, hideEvent, height) => {
    const { onSubmitEditing } = renderInput(platform);
    emitKeyboardEvent(showEvent, buildDockedFrame(340));
    emitKeyboardEvent(hideEvent, { height, screenY: SCREEN_HEIGHT });
    pressEnter();
    expect(onSubmitEditing).toHaveBeenCalledTimes(1);
  },
);

test('a key-down submits on Android after a blur dropped the last key-up', () => {
  const { onSubmitEditing } = renderInput('android');
  emitEnterEvent();
  fireEvent(getInput(), 'focus');
  emitEnterEvent();
  expect(onSubmitEditing).toHaveBeenCalledTimes(2);
});

test("Android's soft keyboard opens with no action key", () => {
  renderInput('android');
  expect(getInput()).toHaveProp('returnKeyType', 'none');
});
