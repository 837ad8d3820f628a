import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  READABLE_WIDTH,
  SPACE,
} from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { FIELD_TYPE_ICONS } from './FieldTypePicker';

const ROW_HEIGHT = 54;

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
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const renderField = ({
    item: field,
  }: {
    item: FieldDefinition;
  }): ReactNode => (
    <View style={styles.card}>
      <Sortable.Handle>
        <View testID={`drag-${field.name}`} style={styles.handle}>
          <Icon name="drag-indicator" size={20} color="inkSoft" />
        </View>
      </Sortable.Handle>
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
    </View>
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={SPACE.xs}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        scrollableRef={scrollRef}
        data={fields}
        renderItem={renderField}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) {
            onReorder(data);
          }
        }}
      />
      <Text size={12} color="inkSoft">
        {t('settings.footnote')}
      </Text>
    </Animated.ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
}));
