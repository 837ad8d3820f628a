import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import type { FieldDefinition } from '../../../../../domain/schemas/fields';
import { moveItem } from '../../../../shared/moveItem';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { DragHandle } from '../../../../shared/ui/DragHandle';
import { IconButton } from '../../../../shared/ui/IconButton';
import { SortableList } from '../../../../shared/ui/SortableList';
import { Text } from '../../../../shared/ui/Text';
import { Toggle } from '../../../../shared/ui/Toggle';
import { getFieldLabel } from '../../fieldText';
import type { ViewPrefs } from '../../viewPrefs';

interface Props {
  view: ViewPrefs;
  fields: FieldDefinition[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange: (changes: Partial<ViewPrefs>) => void;
}

/** Every field that a tile can show, with a handle to reorder it and a switch to show it. */
export function FieldOrderList({
  view: { fieldOrder, visibleFields },
  fields,
  scrollRef,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');

  const moveFieldUp = (key: string): void =>
    onChange({
      fieldOrder: moveItem(fieldOrder, key, fieldOrder.indexOf(key) - 1),
    });

  const renderField = (key: string): ReactNode => {
    const name = getFieldLabel(key, fields);
    const isVisible = visibleFields.includes(key);
    return (
      <View style={styles.row}>
        <DragHandle
          accessible
          role="img"
          aria-label={t('view.dragField', { name })}
          style={styles.handle}
        />
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isVisible && key !== fieldOrder[0] && (
          <IconButton
            icon="keyboard-arrow-up"
            color="inkSoft"
            label={t('view.moveFieldUp', { name })}
            onPress={() => moveFieldUp(key)}
          />
        )}
        <Toggle
          label={name}
          checked={isVisible}
          onChange={() =>
            onChange({ visibleFields: xor(visibleFields, [key]) })
          }
        />
      </View>
    );
  };

  return (
    <SortableList
      items={fieldOrder}
      scrollRef={scrollRef}
      renderItem={renderField}
      onReorder={keys => onChange({ fieldOrder: keys })}
    />
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  handle: { width: MIN_TOUCH_SIZE, height: 46, justifyContent: 'center' },
  name: { flex: 1, marginLeft: -12, pointerEvents: 'none' },
}));
