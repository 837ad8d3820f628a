import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/requestError';
import { Row } from './Row';
import { Spinner } from './Skeleton';

/** Stands in for rows whose query has no data yet: a spinner, or its error with Retry. */
export function PendingRow({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactNode {
  const { t } = useTranslation();
  return query.error ? (
    <Row
      icon="refresh"
      label={t('retry')}
      description={getErrorMessage(query.error)}
      onPress={() => query.refetch()}
    />
  ) : (
    <Spinner />
  );
}
