import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { PlaybackController } from '../../engine/playbackController';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** One frame a tap, and frame after frame while held. */
export function FrameStepButton({
  controller,
  direction,
}: {
  controller: PlaybackController;
  direction: 1 | -1;
}): ReactNode {
  const { t } = useTranslation('playback');
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => controller.stepFrames(direction));

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return (
    <IconButton
      icon={direction > 0 ? 'chevron-right' : 'chevron-left'}
      label={t(direction > 0 ? 'nextFrame' : 'previousFrame')}
      delayLongPress={REPEAT_DELAY_MS}
      hitSlop={3}
      onPress={() => controller.stepFrames(direction)}
      onLongPress={() => {
        controller.stepFrames(direction);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 38 },
});
