import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Deletion } from '../../../../domain/schemas/items';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { SPACE } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PagedList } from '../../../shared/ui/PagedList';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { Text } from '../../../shared/ui/Text';
import type { TrashSelection } from '../hooks/useTrashSelection';
import { TRASH_THUMBNAIL_SIZE, TrashRow } from './TrashRow';

interface Props {
  query: UseInfiniteQueryResult<Deletion[]>;
  selection: TrashSelection;
  canPurge: boolean;
}

export function TrashList({ query, selection, canPurge }: Props): ReactNode {
  const { t } = useTranslation('folders');
  const goBack = useGoBack();
  return (
    <PagedList
      query={query}
      keyExtractor={deletion => deletion.id}
      loadingState={<SkeletonList thumbnailSize={TRASH_THUMBNAIL_SIZE} />}
      emptyState={
        <EmptyState
          icon="delete-outline"
          title={t('trash.emptyTitle')}
          message={t('trash.emptyMessage')}
          action={{ label: t('trash.backToProject'), onPress: goBack }}
        />
      }
      renderItem={({ item }) => (
        <TrashRow
          deletion={item}
          canPurge={canPurge}
          isSelected={selection.selectedIds?.includes(item.id)}
          isRestoring={selection.restoringIds.includes(item.id)}
          onToggle={() => selection.toggleDeletion(item.id)}
          onRestore={() => selection.restoreDeletions([item])}
        />
      )}
      footer={
        <Text size={12} color="inkSoft" centered style={styles.notice}>
          {t('trash.notice')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md },
});
