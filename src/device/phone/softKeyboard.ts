import {
  Dimensions,
  Keyboard,
  Platform,
  type KeyboardMetrics,
} from 'react-native';
import { create } from 'zustand';

const MAX_TOOLBAR_HEIGHT = 100;

/** A hardware keyboard's toolbar is reported as a short keyboard. A floating keyboard may have no height. */
function isToolbarFrame({ height }: KeyboardMetrics): boolean {
  return height > 0 && height <= MAX_TOOLBAR_HEIGHT;
}

/** Listens from launch, since an input can mount while the keyboard is open. */
export const useIsSoftKeyboardVisible = create<boolean>(setIsVisible => {
  if (Platform.OS === 'ios') {
    // An iPad's floating keyboard counts as hidden in the show and hide events.
    Keyboard.addListener('keyboardDidChangeFrame', ({ endCoordinates }) =>
      setIsVisible(
        endCoordinates.screenY < Dimensions.get('screen').height &&
          !isToolbarFrame(endCoordinates),
      ),
    );
  } else {
    Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
      setIsVisible(!isToolbarFrame(endCoordinates)),
    );
    Keyboard.addListener('keyboardDidHide', () => setIsVisible(false));
  }
  return false;
});
