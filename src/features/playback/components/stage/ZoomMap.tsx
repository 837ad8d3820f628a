import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import type { Playback } from '../../hooks/usePlayback';
import {
  clampViewport,
  fitPicture,
  getVisibleFraction,
  type StageGeometry,
} from '../../zoomGeometry';
import { PictureLayer } from './PictureLayer';
import { PlayheadTile } from './PlayheadTile';

const MAP_BOUNDS = { width: 96, height: 72 };

interface Props {
  playback: Playback;
  geometry: StageGeometry;
}

/** The whole picture in miniature, with a frame around the part that the stage shows. */
export function ZoomMap({
  playback: { zoom, controller, picture: media },
  geometry,
}: Props): ReactNode {
  const { t } = useTranslation('playback');
  const { scale, centerX, centerY } = zoom;
  const mapSize = fitPicture(geometry.picture, MAP_BOUNDS);

  const windowStyle = useAnimatedStyle(() => {
    const { stage, picture } = geometry;
    const viewport = clampViewport(
      { scale: scale.get(), x: centerX.get(), y: centerY.get() },
      geometry,
    );
    const width =
      mapSize.width *
      getVisibleFraction(stage.width, picture.width * viewport.scale);
    const height =
      mapSize.height *
      getVisibleFraction(stage.height, picture.height * viewport.scale);
    return {
      width,
      height,
      transform: [
        { translateX: viewport.x * mapSize.width - width / 2 },
        { translateY: viewport.y * mapSize.height - height / 2 },
      ],
    };
  });

  return (
    <View accessible role="img" aria-label={t('zoom.map')} style={styles.map}>
      <View style={mapSize}>
        <View style={styles.picture}>
          {media?.scrubSheet ? (
            <PlayheadTile
              sheet={media.scrubSheet}
              controller={controller}
              size={mapSize}
            />
          ) : (
            <PictureLayer mediaKey={media?.thumbKey} />
          )}
        </View>
        <Animated.View style={[styles.window, windowStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    top: SPACE.sm,
    right: 12,
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.5)',
    backgroundColor: MEDIA_COLORS.stage,
    pointerEvents: 'none',
  },
  picture: { position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.8 },
  window: {
    borderWidth: 1.5,
    borderColor: MEDIA_COLORS.onOverlay,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
