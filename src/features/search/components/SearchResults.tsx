import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  SearchFilter,
  SearchResult,
} from '../../../../domain/schemas/search';
import { splitSearchWords } from '../../../../domain/search';
import { Banner } from '../../../shared/ui/Banner';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { NoMatches } from '../../../shared/ui/NoMatches';
import { SkeletonList, Spinner } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useSearch } from '../hooks/useSearch';
import { RESULT_THUMBNAIL_SIZE, SearchResultRow } from './SearchResultRow';

interface Props {
  filter: SearchFilter;
  onOpen: (result: SearchResult) => void;
  onClearFilters: () => void;
}

export function SearchResults({
  filter,
  onOpen,
  onClearFilters,
}: Props): ReactNode {
  const { t } = useTranslation('search');
  const { results, error, isTruncated, isLoadingMore, loadMore, retry } =
    useSearch(filter, useIsFocused());
  const words = splitSearchWords(filter.q);

  if (!results) {
    return error ? (
      <LoadFailure error={error} onRetry={retry} />
    ) : (
      <SkeletonList thumbnailSize={RESULT_THUMBNAIL_SIZE} />
    );
  }
  if (results.length === 0) {
    const isFiltered =
      filter.type !== undefined || filter.projectId !== undefined;
    return (
      <NoMatches
        action={
          isFiltered
            ? { label: t('searchEverywhere'), onPress: onClearFilters }
            : undefined
        }
      />
    );
  }
  return (
    <VirtualList
      key={`${filter.type} ${filter.q}`}
      data={results}
      keyExtractor={result => result.id}
      renderItem={({ item }) => (
        <SearchResultRow result={item} words={words} onOpen={onOpen} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      ListFooterComponent={
        <>
          {isLoadingMore && <Spinner />}
          {isTruncated && (
            <Banner tone="info" icon="info-outline" message={t('truncated')} />
          )}
        </>
      }
    />
  );
}
