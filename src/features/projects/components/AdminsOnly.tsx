import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/EmptyState';

export function AdminsOnly({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <EmptyState
      icon="lock-outline"
      title={title}
      message={t('settings.unavailableMessage')}
    />
  );
}
