import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { UNAUTHORIZED_CLOSE_CODE } from '../../../domain/schemas/sync';
import { subscribeToProject } from '../../support/liveClient';
import { createClip, createStill } from '../../support/mediaFixtures';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { createEmail, createUser } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';

const server = setUpTestServer({ pagesDirectory: 'web' });
const studio = setUpStudio(server, beforeAll);
let clip, secretStill;

beforeAll(async () => {
  const { admin, project } = studio;
  const uploadAsset = async (path, name) =>
    waitForProcessing(
      admin,
      await uploadFile(admin, project.rootFolderId, path, { name }),
    );
  clip = await uploadAsset(await createClip(), 'Hero.mp4');
  secretStill = await uploadAsset(await createStill(), 'Secret.jpg');
});

const getStatus = async path =>
  (await server.anonymous.send('GET', path)).status;
const updateShare = (share, body) =>
  studio.admin.patch(`/shares/${share.id}`, body);
const requestOriginal = (visitor, asset) =>
  visitor.send('POST', `/assets/${asset.id}/download-link`, {});
const requestArchive = (visitor, id, type = 'asset') =>
  visitor.send('POST', `/projects/${studio.project.id}/exports`, {
    items: [{ type, id }],
  });
const postComment = (author, fields) =>
  author.post(`/assets/${clip.id}/comments`, { id: randomUUID(), ...fields });

async function listDownloadPaths(visitor) {
  const replies = [
    await requestOriginal(visitor, clip),
    await requestArchive(visitor, clip.id),
  ];
  return replies.map(reply => reply.body.url);
}

test("a visitor's records hold nothing of the project or of another share", async () => {
  const { admin, project } = studio;
  const otherGuest = await openNamedVisit(
    server.anonymous,
    await createShare(studio, [clip]),
    'Secret guest',
  );
  await postComment(otherGuest, { text: 'Secret note' });
  await setStatus(otherGuest, clip.id, 'rejected');
  await postComment(admin, { text: 'Secret project note' });
  await postComment(admin, { text: 'Secret team note', audience: 'team' });
  await admin.patch(`/assets/${clip.id}`, {
    addTags: ['Secret tag'],
    updatedAt: new Date().toISOString(),
  });

  const guest = await openVisit(
    server.anonymous,
    await createShare(studio, [clip]),
  );
  const paths = [
    '/visit',
    '/overview',
    `/projects/${project.id}/changes`,
    `/assets/${clip.id}`,
    `/assets/${clip.id}/comments`,
  ];
  const replies = JSON.stringify(
    await Promise.all(paths.map(path => guest.get(path))),
  );
  expect(replies).toContain('Hero.mp4');
  for (const secret of [
    'Secret',
    'rejected',
    project.name,
    project.rootFolderId,
    admin.id,
    admin.email,
    secretStill.id,
  ]) {
    expect(replies).not.toContain(secret);
  }
});

test('an asset outside the share is out of reach, even with download on', async () => {
  const guest = await openVisit(
    server.anonymous,
    await createShare(studio, [clip], { allowDownload: true }),
  );
  const replies = [
    await guest.send('GET', `/assets/${secretStill.id}`),
    await guest.send('GET', getMediaPath(guest, secretStill.thumbKey)),
    await requestOriginal(guest, secretStill),
    await requestArchive(guest, secretStill.id),
    await requestArchive(guest, studio.project.rootFolderId, 'folder'),
  ];
  expect(replies.map(reply => reply.status)).toEqual([404, 404, 404, 404, 404]);
});

test('turning download off withholds the original, from links already held too', async () => {
  const share = await createShare(studio, [clip], { allowDownload: true });
  const guest = await openVisit(server.anonymous, share);
  const heldPaths = await listDownloadPaths(guest);
  await updateShare(share, { allowDownload: false });

  const originalKeys = [
    clip.storageKey,
    ...clip.renditions
      .filter(({ label }) => label === 'original')
      .map(({ key }) => key),
  ];
  for (const path of [
    ...heldPaths,
    ...originalKeys.map(key => getMediaPath(guest, key)),
  ]) {
    expect([403, 404], path).toContain(await getStatus(path));
  }
  expect((await requestOriginal(guest, clip)).status).toBe(403);
  expect((await requestArchive(guest, clip.id)).status).toBe(403);
  const { renditions } = await guest.get(`/assets/${clip.id}`);
  expect(await getStatus(getMediaPath(guest, renditions[0].key))).toBe(200);
});

