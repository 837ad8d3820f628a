import { expect, test } from 'vitest';
import { omitJoinedCaptionFiles } from '../../domain/captionFiles';

const captions = { id: 'captions' };
const video = { id: 'video', captionTracks: [{ assetId: captions.id }] };

test('a caption file is omitted beside its video', () => {
  expect(omitJoinedCaptionFiles([captions, video])).toEqual([video]);
});

test('a caption file stays without its video', () => {
  const assets = [captions, { id: 'other' }];
  expect(omitJoinedCaptionFiles(assets)).toEqual(assets);
});
