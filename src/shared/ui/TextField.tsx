import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/metrics';
import { defineStyles, useTheme } from '../theme/theme';
import { InlineError } from './InlineError';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Large, spaced figures. */
  isCode?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  isCode,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text size={13} weight="semibold" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnlyBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inkSoft}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // react-native-web ignores `submitBehavior`, which takes precedence on a phone.
          blurOnSubmit={
            inputProps.submitBehavior === 'submit' ? false : undefined
          }
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnlyText,
            isCode && styles.code,
          ]}
        />
        {trailing}
      </View>
      <InlineError message={error} />
      {Boolean(hint) && !error && (
        <Text size={12} color="inkSoft">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  readOnlyBox: { backgroundColor: 'transparent' },
  focused: { borderColor: colors.tint },
  invalid: { borderColor: colors.rejected },
  leading: { paddingLeft: SPACE.sm, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    // Below 16, Safari on iOS zooms the page on focus.
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  readOnlyText: { color: colors.inkSoft },
  code: {
    fontSize: 24,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
}));