test.each([
  ['expiry', () => (server.clock.offsetMs = 7_200_000)],
  ['revocation', share => studio.admin.post(`/shares/${share.id}/revoke`)],
  ['a changed passcode', share => updateShare(share, { passcode: 'glacier' })],
  [
    'a withdrawn invitation',
    share => updateShare(share, { invitees: [createEmail()] }),
  ],
  ['signing out', (_share, invitee) => invitee.post('/auth/logout')],
])(
  '%s ends records, sockets and the media links already held',
  async (_name, endAccess) => {
    const invitee = await createUser(server);
    const share = await createShare(studio, [clip], {
      visibility: 'invite',
      invitees: [invitee.email],
      passcode: 'alpine',
      allowDownload: true,
      expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
    });
    const visitor = await openVisit(invitee, share, { passcode: 'alpine' });
    const live = await subscribeToProject(visitor, studio.project.id);
    const mediaKeys = [...clip.thumbnails, ...clip.renditions].map(
      ({ key }) => key,
    );
    const heldPaths = [
      ...mediaKeys.map(key => getMediaPath(visitor, key)),
      ...(await listDownloadPaths(visitor)),
    ];
    const listStatuses = async () =>
      new Set(await Promise.all(heldPaths.map(getStatus)));
    expect(await listStatuses()).toEqual(new Set([200]));

    await endAccess(share, invitee);
    server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
    expect(await listStatuses()).toEqual(new Set([404]));
    expect((await visitor.send('GET', `/assets/${clip.id}`)).status).toBe(401);
    expect(await live.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  },
);

test('comments and approval follow their switches', async () => {
  const share = await createShare(studio, [clip], {
    allowComments: false,
    allowApprove: false,
  });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae');
  await expect(postComment(guest, { text: 'Warmer' })).rejects.toThrow(
    'forbidden',
  );
  await expect(setStatus(guest, clip.id, 'approved')).rejects.toThrow(
    'forbidden',
  );
});

describe('the page', () => {
  async function fetchPage({ token }) {
    const { body, headers } = await server.anonymous.send('GET', `/s/${token}`);
    return {
      html: String(body),
      headers,
      posterStatus: await getStatus(`/share-links/${token}/poster`),
    };
  }

  test('of an ungated share has its title and poster, and is not a view', async () => {
    const share = await createShare(studio, [clip]);
    const { html, posterStatus } = await fetchPage(share);
    expect(html).toContain('<h1>Round 1</h1>');
    expect(html).toContain('<meta property="og:title" content="Round 1" />');
    expect(posterStatus).toBe(200);
    expect((await studio.admin.get(`/shares/${share.id}`)).viewCount).toBe(0);
  });

  test('is served with a trailing slash too', async () => {
    const { token } = await createShare(studio, [clip]);
    expect(String(await server.anonymous.get(`/s/${token}/`))).toContain(
      '<h1>Round 1</h1>',
    );
  });

  test('keeps a title as text', async () => {
    const { html } = await fetchPage(
      await createShare(studio, [clip], { title: '"><b>$& more' }),
    );
    expect(html).toContain('<h1>&quot;&gt;&lt;b&gt;$&amp; more</h1>');
    expect(html).not.toContain('<b>');
  });

  test('is not indexed and sends no referrer', async () => {
    const { headers } = await fetchPage(await createShare(studio, [clip]));
    expect(headers.get('X-Robots-Tag')).toContain('noindex');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  });

  test.each([
    { passcode: 'alpine' },
    { visibility: 'invite', invitees: ['rae@example.com'] },
    { expiresAt: '2020-01-01T00:00:00Z' },
  ])('of a share with %j is that of an unknown link', async settings => {
    const { html, posterStatus } = await fetchPage(
      await createShare(studio, [clip], settings),
    );
    expect(html).toBe((await fetchPage({ token: 'unknown' })).html);
    expect(posterStatus).toBe(404);
  });
});
