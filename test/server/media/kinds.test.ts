import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import {
  createSound,
  createStill,
  generateMedia,
} from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';
import { getStoredPath } from './inspection';

const PLAIN_FILE = {
  kind: 'file',
  thumbnails: [],
  renditions: [],
  previewError: null,
};

const server = setUpTestServer();
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

test('sound gets a rendition and peaks that follow its loudness', async () => {
  const asset = await ingestFile(studio, await createSound());
  const peaks = JSON.parse(
    await readFile(getStoredPath(server, asset.waveformKey), 'utf8'),
  );
  expect(asset).toMatchObject({
    kind: 'audio',
    durationMs: 1000,
    renditions: [{ label: 'audio' }],
  });
  expect([peaks[0], peaks[500], peaks[999]]).toEqual(
    [0, 0.8, 0].map(peak => expect.closeTo(peak, 1)),
  );
});

test('sound in a video container is audio', async () => {
  const asset = await ingestFile(
    studio,
    await createSound({ name: 'Mix.mp4' }),
  );
  expect(asset).toMatchObject({ kind: 'audio', mime: 'audio/mp4' });
});

test('a multitrack recording with no channel layout plays', async () => {
  const path = await generateMedia(
    'Take.wav',
    '-f lavfi -i aevalsrc=sin(2000*t)|0|0|0|0|0|0|0|0|0:d=0.2',
  );
  expect((await ingestFile(studio, path)).renditions).toMatchObject([
    { label: 'audio' },
  ]);
});

test('cover art is the thumbnail, not a video', async () => {
  const path = await generateMedia('Song.mp3', [
    ...['-i', await createSound(), '-i', await createStill()],
    ...'-map 0 -map 1 -c:v copy'.split(' '),
  ]);
  expect(await ingestFile(studio, path)).toMatchObject({
    kind: 'audio',
    width: null,
    thumbKey: expect.any(String),
  });
});

test('the name does not decide the kind', async () => {
  const asset = await ingestFile(studio, Buffer.from('Shot list\n'), {
    name: 'Cut.mp4',
  });
  expect(asset).toMatchObject(PLAIN_FILE);
});

test.each([
  [
    'an HLS playlist',
    (path: string) =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${path}\n#EXT-X-ENDLIST\n`,
  ],
  [
    'a concat script',
    (path: string) => `ffconcat version 1.0\nfile '${path}'\n`,
  ],
])(
  '%s gets nothing of the file that it names',
  async (_description, createText) => {
    const path = await generateMedia(
      'private.ts',
      '-f lavfi -i testsrc2=s=64x36:d=1',
    );
    expect(
      await ingestFile(studio, Buffer.from(createText(path)), {
        name: 'List.m3u8',
      }),
    ).toMatchObject(PLAIN_FILE);
  },
);
