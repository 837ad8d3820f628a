import { useState } from 'react';
import { IconButton } from '../ui/IconButton';
import type { TextFieldProps } from '../ui/TextField';

/** The props of a text field that masks its text, with a button that reveals it. */
export function useSecretInput(
  showLabel: string,
  hideLabel: string,
): Pick<TextFieldProps, 'secureTextEntry' | 'trailing'> {
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    secureTextEntry: !isRevealed,
    trailing: (
      <IconButton
        icon={isRevealed ? 'visibility-off-outline' : 'visibility-outline'}
        iconSize={20}
        color="inkSoft"
        label={isRevealed ? hideLabel : showLabel}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
}
