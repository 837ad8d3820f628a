import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_WIDTH } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { useRecentSearches } from '../hooks/useRecentSearches';

export function RecentSearchList({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation('search');
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('introTitle')}
        message={t('introMessage')}
      />
    );
  }
  return (
    <ScrollBody contentContainerStyle={{ maxWidth: LIST_WIDTH }}>
      <RowGroup title={t('recent')}>
        {queries.map(query => (
          <Row
            key={query}
            icon="history"
            label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
      <Button variant="plain" label={t('clearRecent')} onPress={clearQueries} />
    </ScrollBody>
  );
}
