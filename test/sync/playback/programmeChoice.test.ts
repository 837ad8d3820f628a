import { expect, test } from 'vitest';
import {
  chooseProgramme,
  getProgrammeId,
} from '../../../src/features/playback/programmeChoice';
import { formatProgrammeName } from '../../../src/features/playback/soundNames';
import { listSoundFacts } from '../../../src/features/player/soundFacts';

const createProgramme = (channelNumbers: number[], fields = {}) => ({
  channelNumbers,
  layout: 'stereo',
  title: null,
  language: null,
  renditions: [{ label: '360p', key: `channels-${channelNumbers}` }],
  ...fields,
});

const MIX = createProgramme([1, 2], { renditions: [] });
const STEM = createProgramme([3, 4], { title: 'M&E' });
const MEDIA = {
  renditions: [{ label: '360p', key: 'kept' }],
  programmes: [MIX, STEM],
};
const CONDITIONS = {
  isOnline: true,
  localKeys: ['kept'],
  failedKeys: [],
  stalledKeys: [],
};

test.each([
  ['online', {}, [3, 4]],
  ['offline', { isOnline: false }, [1, 2]],
  [
    'offline but kept',
    { isOnline: false, localKeys: ['channels-3,4'] },
    [3, 4],
  ],
  ['after it fails', { failedKeys: ['channels-3,4'] }, [1, 2]],
])(
  'the channels that play for a chosen stem, %s',
  (_name, changes, expected) => {
    expect(
      chooseProgramme(MEDIA, getProgrammeId(STEM), {
        ...CONDITIONS,
        ...changes,
      }).channelNumbers,
    ).toEqual(expected);
  },
);

test('a choice does not carry over to other sound on the same channels', () => {
  const commentaryId = getProgrammeId({ ...STEM, title: 'Commentary' });
  expect(chooseProgramme(MEDIA, commentaryId, CONDITIONS).renditions).toBe(
    MEDIA.renditions,
  );
});

test.each([
  [[MIX, STEM], 'Stereo | M&E'],
  [[MIX, createProgramme([3, 4])], 'Channels 1–2 | Channels 3–4'],
  [
    [
      createProgramme([1, 2], { language: 'English' }),
      createProgramme([3, 4], { language: 'German', title: 'German dub' }),
    ],
    'English · Stereo | German dub',
  ],
  [
    [
      createProgramme([1, 2, 5], { layout: null }),
      MIX,
      createProgramme([5], { layout: 'mono' }),
    ],
    'Channels 1–2, 5 | Channels 1–2 | Channel 5',
  ],
])('programme names tell them apart (%#)', (programmes, expected) => {
  expect(
    programmes.map(entry => formatProgrammeName(entry, programmes)).join(' | '),
  ).toBe(expected);
});

test("Info gives an ordinary file's sound in three rows", () => {
  const facts = listSoundFacts({
    soundTracks: [{ codec: 'aac', sampleRate: 44_100, layout: 'stereo' }],
    programmes: [{ ...MIX, loudnessLufs: -23, truePeakDb: -1.2 }],
  });
  expect(facts.map(({ value }) => value)).toEqual([
    'Stereo · AAC · 44.1 kHz',
    '−23.0 LUFS',
    '−1.2 dBTP',
  ]);
});
