import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import type { AssetWithUrls } from '../../../domain/schemas/assets';
import { assets } from '../../../server/src/features/assets/tables';
import { sessions } from '../../../server/src/features/auth/tables';
import { buildDownloadName } from '../../../server/src/features/downloads/downloadName';
import { shares } from '../../../server/src/features/shares/tables';
import { members } from '../../../server/src/features/workspaces/tables';
import { createItemClient } from '../../support/itemSteps';
import { createClip } from '../../support/mediaFixtures';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  addMember,
  createStudio,
  createUser,
  seedVisitor,
  type Studio,
} from '../../support/studio';
import { downloadOriginal, ingestFile } from '../../support/uploadSteps';

const server = setUpTestServer();
let studio: Studio;
let clip: AssetWithUrls;
let clipBytes: Buffer;

beforeAll(async () => {
  studio = await createStudio(server);
  clipBytes = await readFile(await createClip());
  clip = await ingestFile(studio, clipBytes, { name: 'Clip.mp4' });
});

function requestOriginal(method: string, headers = {}) {
  return server.anonymous.send(
    method,
    new URL(clip.renditions[1].url).pathname,
    undefined,
    headers,
  );
}

async function getStatus(path: string) {
  return (await server.anonymous.send('GET', path)).status;
}

async function getStatuses(
  mediaGrant: string,
  { thumbnails, renditions }: AssetWithUrls,
) {
  const [thumbnail, rendition, original] = await Promise.all(
    [thumbnails[0], ...renditions].map(({ key }) =>
      getStatus(getMediaPath({ mediaGrant }, key)),
    ),
  );
  return { thumbnail, rendition, original };
}

const EVERYTHING = { thumbnail: 200, rendition: 200, original: 200 };
const NOTHING = { thumbnail: 404, rendition: 404, original: 404 };

describe('media', () => {
  test('HEAD gives the type, the length and safe headers', async () => {
    expect(
      Object.fromEntries((await requestOriginal('HEAD')).headers),
    ).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': expect.stringMatching(
        /^private, max-age=\d+, immutable$/,
      ),
      'content-length': String(clipBytes.length),
      'content-security-policy': expect.stringContaining('sandbox'),
      'content-type': 'video/mp4',
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['bytes=0-1', 0, 2],
    ['bytes=100-', 100, undefined],
    ['bytes=100-99999999', 100, undefined],
    ['bytes=-10', -10, undefined],
    ['bytes=-99999999', 0, undefined],
  ])('serves the range %s', async (Range, start, end) => {
    const reply = await requestOriginal('GET', { Range });
    expect(reply.status).toBe(206);
    expect(reply.body.equals(clipBytes.subarray(start, end))).toBe(true);
  });

  test('refuses a range past the end', async () => {
    const reply = await requestOriginal('GET', {
      Range: `bytes=${clipBytes.length}-`,
    });
    expect([reply.status, reply.headers.get('Content-Range')]).toEqual([
      416,
      `bytes */${clipBytes.length}`,
    ]);
  });

  test('a reviewer gets renditions, and the original under neither of its keys', async () => {
    const { mediaGrant } = studio.reviewer.session;
    expect(await getStatuses(mediaGrant, clip)).toEqual({
      ...EVERYTHING,
      original: 404,
    });
    expect(
      await getStatus(getMediaPath({ mediaGrant }, String(clip.storageKey))),
    ).toBe(404);
  });

  test('an outsider or an altered grant gets nothing', async () => {
    const outsider = await createUser(server);
    expect(await getStatuses(outsider.session.mediaGrant, clip)).toEqual(
      NOTHING,
    );
    expect(
      await getStatuses(`${studio.admin.session.mediaGrant}x`, clip),
    ).toEqual(NOTHING);
  });

  test('a visitor gets only the shared version', async () => {
    const first = await ingestFile(studio, clipBytes);
    const visitor = await seedVisitor(studio, [first]);
    const second = await ingestFile(studio, clipBytes, { assetId: first.id });
    expect(await getStatuses(visitor.mediaGrant, first)).toEqual({
      ...EVERYTHING,
      original: 404,
    });
    expect(await getStatuses(visitor.mediaGrant, second)).toEqual(NOTHING);
    expect(await getStatuses(visitor.mediaGrant, clip)).toEqual(NOTHING);
  });

  test("a live copy in another project does not open a reviewer's trashed asset", async () => {
    const { admin, reviewer, workspace } = studio;
    const asset = await ingestFile(studio, clipBytes);
    const otherProject = await admin.post('/projects', {
      workspaceId: workspace.id,
      name: 'Showreel',
    });
    const client = createItemClient(studio);
    await client.copy([asset], { id: otherProject.rootFolderId });
    await client.delete([asset]);
    expect(await getStatuses(admin.session.mediaGrant, asset)).toEqual(
      EVERYTHING,
    );
    expect(await getStatuses(reviewer.session.mediaGrant, asset)).toEqual(
      NOTHING,
    );
  });

  test('a trashed asset shows only its thumbnails, and only to the team', async () => {
    const asset = await ingestFile(studio, clipBytes);
    await server.db
      .update(assets)
      .set({ deleted: true })
      .where(eq(assets.id, asset.id));
    expect(await getStatuses(studio.member.session.mediaGrant, asset)).toEqual({
      ...NOTHING,
      thumbnail: 200,
    });
    expect(
      await getStatuses(studio.reviewer.session.mediaGrant, asset),
    ).toEqual(NOTHING);
  });
});

