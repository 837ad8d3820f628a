import { expect, test } from 'vitest';
import { listAudioTracks } from '../../../server/src/media/sound/audioTracks';
import { listMixes } from '../../../server/src/media/sound/mixes';

const LAYOUTS = new Map([
  ['mono', ['FC']],
  ['stereo', ['FL', 'FR']],
  ['5.1', ['FL', 'FR', 'FC', 'LFE', 'BL', 'BR']],
]);

/** `layout` is a name, channels joined by "+", or a number of unlabelled channels. */
function createTrack(layout: string | number, properties = {}) {
  const labels = LAYOUTS.get(layout) ?? String(layout).split('+');
  return {
    codec_name: 'pcm_s24le',
    sample_fmt: 's32',
    ...(typeof layout === 'number'
      ? { channels: layout }
      : {
          channels: labels.length,
          channel_layout: LAYOUTS.has(layout)
            ? layout
            : `${labels.length} channels (${layout})`,
        }),
    ...properties,
  };
}

/** Each programme as its channel numbers. */
function listProgrammes(tracks, silentChannelNumbers = []) {
  const streams = tracks.map(track =>
    typeof track === 'object' ? track : createTrack(track),
  );
  return listMixes(listAudioTracks(streams, LAYOUTS), silentChannelNumbers).map(
    mix => mix.map(({ number }) => number).join(''),
  );
}

test.each([
  ['stereo', ['stereo'], ['12']],
  ['two mono tracks', ['mono', 'mono'], ['12']],
  ['5.1 in film order', ['FL', 'mono', 'FR', 'BL', 'BR', 'LFE'], ['123456']],
  ['5.1 in pairs', ['stereo', 'FC+LFE', 'BL+BR'], ['123456']],
  ['5.1 and stereo', ['5.1', 'stereo'], ['78', '123456']],
  [
    '5.1 and Lt/Rt in one track',
    ['FL+FR+FC+LFE+BL+BR+DL+DR'],
    ['78', '123456'],
  ],
  ['stereo and a mono voice', ['stereo', 'mono'], ['12', '3']],
  ['unlabelled channels', [5], ['12345', '12', '34', '5']],
  ['discrete channels', ['UNK', 'UNK', 'UNK'], ['123', '12', '3']],
  [
    '5.1 and a stereo stem',
    ['5.1', createTrack('stereo', { tags: { title: 'M&E' } })],
    ['123456', '78'],
  ],
  [
    '5.1 and a commentary',
    ['5.1', createTrack('stereo', { disposition: { comment: 1 } })],
    ['123456', '78'],
  ],
  [
    'mono tracks in two languages',
    ['eng', 'ger'].map(language => createTrack('mono', { tags: { language } })),
    ['1', '2'],
  ],
  [
    'a later default track',
    ['stereo', createTrack('stereo', { disposition: { default: 1 } })],
    ['34', '12'],
  ],
  [
    'a track that FFmpeg cannot decode',
    ['stereo', createTrack(4, { sample_fmt: undefined })],
    ['12'],
  ],
])('the programmes of a file with %s', (_description, tracks, expected) => {
  expect(listProgrammes(tracks)).toEqual(expected);
});

test.each([
  ['a silent stereo mix', ['5.1', 'stereo'], [7, 8], ['123456']],
  ['silent pairs', [8], [1, 2, 5, 6], ['3478', '34', '78']],
  ['one dead side', [4], [2, 3, 4], ['12']],
  ['only silence', [4], [1, 2, 3, 4], ['12']],
])(
  'the programmes of a file with %s',
  (_description, tracks, silentNumbers, expected) => {
    expect(listProgrammes(tracks, silentNumbers)).toEqual(expected);
  },
);
