import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { assertCompleteFile } from '../../../server/src/media/truncation';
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

describe('a format with no length in its header', () => {
  const OPUS = `${SOUND} -c:a libopus`;
  const INCOMPLETE = { reason: 'incomplete' };
  // As Chrome records: a segment and a cluster of unknown size, a timestamp and one block.
  const RECORDING = Buffer.from(
    '1a45dfa3844286810118538067ff1f43b675ffe78100a386810000800102',
    'hex',
  );

  const generateBytes = async (fileName: string, args: string) =>
    readFile(await generateMedia(fileName, args));
  const checkBytes = (bytes: Buffer) =>
    assertCompleteFile(
      async (position, length) =>
        Buffer.concat([bytes.subarray(position)], length),
      bytes.length,
    );
  const removeLastPage = (bytes: Buffer) =>
    bytes.subarray(0, bytes.lastIndexOf('OggS'));

  describe.each([
    ['transport.ts', VIDEO],
    ['camcorder.m2ts', VIDEO],
    ['program.mpg', VIDEO],
    ['dvd.vob', VIDEO],
    ['live.mkv', `${VIDEO} -live 1`],
    ['stereo.opus', `${OPUS} -ac 2`],
    ['voice.opus', OPUS],
    ['pcm.caf', SOUND],
    ['lossless.caf', `${SOUND} -c:a alac`],
  ])('%s', (fileName, args) => {
    test('is complete as written', async () => {
      await expect(
        checkBytes(await generateBytes(fileName, args)),
      ).resolves.toBeUndefined();
    });

    test.each([1, 1001])(
      'is incomplete without its last %d bytes',
      async count => {
        const bytes = await generateBytes(fileName, args);
        await expect(
          checkBytes(bytes.subarray(0, -count)),
        ).rejects.toMatchObject(INCOMPLETE);
      },
    );
  });

  test('an Ogg file with no end-of-stream flag is incomplete', async () => {
    const bytes = await generateBytes('stereo.opus', `${OPUS} -ac 2`);
    await expect(checkBytes(removeLastPage(bytes))).rejects.toMatchObject(
      INCOMPLETE,
    );
  });

  test('a voice message with no end-of-stream flag is complete', async () => {
    const bytes = await generateBytes('voice.opus', OPUS);
    await expect(checkBytes(removeLastPage(bytes))).resolves.toBeUndefined();
  });

  test('an Ogg file with an ID3 tag at its end is complete', async () => {
    const bytes = await generateBytes('stereo.opus', `${OPUS} -ac 2`);
    await expect(
      checkBytes(Buffer.concat([bytes, Buffer.from('TAG'.padEnd(128))])),
    ).resolves.toBeUndefined();
  });

  test('a compressed CAF with no packet table is incomplete', async () => {
    const bytes = await generateBytes('lossless.caf', `${SOUND} -c:a alac`);
    await expect(
      checkBytes(bytes.subarray(0, bytes.lastIndexOf('pakt'))),
    ).rejects.toMatchObject(INCOMPLETE);
  });

  test('a browser recording that ends inside a block is incomplete', async () => {
    await expect(checkBytes(RECORDING.subarray(0, -1))).rejects.toMatchObject(
      INCOMPLETE,
    );
  });

  test("a browser recording that ends with the next block's id is complete", async () => {
    await expect(
      checkBytes(Buffer.concat([RECORDING, Buffer.of(0xa3)])),
    ).resolves.toBeUndefined();
  });
});
