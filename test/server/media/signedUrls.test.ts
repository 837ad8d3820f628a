import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { parseMediaGrant, signMediaKey } from '../../../domain/mediaUrl';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { media } from '../../../server/src/features/media/tables';
import { signValue } from '../../../server/src/platform/signing';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { seedFolder, seedMedia } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { startTestServer } from '../../support/testServer';

const HOUR_MS = 3_600_000;
const THUMBNAIL = 'thumb-320.jpg';
const PLAYLIST = 'stream-720p/index.m3u8';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let mediaId;
let asset;

const getKey = file => `${mediaId}/${file}`;
const getMemberPath = file => getMediaPath(studio.member.session, getKey(file));
const request = (path, headers = {}) =>
  server.anonymous.send('GET', path, undefined, headers);
const getStatus = async path => (await request(path)).status;

/** Keeps the requests of a test within one interval of the access cache. */
function freezeClock(clock) {
  const startMs = Date.now();
  const spy = vi
    .spyOn(clock, 'now')
    .mockImplementation(() => new Date(startMs + clock.offsetMs));
  onTestFinished(() => spy.mockRestore());
}

beforeAll(async () => {
  mediaId = await seedMedia(studio);
  const size = { width: 320, height: 180 };
  const renditionFiles = {
    '360p': '360p.mp4',
    '720p': PLAYLIST,
    original: 'original.mp4',
  };
  const previews = {
    ...EMPTY_PREVIEWS,
    thumbnails: [{ ...size, key: getKey(THUMBNAIL) }],
    renditions: Object.entries(renditionFiles).map(([label, file]) => ({
      ...size,
      label,
      key: getKey(file),
      sizeBytes: 1,
      frameExact: true,
    })),
  };
  await server.db.update(media).set({ previews }).where(eq(media.id, mediaId));
  for (const file of [
    THUMBNAIL,
    PLAYLIST,
    '360p.mp4',
    'original',
    'stream-720p/0.m4s',
    'stream-360p/0.m4s',
  ]) {
    await server.services.storage.writeObject(
      getKey(file),
      Readable.from([file]),
    );
  }
  const [assetId] = await seedFolder(studio, [{ name: 'Cut.mp4', mediaId }]);
  asset = await studio.member.get(`/assets/${assetId}`);
});

describe('a signature', () => {
  test.each(['original.mp4', '360p.mp4', PLAYLIST])(
    'of a thumbnail does not open %s',
    async file => {
      const path = getMemberPath(THUMBNAIL).replace(THUMBNAIL, file);
      expect(await getStatus(path)).toBe(404);
    },
  );

  test('of a rendition does not open the original', async () => {
    const path = getMemberPath('360p.mp4').replace('360p', 'original');
    expect(await getStatus(path)).toBe(404);
  });

  test("of a playlist opens the playlist's relative segments", async () => {
    const url = new URL('0.m4s', server.url + getMemberPath(PLAYLIST));
    expect(await (await fetch(url)).text()).toBe('stream-720p/0.m4s');
  });

  test.each(['../original.mp4', '..%2Foriginal.mp4', '../stream-360p/0.m4s'])(
    'of a playlist does not open %s',
    async reference => {
      const url = new URL(reference, server.url + getMemberPath(PLAYLIST));
      expect(await getStatus(url.pathname)).toBe(404);
    },
  );

  test('covers the expiry', async () => {
    const path = getMemberPath('360p.mp4').replace(
      /(?<=\.)\d+(?=\.)/,
      expirySeconds => String(Number(expirySeconds) + 1),
    );
    expect(await getStatus(path)).toBe(404);
  });

  test('cannot be made from the grant in a URL of version 1.0', async () => {
    const { credentialId } = parseMediaGrant(studio.member.session.mediaGrant);
    const oldGrant = signValue(
      server.variables.SECRET,
      'media-grant',
      credentialId,
    );
    const key = getKey(THUMBNAIL);
    expect([
      await getStatus(`/media/${oldGrant}/${key}`),
      await getStatus(
        getMediaPath({ mediaGrant: oldGrant.replace('.', ':') }, key),
      ),
    ]).toEqual([404, 404]);
  });
});

