import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from '../../../../shared/ui/Text';
import { splitName } from '../../splitName';

interface Props {
  name: string;
  size: 11 | 12 | 13 | 14;
  style?: StyleProp<ViewStyle>;
}

/** A name on one line, shortened in the middle. The tile's button carries it for screen readers. */
export function ItemName({ name, size, style }: Props): ReactNode {
  const weight = size === 11 ? 'regular' : 'semibold';
  // CSS shortens only the end of a text, so in a browser the tail is a text of its own.
  const { head, tail } =
    Platform.OS === 'web' ? splitName(name) : { head: name, tail: '' };
  return (
    <View aria-hidden style={[styles.name, style]}>
      <Text
        size={size}
        weight={weight}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.head}
      >
        {head}
      </Text>
      {tail !== '' && (
        <Text size={size} weight={weight} style={styles.tail}>
          {tail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    overflow: 'hidden',
  },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
