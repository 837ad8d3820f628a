import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { useRendition } from '../../hooks/useRendition';
import { LoadFailureNotice } from './LoadFailureNotice';
import type { FallbackActions, MediaPageProps } from './pageProps';
import { ProcessingNotice } from './ProcessingNotice';
import { StageNotice } from './StageNotice';

// Most loads and seeks end sooner, and a spinner would only flicker.
const WAIT_INDICATOR_DELAY_MS = 500;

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

function WaitIndicator({ isReachable }: { isReachable: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), WAIT_INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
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
