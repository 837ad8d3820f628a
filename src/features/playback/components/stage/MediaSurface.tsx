import { compact } from 'es-toolkit';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../../../shared/device/device';
import type {
  MediaEvent,
  MediaHandle,
} from '../../../../shared/device/playback';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { useShowToast } from '../../../../shared/ui/Toast';
import { SourcePreload } from '../../engine/sourcePreload';
import { useBandwidthProbe } from '../../hooks/useBandwidthProbe';
import type { Playback } from '../../hooks/usePlayback';
import {
  usePlayerSources,
  type PlayerSource,
} from '../../hooks/usePlayerSources';
import { MUTE_PREFERENCE, VOLUME_PREFERENCE } from '../../preferences';

/** Three segments. The server encodes each one that is requested, watched or not. */
const STREAM_BUFFER_MS = 6000;

interface Props {
  playback: Playback;
  /** Hides the player while a source loads. */
  cover: ReactNode;
}

interface BoundPlayerProps extends Props {
  source: PlayerSource;
  isActive: boolean;
  onTargetReached: () => void;
}

function BoundPlayer({
  playback: { controller, isSilenced = false, skipsAudioFocus },
  source: { sourceKey, uri, isStream, isPreloaded },
  cover,
  isActive,
  onTargetReached,
}: BoundPlayerProps): ReactNode {
  const { MediaPlayer } = useDevice();
  const { t } = useTranslation('playback');
  const showToast = useShowToast();
  const [isMuted] = usePreference(MUTE_PREFERENCE);
  const [volumePercent] = usePreference(VOLUME_PREFERENCE);
  const handleRef = useRef<MediaHandle>(null);
  const preloadRef = useRef<SourcePreload>(null);
  const handleTargetReached = useEffectEvent(onTargetReached);
  const isReady = useStore(
    controller.store,
    state => state.isSourceReady && state.sourceKey === sourceKey,
  );

  useLayoutEffect(() => {
    const handle = handleRef.current;
    if (!handle) {
      return;
    }
    if (isActive) {
      return controller.attachSource(handle, sourceKey, {
        isStream,
        isPreloaded,
      });
    }
    const preload = new SourcePreload(controller, handle, sourceKey, () =>
      handleTargetReached(),
    );
    preloadRef.current = preload;
    return () => {
      preloadRef.current = null;
      preload.close();
    };
  }, [controller, sourceKey, uri, isStream, isPreloaded, isActive]);

  const handleEvent = (event: MediaEvent): void => {
    if (event.type === 'playRefused') {
      showToast({ message: t('playRefused') });
    }
    (preloadRef.current ?? controller).handleEvent(event);
  };

  return (
    <MediaPlayer
      ref={handleRef}
      uri={uri}
      maxBufferMs={isStream ? STREAM_BUFFER_MS : undefined}
      muted={isMuted || isSilenced}
      volume={volumePercent / 100}
      skipsAudioFocus={skipsAudioFocus}
      cover={isReady || isPreloaded ? null : cover}
      onEvent={handleEvent}
    />
  );
}

/** The native player that is bound to the controller, and under it the one that is to take over. */
export function MediaSurface(props: Props): ReactNode {
  const { active, next, activateNext } = usePlayerSources(props.playback);
  useBandwidthProbe(props.playback);
  return compact([next, active]).map(source => (
    <BoundPlayer
      key={source.playerIndex}
      {...props}
      source={source}
      isActive={source === active}
      onTargetReached={activateNext}
    />
  ));
}
