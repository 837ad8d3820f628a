import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { LoadFailure } from '../../../../shared/ui/LoadFailure';
import { SkeletonList } from '../../../../shared/ui/Skeleton';
import { selectProjectState } from '../../../../sync/selectors';
import { useSync, useSyncState } from '../../../../sync/syncContext';
import {
  useCommentSession,
  useCommentTarget,
  useThreads,
} from '../../session/sessionContext';
import { useCommentActor } from '../../session/useCommentActor';

const AVATAR_SIZE = { width: 28, height: 28 };

/** Says why the list has no rows: a filter, loading, a failure, or no comments. */
export function EmptyCommentList(): ReactNode {
  const { t } = useTranslation('comments');
  const sync = useSync();
  const { playhead, store } = useCommentSession();
  const { projectId } = useCommentTarget().asset;
  const threadCount = useThreads().length;
  const canComment = useCommentActor().permissions.includes('comment');
  const { isComplete, error } = useSyncState(state =>
    selectProjectState(state, projectId),
  );

  if (threadCount > 0) {
    return (
      <EmptyState
        icon="filter-list"
        title={t('empty.filteredTitle')}
        action={{
          label: t('empty.showAll'),
          onPress: () => store.setState({ filter: 'all' }),
        }}
      />
    );
  }
  if (!isComplete) {
    return error ? (
      <LoadFailure error={error} onRetry={() => sync.pullProject(projectId)} />
    ) : (
      <SkeletonList rowCount={3} thumbnailSize={AVATAR_SIZE} />
    );
  }
  const nextStep = t(playhead ? 'empty.timed' : 'empty.untimed');
  return (
    <EmptyState
      icon="chat-bubble"
      title={t('empty.title')}
      message={canComment ? nextStep : undefined}
    />
  );
}
