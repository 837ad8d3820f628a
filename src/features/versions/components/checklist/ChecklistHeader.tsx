import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { ChecklistEntry } from './ChecklistRow';

interface Props {
  entries: ChecklistEntry[];
  isExpanded: boolean;
  onPress: () => void;
}

export function ChecklistHeader({
  entries,
  isExpanded,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('versions');
  const openCount = entries.filter(({ note }) => !note.resolved).length;
  const [number, ...otherNumbers] = uniq(
    entries.map(({ noteVersion }) => noteVersion.versionNumber),
  );
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Icon name="checklist" size={20} color="inkSoft" />
      <Text size={13} weight="semibold" numberOfLines={1} style={styles.title}>
        {number === undefined || otherNumbers.length > 0
          ? t('checklist.titleMixed')
          : t('checklist.title', { number })}
      </Text>
      <Text
        size={12}
        weight="semibold"
        color={openCount > 0 ? 'needsReview' : 'approved'}
      >
        {openCount > 0
          ? t('checklist.openCount', { count: openCount })
          : t('checklist.allResolved')}
      </Text>
      <Icon
        name={isExpanded ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
        size={20}
        color="inkSoft"
      />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  title: { flex: 1, marginLeft: SPACE.sm },
}));
