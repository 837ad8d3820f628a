import { useLayoutEffect, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { MIN_SCALE } from '../../zoomGeometry';
import { MediaSurface } from './MediaSurface';
import type { MediaPageProps } from './pageProps';
import { PictureFrame } from './PictureFrame';
import { PictureLayer } from './PictureLayer';
import { PlaybackStatus } from './PlaybackStatus';
import { PlayheadTile } from './PlayheadTile';

type VideoProps = Pick<MediaPageProps, 'version' | 'geometry' | 'playback'>;

/** The poster, and past the start the scrub sheet's tile, which is closer to the awaited frame. */
function LoadingCover({ version, geometry, playback }: VideoProps): ReactNode {
  const { scrubSheet } = version;
  const { controller } = playback;
  const isPastStart = useStore(controller.store, state => state.positionMs > 0);
  return (
    <>
      <PictureLayer mediaKey={version.thumbnails.at(-1)?.key} />
      {scrubSheet && isPastStart && (
        <PlayheadTile
          sheet={scrubSheet}
          controller={controller}
          size={geometry.picture}
        />
      )}
    </>
  );
}

function CurrentVideo({ version, geometry, playback }: VideoProps): ReactNode {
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
      <MediaSurface
        playback={playback}
        cover={
          <LoadingCover
            version={version}
            geometry={geometry}
            playback={playback}
          />
        }
      />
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
}: MediaPageProps): ReactNode {
  return (
    <>
      <PictureFrame
        geometry={geometry}
        zoom={playback.zoom}
        isCurrent={isCurrent}
        overlay={overlay}
      >
        <PictureLayer mediaKey={version.thumbKey} />
        <PictureLayer mediaKey={version.thumbnails.at(-1)?.key} />
        {isCurrent && (
          <CurrentVideo
            version={version}
            geometry={geometry}
            playback={playback}
          />
        )}
      </PictureFrame>
      {isCurrent && (
        <PlaybackStatus playback={playback} exportAction={exportAction} />
      )}
    </>
  );
}
