import { describe, expect, test } from 'vitest';
import { requestApproval } from '../../support/approvalSteps';
import { postComment } from '../../support/comments';
import { createItemClient } from '../../support/itemSteps';
import { subscribeToProject } from '../../support/liveClient';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { createOtherProject, makePrivate } from '../../support/projectSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { getMemberId } from '../../support/teamSteps';
import { openUpload } from '../../support/uploadSteps';
import { seedStoredAsset } from '../../support/watermarkSteps';
import { takeQueuedMails } from '../approvals/queuedMail';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

async function listProjectNames(user = studio.member) {
  return (await user.get('/overview')).projects.map(({ name }) => name);
}

async function changeRole(user, role: string) {
  await studio.admin.patch(`/members/${await getMemberId(studio, user)}`, {
    role,
  });
}

async function createMemberShare(scene = studio) {
  await studio.admin.patch(`/projects/${scene.project.id}`, {
    membersCanShare: true,
  });
  return createShare({ ...scene, admin: studio.member }, [
    await seedAsset(scene),
  ]);
}

test('admins, added reviewers and chosen members keep a private project', async () => {
  await makePrivate(studio, [studio.member]);
  for (const user of [studio.admin, studio.member, studio.reviewer]) {
    expect(await listProjectNames(user)).toEqual(['Alpine spot']);
  }
});

test('a project that is created private is never listed for a member', async () => {
  await createOtherProject(studio, 'Secret', { isPrivate: true });
  expect(await listProjectNames()).toEqual(['Alpine spot']);
});

describe('for a member who is left out', () => {
  test('no list or count names the project', async () => {
    const { admin, member, project } = studio;
    const [assetId] = (await createMemberShare()).assetIds;
    await postComment(
      admin,
      { id: assetId },
      { text: 'Alpine note', mentionedUserIds: [member.id] },
    );
    await requestApproval(admin, [{ id: assetId }], [member]);
    await runQueuedJobs(server, 'deliver_activities');
    const paths = [
      '/overview',
      '/projects',
      '/search?q=alpine&includeComments=true',
      '/search?q=clip',
      '/shares',
      '/me/live-shares',
      '/notifications',
      '/waiting-approvals',
    ];
    const listRevealingPaths = async () => {
      const replies = await Promise.all(paths.map(path => member.get(path)));
      const pattern = new RegExp(`${project.id}|Alpine|Clip|Round 1`);
      return paths.filter((_, index) =>
        pattern.test(JSON.stringify(replies[index])),
      );
    };
    expect(await listRevealingPaths()).toEqual(paths);

    await makePrivate(studio);
    expect(await listRevealingPaths()).toEqual([]);
    expect(
      Object.values(await member.get('/notifications/unread-count')),
    ).toEqual([0]);
  });

  test('mail that was already queued is not sent', async () => {
    const { admin, member } = studio;
    await postComment(admin, await seedAsset(studio), {
      mentionedUserIds: [member.id],
    });
    await runQueuedJobs(server, 'deliver_activities');
    await makePrivate(studio);
    expect(await takeQueuedMails(server, member)).toEqual([]);
  });

  test('a mention of them is dropped', async () => {
    await makePrivate(studio);
    const comment = await postComment(studio.admin, await seedAsset(studio), {
      mentionedUserIds: [studio.member.id],
    });
    expect(comment.mentionedUserIds).toEqual([]);
  });

  test('they are no candidate for approval', async () => {
    const { admin, member, project } = studio;
    await makePrivate(studio);
    const { items } = await admin.get(
      `/projects/${project.id}/approver-candidates`,
    );
    expect(items.map(({ email }) => email)).not.toContain(member.email);
  });

  test('their socket is told to reload, and gets no later change', async () => {
    const { admin, member, project } = studio;
    const memberClient = await subscribeToProject(member, project.id);
    const adminClient = await subscribeToProject(admin, project.id);
    await makePrivate(studio);
    await memberClient.waitForMessage('overview.changed');
    await seedAsset(studio);
    await adminClient.waitForMessage('asset.created');
    [memberClient, adminClient].forEach(({ socket }) => socket.close());
    await memberClient.closed;
    expect(
      memberClient.messages.filter(message => 'projectId' in message),
    ).toEqual([]);
  });

  test('a media address that they hold stops working', async () => {
    const { thumbKey } = await seedStoredAsset(studio);
    const path = getMediaPath(studio.member.session, thumbKey);
    await server.anonymous.get(path);
    await makePrivate(studio);
    server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
    await expect(server.anonymous.get(path)).rejects.toThrow('404');
  });

  test('an export link that they hold stops working', async () => {
    const { url } = await createItemClient(studio, studio.member).export([
      await seedAsset(studio),
    ]);
    await makePrivate(studio);
    await expect(server.anonymous.get(url)).rejects.toThrow('404');
  });

  test('an upload in flight takes no further chunk', async () => {
    const upload = await openUpload(
      studio.member,
      studio.project.rootFolderId,
      Buffer.from('script'),
    );
    await makePrivate(studio);
    expect((await upload.sendChunk(0)).body.code).toBe('folder_deleted');
  });

  test.each(['from', 'into'])('nothing is copied %s it', async direction => {
    const other = await createOtherProject(studio);
    const [source, destination] =
      direction === 'from' ? [studio, other] : [other, studio];
    const asset = await seedAsset(source);
    await makePrivate(studio);
    await expect(
      createItemClient(source, studio.member).copy([asset], {
        id: destination.project.rootFolderId,
      }),
    ).rejects.toThrow('404');
  });

  test('a select option that only it uses is hidden', async () => {
    const { admin, member, workspace } = studio;
    const field = await admin.post('/fields', {
      workspaceId: workspace.id,
      name: 'Client',
      type: 'select',
      options: ['Secret', 'Common', 'Unused'],
    });
    const other = await createOtherProject(studio);
    for (const [scene, optionIndex] of [
      [studio, 0],
      [studio, 1],
      [other, 1],
    ] as const) {
      const asset = await seedAsset(scene, { name: `Take ${optionIndex}` });
      await admin.patch(`/assets/${asset.id}`, {
        custom: { [field.id]: field.optionIds[optionIndex] },
        updatedAt: new Date(),
      });
    }
    await makePrivate(studio);
    const { fields } = await member.get('/overview');
    expect(fields[0].options).toEqual(['Common', 'Unused']);
  });
});

test('a reviewer who becomes a member keeps their private project', async () => {
  await makePrivate(studio);
  await changeRole(studio.reviewer, 'member');
  expect(await listProjectNames(studio.reviewer)).toEqual(['Alpine spot']);
});

test('opening a project forgets its chosen members', async () => {
  await makePrivate(studio, [studio.member]);
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    isPrivate: false,
  });
  await changeRole(studio.member, 'reviewer');
  expect(await listProjectNames()).toEqual([]);
});

test('removing a member can revoke their links, in that project only', async () => {
  const { admin, member, project } = studio;
  const shares = [
    await createMemberShare(),
    await createMemberShare(await createOtherProject(studio)),
  ];
  await makePrivate(studio, [member]);
  await admin.delete(
    `/projects/${project.id}/reviewers/${await getMemberId(studio, member)}?revokeShares=true`,
  );
  const records = await Promise.all(
    shares.map(({ id }) => admin.get(`/shares/${id}`)),
  );
  expect(records.map(({ state }) => state)).toEqual(['revoked', 'live']);
});
