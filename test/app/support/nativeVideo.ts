import { act, screen } from '@testing-library/react-native';

const ReactNative = require('react-native');

const VIEW_TAG = 7;
export const commands = [];
ReactNative.NativeModules.VideoManager = {
  seekCmd: (_tag, seconds, toleranceMs) =>
    commands.push(['seek', seconds, toleranceMs]),
  setPlayerPauseStateCmd: (_tag, isPaused) =>
    commands.push([isPaused ? 'pause' : 'play']),
  getCurrentPosition: async () => {
    commands.push(['read']);
    return Math.fround(3600.04);
  },
};
export const nativeWindow = { keepsScreenOn: false };
ReactNative.NativeModules.ReactNativeKCKeepAwake = {
  activate: () => (nativeWindow.keepsScreenOn = true),
  deactivate: () => (nativeWindow.keepsScreenOn = false),
};
jest
  .spyOn(ReactNative, 'findNodeHandle', 'get')
  .mockReturnValue(() => VIEW_TAG);

/** The current player first, then the one that it replaces. */
export function listNativeViews() {
  return screen.UNSAFE_queryAllByType('RCTVideo');
}

export function getNativeView() {
  return listNativeViews()[0];
}

export function emitNativeEvent(
  name,
  nativeEvent = {},
  view = getNativeView(),
) {
  act(() => view.props[name]({ nativeEvent }));
}
