import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';

/** A scrolling line above the input, whose taps leave the keyboard open. Empty, it has no height. */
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

export function StripGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: 8,
  },
});
