import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  buildTimeline,
  fitsTimeline,
} from '../../../server/src/media/frameTimeline';
import {
  parsePackets,
  summarizePackets,
} from '../../../server/src/media/packets';
import { createVideoPlan } from '../../../server/src/media/plans/encodePlan';
import { selectOriginalPlayback } from '../../../server/src/media/plans/originalPlayback';
import { planScrubSheet } from '../../../server/src/media/plans/scrubSheets';
import { listVideoFormats } from '../../../server/src/media/plans/videoFormats';
import { planRenditions } from '../../../server/src/media/plans/videoPlans';
import { toSource } from '../../../server/src/media/probe';
import { listMixes } from '../../../server/src/media/sound/mixes';
import type { VideoSource } from '../../../server/src/media/source';

const HLG = {
  color_transfer: 'arib-std-b67',
  color_primaries: 'bt2020',
  color_space: 'bt2020nc',
};

/** A 1080p H.264/AAC MP4, with the given ffprobe properties replaced. */
function createSource({ video = {}, audio = {}, format = {} } = {}) {
  return toSource(
    '/storage/original',
    {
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
          sample_fmt: 'fltp',
          channels: 2,
          time_base: '1/48000',
          ...audio,
        },
      ],
    },
    new Map(),
  ) as VideoSource;
}

/** The plan of a 25 fps video. */
function createPlan({
  source = createSource(),
  frameCount = 250,
  keyframeInterval = 1,
}) {
  const packets = range(frameCount).map(frame => ({
    timeMs: 40 * frame,
    durationMs: 40,
    isKeyframe: frame % keyframeInterval === 0,
  }));
  const scan = summarizePackets({ packets }, source);
  return createVideoPlan(source, scan, 40 * frameCount);
}

function formatPlan(video: object, hasZscale = true) {
  const plan = createPlan({ source: createSource({ video }) });
  return planRenditions(plan, listMixes(plan.source.audioTracks), {
    hasZscale,
  }).join(' ');
}

function summarizeCsv(lines: string[], video = {}) {
  return summarizePackets(
    { packets: parsePackets(lines.join('\n')) },
    createSource({ video }),
  );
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
])('the renditions of a %s source', (_description, video, expectedSizes) => {
  const formats = listVideoFormats(createSource({ video }).video);
  expect(formats.map(({ width, height }) => `${width}x${height}`)).toEqual(
    expectedSizes,
  );
});

test.each([
  ['H.264 with stereo AAC', {}, 'direct'],
  ['a start after zero', { format: { start_time: '1.4' } }, 'remux'],
  ['Matroska', { format: { format_name: 'matroska,webm' } }, 'remux'],
  ['no tags at 1280 × 536', { video: { width: 1280, height: 536 } }, 'remux'],
  ['only a BT.601 matrix', { video: { color_space: 'smpte170m' } }, 'remux'],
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
    expect(formatPlan({ field_order: 'tt' })).toContain(
      'bwdif=mode=send_frame:deint=interlaced,scale=1920:1080',
    );
  });

  test('tone-map only HDR, after scaling', () => {
    expect(formatPlan(HLG)).toMatch(/scale=1920:1080.*tonemap=/);
    expect(formatPlan({})).not.toContain('tonemap');
  });

  test('tone-map through a table when FFmpeg lacks zscale', () => {
    expect(formatPlan(HLG, false)).not.toContain('zscale');
    expect(formatPlan(HLG, false)).toContain('lut3d');
  });

  test('select the VP9 decoder that keeps alpha', () => {
    expect(
      formatPlan({ codec_name: 'vp9', tags: { ALPHA_MODE: '1' } }),
    ).toMatch(/-c:v libvpx-vp9 .*-i /);
  });

  test('decode once for all renditions', () => {
    expect(formatPlan({}).match(/ -i |\w+\.mp4/g)).toEqual([
      ' -i ',
      '360p.mp4',
      '720p.mp4',
      '1080p.mp4',
    ]);
  });
});

describe('frame ranges', () => {
  test('pieces start at keyframes, and hold every frame once', () => {
    expect(
      createPlan({ frameCount: 1500, keyframeInterval: 240 }).pieces,
    ).toEqual([
      { startMs: 0, seekMs: 0, endMs: 19_200, frameCount: 480 },
      { startMs: 19_200, seekMs: 19_200, endMs: 38_400, frameCount: 480 },
      { startMs: 38_400, seekMs: 38_400, endMs: 60_000, frameCount: 540 },
    ]);
  });

  test('a segment between distant keyframes is decoded from the earlier one', () => {
    expect(
      createPlan({ frameCount: 750, keyframeInterval: 250 }).segments[7],
    ).toEqual({
      startMs: 14_000,
      seekMs: 10_000,
      endMs: 16_000,
      frameCount: 50,
    });
  });

  test('a video with a keyframe a minute is not cut', () => {
    expect(
      createPlan({ frameCount: 3000, keyframeInterval: 1500 }).isSeekable,
    ).toBe(false);
  });
});

describe('scrub sheet', () => {
  test.each([
    [3, 3],
    [750, 100],
    [15_000, 400],
  ])('of %i frames has %i tiles', (frameCount, tileCount) => {
    expect(planScrubSheet(createPlan({ frameCount }))).toMatchObject({
      tileCount,
      intervalMs: (40 * frameCount) / tileCount,
    });
  });

  test('of a 90-minute film has detail images with a tile each 2 s', () => {
    const sheet = planScrubSheet(createPlan({ frameCount: 135_000 }));
    expect(sheet).toMatchObject({
      tileCount: 386,
      intervalMs: 14_000,
      detail: { tileCount: 2700, intervalMs: 2000 },
    });
    expect(sheet.detail.keys).toHaveLength(27);
  });
});

describe('packets', () => {
  test('are sorted, without hidden or repeated ones', () => {
    expect(
      summarizeCsv([
        '-0.04,-0.08,0.04,KD',
        '0.08,0,0.04,__,',
        '',
        '0.04,0.04,0.04,__',
        '0.08,0.08,N/A,__',
        'N/A,N/A,0.02,__',
      ]),
    ).toMatchObject({ timesMs: [40, 80], endMs: 120, hasHiddenPackets: true });
  });

  test("with no presentation times are timed by the decoder's delay", () => {
    const lines = ['N/A,0,0.04,K_', 'N/A,0.04,0.04,__', '0.08,0.08,0.04,__'];
    expect(summarizeCsv(lines, { has_b_frames: 1 }).timesMs).toEqual([
      40, 80, 120,
    ]);
  });

  test('that hold one field each count in pairs', () => {
    const lines = range(4).map(field => `${field / 50},${field / 50},0.02,__`);
    expect(summarizeCsv(lines, { field_order: 'tt' }).timesMs).toEqual([0, 40]);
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

  test.each([
    ['one frame in the middle', frame => frame !== 50, true],
    ['the first frame', frame => frame !== 0, false],
    ['every second frame', frame => frame % 2 === 0, false],
  ])(
    'is kept or not when %s does not decode',
    (_description, isDecoded, isKept) => {
      const timesMs = listNtscTimesMs(100);
      expect(
        fitsTimeline(
          buildTimeline(createSource(), timesMs),
          timesMs.filter((_timeMs, frame) => isDecoded(frame)),
        ),
      ).toBe(isKept);
    },
  );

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
