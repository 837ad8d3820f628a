import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

interface Props {
  name: string;
  /** Makes the row a button. */
  onEdit?: (() => void) | false;
  /** A control that takes the chevron's place, outside the row's button. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A field's name, with its value at the right. Unlike `Row`, the value may wrap. */
export function FieldRow({
  name,
  onEdit,
  accessory,
  children,
}: Props): ReactNode {
  const content = (
    <>
      <Text weight="medium" style={styles.name}>
        {name}
      </Text>
      <View style={styles.value}>{children}</View>
    </>
  );
  return (
    <View style={styles.row}>
      {onEdit ? (
        <Touchable onPress={onEdit} style={styles.content}>
          {content}
          {!accessory && (
            <View style={styles.chevron}>
              <Icon name="chevron-right" size={20} color="inkSoft" />
            </View>
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { maxWidth: '45%', paddingVertical: SPACE.xs, marginRight: SPACE.md },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  chevron: { marginRight: -4 },
});
