import { beforeEach, describe, expect, test } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import { createItemClient } from '../../support/itemSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { requestVisit, seedShares } from '../../support/shareSteps';
import { createEmail, createStudio } from '../../support/studio';
import { getMemberId } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let memberId, memberShare, adminShare, expiredShare;

beforeEach(async () => {
  const createdBy = studio.member.id;
  memberId = await getMemberId(studio, studio.member);
  [memberShare, adminShare, expiredShare] = await seedShares(studio, [
    { createdBy },
    { createdBy: studio.admin.id },
    { createdBy, expiresAt: new Date(0) },
    { createdBy, revokedAt: new Date() },
  ]);
});

const isLive = async share =>
  (await requestVisit(server.anonymous, share)).status === 200;

test("an admin and the member get a summary of the member's live shares", async () => {
  const expectedSummary = { count: 1, titles: ['Round 1'] };
  expect(await studio.admin.get(`/members/${memberId}/live-shares`)).toEqual(
    expectedSummary,
  );
  expect(await studio.member.get('/me/live-shares')).toEqual(expectedSummary);
});

describe.each([
  [
    'removal',
    revokeShares =>
      studio.admin.delete(`/members/${memberId}?revokeShares=${revokeShares}`),
  ],
  [
    'demotion',
    revokeShares =>
      studio.admin.patch(`/members/${memberId}`, {
        role: 'reviewer',
        revokeShares,
      }),
  ],
  [
    'leaving',
    revokeShares =>
      studio.member.post(
        `/workspaces/${studio.workspace.id}/leave?revokeShares=${revokeShares}`,
      ),
  ],
  [
    'account deletion',
    revokeShares => studio.member.delete(`/me?revokeShares=${revokeShares}`),
  ],
])('%s', (_name, sendRequest) => {
  test("revokes the member's shares on request, and no others", async () => {
    await sendRequest(true);
    expect(await isLive(memberShare)).toBe(false);
    expect(await isLive(adminShare)).toBe(true);
  });

  test("otherwise keeps the member's shares", async () => {
    await sendRequest(false);
    expect(await isLive(memberShare)).toBe(true);
  });
});

test("removal also revokes the member's expired shares", async () => {
  await studio.admin.delete(`/members/${memberId}?revokeShares=true`);
  const { state } = await studio.admin.get(`/shares/${expiredShare.id}`);
  expect(state).toBe('revoked');
});

test("removal keeps the member's shares in another workspace", async () => {
  const [otherShare] = await seedShares(await createStudio(server), [
    { createdBy: studio.member.id },
  ]);
  await studio.admin.delete(`/members/${memberId}?revokeShares=true`);
  expect(await isLive(otherShare)).toBe(true);
});

describe('a share that a restore has paused', () => {
  let pausedShare;

  beforeEach(async () => {
    [pausedShare] = await seedShares(studio, [
      {
        createdBy: studio.member.id,
        folderId: studio.project.rootFolderId,
        watermark: true,
        paused: true,
      },
    ]);
  });

  test("is in the summary of the member's shares", async () => {
    const summary = await studio.admin.get(`/members/${memberId}/live-shares`);
    expect(summary.count).toBe(2);
  });

  test('is revoked with the member', async () => {
    await studio.admin.delete(`/members/${memberId}?revokeShares=true`);
    const { state } = await studio.admin.get(`/shares/${pausedShare.id}`);
    expect(state).toBe('revoked');
  });

  test('counts among those that closing the project revokes', async () => {
    const path = `/projects/${studio.project.id}/share-counts`;
    expect((await studio.admin.get(path)).liveCount).toBe(3);
  });

  test('still marks the folder that it follows', async () => {
    const { followedFolders } = await studio.member.get('/overview');
    expect(followedFolders).toMatchObject([{ shareId: pausedShare.id }]);
  });

  test('is named when one of its files is deleted', async () => {
    const id = await uploadFile(
      studio.admin,
      studio.project.rootFolderId,
      Buffer.from('script'),
      { name: 'Script.txt' },
    );
    const { shareImpact } = await createItemClient(studio).delete([
      await studio.admin.get(`/assets/${id}`),
    ]);
    expect(shareImpact.shares).toMatchObject([{ id: pausedShare.id }]);
  });

  test('still suggests its watermark to an approval request', async () => {
    const path = `/projects/${studio.project.id}/approver-candidates`;
    expect((await studio.admin.get(path)).hasWatermarkedLink).toBe(true);
  });

  test('refuses a new invitee, who would get no mail', async () => {
    await expect(
      studio.admin.patch(`/shares/${pausedShare.id}`, {
        addedInvitees: [createEmail()],
      }),
    ).rejects.toThrow('share_paused');
  });

  test('accepts an invitee in the request that resumes it', async () => {
    const addedInvitees = [createEmail()];
    const { invitees } = await studio.admin.patch(`/shares/${pausedShare.id}`, {
      addedInvitees,
      paused: false,
    });
    expect(invitees).toEqual(addedInvitees);
  });
});

test('a refused departure revokes nothing', async () => {
  await expect(
    studio.admin.post(
      `/workspaces/${studio.workspace.id}/leave?revokeShares=true`,
    ),
  ).rejects.toThrow('last_admin');
  expect(await isLive(adminShare)).toBe(true);
});
