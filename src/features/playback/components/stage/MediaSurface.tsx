import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMediaUrlResolver } from '../../../../shared/api/viewerContext';
import { useDevice } from '../../../../shared/device/device';
import type { MediaHandle } from '../../../../shared/device/playback';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import type { Playback } from '../../hooks/usePlayback';
import { useRendition } from '../../hooks/useRendition';
import { MUTE_PREFERENCE } from '../../preferences';

/** The app's one native player, bound to the controller. `cover` hides it while a source loads. */
export function MediaSurface({
  playback,
  cover,
}: {
  playback: Playback;
  cover: ReactNode;
}): ReactNode {
  const { controller, clipStatus } = playback;
  const { MediaPlayer } = useDevice();
  const isPlaying = useStore(controller.store, state => state.isPlaying);
  const resolveMediaUrl = useMediaUrlResolver({ isPlaying });
  const [isMuted] = usePreference(MUTE_PREFERENCE);
  const { rendition } = useRendition(playback);
  const isReady = useStore(controller.store, state => state.isSourceReady);
  const handleRef = useRef<MediaHandle>(null);

  const sourceKey = clipStatus === 'success' ? rendition?.key : undefined;
  const uri = sourceKey && resolveMediaUrl(sourceKey);

  useLayoutEffect(() => {
    if (handleRef.current && sourceKey && uri) {
      return controller.attachSource(handleRef.current, sourceKey);
    }
  }, [controller, sourceKey, uri]);

  return uri ? (
    <MediaPlayer
      ref={handleRef}
      uri={uri}
      muted={isMuted}
      cover={isReady ? null : cover}
      onEvent={event => controller.handleEvent(event)}
    />
  ) : null;
}
