import { useLayoutEffect, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCanPrefetch } from '../../hooks/useCanPrefetch';
import { MIN_SCALE } from '../../zoomGeometry';
import { MediaSurface } from './MediaSurface';
import type { MediaPageProps } from './pageProps';
import { PictureFrame } from './PictureFrame';
import { PictureLayer } from './PictureLayer';
import { PlaybackStatus } from './PlaybackStatus';
import { PlayheadTile } from './PlayheadTile';

interface VideoProps extends Pick<
  MediaPageProps,
  'version' | 'geometry' | 'playback'
> {
  canPrefetch: boolean;
}

/** The thumbnail, and over it the sharper poster once that may load. */
function Poster({
  version,
  canPrefetch,
}: Pick<VideoProps, 'version' | 'canPrefetch'>): ReactNode {
  return (
    <>
      <PictureLayer mediaKey={version.thumbKey} />
      {canPrefetch && (
        <PictureLayer mediaKey={version.thumbnails.at(-1)?.key} />
      )}
    </>
  );
}

/** The poster, and past the start the scrub sheet's tile, which is closer to the awaited frame. */
function LoadingCover({
  version,
  geometry,
  playback,
  canPrefetch,
}: VideoProps): ReactNode {
  const { scrubSheet } = version;
  const { controller } = playback;
  const isPastStart = useStore(controller.store, state => state.positionMs > 0);
  return (
    <>
      <Poster version={version} canPrefetch={canPrefetch} />
      {scrubSheet && isPastStart && canPrefetch && (
        <PlayheadTile
          sheet={scrubSheet}
          controller={controller}
          size={geometry.picture}
        />
      )}
    </>
  );
}

function CurrentVideo(props: VideoProps): ReactNode {
  const { geometry, playback } = props;
  const { store } = playback.controller;
  const targetScale = useStore(playback.zoom.store, state => state.targetScale);
  const widthPx = geometry.picture.width * PixelRatio.get() * targetScale;
  const isMeasured = useStore(store, state => state.displayWidthPx > 0);

  // Only growth counts: zooming back out is no reason to reload.
  useLayoutEffect(() => {
    store.setState(({ displayWidthPx, hasZoomed }) => ({
      displayWidthPx: Math.max(displayWidthPx, widthPx),
      hasZoomed: hasZoomed || targetScale > MIN_SCALE,
    }));
  }, [store, widthPx, targetScale]);

  return (
    isMeasured && (
      <MediaSurface playback={playback} cover={<LoadingCover {...props} />} />
    )
  );
}

export function VideoPage({
  version,
  geometry,
  playback,
  isCurrent,
  overlay,
  exportAction,
  rebuildAction,
}: MediaPageProps): ReactNode {
  const canPrefetch = useCanPrefetch(playback);
  const showsVideo = useStore(
    playback.controller.store,
    state => isCurrent && state.isSourceReady,
  );
  return (
    <>
      <PictureFrame
        geometry={geometry}
        zoom={playback.zoom}
        isCurrent={isCurrent}
        overlay={overlay}
      >
        {/* Under a video it would show along the edges. It stays mounted for the next swipe. */}
        <View style={[StyleSheet.absoluteFill, showsVideo && styles.hidden]}>
          <Poster version={version} canPrefetch={canPrefetch} />
        </View>
        {isCurrent && (
          <CurrentVideo
            version={version}
            geometry={geometry}
            playback={playback}
            canPrefetch={canPrefetch}
          />
        )}
      </PictureFrame>
      {isCurrent && (
        <PlaybackStatus
          playback={playback}
          exportAction={exportAction}
          rebuildAction={rebuildAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
