import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { IconButton } from '../../../../shared/ui/IconButton';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface Props extends ComponentProps<typeof IconButton> {
  onStep: () => void;
}

/** One step a tap, and step after step while held. */
export function RepeatButton({ onStep, ...buttonProps }: Props): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return (
    <IconButton
      {...buttonProps}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
