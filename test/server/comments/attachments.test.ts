import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/limits';
import { assets } from '../../../server/src/features/assets/tables';
import { deleteUnusedAttachments } from '../../../server/src/features/attachments/jobs';
import { getAttachmentStorageKey } from '../../../server/src/features/attachments/records';
import { members } from '../../../server/src/features/workspaces/tables';
import {
  listComments,
  postComment,
  sendComment,
  uploadAttachment,
} from '../../support/comments';
import { getMediaPath } from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createExr, createPsd, STILL_SIZE } from '../../support/stillFormats';
import { seedAsset, seedVisitor } from '../../support/studio';

const HOUR_MS = 3_600_000;

const server = setUpTestServer();
const studio = setUpStudio(server);
let member;
let asset;

beforeEach(async () => {
  member = studio.member;
  asset = await seedAsset(studio);
});

function getUploadPath(key = randomUUID()) {
  return `/assets/${asset.id}/attachments/${key}`;
}

async function postAttachment(name?: string, bytes?: Uint8Array) {
  const attachment = await uploadAttachment(member, asset, name, bytes);
  const comment = await postComment(member, asset, {
    text: '',
    attachments: [attachment],
  });
  return { comment, key: attachment.key };
}

async function createLink(actor, key) {
  return (await actor.post(`/attachments/${key}/download-link`)).url;
}

async function download(actor, key) {
  return server.anonymous.send('GET', await createLink(actor, key));
}

describe('upload', () => {
  test('accepts a file of exactly 25 MiB', async () => {
    const { comment } = await postAttachment(
      'Big.bin',
      Buffer.alloc(MAX_ATTACHMENT_BYTES),
    );
    expect(comment.attachments).toMatchObject([
      { name: 'Big.bin', size: MAX_ATTACHMENT_BYTES },
    ]);
  });

  test('refuses one byte more', async () => {
    const reply = await member.send(
      'PUT',
      getUploadPath(),
      Buffer.alloc(MAX_ATTACHMENT_BYTES + 1),
    );
    expect(reply).toMatchObject({
      status: 413,
      body: { message: 'An attachment can be up to 25 MB.' },
    });
  });

  test('refuses an oversized body that declares no length', async () => {
    const response = await fetch(server.url + getUploadPath(), {
      method: 'PUT',
      headers: { Authorization: `Bearer ${member.token}` },
      body: Readable.from([
        Buffer.alloc(MAX_ATTACHMENT_BYTES),
        Buffer.alloc(1),
      ]),
      duplex: 'half',
    });
    expect(response.status).toBe(413);
  });

  test('refuses an empty file', async () => {
    const reply = await member.send('PUT', getUploadPath(), Buffer.alloc(0));
    expect(reply.body.code).toBe('empty_file');
  });

  test('refuses a visitor whose share has comments off', async () => {
    const visitor = await seedVisitor(studio, [asset], {
      allowComments: false,
    });
    expect(
      (await visitor.send('PUT', getUploadPath(), Buffer.from('x'))).status,
    ).toBe(403);
  });

  test('a repeat never changes the stored bytes', async () => {
    const { key } = await postAttachment('Notes.txt', Buffer.from('first'));
    await member.put(getUploadPath(key), Buffer.from('second'));
    expect((await download(member, key)).body.toString()).toBe('first');
  });

  test("another user's key is a conflict", async () => {
    const { key } = await uploadAttachment(member, asset);
    expect(
      (await studio.admin.send('PUT', getUploadPath(key), Buffer.from('x')))
        .status,
    ).toBe(409);
  });
});

describe('attaching', () => {
  test('refuses a sixth attachment', async () => {
    const attachments = await Promise.all(
      Array.from({ length: 6 }, () => uploadAttachment(member, asset)),
    );
    expect(
      (await sendComment(member, asset, { attachments })).body.message,
    ).toMatch(/up to 5 attachments/);
  });

  test("refuses another user's upload, and stores no comment", async () => {
    const attachments = [await uploadAttachment(member, asset)];
    const reply = await sendComment(studio.reviewer, asset, { attachments });
    expect(reply.body.code).toBe('attachment_missing');
    expect(await listComments(member, asset)).toEqual([]);
  });

  test('refuses the attachment of another comment', async () => {
    const { comment } = await postAttachment();
    const reply = await sendComment(member, asset, {
      attachments: comment.attachments,
    });
    expect(reply.body.code).toBe('attachment_missing');
  });
});

