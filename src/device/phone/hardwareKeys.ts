import { NativeEventEmitter, NativeModules, TextInput } from 'react-native';
import type { KeyPress } from '../../shared/device/playback';

/** From `HardwareKeys.swift` and `HardwareKeysModule.kt`, which send only Escape from a text input. */
export function watchKeys(
  listener: (keyPress: KeyPress) => boolean,
): () => void {
  const subscription = new NativeEventEmitter(
    NativeModules.HardwareKeys,
  ).addListener('hardwareKeyPress', ({ key, hasShift }: KeyPress) => {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    // A key typed just after C can be sent before the native input has the focus.
    if (!focusedInput) {
      listener({ key: key.toLowerCase(), hasShift });
    } else if (key === 'Escape') {
      focusedInput.blur();
    }
  });
  return () => subscription.remove();
}
