import { useQuery } from '@tanstack/react-query';
import { compact, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VersionEngagement } from '../../../../../domain/schemas/engagement';
import { formatClockDuration } from '../../../../../domain/timeFormat';
import { cacheKeys } from '../../../../shared/api/cacheKeys';
import { useApi } from '../../../../shared/api/viewerContext';
import { formatDate } from '../../../../shared/format';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { LoadFailure } from '../../../../shared/ui/LoadFailure';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Sheet } from '../../../../shared/ui/Sheet';
import { Spinner } from '../../../../shared/ui/Skeleton';
import { fetchEngagement } from '../../api/sharesApi';
import { ENGAGEMENT_REFRESH_MS, getPlayedPercent } from '../../engagement';
import { AssetRow } from '../../../../shared/ui/AssetRow';

function EngagementRow({ item }: { item: VersionEngagement }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shares', { keyPrefix: 'engagement' });
  const { durationMs, playedRanges, downloadedAt } = item;
  const downloadText =
    downloadedAt && t('downloadedOn', { date: formatDate(downloadedAt) });
  if (!durationMs) {
    return (
      <AssetRow asset={item} description={downloadText ?? t('notDownloaded')} />
    );
  }
  const playedMs = sumBy(playedRanges, range => range.endMs - range.startMs);
  const playedText =
    playedMs > 0
      ? t('playedOf', {
          percent: getPlayedPercent(playedMs / durationMs),
          duration: formatClockDuration(durationMs),
        })
      : t('notPlayed');
  const toPercent = (timeMs: number): `${number}%` =>
    `${(100 * timeMs) / durationMs}%`;
  return (
    <>
      <AssetRow
        asset={item}
        description={compact([playedText, downloadText]).join(' · ')}
      />
      <View aria-hidden style={styles.timeline}>
        {playedRanges.map(({ startMs, endMs }) => (
          <View
            key={startMs}
            style={[
              styles.playedRange,
              { left: toPercent(startMs), width: toPercent(endMs - startMs) },
            ]}
          />
        ))}
      </View>
    </>
  );
}

interface Subject {
  shareId: string;
  /** Undefined for the guests who gave no name. */
  authorId?: string;
  name: string;
}

function EngagementList({ shareId, authorId }: Subject): ReactNode {
  const { t } = useTranslation('shares');
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: [...cacheKeys.shares, 'engagement', shareId, authorId],
    queryFn: () => fetchEngagement(api, shareId, authorId),
    refetchInterval: ENGAGEMENT_REFRESH_MS,
  });
  const { visibleItems, moreButton } = useLimitedList(data ?? []);
  if (!data) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <Spinner />
    );
  }
  return (
    <RowGroup flat footnote={t('engagement.footnote')}>
      {visibleItems.map(item => (
        <EngagementRow key={item.versionId} item={item} />
      ))}
      {moreButton}
    </RowGroup>
  );
}

/** What one recipient has played and downloaded, file by file. */
export function EngagementSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<Subject, never>): ReactNode {
  return (
    <Sheet visible={visible} title={input.name} onClose={() => onAnswer(null)}>
      <EngagementList {...input} />
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  timeline: {
    height: 6,
    marginBottom: SPACE.sm + 2,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  playedRange: {
    position: 'absolute',
    height: '100%',
    minWidth: 2,
    backgroundColor: colors.tint,
  },
}));
