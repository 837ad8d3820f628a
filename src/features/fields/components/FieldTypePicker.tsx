import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_TYPES, type FieldType } from '../../../../domain/schemas/fields';
import { SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import type { IconName } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'notes',
  number: 'tag',
  select: 'list',
  date: 'calendar-today-outline',
  user: 'person-outline',
};

interface Props {
  value: FieldType;
  onChange: (type: FieldType) => void;
}

export function FieldTypePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('fields');
  return (
    <View style={styles.section}>
      <Text size={13} weight="semibold" aria-hidden>
        {t('editor.type')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('editor.type')}
        style={styles.choices}
      >
        {FIELD_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            aria-checked={type === value}
            active={type === value}
            icon={FIELD_TYPE_ICONS[type]}
            label={t(`types.${type}`)}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
