import { useSyncExternalStore } from 'react';
import type { Asset } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { Playback } from '../playback/hooks/usePlayback';
import type { AlignedCue } from './alignCues';
import type { CueClock } from './cueClock';
import type { TrackChoice } from './trackChoices';

/** The captions of the version on screen. */
export interface Captions {
  asset: Asset | undefined;
  playback: Playback;
  choices: TrackChoice[];
  /** It stays selected while `isShown` is false. */
  track: TrackChoice | undefined;
  isShown: boolean;
  /** Null turns captions off. */
  selectTrack(track: TrackChoice | null): void;
  /** Undefined until they have loaded. */
  cues: AlignedCue[] | undefined;
  /** How many of the track's cues lie outside the clip. */
  skippedCount: number;
  hasLoadFailed: boolean;
  reloadCues(): void;
  clock: CueClock;
  /** A new object each time the user asks for the cue list. Null while that is closed. */
  listRequest: object | null;
  openList(): void;
  closeList(): void;
}

export const [CaptionsContext, useCaptions] =
  createRequiredContext<Captions>('CaptionsContext');

/** Selects from the clock's `getBoundaryMs`. */
export function useCueClock<Value extends number | boolean>(
  selector: (timeMs: number) => Value,
): Value {
  const { clock } = useCaptions();
  return useSyncExternalStore(clock.subscribe, () =>
    selector(clock.getBoundaryMs()),
  );
}
