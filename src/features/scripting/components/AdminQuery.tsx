import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../shared/api/requestError';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The loading, failed and refused states of a query that only admins may make. */
export function AdminQuery<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation('scripting');
  const isRefused = query.error && toRequestError(query.error).isRefusal;
  if (isRefused) {
    const [title, message] = [t('adminsOnlyTitle'), t('adminsOnlyMessage')];
    return <EmptyState icon="lock-outline" title={title} message={message} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  ) : (
    <SettingsSkeleton />
  );
}
