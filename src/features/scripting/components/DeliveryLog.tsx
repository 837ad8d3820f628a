import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Delivery } from '../../../../domain/schemas/webhooks';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { formatAge } from '../../../shared/format';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { fetchDeliveries } from '../api/webhooksApi';
import { formatEventType } from '../eventLabels';

const REFRESH_INTERVAL_MS = 5000;

const STATE_ICONS = {
  pending: { name: 'schedule-outline', color: 'inkSoft' },
  retrying: { name: 'refresh', color: 'needsReview' },
  delivered: { name: 'check-circle-outline', color: 'approved' },
  failed: { name: 'error-outline', color: 'rejected' },
} as const;

function DeliveryRow({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'deliveries' });
  const { eventType, error, attemptCount, attemptedAt, createdAt } = delivery;
  const state =
    delivery.state === 'pending' && error ? 'retrying' : delivery.state;
  const details = compact([
    t(`states.${state}`),
    attemptCount > 1 && t('attemptCount', { count: attemptCount }),
    formatAge(attemptedAt ?? createdAt, 'long'),
  ]);
  return (
    <Row
      leading={<Icon {...STATE_ICONS[state]} />}
      label={formatEventType(eventType)}
      description={details.join(' · ')}
      footer={error !== null && <Text size={12}>{error}</Text>}
    />
  );
}

export function DeliveryLog({ webhookId }: { webhookId: string }): ReactNode {
  const { t } = useTranslation(['scripting', 'common']);
  const api = useApi();
  const isFocused = useIsFocused();
  const {
    data: deliveries,
    error,
    refetch,
  } = useQuery({
    queryKey: [...cacheKeys.webhooks, webhookId, 'deliveries'],
    queryFn: () => fetchDeliveries(api, webhookId),
    refetchInterval: isFocused && REFRESH_INTERVAL_MS,
  });
  const { visibleItems, moreButton } = useLimitedList(deliveries ?? []);
  return (
    <RowGroup title={t('deliveries.title')}>
      {error && (
        <Row
          icon="refresh"
          label={t('common:retry')}
          description={getErrorMessage(error)}
          onPress={() => refetch()}
        />
      )}
      {!error && visibleItems.length === 0 && (
        <Row
          color="inkSoft"
          label={t(deliveries ? 'deliveries.empty' : 'common:loading')}
        />
      )}
      {visibleItems.map(delivery => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
      {moreButton}
    </RowGroup>
  );
}
