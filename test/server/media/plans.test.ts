import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { buildTimeline } from '../../../server/src/media/frameTimeline';
import { parsePackets } from '../../../server/src/media/packets';
import { selectOriginalPlayback } from '../../../server/src/media/plans/originalPlayback';
import {
  listRungs,
  planFirstRung,
  planHigherRungs,
  planScrubSheet,
} from '../../../server/src/media/plans/videoPlans';
import { toSource } from '../../../server/src/media/probe';
import type { VideoSource } from '../../../server/src/media/source';

const HLG = {
  color_transfer: 'arib-std-b67',
  color_primaries: 'bt2020',
  color_space: 'bt2020nc',
};

/** A 1080p H.264/AAC MP4, with the given ffprobe properties replaced. */
function createSource({ video = {}, audio = {}, format = {} } = {}) {
  return toSource('/storage/original', {
    format: {
      format_name: 'mov,mp4',
      probe_score: 100,
      start_time: '0',
      duration: '10',
      ...format,
    },
    streams: [
      {
        index: 0,
        codec_type: 'video',
        codec_name: 'h264',
        profile: 'High',
        pix_fmt: 'yuv420p',
        width: 1920,
        height: 1080,
        time_base: '1/90000',
        r_frame_rate: '25/1',
        ...video,
      },
      {
        index: 1,
        codec_type: 'audio',
        codec_name: 'aac',
        channels: 2,
        time_base: '1/48000',
        ...audio,
      },
    ],
  }) as VideoSource;
}

function formatFirstPlan(video: object, hasZscale = true) {
  const source = createSource({ video });
  const sheet = planScrubSheet(source.video, 10_000, 250);
  return planFirstRung(source, listRungs(source.video)[0], sheet, {
    hasZscale,
  }).join(' ');
}

test.each([
  ['4K', { width: 3840, height: 2160 }, ['640x360', '1280x720', '1920x1080']],
  [
    'rotated',
    { side_data_list: [{}, { rotation: -90 }] },
    ['360x640', '720x1280', '1080x1920'],
  ],
  ['720p', { width: 1280, height: 720 }, ['640x360', '1280x720']],
  [
    'anamorphic PAL',
    { width: 720, height: 576, sample_aspect_ratio: '64:45' },
    ['640x360', '1024x576'],
  ],
  ['small and odd', { width: 321, height: 241 }, ['320x240']],
  ['banner', { width: 8192, height: 720 }, ['4096x360']],
])('the rungs of a %s source', (_description, video, expectedSizes) => {
  const rungs = listRungs(createSource({ video }).video);
  expect(rungs.map(({ width, height }) => `${width}x${height}`)).toEqual(
    expectedSizes,
  );
});

test.each([
  ['H.264 with stereo AAC', {}, 'direct'],
  ['a start after zero', { format: { start_time: '1.4' } }, 'remux'],
  ['Matroska', { format: { format_name: 'matroska,webm' } }, 'remux'],
  ['HEVC', { video: { codec_name: 'hevc', profile: 'Main' } }, null],
  [
    '10-bit H.264',
    { video: { profile: 'High 10', pix_fmt: 'yuv420p10le' } },
    null,
  ],
  ['interlacing', { video: { field_order: 'tt' } }, null],
  ['PCM sound', { audio: { codec_name: 'pcm_s24le' } }, null],
  ['5.1 sound', { audio: { channels: 6 } }, null],
])('playback of an original with %s', (_description, overrides, expected) => {
  expect(selectOriginalPlayback(createSource(overrides))).toBe(expected);
});

describe('transcode arguments', () => {
  test('deinterlace before scaling, without doubling the frames', () => {
    expect(formatFirstPlan({ field_order: 'tt' })).toContain(
      'bwdif=mode=send_frame:deint=interlaced,scale=640:360',
    );
  });

  test('tone-map only HDR, after scaling', () => {
    expect(formatFirstPlan(HLG)).toMatch(/scale=640:360.*tonemap=/);
    expect(formatFirstPlan({})).not.toContain('tonemap');
  });

  test('convert only the gamut of HDR when FFmpeg lacks zscale', () => {
    expect(formatFirstPlan(HLG, false)).not.toContain('zscale');
    expect(formatFirstPlan(HLG, false)).toContain('iprimaries=bt2020');
  });

  test('select the VP9 decoder that keeps alpha', () => {
    expect(
      formatFirstPlan({ codec_name: 'vp9', tags: { ALPHA_MODE: '1' } }),
    ).toMatch(/-c:v libvpx-vp9 .*-i /);
  });

  test('decode once for both higher rungs', () => {
    const source = createSource();
    const args = planHigherRungs(source, listRungs(source.video).slice(1), {
      hasZscale: true,
    });
    expect(
      args.filter(argument => argument === '-i' || argument.endsWith('.mp4')),
    ).toEqual(['-i', '720p.mp4', '1080p.mp4']);
  });
});

test.each([
  [100, 3, 3],
  [30_000, 750, 100],
  [7_200_000, 180_000, 400],
])(
  'the scrub sheet of %i ms and %i frames has %i tiles',
  (durationMs, frameCount, tileCount) => {
    const sheet = planScrubSheet(
      { width: 1920, height: 1080 },
      durationMs,
      frameCount,
    );
    expect(sheet).toMatchObject({
      tileCount,
      intervalMs: durationMs / tileCount,
    });
  },
);

test('packets are sorted, without hidden or repeated ones', () => {
  const csv = [
    '-0.04,-0.08,0.04,KD',
    '0.08,0,0.04,__,',
    '',
    'N/A,0.04,0.04,__',
    '0.08,0.08,N/A,__',
    'N/A,N/A,0.02,__',
  ];
  expect(parsePackets(csv.join('\n'))).toMatchObject({
    timesMs: [40, 80],
    endMs: 120,
    hasHiddenPackets: true,
  });
});

describe('frame timeline', () => {
  const listNtscTimesMs = (frameCount: number) =>
    range(frameCount).map(frame => (frame * 1001) / 30);

  test('finds the true rate of times rounded to milliseconds, whatever the header says', () => {
    expect(
      buildTimeline(createSource(), listNtscTimesMs(200_000).map(Math.round)),
    ).toMatchObject({
      rateNumerator: 30_000,
      rateDenominator: 1001,
      frameTimesMs: null,
    });
  });

  test('uses a table when a single frame was dropped', () => {
    const timesMs = [0, 40, 80, 160, 200];
    expect(buildTimeline(createSource(), timesMs)).toMatchObject({
      rateNumerator: 25,
      frameTimesMs: timesMs,
    });
  });

  test('does not take the average of a jittery clip for its rate', () => {
    const source = createSource({
      video: { r_frame_rate: '60/1', avg_frame_rate: '810000/13487' },
    });
    const timesMs = range(100).map(frame => (frame * 13_487) / 810);
    expect(buildTimeline(source, timesMs)).toMatchObject({
      rateNumerator: 60,
      frameTimesMs: expect.any(Array),
    });
  });

  test.each([
    ['00:59:49;00', { startTimecode: '00:59:49;00', dropFrame: true }],
    ['01:00:00:00', { startTimecode: '01:00:00:00', dropFrame: false }],
    ['01:00:00:75', { startTimecode: null, dropFrame: false }],
  ])('reads the start timecode %s at 29.97', (timecode, expected) => {
    expect(
      buildTimeline(
        createSource({ format: { tags: { timecode } } }),
        listNtscTimesMs(100),
      ),
    ).toMatchObject(expected);
  });
});
