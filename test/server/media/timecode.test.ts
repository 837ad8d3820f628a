import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { generateMedia } from '../../support/mediaFixtures';
import { requestNotes } from '../../support/readNotes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { ingestFile } from '../../support/uploadSteps';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const createFile = async (fileName: string, args: string) =>
  readFile(await generateMedia(fileName, args));

const createBroadcastWav = (startSeconds: number) =>
  createFile(
    'mix.wav',
    `-f lavfi -i anullsrc=r=48000:cl=mono:d=0.6 -write_bext 1 -metadata time_reference=${Math.round(48_000 * startSeconds)}`,
  );

/** Its frame count is that of 10:00:00:20 at 25 fps. */
const create50pClip = (fileName: string) =>
  createFile(
    fileName,
    '-f lavfi -i color=gray:s=64x48:r=50:d=0.4 -c:v mpeg2video -timecode 05:00:00:20',
  );

/** The timecode that the EDL gives a note at `timecodeMs`. */
async function exportMarker(bytes: Buffer, timecodeMs: number, options = {}) {
  const asset = await ingestFile(studio, bytes);
  await postComment(studio.member, asset, { timecodeMs });
  const query = { format: 'edl', ...options };
  const { body } = await requestNotes(studio.member, asset, query);
  return /^001 .*? (\d\d:\S+)/m.exec(String(body))?.[1];
}

test.each([
  ['one hour', 3600, {}, '01:00:00:12'],
  ['one hour, at 25 fps', 3600, { rate: '25' }, '01:00:00:12'],
  ['one hour of 23.976 timecode', 3603.6, {}, '01:00:00:12'],
  ['the middle of a frame', 3600.03, { rate: '25' }, '01:00:00:13'],
])(
  'a note on a Broadcast WAV counts from a start at %s',
  async (_description, startSeconds, options, expected) => {
    const bytes = await createBroadcastWav(startSeconds);
    expect(await exportMarker(bytes, 500, options)).toBe(expected);
  },
);

test("a Broadcast WAV counts at the recorder's own rate", async () => {
  const xml =
    '<TIMECODE_RATE>30000/1001</TIMECODE_RATE><TIMECODE_FLAG>DF</TIMECODE_FLAG>';
  const chunk = Buffer.from(`iXML....${xml}`);
  chunk.writeUInt32LE(xml.length, 4);
  const bytes = Buffer.concat([await createBroadcastWav(3599.9964), chunk]);
  expect(await exportMarker(bytes, 520)).toBe('01:00:00:15');
});

test(
  'a half-rate QuickTime timecode track is counted in full frames',
  { tags: 'ffmpeg' },
  async () => {
    const bytes = await create50pClip('half.mov');
    const frameDurationOffset = bytes.lastIndexOf('tmcd') + 24;
    bytes.writeUInt32BE(
      2 * bytes.readUInt32BE(frameDurationOffset),
      frameDurationOffset,
    );
    bytes.writeUInt8(25, frameDurationOffset + 4);
    expect(await exportMarker(bytes, 300)).toBe('10:00:01:05');
  },
);

test('a half-rate MXF timecode track is counted in full frames', async () => {
  const hex = (await create50pClip('half.mxf')).toString('hex');
  // Rounded Timecode Base, from 50 to 25.
  const bytes = Buffer.from(
    hex.replaceAll('150200020032', '150200020019'),
    'hex',
  );
  expect(await exportMarker(bytes, 300)).toBe('10:00:01:05');
});
