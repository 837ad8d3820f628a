import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { generateMedia } from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';

const VIDEO = '-f lavfi -i testsrc2=s=160x90:r=25:d=0.6';
const SOUND = '-f lavfi -i sine=r=8000:d=4';

const server = setUpTestServer();
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

test.each([
  ['index-first.mp4', `${VIDEO} -movflags +faststart`],
  ['index-last.mov', VIDEO],
  ['fragmented.mp4', `${VIDEO} -movflags +frag_every_frame+empty_moov`],
  ['clip.mkv', VIDEO],
  ['clip.avi', VIDEO],
  ['clip.mxf', VIDEO],
  ['sound.wav', SOUND],
  ['rf64.wav', `${SOUND} -rf64 always`],
  ['sound.aiff', SOUND],
  ['sound.flac', `${SOUND} -metadata_header_padding 0`],
  ['sound.mp3', SOUND],
])('the first half of %s is incomplete', async (fileName, args) => {
  const bytes = await readFile(await generateMedia(fileName, args));
  expect(
    await ingestFile(studio, bytes.subarray(0, bytes.length / 2)),
  ).toMatchObject({
    renditions: [],
    previewError: PREVIEW_ERRORS.incomplete,
  });
});

test('a live recording, which declares no size, is complete', async () => {
  const path = await generateMedia('live.mkv', `${VIDEO} -live 1`);
  expect((await ingestFile(studio, path)).previewError).toBeNull();
});

test.each([
  ['a placeholder', () => 0xffffffff],
  ['counted with its header', (length: number) => length + 36],
])('a WAV whose size is %s is complete', async (_description, getSize) => {
  const bytes = await readFile(await generateMedia('sound.wav', SOUND));
  bytes.writeUInt32LE(getSize(bytes.length), 4);
  expect((await ingestFile(studio, bytes)).previewError).toBeNull();
});

test("an MP4 with a vendor's trailer is complete", async () => {
  const bytes = await readFile(await generateMedia('index-last.mov', VIDEO));
  const asset = await ingestFile(
    studio,
    Buffer.concat([bytes, Buffer.from('Image_UTC_Data SEFT')]),
  );
  expect(asset.previewError).toBeNull();
});
