import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palette';
import { defineStyles } from '../theme/theme';

export const MAX_FONT_SCALE = 1.5;

interface Props extends TextProps {
  size?: keyof typeof sizeStyles;
  weight?: keyof typeof weightStyles;
  color?: ColorName;
  /** Equal-width figures, for time. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  size = 14,
  weight = 'regular',
  color = 'ink',
  tabular,
  centered,
  style,
  ...textProps
}: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        sizeStyles[size],
        weightStyles[weight],
        colorStyles[color],
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useColorStyles = defineStyles(colors =>
  mapValues(colors, color => ({ color })),
);

const sizeStyles = StyleSheet.create({
  11: { fontSize: 11, lineHeight: 14 },
  12: { fontSize: 12, lineHeight: 16 },
  13: { fontSize: 13, lineHeight: 18 },
  14: { fontSize: 14, lineHeight: 20 },
  15: { fontSize: 15, lineHeight: 20 },
  16: { fontSize: 16, lineHeight: 22 },
  24: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  28: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
});

const weightStyles = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
