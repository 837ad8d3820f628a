import { useLayoutEffect, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { locateTile } from '../../scrubGeometry';
import { MIN_SCALE } from '../../zoomGeometry';
import { SheetImage } from '../SheetImage';
import { MediaSurface } from './MediaSurface';
import type { MediaPageProps } from './pageProps';
import { PictureFrame } from './PictureFrame';
import { PictureLayer } from './PictureLayer';
import { PlaybackStatus } from './PlaybackStatus';

type VideoProps = Pick<MediaPageProps, 'version' | 'geometry' | 'playback'>;

/** The poster, and past the start the scrub sheet's tile, which is closer to the awaited frame. */
function LoadingCover({ version, geometry, playback }: VideoProps): ReactNode {
  const { scrubSheet } = version;
  const { picture } = geometry;
  const tile = useStore(
    playback.controller.store,
    useShallow(({ positionMs }) =>
      scrubSheet && positionMs > 0 ? locateTile(scrubSheet, positionMs) : null,
    ),
  );
  return (
    <>
      <PictureLayer mediaKey={version.thumbnails.at(-1)?.key} />
      {scrubSheet && tile && (
        <View
          style={[
            styles.sheet,
            {
              left: -tile.column * picture.width,
              top: -tile.row * picture.height,
            },
          ]}
        >
          <SheetImage sheet={scrubSheet} tileSize={picture} />
        </View>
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

const styles = StyleSheet.create({
  sheet: { position: 'absolute' },
});
