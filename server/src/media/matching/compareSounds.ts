import type { Comparison } from '../../../../domain/schemas/comparisons';
import type { Timelines } from './alignment/alignment';
import type { Pair } from './pair';
import { describeRuns } from './alignment/describeRuns';
import { alignSounds } from './sound/alignSounds';
import { findSoundChanges, joinAcrossPauses } from './sound/soundChanges';
import type { Spectrogram } from './sound/spectrogram';

// Encoders pad the start and the end of a sound.
const MAX_PADDING_FRAMES = 8;

export function compareSounds(
  timelines: Timelines,
  spectrograms: Pair<Spectrogram>,
): Comparison {
  const runs = alignSounds(timelines, spectrograms);
  return describeRuns(timelines, {
    runs,
    picture: [],
    sound: joinAcrossPauses(
      timelines,
      findSoundChanges({ timelines, spectrograms }, runs),
    ),
    maxIgnoredGap: { from: MAX_PADDING_FRAMES, to: MAX_PADDING_FRAMES },
  });
}
