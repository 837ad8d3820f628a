import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RequestError } from '../../../../shared/api/requestError';
import { SPACE } from '../../../../shared/theme/metrics';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { LoadFailure } from '../../../../shared/ui/LoadFailure';
import {
  SkeletonBlock,
  SkeletonList,
  Spinner,
} from '../../../../shared/ui/Skeleton';
import { useFolderRefresh } from '../../hooks/useFolderRefresh';
import { useTileMetrics } from '../../hooks/useTileMetrics';
import { useViewPrefs } from '../../hooks/useViewPrefs';

const SKELETON_ROW_COUNT = 3;

interface Props {
  projectId: string;
  folderId: string;
  error: RequestError | null;
}

/** A folder whose contents have not arrived: a skeleton in its saved layout, or why it failed. */
export function LoadingFolder({
  projectId,
  folderId,
  error,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const { isRefreshing, refreshFolder } = useFolderRefresh(projectId);
  const { view } = useViewPrefs(projectId, folderId);
  const { variant, thumbSize, columnCounts, columnGap } = useTileMetrics(view);

  if (error && !isRefreshing) {
    return error.isUnreachable ? (
      <EmptyState
        icon="cloud-off-outline"
        title={t('states.offline')}
        message={t('states.offlineMessage')}
        action={{
          label: t('common:retry'),
          icon: 'refresh',
          onPress: refreshFolder,
        }}
      />
    ) : (
      <LoadFailure error={error} onRetry={refreshFolder} />
    );
  }
  if (variant !== 'grid') {
    return <SkeletonList fullWidth thumbnailSize={thumbSize} />;
  }
  return (
    <View style={styles.screen}>
      <View style={styles.grid}>
        {range(SKELETON_ROW_COUNT).map(row => (
          <View key={row} style={[styles.row, { columnGap }]}>
            {range(columnCounts.asset).map(column => (
              <View key={column} style={styles.tile}>
                <SkeletonBlock style={{ height: thumbSize.height }} />
                <SkeletonBlock style={styles.name} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grid: { flexShrink: 1, padding: SPACE.md, gap: SPACE.lg, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  name: { width: '65%', height: 12, marginTop: SPACE.sm },
});
