import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/ui/Text';

interface Props {
  name: string;
  size: 11 | 13 | 14;
}

// The tail is four characters and any extension. It is ASCII, so the split never falls inside a
// grapheme cluster or a joined script.
const HEAD_AND_TAIL = /^(.{5,}?\S)([ -~]{1,4}(?:\.\w{2,4})?)$/;

/** A name on one line, shortened in the middle. The tile's button carries it for screen readers. */
export function ItemName({ name, size }: Props): ReactNode {
  const weight = size === 11 ? 'medium' : 'semibold';
  // CSS shortens only the end of a text, so in a browser the tail is a text of its own.
  const parts = Platform.OS === 'web' ? name.match(HEAD_AND_TAIL) : null;
  return (
    <View aria-hidden style={styles.name}>
      <Text
        size={size}
        weight={weight}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.head}
      >
        {parts?.[1] ?? name}
      </Text>
      {parts && (
        <Text size={size} weight={weight} style={styles.tail}>
          {parts[2]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexShrink: 1, overflow: 'hidden' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
