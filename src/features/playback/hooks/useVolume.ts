import { clamp } from 'es-toolkit';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MUTE_PREFERENCE, VOLUME_PREFERENCE } from '../preferences';

const STEP_PERCENT = 5;

interface Volume {
  /** 0 while Mute is on. */
  percent: number;
  setPercent: (percent: number) => void;
  stepVolume: (direction: 1 | -1) => void;
}

export function useVolume(): Volume {
  const [storedPercent, setStoredPercent] = usePreference(VOLUME_PREFERENCE);
  const [isMuted, setIsMuted] = usePreference(MUTE_PREFERENCE);
  const percent = isMuted ? 0 : storedPercent;

  const setPercent = (requestedPercent: number): void => {
    const nextPercent = clamp(
      Math.round(requestedPercent / STEP_PERCENT) * STEP_PERCENT,
      0,
      100,
    );
    if (nextPercent === percent) {
      return;
    }
    setIsMuted(nextPercent === 0);
    if (nextPercent > 0) {
      setStoredPercent(nextPercent);
    }
  };

  return {
    percent,
    setPercent,
    stepVolume: direction => setPercent(percent + direction * STEP_PERCENT),
  };
}
