import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { PlayheadState } from './playhead';
import { useCommentSession } from './sessionContext';

const STILL_STORE = createStore<PlayheadState>(() => ({
  positionMs: 0,
  frame: null,
  isPlaying: false,
  isSourceReady: true,
  isBuffering: false,
  loopRange: null,
}));

/** `selector` runs for every frame of playback; the component renders only if its result changes. */
export function usePlayheadState<Value>(
  selector: (state: PlayheadState) => Value,
): Value {
  const { playhead } = useCommentSession();
  return useStore(playhead?.store ?? STILL_STORE, selector);
}
