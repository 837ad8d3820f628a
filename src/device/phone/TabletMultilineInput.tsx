import { useRef, type ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import type { MultilineInputProps } from '../../shared/device/input';
import { useIsSoftKeyboardVisible } from './softKeyboard';

/** Enter submits while no soft keyboard shows, since it then comes from a hardware keyboard. */
export function TabletMultilineInput({
  onFocus,
  onSubmitEditing,
  ...inputProps
}: MultilineInputProps): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const isSoftKeyboardVisible = useIsSoftKeyboardVisible();
  // Android submits a multiline input on Enter's key-down, and again on its key-up.
  const isKeyUpPendingRef = useRef(false);

  return (
    <TextInput
      {...inputProps}
      submitBehavior={isSoftKeyboardVisible ? 'newline' : 'submit'}
      // Android configures its soft keyboard before showing it, and would replace Enter with Done.
      returnKeyType={isAndroid ? 'none' : undefined}
      onFocus={event => {
        isKeyUpPendingRef.current = false;
        onFocus?.(event);
      }}
      onSubmitEditing={event => {
        const isKeyUp = isKeyUpPendingRef.current;
        isKeyUpPendingRef.current = isAndroid && !isKeyUp;
        if (!isKeyUp) {
          onSubmitEditing?.(event);
        }
      }}
    />
  );
}
