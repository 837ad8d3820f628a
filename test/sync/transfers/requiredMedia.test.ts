import { describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import {
  getRenditionState,
  listRequiredMedia,
} from '../../../src/features/transfers/offline/requiredMedia';

describe.each(['video', 'audio'])('%s with only a stream', kind => {
  const media = {
    ...EMPTY_PREVIEWS,
    kind,
    processing: true,
    renditions: [
      { label: 'stream', key: 'm/stream-1/index.m3u8', frameExact: true },
    ],
  };

  test('has nothing to download', () => {
    expect(listRequiredMedia(media)).toEqual([]);
  });

  test('waits for its renditions', () => {
    expect(getRenditionState(media)).toBe('pending');
  });
});

test.each([
  ['audio', ['first', 'second']],
  ['video', ['first']],
])('of %s with two programmes, these are kept: %j', (kind, expectedKeys) => {
  const required = listRequiredMedia({
    ...EMPTY_PREVIEWS,
    kind,
    renditions: [{ key: 'first', frameExact: true }],
    programmes: [
      { renditions: [] },
      { renditions: [{ key: 'second', frameExact: true }] },
    ],
  });
  expect(required.map(({ key }) => key)).toEqual(expectedKeys);
});