describe('download', () => {
  test('markup is sent as a sandboxed file under a safe name', async () => {
    const { key } = await postAttachment(
      '../a\r\nb.html',
      Buffer.from('<script>1</script>'),
    );
    const { headers } = await download(studio.reviewer, key);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename="..-a b.html"',
      'content-security-policy': expect.stringContaining('sandbox'),
    });
  });

  test.each([
    ['after six hours', () => (server.clock.offsetMs = 6 * HOUR_MS + 1000)],
    ['with its comment', comment => member.delete(`/comments/${comment.id}`)],
    [
      "with the viewer's access",
      () =>
        server.db.delete(members).where(eq(members.userId, studio.reviewer.id)),
    ],
  ])('a link ends %s', async (_name, endLink) => {
    const { comment, key } = await postAttachment();
    const url = await createLink(studio.reviewer, key);
    await endLink(comment);
    expect((await server.anonymous.send('GET', url)).status).toBe(404);
  });
});

describe('preview', () => {
  function createJpeg() {
    return sharp({
      create: { width: 1200, height: 600, channels: 3, background: 'teal' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
  }

  function waitForPreview(key) {
    return vi.waitUntil(
      async () => {
        const preview = await member.get(`/attachments/${key}/preview`);
        return !preview.processing && preview;
      },
      { timeout: 60_000 },
    );
  }

  test('a rotated photo gets a small upright thumbnail', async () => {
    const { key } = await postAttachment('Photo.jpg', await createJpeg());
    const { urls } = await waitForPreview(key);
    const { width, height } = await sharp(
      await server.anonymous.get(urls.thumbnail),
    ).metadata();
    expect(height).toBe(width * 2);
    expect(height).toBeLessThan(600);
  });

  test.each([
    ['Layout.psd', createPsd([0, 128, 128])],
    ['Render.exr', createExr([{ B: 0.2, G: 0.2, R: 0 }])],
  ])('%s gets a preview', async (name, bytes) => {
    const { key } = await postAttachment(name, bytes);
    const { urls } = await waitForPreview(key);
    const thumbnail = sharp(await server.anonymous.get(urls.thumbnail));
    expect(await thumbnail.metadata()).toMatchObject(STILL_SIZE);
  });

  test("a preview's URL works only with the grant of someone who reads the comment", async () => {
    const attachment = await uploadAttachment(
      member,
      asset,
      'Photo.jpg',
      await createJpeg(),
    );
    await postComment(member, asset, {
      audience: 'team',
      attachments: [attachment],
    });
    await waitForPreview(attachment.key);
    const requestAs = ({ session }) =>
      server.anonymous.send(
        'GET',
        getMediaPath(session, `attachments/${attachment.key}/screen`),
      );
    expect((await requestAs(studio.admin)).status).toBe(200);
    expect((await requestAs(studio.reviewer)).status).toBe(404);
  });

  test("a thumbnail's URL does not open the large preview", async () => {
    const { key } = await postAttachment('Photo.jpg', await createJpeg());
    const { urls } = await waitForPreview(key);
    const path = urls.thumbnail.replace('thumbnail', 'screen');
    expect((await server.anonymous.send('GET', path)).status).toBe(404);
  });

  test('a truncated photo ends with no preview', async () => {
    const { key } = await postAttachment(
      'Photo.jpg',
      (await createJpeg()).subarray(0, 1500),
    );
    expect((await waitForPreview(key)).urls).toBeNull();
  });
});

describe('cleanup', () => {
  async function survivesCleanup(key, elapsedDays = 0) {
    server.clock.offsetMs = elapsedDays * 24 * HOUR_MS;
    await deleteUnusedAttachments(server.services);
    return (
      (await server.services.storage.findObjectSize(
        getAttachmentStorageKey(key),
      )) !== null
    );
  }

  test("keeps a live comment's attachment", async () => {
    const { key } = await postAttachment();
    expect(await survivesCleanup(key, 365)).toBe(true);
  });

  test('keeps an unclaimed upload for 30 days', async () => {
    const { key } = await uploadAttachment(member, asset);
    expect([
      await survivesCleanup(key, 29),
      await survivesCleanup(key, 31),
    ]).toEqual([true, false]);
  });

  test("deletes a deleted comment's attachment", async () => {
    const { comment, key } = await postAttachment();
    await member.delete(`/comments/${comment.id}`);
    expect(await survivesCleanup(key)).toBe(false);
  });

  test("deletes a purged asset's attachment", async () => {
    const { key } = await postAttachment();
    await server.db.delete(assets).where(eq(assets.id, asset.id));
    expect(await survivesCleanup(key)).toBe(false);
  });
});