test.each([
  ['the session', sessions],
  ['the membership', members],
])('media URLs and download links end with %s', async (_description, table) => {
  const user = await addMember(server, studio.project, 'member');
  const link = await user.post(`/assets/${clip.id}/download-link`, {});
  expect(await getStatuses(user.session.mediaGrant, clip)).toEqual(EVERYTHING);
  await server.db.delete(table).where(eq(table.userId, user.id));
  server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;
  expect(await getStatuses(user.session.mediaGrant, clip)).toEqual(NOTHING);
  expect(await getStatus(link.url)).toBe(404);
});

describe('downloads', () => {
  test('a page is sent as an attachment, under its own name', async () => {
    const asset = await ingestFile(
      studio,
      Buffer.from('<html><script></script>'),
      { name: 'Größe "1".html' },
    );
    const link = await studio.member.post(
      `/assets/${asset.id}/download-link`,
      {},
    );
    const { headers } = await server.anonymous.send('GET', link.url);
    expect(headers.get('Content-Type')).toBe('application/octet-stream');
    expect(headers.get('Content-Disposition')).toBe(
      `attachment; filename="Gr__e \\"1\\".html"; filename*=UTF-8''Gr%C3%B6%C3%9Fe%20%221%22.html`,
    );
  });

  test('gives the newest version unless another is named', async () => {
    const first = await ingestFile(studio, Buffer.from('first'));
    await ingestFile(studio, Buffer.from('second'), { assetId: first.id });
    expect(String(await downloadOriginal(studio.member, first.id))).toBe(
      'second',
    );
    expect(
      String(await downloadOriginal(studio.member, first.id, first.versionId)),
    ).toBe('first');
  });

  test('a link expires after six hours', async () => {
    const link = await studio.member.post(
      `/assets/${clip.id}/download-link`,
      {},
    );
    server.clock.offsetMs = 5 * 3_600_000;
    expect(await getStatus(link.url)).toBe(200);
    server.clock.offsetMs = 7 * 3_600_000;
    expect(await getStatus(link.url)).toBe(404);
  });

  test('a reviewer is refused by default', async () => {
    expect(
      (
        await studio.reviewer.send(
          'POST',
          `/assets/${clip.id}/download-link`,
          {},
        )
      ).status,
    ).toBe(403);
  });

  test("a visitor's link ends when the share turns downloads off", async () => {
    const visitor = await seedVisitor(studio, [clip], { allowDownload: true });
    const link = await visitor.post(`/assets/${clip.id}/download-link`, {});
    await server.db
      .update(shares)
      .set({ allowDownload: false })
      .where(eq(shares.id, visitor.shareId));
    expect(await getStatus(link.url)).toBe(403);
  });

  test.each([
    ['Cut.MOV', '.mov', 'Cut.MOV'],
    ['Final', '.mov', 'Final.mov'],
    ['Cut.mov', '.mp4', 'Cut.mp4'],
    ['Cut.v2', '.mp4', 'Cut.v2.mp4'],
    ['Notes.txt', '', 'Notes.txt'],
  ])(
    '"%s", uploaded as "%s", is saved as "%s"',
    (assetName, extension, expected) => {
      expect(buildDownloadName(assetName, extension)).toBe(expected);
    },
  );
});
