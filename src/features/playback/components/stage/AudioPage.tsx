import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { z } from 'zod';
import { useMediaJson } from '../../../../shared/api/useMediaJson';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles, useTheme } from '../../../../shared/theme/theme';
import type { PlaybackController } from '../../engine/playbackController';
import { usePlaybackValue } from '../../hooks/usePlaybackValue';
import { buildWaveformPath, WAVEFORM_BAR_WIDTH } from '../../waveformPath';
import type { Size } from '../../zoomGeometry';
import { MediaSurface } from './MediaSurface';
import type { MediaPageProps } from './pageProps';
import { PlaybackStatus } from './PlaybackStatus';

const MAX_WAVEFORM_HEIGHT = 240;
const peaksSchema = z.array(z.number());

function Bars({
  path,
  size,
  color,
}: {
  path: string;
  size: Size;
  color: string;
}): ReactNode {
  return (
    <Svg width={size.width} height={size.height}>
      <Path
        d={path}
        stroke={color}
        strokeWidth={WAVEFORM_BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Shows its children up to the playhead. */
function PlayedPart({
  controller,
  pointsPerMs,
  children,
}: {
  controller: PlaybackController;
  pointsPerMs: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const positionMs = usePlaybackValue(controller, 'positionMs');
  const widthStyle = useAnimatedStyle(() => ({
    width: positionMs.get() * pointsPerMs,
  }));
  return (
    <Animated.View style={[styles.played, widthStyle]}>
      {children}
    </Animated.View>
  );
}

export function AudioPage({
  version,
  geometry: { stage },
  playback,
  isCurrent,
  exportAction,
  rebuildAction,
}: MediaPageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('playback');
  const { data: peaks = [] } = useMediaJson(version.waveformKey, peaksSchema);
  // The same margins as the scrub bar, so that both put a time at the same x.
  const size = {
    width: stage.width - 2 * SPACE.md,
    height: Math.min(stage.height / 2, MAX_WAVEFORM_HEIGHT),
  };
  const path = buildWaveformPath(peaks, size);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('waveform')}
        style={[styles.waveform, size]}
      >
        <Bars path={path} size={size} color={colors.inkFaint} />
        {isCurrent && (
          <PlayedPart
            controller={playback.controller}
            pointsPerMs={size.width / (version.durationMs || 1)}
          >
            <Bars path={path} size={size} color={colors.tint} />
          </PlayedPart>
        )}
      </View>
      {isCurrent && (
        <>
          <View style={styles.hiddenPlayer}>
            <MediaSurface playback={playback} cover={null} />
          </View>
          <PlaybackStatus
            playback={playback}
            exportAction={exportAction}
            rebuildAction={rebuildAction}
          />
        </>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  waveform: { pointerEvents: 'none' },
  played: {
    position: 'absolute',
    height: '100%',
    overflow: 'hidden',
    borderRightWidth: 1,
    borderColor: colors.ink,
  },
  hiddenPlayer: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
  },
}));
