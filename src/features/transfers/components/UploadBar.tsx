import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import type { ColorName } from '../../../shared/theme/palette';
import { defineStyles, useTheme } from '../../../shared/theme/theme';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useFileActions } from '../fileActionsContext';
import { formatTimeLeft, joinDetails } from '../formatProgress';
import { formatQueueHeadline } from '../formatUploads';
import { useQueueSummary } from '../hooks/useQueueSummary';
import type { QueueSummary } from '../queue/queueSummary';

const RESULT_DISPLAY_MS = 6000;

function getIcon(summary: QueueSummary): { name: IconName; color: ColorName } {
  if (summary.activeCount > 0) {
    return summary.isPaused
      ? { name: 'pause', color: 'needsReview' }
      : { name: 'upload', color: 'tint' };
  }
  if (summary.failedCount > summary.missingFileCount) {
    return { name: 'error-outline', color: 'rejected' };
  }
  if (summary.missingFileCount > 0) {
    return { name: 'pause', color: 'needsReview' };
  }
  return summary.batchNoPreviewCount > 0
    ? { name: 'error-outline', color: 'needsReview' }
    : { name: 'check-circle', color: 'approved' };
}

/** True while `isActive`, and for `RESULT_DISPLAY_MS` after that. */
function useWasRecentlyActive(isActive: boolean): boolean {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) {
    setWasActive(true);
  }
  useEffect(() => {
    if (wasActive && !isActive) {
      const timer = setTimeout(() => setWasActive(false), RESULT_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isActive, wasActive]);
  return wasActive;
}

/** A closed picker can take minutes to fetch a video from the cloud, and shows no progress itself. */
function PickStatus(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('transfers');
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, styles.content]}>
      <ActivityIndicator size="small" color={colors.tint} aria-hidden />
      <Text size={13} weight="bold" numberOfLines={1} style={styles.headline}>
        {t('bar.waitingForFiles')}
      </Text>
    </View>
  );
}

/** It stays while any upload has failed. */
function QueueStatus(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const summary = useQueueSummary();
  const { failedCount, batchSentCount, isPaused, secondsLeft, percent } =
    summary;
  const isActive = summary.activeCount > 0;
  const wasRecentlyActive = useWasRecentlyActive(isActive);
  const wasRecentlyProcessing = useWasRecentlyActive(
    summary.processingCount > 0,
  );
  const hasNewResult =
    (wasRecentlyActive && batchSentCount > 0) ||
    (wasRecentlyProcessing && summary.batchNoPreviewCount > 0);
  if (!isActive && failedCount === 0 && !hasNewResult) {
    return null;
  }

  const headline = formatQueueHeadline(summary);
  const detail =
    isActive &&
    (isPaused ? t('bar.waitingForConnection') : formatTimeLeft(secondsLeft));
  return (
    <Touchable
      aria-label={t('bar.label', { status: joinDetails([headline, detail]) })}
      onPress={() => navigation.navigate('Uploads')}
      style={styles.bar}
    >
      {isActive && <View style={[styles.progress, { width: `${percent}%` }]} />}
      <View style={styles.content}>
        <Icon {...getIcon(summary)} size={20} />
        <Text
          size={13}
          weight="bold"
          tabular
          numberOfLines={1}
          style={styles.headline}
        >
          {headline}
        </Text>
        <Text
          size={13}
          color="inkSoft"
          tabular
          numberOfLines={2}
          style={styles.detail}
        >
          {detail}
        </Text>
        <Icon name="chevron-right" size={20} />
      </View>
    </Touchable>
  );
}

/** The progress of picking and uploading, above the tab bar. */
export function UploadBar(): ReactNode {
  const { isPicking } = useFileActions();
  return (
    <>
      {isPicking && <PickStatus />}
      <QueueStatus />
    </>
  );
}

const useStyles = defineStyles(colors => ({
  bar: { borderTopWidth: 1, borderColor: colors.line },
  progress: {
    position: 'absolute',
    top: -1,
    left: 0,
    height: 2,
    backgroundColor: colors.tint,
  },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACE.md,
    paddingRight: 12,
  },
  headline: { flexShrink: 1 },
  detail: { flex: 1 },
}));
