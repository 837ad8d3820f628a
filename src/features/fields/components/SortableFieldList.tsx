import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import { READABLE_WIDTH, SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { SortableCard, SortableList } from '../../../shared/ui/SortableList';
import { Text } from '../../../shared/ui/Text';
import { FIELD_TYPE_ICONS } from './FieldTypePicker';

interface Props {
  fields: FieldDefinition[];
  onReorder: (fields: FieldDefinition[]) => void;
  onEdit: (field: FieldDefinition) => void;
  onOpenMenu: (field: FieldDefinition) => void;
}

export function SortableFieldList({
  fields,
  onReorder,
  onEdit,
  onOpenMenu,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const renderField = (field: FieldDefinition): ReactNode => (
    <SortableCard name={field.name} onOpenMenu={() => onOpenMenu(field)}>
      <Row
        leading={
          <Icon name={FIELD_TYPE_ICONS[field.type]} size={20} color="tint" />
        }
        label={field.name}
        description={
          field.options
            ? t('settings.optionCount', { count: field.options.length })
            : t(`types.${field.type}`)
        }
        onPress={() => onEdit(field)}
        style={styles.summary}
      />
      <IconButton
        icon="more-horiz"
        color="inkSoft"
        label={t('settings.actions', { name: field.name })}
        onPress={() => onOpenMenu(field)}
      />
    </SortableCard>
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <SortableList
        items={fields}
        rowGap={SPACE.xs}
        scrollRef={scrollRef}
        renderItem={renderField}
        onReorder={onReorder}
      />
      <Text size={12} color="inkSoft">
        {t('settings.footnote')}
      </Text>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  summary: { flex: 1 },
});
