import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ACTIVITY_CATEGORIES,
  type ActivityCategory,
} from '../../../../../domain/schemas/activityLog';
import { LIST_COLUMN, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Chip } from '../../../../shared/ui/Chip';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { CATEGORY_ICONS } from './ActivityRow';

interface Props {
  category: ActivityCategory | undefined;
  canExport: boolean;
  onCategoryChange: (category: ActivityCategory | undefined) => void;
  onExport: () => void;
}

export function ActivityToolbar({
  category,
  canExport,
  onCategoryChange,
  onExport,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects', { keyPrefix: 'activity' });
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <Chip
          icon="filter-list"
          label={t(`categories.${category ?? 'all'}`)}
          trailingIcon="keyboard-arrow-down"
          active={category !== undefined}
          onPress={() => setIsChoosing(true)}
          style={styles.chip}
        />
        <Chip
          icon="table-outline"
          label={t('export')}
          disabled={!canExport}
          onPress={onExport}
          style={styles.chip}
        />
      </View>
      <MenuSheet
        visible={isChoosing}
        title={t('filter')}
        items={[undefined, ...ACTIVITY_CATEGORIES].map(choice => ({
          label: t(`categories.${choice ?? 'all'}`),
          icon: choice ? CATEGORY_ICONS[choice] : 'history',
          selected: choice === category,
          onSelect: () => onCategoryChange(choice),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line },
  controls: {
    ...LIST_COLUMN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  chip: { flexShrink: 1 },
}));
