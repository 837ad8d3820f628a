import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../../../shared/hooks/useCurrentMinute';
import { useListPadding } from '../../../../shared/hooks/useListPadding';
import { SPACE } from '../../../../shared/theme/metrics';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { LoadFailure } from '../../../../shared/ui/LoadFailure';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { SkeletonList } from '../../../../shared/ui/Skeleton';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { useProjectLoad } from '../../../../sync/recordHooks';
import type { WaitingListState } from '../../hooks/useWaitingList';
import { listWaitingRows, type WaitingListRow } from '../../waitingRows';
import { PendingVersionRow } from './PendingVersionRow';
import { RequestRow } from './RequestRow';

/** Loads the records that the Player opens with, which then stay on the device. */
function ProjectLoader({ projectId }: { projectId: string }): null {
  useProjectLoad(projectId);
  return null;
}

export function WaitingTab({
  list,
  error,
  refetch,
}: WaitingListState): ReactNode {
  const { t } = useTranslation('approvals', { keyPrefix: 'waiting' });
  const now = useCurrentMinute();
  const listPadding = useListPadding();
  const refresh = useMutation({ mutationFn: () => refetch() });

  if (!list) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  const rows = listWaitingRows(list);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="checklist"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }

  const renderRow = ({ item }: { item: WaitingListRow }): ReactElement => {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionTitle>{t(item.section)}</SectionTitle>
          </View>
        );
      case 'version':
        return (
          <PendingVersionRow
            version={item.version}
            allVersions={list.forYou}
            now={now}
          />
        );
      case 'request':
        return <RequestRow request={item.request} now={now} />;
    }
  };
  const projectIds = uniq(
    list.forYou.flatMap(({ projectId, shareToken }) =>
      shareToken ? [] : projectId,
    ),
  );
  return (
    <>
      {projectIds.map(projectId => (
        <ProjectLoader key={projectId} projectId={projectId} />
      ))}
      <VirtualList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
});
