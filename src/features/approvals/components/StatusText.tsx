import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import type { StatusLine } from '../describeRequest';

export function StatusText({ icon, color, text }: StatusLine): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={14} />
      </View>
      <Text size={12} weight="semibold" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
