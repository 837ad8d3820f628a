import { randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { beforeAll, describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { postComment, uploadAttachment } from '../../support/comments';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';
import { deleteAsset } from '../../support/teamSteps';

// Too long for a buffered reply.
const BYTES = Buffer.alloc(300_000);
const DAY_MS = 86_400_000;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
/** By storage key. Each has given one byte, so its response keeps running. */
const stalledReads = new Map<string, PassThrough>();

beforeAll(() => {
  const { storage } = server.services;
  const readObject = storage.readObject.bind(storage);
  storage.readObject = async (key, range) => {
    // An upload reads the start of its file.
    if (range && range.end < BYTES.length - 1) {
      return readObject(key, range);
    }
    const body = new PassThrough();
    body.write(BYTES.subarray(0, 1));
    stalledReads.set(key, body);
    return body;
  };
});

async function seedSharedClip() {
  const studio = await createStudio(server);
  const id = randomUUID();
  const keys = { original: `${id}/original`, rendition: `${id}/360p.mp4` };
  const sizeBytes = BYTES.length;
  for (const key of Object.values(keys)) {
    await server.services.storage.writeObject(key, Readable.from([BYTES]));
  }
  const renditions = [
    {
      label: '360p' as const,
      key: keys.rendition,
      width: 640,
      height: 360,
      sizeBytes,
      frameExact: true,
    },
  ];
  const asset = await seedAsset(studio, {
    media: { id, sizeBytes, previews: { ...EMPTY_PREVIEWS, renditions } },
  });
  const guest = await seedVisitor(studio, [asset], { allowDownload: true });
  return { studio, asset, guest, keys, member: studio.member };
}

const PATH_BUILDERS = {
  rendition: (actor, { keys }) =>
    getMediaPath(actor.session ?? actor, keys.rendition),
  original: async (actor, { asset }) =>
    (await actor.post(`/assets/${asset.id}/download-link`, {})).url,
  ZIP: async (actor, { asset: { id, projectId } }) => {
    const items = [{ type: 'asset', id }];
    return (await actor.post(`/projects/${projectId}/exports`, { items })).url;
  },
  attachment: async (actor, { asset }) => {
    const attachment = await uploadAttachment(actor, asset, 'Notes.bin', BYTES);
    await postComment(actor, asset, { attachments: [attachment] });
    return (await actor.post(`/attachments/${attachment.key}/download-link`))
      .url;
  },
};

const ACCESS_CHANGES = {
  'the link is revoked': ({ studio, guest }) =>
    studio.admin.post(`/shares/${guest.shareId}/revoke`),
  'downloads are turned off': ({ studio, guest }) =>
    studio.admin.patch(`/shares/${guest.shareId}`, { allowDownload: false }),
  'the asset is deleted': ({ studio, asset }) => deleteAsset(studio, asset.id),
  'they sign out everywhere': ({ member }) => member.post('/auth/logout-all'),
};

// Each waits for the periodic check.
describe.concurrent('a running response', () => {
  test.each([
    ['rendition', 'guest', 'the link is revoked'],
    ['rendition', 'member', 'they sign out everywhere'],
    ['original', 'guest', 'the link is revoked'],
    ['original', 'guest', 'downloads are turned off'],
    ['ZIP', 'guest', 'the asset is deleted'],
    ['ZIP', 'member', 'they sign out everywhere'],
    ['attachment', 'guest', 'the link is revoked'],
  ])(
    'with the %s for a %s is aborted when %s',
    async (content, actorName, change) => {
      const clip = await seedSharedClip();
      const response = await fetch(
        server.url + (await PATH_BUILDERS[content](clip[actorName], clip)),
      );

      await ACCESS_CHANGES[change](clip);
      server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;

      await expect(response.arrayBuffer()).rejects.toThrow('terminated');
    },
  );
});

test('a running download outlasts the expiry of its link', async () => {
  const clip = await seedSharedClip();
  const response = await fetch(
    server.url + (await PATH_BUILDERS.original(clip.guest, clip)),
  );
  // This one starts later, so its abort shows that the first has been checked.
  const marker = await fetch(
    server.url + PATH_BUILDERS.rendition(clip.member, clip),
  );
  await clip.member.post('/auth/logout-all');
  server.clock.offsetMs += DAY_MS;
  await expect(marker.arrayBuffer()).rejects.toThrow();

  stalledReads.get(clip.keys.original).end(BYTES.subarray(1));

  expect((await response.arrayBuffer()).byteLength).toBe(BYTES.length);
});
