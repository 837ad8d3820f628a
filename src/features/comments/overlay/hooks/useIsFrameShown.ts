import { useDebouncedValue } from '../../../../shared/hooks/useDebouncedValue';
import { usePlayheadState } from '../../session/usePlayheadState';

// Most seeks end sooner, and controls would only flicker.
const STALL_DELAY_MS = 500;

/** False while the stage shows a poster or an earlier frame, where a mark would be misplaced. */
export function useIsFrameShown(): boolean {
  const isSourceReady = usePlayheadState(state => state.isSourceReady);
  const isBuffering = usePlayheadState(state => state.isBuffering);
  const isStalled =
    useDebouncedValue(isBuffering, STALL_DELAY_MS) && isBuffering;
  return isSourceReady && !isStalled;
}
