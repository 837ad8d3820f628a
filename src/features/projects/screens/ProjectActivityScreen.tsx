import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ActivityCategory,
  ActivityEntry,
} from '../../../../domain/schemas/activityLog';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { flattenPages } from '../../../shared/api/flattenPages';
import { toRequestError } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { LIST_COLUMN } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { useProject } from '../../../sync/overviewHooks';
import { useExport } from '../../transfers/hooks/useExport';
import { fetchActivityPage, requestActivityLink } from '../api/closingApi';
import {
  ActivityRow,
  ICON_DISC_SIZE,
} from '../components/activity/ActivityRow';
import { ActivityToolbar } from '../components/activity/ActivityToolbar';
import { AdminsOnly } from '../components/AdminsOnly';

// No socket message announces a download, or the job that logs a change.
const POLL_INTERVAL_MS = 4000;

export function ProjectActivityScreen({
  route,
}: ScreenProps<'ProjectActivity'>): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'activity' });
  const api = useApi();
  const goBack = useGoBack();
  const startExport = useExport();
  const { projectId } = route.params;
  const project = useProject(projectId);
  const [category, setCategory] = useState<ActivityCategory>();
  const query = useInfiniteQuery({
    queryKey: [...cacheKeys.activity, projectId, category],
    queryFn: ({ pageParam }) =>
      fetchActivityPage(api, projectId, { category, cursor: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<ActivityEntry>,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.pages.length === 1 && POLL_INTERVAL_MS,
  });
  const isRefused = query.error && toRequestError(query.error).isRefusal;

  return (
    <Screen>
      <Header title={t('title')} subtitle={project?.name} onBack={goBack} />
      {isRefused ? (
        <AdminsOnly title={t('unavailableTitle')} />
      ) : (
        <>
          <ActivityToolbar
            category={category}
            canExport={Boolean(query.data?.length)}
            onCategoryChange={setCategory}
            onExport={() =>
              startExport(() =>
                requestActivityLink(api, projectId, { category }),
              )
            }
          />
          <View style={styles.column}>
            <PagedList
              key={category}
              query={query}
              keyExtractor={entry => String(entry.id)}
              loadingState={<SkeletonList thumbnailSize={ICON_DISC_SIZE} />}
              emptyState={
                <EmptyState
                  icon="history"
                  title={t(category ? 'noMatchesTitle' : 'emptyTitle')}
                  message={category ? undefined : t('emptyMessage')}
                  action={
                    category && {
                      label: t('showAll'),
                      onPress: () => setCategory(undefined),
                    }
                  }
                />
              }
              renderItem={({ item, index }) => (
                <ActivityRow
                  entry={item}
                  previousEntry={query.data?.[index - 1]}
                />
              )}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...LIST_COLUMN, flex: 1 },
});
