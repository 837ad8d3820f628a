import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { useVolume } from '../../hooks/useVolume';
import { buildSliderProps } from '../../sliderProps';

export const VOLUME_SLIDER_WIDTH = 96;
const THUMB_SIZE = 12;
const RAIL_INSET = 8;
const RAIL_WIDTH = VOLUME_SLIDER_WIDTH - 2 * RAIL_INSET;

export function VolumeSlider(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  const { percent, setPercent, stepVolume } = useVolume();
  const followPointer = ({ x }: { x: number }): void =>
    setPercent(((x - RAIL_INSET) / RAIL_WIDTH) * 100);
  const gesture = usePanGesture({
    minDistance: 0,
    disableReanimated: true,
    onBegin: followPointer,
    onUpdate: followPointer,
  });
  const levelWidth = (percent / 100) * RAIL_WIDTH;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...buildSliderProps({
          label: t('volume'),
          value: percent,
          maxValue: 100,
          onAdjust: stepVolume,
        })}
        style={styles.touchArea}
      >
        <View style={styles.rail}>
          <View style={[styles.level, { width: levelWidth }]} />
        </View>
        <View
          style={[styles.thumb, { transform: [{ translateX: levelWidth }] }]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(colors => ({
  touchArea: {
    width: VOLUME_SLIDER_WIDTH,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    cursor: 'pointer',
  },
  rail: {
    height: 4,
    marginHorizontal: RAIL_INSET,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  level: { flex: 1, backgroundColor: colors.inkSoft },
  thumb: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - THUMB_SIZE) / 2,
    left: RAIL_INSET - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.ink,
  },
}));
