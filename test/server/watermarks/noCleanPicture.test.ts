import { basename, dirname } from 'node:path/posix';
import { uniq } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { getAttachmentPreviewKey } from '../../../domain/mediaUrl';
import { postComment, uploadAttachment } from '../../support/comments';
import { createPdf } from '../../support/documents';
import { holdEncodes } from '../../support/heldEncodes';
import { decodeMedia, generateMedia } from '../../support/mediaFixtures';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { uploadForGuest } from '../../support/streamSteps';
import { saveSegments } from '../../support/timedClips';
import { ingestFile } from '../../support/uploadSteps';
import {
  countMarkedPixels,
  createFlatImage,
  FLAT_SIZE,
  listMarkedPixels,
  requestMedia,
} from '../../support/watermarkSteps';

const MIN_MARKED_PIXEL_COUNT = 50;
const MAX_TILE_SIDE = 192;

const storage = new MemoryStorage();
const server = setUpTestServer({ services: { storage } });
const studio = setUpStudio(server, beforeAll);

let video;
let share;
let guest;
let attachment;
let earlierLinks: { url: string }[];
/** Every file that the guest could read, by media key. */
let files: Map<string, Buffer>;

const createFlatClip = (name: string, soundOptions = '') =>
  generateMedia(
    name,
    `-f lavfi -i color=gray:s=320x180:r=2:d=1 ${soundOptions} -pix_fmt yuv420p`,
  );

async function uploadFlatAssets() {
  const frames = await Promise.all(
    ['#404040', '#c0c0c0'].map(color => createFlatImage(color)),
  );
  const twoLanguages =
    '-f lavfi -i sine=d=1 -map 0 -map 1 -map 1 -ac 2 -metadata:s:a:0 language=eng -metadata:s:a:1 language=fra';
  const page = { size: [400, 40] as [number, number], color: '#ffffff' };
  return Promise.all([
    ingestFile(studio, await createFlatClip('Cut.mp4', twoLanguages)),
    ingestFile(studio, frames[0], { name: 'Still.jpg' }),
    ingestFile(
      studio,
      await sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
      { name: 'Banner.gif' },
    ),
    ingestFile(studio, await createPdf([page, page]), { name: 'Board.pdf' }),
  ]);
}

async function listRecordKeys() {
  const records = await guest.get(`/projects/${studio.project.id}/changes`);
  return JSON.stringify(records).match(/(?<=")[\da-f-]{36}\/[^"]+/g) ?? [];
}

/** Reads `keys`, and whatever their playlists name. */
async function crawlKeys(keys: string[]) {
  const queue = new Set(keys);
  const bodies = new Map<string, Buffer>();
  for (const key of queue) {
    const { status, body } = await requestMedia(guest, key);
    expect([200, 400, 404], key).toContain(status);
    if (status === 200) {
      bodies.set(key, body);
      const names = key.endsWith('.m3u8')
        ? String(body).match(/[\w.-]+\.m(3u8|p4|4a|4s)\b/g)
        : [];
      names.forEach(name => queue.add(`${dirname(key)}/${name}`));
    }
  }
  return bodies;
}

/** Each known file name of a media in each of its streams, since one signature opens a directory. */
function listGuessedKeys(keys: string[]) {
  const directories = uniq(keys.map(key => dirname(key))).filter(directory =>
    directory.includes('/stream'),
  );
  return directories.flatMap(directory =>
    [
      ...keys.filter(key => key.startsWith(dirname(directory))),
      'plan.json',
    ].map(key => `${directory}/${basename(key)}`),
  );
}

const listKeys = (pattern: RegExp) =>
  [...files.keys()].filter(key => pattern.test(basename(key)));
const IMAGE_PATTERN = /^(thumb|screen|zoom)/;
const SEGMENT_PATTERN = /^360p-\d+\.m4s$/;
const SOUND_PATTERN = /^audio.*\.(m4s|m4a)$/;

