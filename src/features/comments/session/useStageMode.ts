import { useSessionState, type StageMode } from './sessionContext';

/** In `anchor` and `draw`, the overlay takes one-finger gestures. */
export function useStageMode(): StageMode {
  return useSessionState(state => state.stageMode);
}
