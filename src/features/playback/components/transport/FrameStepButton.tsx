import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaybackController } from '../../engine/playbackController';
import { RepeatButton } from './RepeatButton';

/** One frame a tap, and frame after frame while held. */
export function FrameStepButton({
  controller,
  direction,
}: {
  controller: PlaybackController;
  direction: 1 | -1;
}): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <RepeatButton
      icon={direction > 0 ? 'chevron-right' : 'chevron-left'}
      label={t(direction > 0 ? 'nextFrame' : 'previousFrame')}
      hitSlop={3}
      onStep={() => controller.stepFrames(direction)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 38 },
});
