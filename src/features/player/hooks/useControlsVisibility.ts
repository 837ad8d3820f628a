import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PlaybackController } from '../../playback/engine/playbackController';

const HIDE_TIMEOUT_MS = 2500;

interface ControlsVisibility {
  isVisible: boolean;
  toggleVisibility: () => void;
  /** Keeps the controls until playback restarts or the stage is tapped. */
  cancelTimeout: () => void;
}

/** Controls that lie over the picture hide shortly after playback starts, and return when it stops. */
export function useControlsVisibility(
  controller: PlaybackController,
  isOverlaid: boolean,
): ControlsVisibility {
  const mode = useStore(controller.store, ({ isPlaying }) => {
    if (!isOverlaid) {
      return 'docked';
    }
    return isPlaying ? 'playing' : 'paused';
  });
  const [phase, setPhase] = useState<'timed' | 'held' | 'hidden'>('timed');
  const [previousMode, setPreviousMode] = useState(mode);
  if (mode !== previousMode) {
    setPreviousMode(mode);
    setPhase('timed');
  }

  useEffect(() => {
    if (mode === 'playing' && phase === 'timed') {
      const timer = setTimeout(() => setPhase('hidden'), HIDE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [mode, phase]);

  return {
    isVisible: phase !== 'hidden',
    toggleVisibility: () => setPhase(phase === 'hidden' ? 'timed' : 'hidden'),
    cancelTimeout: () => setPhase('held'),
  };
}
