import type { StoreApi } from 'zustand/vanilla';

/** A moment of a clip. With a null `frame`, it is the frame on screen at `timecodeMs`. */
export interface ClipTime {
  timecodeMs: number;
  frame: number | null;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PlayheadState {
  positionMs: number;
  /** Null for audio. */
  frame: number | null;
  isPlaying: boolean;
  /** False while a poster covers the clip. */
  isSourceReady: boolean;
  isBuffering: boolean;
  /** The range that `playRange` repeats. A pause or a seek resets it. */
  loopRange: TimeRange | null;
}

/** What comments need from the player of a video or a sound. */
export interface Playhead {
  store: Pick<
    StoreApi<PlayheadState>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  /** Pauses, and resolves to the moment that stays on screen. */
  pauseAtFrame(): Promise<ClipTime>;
  /** Pauses at `time`. */
  seekTo(time: ClipTime): void;
  /** Plays `range` in a loop. Null ends the loop. */
  playRange(range: TimeRange | null): void;
}
