import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches(
  props: Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('noMatches')}
      message={t('noMatchesHint')}
      {...props}
    />
  );
}
