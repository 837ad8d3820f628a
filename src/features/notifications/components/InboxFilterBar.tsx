import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InboxFilter } from '../../../../domain/schemas/notifications';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Chip } from '../../../shared/ui/Chip';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useProjectsByName } from '../../../sync/useProjectsByName';

interface Props {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilterBar({ filter, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications', { keyPrefix: 'filters' });
  const projects = useProjectsByName();
  const [isChoosing, setIsChoosing] = useState(false);
  const { state, type, projectId } = filter;
  const choices = [{ id: undefined, name: t('allProjects') }, ...projects];
  return (
    <View style={styles.bar}>
      <Chip
        role="checkbox"
        label={t('unread')}
        active={state !== undefined}
        aria-checked={state !== undefined}
        onPress={() =>
          onChange({ ...filter, state: state ? undefined : 'unread' })
        }
      />
      <Chip
        role="checkbox"
        label={t('mentions')}
        active={type !== undefined}
        aria-checked={type !== undefined}
        onPress={() =>
          onChange({ ...filter, type: type ? undefined : 'mention' })
        }
      />
      <Chip
        label={choices.find(({ id }) => id === projectId)?.name ?? t('project')}
        trailingIcon="keyboard-arrow-down"
        active={projectId !== undefined}
        onPress={() => setIsChoosing(true)}
        style={styles.project}
      />
      <MenuSheet
        visible={isChoosing}
        title={t('project')}
        items={choices.map(({ id, name }) => ({
          label: name,
          selected: id === projectId,
          onSelect: () => onChange({ ...filter, projectId: id }),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  project: { flexShrink: 1 },
}));
