import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { shareDetailsSchema } from '../../../domain/schemas/shares';
import { shares } from '../../../server/src/features/shares/tables';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import {
  createEmail,
  createStudio,
  createUser,
  seedAsset,
  updateProjectRow,
} from '../../support/studio';
import { setStatus } from '../../support/teamSteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
let hero, cutDown;

beforeEach(async () => {
  hero = await seedAsset(studio, { name: 'Hero.mp4' });
  cutDown = await seedAsset(studio, { name: 'Cut-down.mp4' });
});

const readDetails = async share =>
  shareDetailsSchema.parse(await studio.admin.get(`/shares/${share.id}`));
const updateShare = (share, body) =>
  studio.admin.patch(`/shares/${share.id}`, body);

test('a new share allows comments and approval, and no download', async () => {
  const share = await createShare(studio, [cutDown, hero]);
  expect(share).toMatchObject({
    assetIds: [cutDown.id, hero.id],
    allowComments: true,
    allowApprove: true,
    allowDownload: false,
    state: 'live',
    token: expect.stringMatching(/^[\da-f]{32}$/),
    url: `${server.url}/s/${share.token}`,
  });
});

test('the passcode is stored as a hash, which no reply holds', async () => {
  const share = await createShare(studio, [hero], { passcode: 'alpine' });
  const [row] = await server.db
    .select()
    .from(shares)
    .where(eq(shares.id, share.id));
  expect(row.passcodeHash).toMatch(/^\$argon2/);
  const replies = [
    share,
    await studio.admin.get(`/shares/${share.id}`),
    await studio.admin.get('/shares'),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/argon2|alpine/);
});

test.each([
  [{ title: '  ' }, 'Enter a title.'],
  [{ assetIds: [] }, 'Add at least one asset.'],
  [{ passcode: '12' }, 'Use at least 4 characters.'],
  [{ accent: 'url(x)' }, 'Enter a hex colour'],
  [{ visibility: 'invite' }, 'Enter at least one email address.'],
  [{ password: 'alpine' }, 'password'],
])('%j is refused and creates nothing', async (settings, expectedMessage) => {
  await expect(createShare(studio, [hero], settings)).rejects.toThrow(
    expectedMessage,
  );
  expect((await studio.admin.get('/shares')).items).toEqual([]);
});

test("another project's asset can't be shared", async () => {
  const foreignAsset = await seedAsset(await createStudio(server));
  await expect(createShare(studio, [hero, foreignAsset])).rejects.toThrow(
    'asset_not_found',
  );
});

test('members see shares only where the project lets them share', async () => {
  await createShare(studio, [hero]);
  expect((await studio.member.get('/shares')).items).toEqual([]);
  await updateProjectRow(studio, { membersCanShare: true });
  expect((await studio.member.get('/shares')).items).toHaveLength(1);
});

test('an edit keeps the link and the fields that it omits', async () => {
  const share = await createShare(studio, [hero], {
    passcode: 'alpine',
    layout: 'reel',
  });
  const edit = { title: 'Round 2', assetIds: [cutDown.id, hero.id] };
  expect(await updateShare(share, edit)).toEqual({
    ...share,
    ...edit,
    reviewableCount: 2,
  });
});

test('a repeated id updates the share instead of creating another', async () => {
  const id = randomUUID();
  const { token } = await createShare(studio, [hero], { id });
  await createShare(studio, [hero], { id, passcode: 'alpine' });
  expect((await studio.admin.get('/shares')).items).toMatchObject([
    { id, token, hasPasscode: true },
  ]);
});

test("the id of someone else's share is refused", async () => {
  const otherStudio = await createStudio(server);
  const { id } = await createShare(otherStudio, [await seedAsset(otherStudio)]);
  await expect(createShare(studio, [hero], { id })).rejects.toThrow(
    'duplicate_id',
  );
});

test("a revoked share can't be extended", async () => {
  const share = await createShare(studio, [hero]);
  await studio.admin.post(`/shares/${share.id}/revoke`);
  await expect(updateShare(share, { expiresAt: null })).rejects.toThrow(
    'share_revoked',
  );
});

test('a share holds its version until it is updated to the latest, which needs a new approval', async () => {
  const share = await createShare(studio, [hero]);
  const guest = await openNamedVisit(server.anonymous, share, 'Rae');
  await setStatus(guest, hero.id, 'approved');
  await uploadFile(
    studio.admin,
    studio.project.rootFolderId,
    Buffer.from('second cut'),
    {
      name: 'Hero.txt',
      assetId: hero.id,
    },
  );

  await updateShare(share, { assetIds: [cutDown.id, hero.id] });
  expect((await guest.get(`/assets/${hero.id}`)).versionNumber).toBe(1);
  expect((await readDetails(share)).assets[1]).toMatchObject({
    isLatest: false,
    verdict: 'approved',
  });

  await updateShare(share, { updateToLatest: [hero.id] });
  expect(await guest.get(`/assets/${hero.id}`)).toMatchObject({
    versionNumber: 2,
    olderVersions: [{ versionNumber: 1, verdict: 'approved' }],
  });
  expect((await readDetails(share)).assets[1]).toMatchObject({
    isLatest: true,
    verdict: null,
  });
});

