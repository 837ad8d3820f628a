import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSoundTimeline } from '../../../domain/frameMapping';
import { compareSounds } from '../../../server/src/media/matching/compareSounds';
import { mapPair } from '../../../server/src/media/matching/pair';
import { computeSpectrogram } from '../../../server/src/media/matching/sound/spectrogram';
import { scoreRecut } from '../../media/scoreRecut';
import {
  createSampleReader,
  CUT_RATE,
  listShotFrames,
} from '../../support/generatedCuts';

// Each lasts 200 sound frames.
const [A, B, C, D] = range(4).map(shot => listShotFrames(shot));

function compareIds(from, to) {
  const cuts = mapPair({ from, to }, ids => ({ frameIds: ids.flat() }));
  return compareSounds(
    mapPair(cuts, ({ frameIds }) =>
      createSoundTimeline((1000 * frameIds.length) / CUT_RATE),
    ),
    mapPair(cuts, cut => computeSpectrogram(createSampleReader(cut))),
  );
}

test.each([
  ['no edit', [A, B, C], []],
  [
    'a cut between two sound frames',
    [A, B.slice(11), C],
    [{ kind: 'removed', fromFrame: 200, frameCount: 46 }],
  ],
  [
    'an insert',
    [A, D, B, C],
    [{ kind: 'added', toFrame: 200, frameCount: 200 }],
  ],
  ['a move', [C, A, B], [{ kind: 'moved', toFrame: 0, frameCount: 200 }]],
  [
    'another sound of the same length',
    [A, D, C],
    [{ kind: 'sound', toFrame: 200, frameCount: 200 }],
  ],
])('%s is reported as made', (_, toIds, changes) => {
  const result = compareIds([A, B, C], toIds);
  expect(result.state).toBe('ready');
  expect(scoreRecut({ matches: [], changes }, result).faults).toEqual([]);
});

test('two different sounds are unrelated', () => {
  expect(compareIds([A, B], [C, D]).reason).toBe('unrelated');
});
