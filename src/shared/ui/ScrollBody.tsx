import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { READABLE_WIDTH, SPACE } from '../theme/metrics';

/** The scrolling column of a form or settings screen, at a readable width. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.md,
  },
});