test("an asset is approved while nobody's latest decision rejects it", async () => {
  const share = await createShare(studio, [hero, cutDown]);
  const rae = await openNamedVisit(server.anonymous, share, 'Rae');
  const lee = await openNamedVisit(server.anonymous, share, 'Lee');
  await setStatus(studio.admin, cutDown.id, 'approved');
  await setStatus(lee, hero.id, 'rejected');
  await setStatus(rae, hero.id, 'approved');
  expect((await readDetails(share)).approvedCount).toBe(0);
  await setStatus(lee, hero.id, 'approved');
  expect((await readDetails(share)).approvedCount).toBe(1);
});

test.each([
  { allowDownload: true, reviewableCount: 2, approvedCount: 1 },
  { allowDownload: false, reviewableCount: 1, approvedCount: 0 },
])(
  'a file with no preview counts towards approval only with download: $allowDownload',
  async ({ allowDownload, ...expectedCounts }) => {
    const archive = await seedAsset(studio, {
      name: 'Fonts.zip',
      media: { kind: 'file', previews: EMPTY_PREVIEWS },
    });
    const share = await createShare(studio, [hero, archive], {
      allowDownload: true,
    });
    const rae = await openNamedVisit(server.anonymous, share, 'Rae');
    await setStatus(rae, archive.id, 'approved');
    expect(await updateShare(share, { allowDownload })).toMatchObject(
      expectedCounts,
    );
  },
);

test('the details say who opened, commented and decided, and who has not', async () => {
  const absentEmail = createEmail();
  const share = await createShare(studio, [hero, cutDown], {
    invitees: [absentEmail],
  });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae');
  await guest.post(`/assets/${hero.id}/comments`, {
    id: randomUUID(),
    text: 'Warmer',
  });
  await setStatus(guest, hero.id, 'rejected');
  await setStatus(guest, cutDown.id, 'approved');
  expect((await readDetails(share)).recipients).toMatchObject([
    {
      authorName: 'Rae',
      authorIsGuest: true,
      viewCount: 1,
      commentCount: 1,
      approvedCount: 1,
      rejectedCount: 1,
    },
    { email: absentEmail, viewedAt: null },
  ]);
});

test("a return counts as a view, unlike a reload or the team's own visit", async () => {
  const share = await createShare(studio, [hero]);
  await openVisit(studio.member, share);
  const { visitToken } = await openVisit(server.anonymous, share);
  await openVisit(server.anonymous, share, { visitToken });
  expect((await readDetails(share)).viewCount).toBe(1);
  server.clock.offsetMs = 3_600_000;
  await openVisit(server.anonymous, share, { visitToken });
  server.clock.offsetMs = 0;
  expect((await readDetails(share)).viewCount).toBe(2);
});

test("a guest's view, comment and decision notify the share's creator", async () => {
  const guest = await openNamedVisit(
    server.anonymous,
    await createShare(studio, [hero]),
    'Rae',
  );
  await guest.post(`/assets/${hero.id}/comments`, {
    id: randomUUID(),
    text: 'Warmer',
  });
  await setStatus(guest, hero.id, 'approved');
  const listTypes = async () =>
    (await studio.admin.get('/notifications')).items
      .map(item => item.type)
      .sort();
  await expect
    .poll(listTypes, { timeout: 30_000 })
    .toEqual(['comment', 'share_view', 'status']);
});

test('each invitee is mailed once, when added', async () => {
  const [firstEmail, secondEmail] = [createEmail(), createEmail()];
  const share = await createShare(studio, [hero], {
    visibility: 'invite',
    invitees: [firstEmail, firstEmail.toUpperCase()],
  });
  expect(await server.mailbox.takeMail(firstEmail)).toMatchObject({
    subject: 'Jo Ortiz invited you to review Round 1',
    text: expect.stringContaining(share.url),
  });
  await updateShare(share, { invitees: [firstEmail, secondEmail] });
  await server.mailbox.takeMail(secondEmail);
  expect(
    server.mailbox.mails.filter(mail => mail.to === firstEmail),
  ).toHaveLength(1);
});

test('an invitee learns the title only after the passcode', async () => {
  const invitee = await createUser(server);
  const share = await createShare(studio, [hero], {
    visibility: 'invite',
    invitees: [invitee.email],
    passcode: 'alpine',
  });
  const listTitles = async () =>
    (await invitee.get('/received-shares')).items.map(item => item.title);
  expect(
    JSON.stringify(await server.mailbox.takeMail(invitee.email)),
  ).not.toMatch(/Round 1|alpine/);
  expect(await listTitles()).toEqual([null]);
  await openVisit(invitee, share, { passcode: 'alpine' });
  expect(await listTitles()).toEqual(['Round 1']);
});

test("a removed invitee's devices are told to refresh", async () => {
  const invitee = studio.reviewer;
  const share = await createShare(studio, [hero]);
  await server.db
    .update(shares)
    .set({ invitees: [invitee.email] })
    .where(eq(shares.id, share.id));
  const { socket, waitForMessage } = await subscribeToProject(
    invitee,
    studio.project.id,
  );
  await updateShare(share, { invitees: [] });
  expect(await waitForMessage('overview.changed')).toBeDefined();
  socket.close();
});