test("an asset's URLs do not hold the signing secret", () => {
  expect(JSON.stringify(asset)).not.toContain(
    parseMediaGrant(studio.member.session.mediaGrant).secret,
  );
});

describe('expiry', () => {
  test.each([
    ['360p.mp4', 13, 200],
    ['360p.mp4', 24, 404],
    [PLAYLIST, 24, 404],
    [THUMBNAIL, 24 * 400, 200],
  ])(
    'the URL of %s, %i hours later, answers %i',
    async (file, hours, expected) => {
      const path = getMemberPath(file);
      server.clock.offsetMs = hours * HOUR_MS;
      expect(await getStatus(path)).toBe(expected);
    },
  );

  test.each([
    ['more than a day ahead', Math.round((Date.now() + 25 * HOUR_MS) / 1000)],
    ['absent', 0],
  ])(
    'a rendition is refused if its signed expiry is %s',
    async (_description, expirySeconds) => {
      const key = getKey('360p.mp4');
      const token = signMediaKey(
        studio.member.session.mediaGrant,
        key,
        expirySeconds,
      );
      expect(await getStatus(`/media/${token}/${key}`)).toBe(404);
    },
  );
});

test('a cached reply is revalidated without its bytes', async () => {
  const path = getMemberPath('360p.mp4');
  const { headers } = await request(path);
  const reply = await request(path, { 'If-None-Match': headers.get('ETag') });
  expect(reply.status).toBe(304);
});

describe('the access cache', () => {
  async function countQueries(path) {
    const spy = vi.spyOn(server.db.$client, 'query');
    expect(await getStatus(path)).toBe(200);
    const queryCount = spy.mock.calls.length;
    spy.mockRestore();
    return queryCount;
  }

  test('answers a repeated request without a query', async () => {
    freezeClock(server.clock);
    await request(getMemberPath('360p.mp4'));
    expect(await countQueries(getMemberPath('360p.mp4'))).toBe(0);
  });

  test("checks only the visit of a share's second guest", async () => {
    freezeClock(server.clock);
    const share = await createShare(studio, [asset]);
    const first = await openVisit(server.anonymous, share);
    const second = await openVisit(server.anonymous, share);
    await request(getMediaPath(first, getKey(THUMBNAIL)));
    expect(await countQueries(getMediaPath(second, getKey(THUMBNAIL)))).toBe(1);
  });

  test("does not give a guest the rights of another share's guest", async () => {
    freezeClock(server.clock);
    const statuses = [];
    for (const allowDownload of [true, false]) {
      const share = await createShare(studio, [asset], { allowDownload });
      const guest = await openVisit(server.anonymous, share);
      statuses.push(
        await getStatus(getMediaPath(guest, getKey('original.mp4'))),
      );
    }
    expect(statuses).toEqual([200, 404]);
  });

  test('does not delay new access', async () => {
    freezeClock(server.clock);
    const share = await createShare(studio, [asset]);
    const guest = await openVisit(server.anonymous, share);
    const path = getMediaPath(guest, getKey('original.mp4'));
    expect(await getStatus(path)).toBe(404);
    await studio.admin.patch(`/shares/${share.id}`, { allowDownload: true });
    expect(await getStatus(path)).toBe(200);
  });

  test('ends revoked access within 3 s on another server', async () => {
    freezeClock(server.clock);
    const otherServer = await startTestServer({
      environment: server.variables,
      services: { clock: server.clock },
    });
    onTestFinished(() => otherServer.stop());
    const share = await createShare(studio, [asset]);
    const guest = await openVisit(server.anonymous, share);
    const url = otherServer.url + getMediaPath(guest, getKey('360p.mp4'));
    expect((await fetch(url)).status).toBe(200);
    await studio.admin.post(`/shares/${share.id}/revoke`);
    server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;
    expect((await fetch(url)).status).toBe(404);
  });
});
