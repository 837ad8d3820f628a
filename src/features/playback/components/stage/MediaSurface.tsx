import { useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  LocalMediaContext,
  useMediaUrlResolver,
} from '../../../../shared/api/viewerContext';
import { useDevice } from '../../../../shared/device/device';
import type { MediaHandle } from '../../../../shared/device/playback';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { useBandwidthProbe } from '../../hooks/useBandwidthProbe';
import type { Playback } from '../../hooks/usePlayback';
import { useRendition } from '../../hooks/useRendition';
import { MUTE_PREFERENCE, VOLUME_PREFERENCE } from '../../preferences';

/** Three segments. The server encodes each one that is requested, watched or not. */
const STREAM_BUFFER_MS = 6000;

/** A native player, bound to the controller. `cover` hides it while a source loads. */
export function MediaSurface({
  playback,
  cover,
}: {
  playback: Playback;
  cover: ReactNode;
}): ReactNode {
  const {
    controller,
    clipStatus,
    isSilenced = false,
    skipsAudioFocus,
  } = playback;
  const { MediaPlayer, readsSegmentIndex } = useDevice();
  const localUris = useContext(LocalMediaContext);
  const isPlaying = useStore(controller.store, state => state.isPlaying);
  const resolveMediaUrl = useMediaUrlResolver({ isPlaying });
  const [isMuted] = usePreference(MUTE_PREFERENCE);
  const [volumePercent] = usePreference(VOLUME_PREFERENCE);
  const { rendition } = useRendition(playback);
  const handleRef = useRef<MediaHandle>(null);
  useBandwidthProbe(playback);

  const sourceKey = clipStatus === 'success' ? rendition?.key : undefined;
  const isStream = rendition?.label === 'stream';
  const playlistKey =
    rendition && !readsSegmentIndex && !localUris.has(rendition.key)
      ? rendition.playlistKey
      : undefined;
  const uri = sourceKey && resolveMediaUrl(playlistKey ?? sourceKey);
  const isReady = useStore(
    controller.store,
    state => state.isSourceReady && state.sourceKey === sourceKey,
  );

  useLayoutEffect(() => {
    if (handleRef.current && sourceKey && uri) {
      return controller.attachSource(handleRef.current, sourceKey, isStream);
    }
  }, [controller, sourceKey, isStream, uri]);

  return uri ? (
    <MediaPlayer
      ref={handleRef}
      uri={uri}
      maxBufferMs={isStream ? STREAM_BUFFER_MS : undefined}
      muted={isMuted || isSilenced}
      volume={volumePercent / 100}
      skipsAudioFocus={skipsAudioFocus}
      cover={isReady ? null : cover}
      onEvent={event => controller.handleEvent(event)}
    />
  ) : null;
}
