import { expect, test } from 'vitest';
import {
  chooseRendition,
  findBandwidthLimitedRendition,
  findUnavailableReason,
} from '../../../src/features/playback/renditionChoice';

const DURATION_SECONDS = 600;
const MEGABIT_RATES = {
  stream: 0,
  '360p': 0.7,
  '720p': 2,
  '1080p': 5,
  original: 50,
};

function createRendition(label: string, width: number, frameExact = true) {
  return {
    label,
    key: label,
    width,
    height: (width * 9) / 16,
    sizeBytes: (MEGABIT_RATES[label] * 1e6 * DURATION_SECONDS) / 8,
    frameExact,
  };
}

const ENCODES = [
  createRendition('360p', 640),
  createRendition('720p', 1280),
  createRendition('1080p', 1920),
];
const ORIGINAL = createRendition('original', 3840);
const INEXACT_ORIGINAL = createRendition('original', 3840, false);
const STREAM = createRendition('stream', 1280);
const CONDITIONS = {
  resolution: 'auto',
  displayWidthPx: 1170,
  hasZoomed: false,
  isInspectingFrame: false,
  bitsPerSecond: Infinity,
  durationMs: DURATION_SECONDS * 1000,
  needsExactFrame: false,
  isOnline: true,
  localKeys: [],
  loadedKey: null,
  failedKeys: [],
  stalledKeys: [],
};
const ZOOMED = { hasZoomed: true, displayWidthPx: 4680 };
const SLOW = { bitsPerSecond: 1.6e6 };

test.each([
  ['the smallest encode that covers the view', {}, '720p'],
  ['the lowest encode for a small view', { displayWidthPx: 390 }, '360p'],
  ['no original for a large view alone', { displayWidthPx: 3000 }, '1080p'],
  ['the original under zoom', ZOOMED, 'original'],
  ['a resolution lower after stalls', { stalledKeys: ['720p'] }, '360p'],
  ['the lowest encode even after it stalls', { stalledKeys: ['360p'] }, '360p'],
  [
    'nothing above a stalled encode under zoom',
    { ...ZOOMED, stalledKeys: ['1080p'] },
    '720p',
  ],
  ['another encode after a failure', { failedKeys: ['720p'] }, '1080p'],
  ['what a slow connection carries', SLOW, '360p'],
  ['the lowest encode when nothing is carried', { bitsPerSecond: 1 }, '360p'],
  ['what is carried under zoom', { ...ZOOMED, bitsPerSecond: 12e6 }, '1080p'],
  [
    'detail over speed for a paused, zoomed frame',
    { ...ZOOMED, ...SLOW, isInspectingFrame: true },
    'original',
  ],
  [
    'the requested encode on a slow connection',
    { ...SLOW, resolution: '1080p' },
    '1080p',
  ],
  [
    'a kept rendition on a slow connection',
    { ...SLOW, localKeys: ['1080p'] },
    '1080p',
  ],
  ['a kept rendition', { localKeys: ['1080p'] }, '1080p'],
  [
    'the requested encode, stalls or not',
    { resolution: '1080p', stalledKeys: ['1080p'] },
    '1080p',
  ],
  [
    'the kept rendition offline, whatever is requested',
    { resolution: '360p', isOnline: false, localKeys: ['1080p'] },
    '1080p',
  ],
  [
    'the loaded rendition when the connection drops',
    { ...ZOOMED, isOnline: false, loadedKey: '360p' },
    '360p',
  ],
  ['nothing offline', { isOnline: false }, undefined],
])('chooses %s', (_name, overrides, expectedLabel) => {
  const rendition = chooseRendition([ORIGINAL, ...ENCODES], {
    ...CONDITIONS,
    ...overrides,
  });
  expect(rendition?.label).toBe(expectedLabel);
});

test.each([
  ['plays when requested', { resolution: 'original' }, 'original'],
  [
    'gives way to a encode for an exact frame',
    { resolution: 'original', needsExactFrame: true },
    '1080p',
  ],
  ['is not chosen by Auto', ZOOMED, '1080p'],
])('an inexact original %s', (_name, overrides, expectedLabel) => {
  const rendition = chooseRendition([INEXACT_ORIGINAL, ...ENCODES], {
    ...CONDITIONS,
    ...overrides,
  });
  expect(rendition.label).toBe(expectedLabel);
});

test('the original plays while no encode is ready', () => {
  expect(chooseRendition([INEXACT_ORIGINAL], CONDITIONS)).toBe(
    INEXACT_ORIGINAL,
  );
});

test.each([
  ['plays when it is all there is', [], {}, 'stream'],
  [
    'plays whatever resolution is requested',
    [],
    { resolution: '1080p' },
    'stream',
  ],
  ['plays on after stalls', [], { stalledKeys: ['stream'] }, 'stream'],
  ['gives way to an original that is carried', [ORIGINAL], {}, 'original'],
  ['replaces an original that is not carried', [ORIGINAL], SLOW, 'stream'],
  [
    'replaces an original that stalled',
    [ORIGINAL],
    { stalledKeys: ['original'] },
    'stream',
  ],
  ['replaces an inexact original', [INEXACT_ORIGINAL], {}, 'stream'],
  [
    'gives way to an encode, carried or not',
    ENCODES,
    { bitsPerSecond: 1 },
    '360p',
  ],
])('a stream %s', (_name, others, overrides, expectedLabel) => {
  const rendition = chooseRendition([STREAM, ...others], {
    ...CONDITIONS,
    ...overrides,
  });
  expect(rendition.label).toBe(expectedLabel);
});

test.each([
  [SLOW, '720p'],
  [{ ...SLOW, ...ZOOMED, isInspectingFrame: true }, 'original'],
  [{ bitsPerSecond: 5e6 }, undefined],
  [{ ...SLOW, resolution: '360p' }, undefined],
  [{ ...SLOW, localKeys: ['1080p'] }, undefined],
])(
  'with %o, the rendition that bandwidth withholds is %s',
  (overrides, expectedLabel) => {
    const rendition = findBandwidthLimitedRendition([ORIGINAL, ...ENCODES], {
      ...CONDITIONS,
      ...overrides,
    });
    expect(rendition?.label).toBe(expectedLabel);
  },
);

test('zoom prefers a encode to an original of the same size', () => {
  const renditions = [createRendition('original', 1920), ...ENCODES];
  expect(chooseRendition(renditions, { ...CONDITIONS, ...ZOOMED }).label).toBe(
    '1080p',
  );
});

test.each([
  ['360p', {}, null],
  ['720p', { processing: true }, 'processing'],
  ['1080p', { processing: true }, 'sourceTooSmall'],
  ['original', {}, 'unplayableFormat'],
  ['original', { storageKey: null }, 'noPermission'],
])(
  '%s of a 720p source with %o is unavailable for the reason %s',
  (resolution, overrides, expectedReason) => {
    const media = {
      renditions: [ENCODES[0]],
      width: 1280,
      height: 720,
      storageKey: 'original',
      frameTiming: {},
      processing: false,
      ...overrides,
    };
    expect(findUnavailableReason(media, resolution, CONDITIONS)).toBe(
      expectedReason,
    );
  },
);
