import { expect, test } from 'vitest';
import {
  chooseRendition,
  findUnavailableReason,
} from '../../../src/features/playback/renditionChoice';

function createRendition(label: string, width: number, frameExact = true) {
  return {
    label,
    key: label,
    width,
    height: (width * 9) / 16,
    sizeBytes: 1,
    frameExact,
  };
}

const RUNGS = [
  createRendition('360p', 640),
  createRendition('720p', 1280),
  createRendition('1080p', 1920),
];
const ORIGINAL = createRendition('original', 3840);
const INEXACT_ORIGINAL = createRendition('original', 3840, false);
const CONDITIONS = {
  resolution: 'auto',
  displayWidthPx: 1170,
  hasZoomed: false,
  needsExactFrame: false,
  isOnline: true,
  localKeys: [],
  loadedKey: null,
  failedKeys: [],
  stalledKeys: [],
};
const ZOOMED = { hasZoomed: true, displayWidthPx: 4680 };

test.each([
  ['the smallest rung that covers the view', {}, '720p'],
  ['the lowest rung for a small view', { displayWidthPx: 390 }, '360p'],
  ['no original for a large view alone', { displayWidthPx: 3000 }, '1080p'],
  ['the original under zoom', ZOOMED, 'original'],
  ['a rung lower after stalls', { stalledKeys: ['720p'] }, '360p'],
  ['the lowest rung even after it stalls', { stalledKeys: ['360p'] }, '360p'],
  [
    'nothing above a stalled rung under zoom',
    { ...ZOOMED, stalledKeys: ['1080p'] },
    '720p',
  ],
  ['another rung after a failure', { failedKeys: ['720p'] }, '1080p'],
  ['a kept rendition', { localKeys: ['1080p'] }, '1080p'],
  [
    'the requested rung, stalls or not',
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
  const rendition = chooseRendition([ORIGINAL, ...RUNGS], {
    ...CONDITIONS,
    ...overrides,
  });
  expect(rendition?.label).toBe(expectedLabel);
});

test.each([
  ['plays when requested', { resolution: 'original' }, 'original'],
  [
    'gives way to a rung for an exact frame',
    { resolution: 'original', needsExactFrame: true },
    '1080p',
  ],
  ['is not chosen by Auto', ZOOMED, '1080p'],
])('an inexact original %s', (_name, overrides, expectedLabel) => {
  const rendition = chooseRendition([INEXACT_ORIGINAL, ...RUNGS], {
    ...CONDITIONS,
    ...overrides,
  });
  expect(rendition.label).toBe(expectedLabel);
});

test('the original plays while no rung is ready', () => {
  expect(chooseRendition([INEXACT_ORIGINAL], CONDITIONS)).toBe(
    INEXACT_ORIGINAL,
  );
});

test('zoom prefers a rung to an original of the same size', () => {
  const renditions = [createRendition('original', 1920), ...RUNGS];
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
      renditions: [RUNGS[0]],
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
