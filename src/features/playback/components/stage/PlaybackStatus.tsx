import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Rendition } from '../../../../../domain/schemas/media';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { useRendition } from '../../hooks/useRendition';
import { useStreamAdmission } from '../../hooks/useStreamAdmission';
import { LoadFailureNotice } from './LoadFailureNotice';
import type { FallbackActions, MediaPageProps } from './pageProps';
import { ProcessingNotice } from './ProcessingNotice';
import { StageNotice } from './StageNotice';

// Most loads and seeks end sooner, and a spinner would only flicker.
const WAIT_INDICATOR_DELAY_MS = 500;
// Workers that keep up have encoded a watermarked segment by then.
const BUSY_NOTICE_DELAY_MS = 6000;

function OfflineNotice(): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <StageNotice
      icon="cloud-off-outline"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
    />
  );
}

function BusyNotice(): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <StageNotice
      title={t('states.busyTitle')}
      message={t('states.busyMessage')}
    />
  );
}

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

function WaitIndicator({
  rendition,
  isReachable,
}: {
  rendition: Rendition;
  isReachable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isVisible = useHasElapsed(WAIT_INDICATOR_DELAY_MS);
  const isOverdue = useHasElapsed(BUSY_NOTICE_DELAY_MS);
  const isRefused = useStreamAdmission(rendition) === 'refused';

  if (!isVisible) {
    return null;
  }
  if (isReachable && rendition.isWatermarked && (isRefused || isOverdue)) {
    return <BusyNotice />;
  }
  return isReachable ? (
    <View style={styles.spinner}>
      <ActivityIndicator
        aria-label={t('loading')}
        color={MEDIA_COLORS.onOverlay}
      />
    </View>
  ) : (
    <OfflineNotice />
  );
}

/** Says why the current video or sound is not playing: loading, offline, processing or failed. */
export function PlaybackStatus({
  playback,
  ...fallbackActions
}: FallbackActions & Pick<MediaPageProps, 'playback'>): ReactNode {
  const { version, retryLoad } = playback;
  const { t } = useTranslation(['playback', 'common']);
  const { rendition, conditions } = useRendition(playback);
  const isWaiting = useStore(
    playback.controller.store,
    state => !state.isSourceReady || state.isBuffering,
  );
  const { isOnline, localKeys } = conditions;

  if (rendition && playback.clipStatus !== 'error') {
    return (
      isWaiting && (
        <WaitIndicator
          rendition={rendition}
          isReachable={isOnline || localKeys.includes(rendition.key)}
        />
      )
    );
  }
  if (!isOnline) {
    return <OfflineNotice />;
  }
  // Its renditions will replace a stream that failed.
  if (version?.processing) {
    return (
      <ProcessingNotice
        progress={version.progress}
        retryAction={{
          label: t('common:retry'),
          icon: 'refresh',
          onPress: retryLoad,
        }}
      />
    );
  }
  return (
    <LoadFailureNotice
      {...fallbackActions}
      title={t('states.unplayableTitle')}
      message={t('states.unplayableMessage')}
      onRetry={retryLoad}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    padding: 12,
    borderRadius: 24,
    backgroundColor: MEDIA_COLORS.overlay,
    pointerEvents: 'none',
  },
});
