import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';

interface Props {
  /** Attachments come last, so the strip scrolls to its end when this grows. */
  attachmentCount: number;
  children: ReactNode;
}

/** A scrolling line above the input, whose taps leave the keyboard open. Empty, it has no height. */
export function ComposerStrip({ attachmentCount, children }: Props): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const laidOutCount = useRef(attachmentCount);
  const revealNewAttachment = (): void => {
    if (attachmentCount > laidOutCount.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    laidOutCount.current = attachmentCount;
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealNewAttachment}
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
