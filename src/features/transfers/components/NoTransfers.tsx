import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/EmptyState';

/** An empty list of transfers. Its next step is Projects, where every transfer starts. */
export function NoTransfers(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactNode {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const openProjects = (): void =>
    navigation.navigate('Tabs', { screen: 'ProjectsTab' }, { pop: true });
  return (
    <EmptyState
      {...props}
      action={{ label: t('openProjects'), onPress: openProjects }}
    />
  );
}