beforeAll(async () => {
  const assets = await uploadFlatAssets();
  [video] = assets;
  await holdEncodes(server);
  const { asset: processing } = await uploadForGuest(
    studio,
    await createFlatClip('Rush.mp4'),
  );
  share = await createShare(studio, [...assets, processing], {
    allowDownload: true,
  });
  guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  attachment = await uploadAttachment(
    studio.admin,
    video,
    'Frame.jpg',
    await createFlatImage(),
  );
  await postComment(studio.admin, video, {
    parentId: (await postComment(guest, video)).id,
    attachments: [attachment],
  });

  // The guest learns every clean key and link, and then the switch is turned on.
  const cleanKeys = [...(await crawlKeys(await listRecordKeys())).keys()];
  earlierLinks = await Promise.all([
    guest.post(`/assets/${video.id}/download-link`, {}),
    guest.post(`/projects/${video.projectId}/exports`, {
      items: [{ type: 'asset', id: video.id }],
    }),
    guest.post(`/attachments/${attachment.key}/download-link`),
  ]);
  await studio.admin.patch(`/shares/${share.id}`, { watermark: true });
  server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;

  const keys = [
    ...cleanKeys,
    ...(await listRecordKeys()),
    ...storage.objects.keys(),
    getAttachmentPreviewKey(attachment.key, 'thumbnail'),
    getAttachmentPreviewKey(attachment.key, 'screen'),
  ];
  files = await crawlKeys([...keys, ...listGuessedKeys(keys)]);
});

test('the guest can read only images, segments, sound, headers, playlists, page sizes and scrub tiles', () => {
  const knownKeys = [
    IMAGE_PATTERN,
    SEGMENT_PATTERN,
    SOUND_PATTERN,
    /-init\.mp4$|\.m3u8$|^size-\d\.json$|^scrub\.jpg$/,
  ].flatMap(listKeys);
  expect([...files.keys()].sort()).toEqual(knownKeys.sort());
});

test('every frame of every poster, still, page and attached picture is marked', async () => {
  const keys = listKeys(IMAGE_PATTERN);
  expect(keys.map(key => basename(key))).toEqual(
    expect.arrayContaining([
      'thumb-320.jpg',
      'screen.jpg',
      'screen.gif',
      'zoom-2.jpg',
      'screen',
    ]),
  );
  for (const key of keys) {
    const counts = await countMarkedPixels(files.get(key));
    expect(counts, key).toHaveLength(key.endsWith('.gif') ? 2 : 1);
    expect(Math.min(...counts), key).toBeGreaterThan(MIN_MARKED_PIXEL_COUNT);
  }
});

test('every frame of the encoded and of the processing video is marked', async () => {
  const keys = listKeys(SEGMENT_PATTERN);
  expect(uniq(keys.map(key => key.split('/')[0]))).toHaveLength(2);
  for (const key of keys) {
    const path = await saveSegments(
      server.storageDirectory,
      server.url + getMediaPath(guest, key),
      '360p',
      [{ fileName: basename(key) }],
    );
    const frames = listMarkedPixels(
      await decodeMedia(path, '-pix_fmt gray -f rawvideo'),
      FLAT_SIZE.width * FLAT_SIZE.height,
    );
    expect(
      frames.map(({ length }) => length > MIN_MARKED_PIXEL_COUNT),
      key,
    ).toEqual([true, true]);
  }
});

test('the sound of both programmes is readable, and holds no video track', () => {
  const keys = listKeys(/^audio.*\.(mp4|m4a)$/);
  expect(uniq(keys.map(key => basename(key))).sort()).toEqual([
    'audio-init.mp4',
    'audio-programme1.m4a',
  ]);
  expect(keys.filter(key => files.get(key).includes('avc1'))).toEqual([]);
});

test('no header holds a sample', () => {
  expect(
    listKeys(/-init\.mp4$/).filter(key => files.get(key).includes('mdat')),
  ).toEqual([]);
});

test('the scrub sheet holds only small tiles', async () => {
  const { key, columnCount } = video.scrubSheet;
  const { width } = await sharp(files.get(key)).metadata();
  expect(width / columnCount).toBeLessThanOrEqual(MAX_TILE_SIDE);
});

test('the links to an original, a ZIP and an attachment stop working', async () => {
  for (const { url } of earlierLinks) {
    expect((await server.anonymous.send('GET', url)).status, url).toBe(403);
  }
});

test("the team's attachment gets no new link", async () => {
  const { status } = await guest.send(
    'POST',
    `/attachments/${attachment.key}/download-link`,
  );
  expect(status).toBe(403);
});

test('the link preview has no poster', async () => {
  const { status } = await server.anonymous.send(
    'GET',
    `/share-links/${share.token}/poster`,
  );
  expect(status).toBe(404);
});
