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
