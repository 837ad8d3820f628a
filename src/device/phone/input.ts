import type { InputServices } from '../../shared/device/input';

const SECONDARY_BUTTON = 2;

// Pointer events are enabled on tablets only, in AppDelegate.swift and MainApplication.kt.
export const inputServices: InputServices = {
  buildSecondaryClickProps: listener => ({
    onPointerDown: ({ nativeEvent: { button, clientX, clientY } }) => {
      if (button === SECONDARY_BUTTON) {
        listener({ x: clientX, y: clientY });
      }
    },
  }),
};
