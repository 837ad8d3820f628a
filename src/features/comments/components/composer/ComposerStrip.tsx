import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';

/** A scrolling line above the input, whose taps leave the keyboard open. */
export function ComposerStrip({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: 8,
    paddingHorizontal: SPACE.md,
  },
});
