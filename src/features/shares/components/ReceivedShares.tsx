import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedShare } from '../../../../domain/schemas/shares';
import { formatAge, formatDate } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { Avatar } from '../../../shared/ui/Avatar';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Row } from '../../../shared/ui/Row';
import { useOpenShareLink } from '../../../shared/navigation/useOpenShareLink';
import { ShareList } from './ShareList';

export function ReceivedShares({
  query,
}: {
  query: UseInfiniteQueryResult<ReceivedShare[]>;
}): ReactNode {
  const { t } = useTranslation('shares');
  const openShareLink = useOpenShareLink();
  const now = useCurrentMinute();
  return (
    <ShareList
      query={query}
      emptyState={
        <EmptyState
          icon="mail-outline"
          title={t('received.emptyTitle')}
          message={t('received.emptyMessage')}
        />
      }
      renderSummary={({ title, studioName, expiresAt, createdAt }) => (
        <Row
          leading={<Avatar name={studioName} size={40} />}
          label={title ?? t('received.locked')}
          description={[
            studioName,
            expiresAt
              ? t('expires', { date: formatDate(expiresAt) })
              : formatAge(createdAt, 'long', now),
          ].join(' · ')}
        />
      )}
      onOpen={openShareLink}
    />
  );
}
