import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { requestApproval } from '../../support/approvalSteps';
import { purgeDeletions } from '../../support/projectSteps';
import { runDueJobs, runQueuedJobs } from '../../support/runQueuedJobs';
import { seedAsset } from '../../support/studio';
import { deleteAsset, getMemberId, setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { takeQueuedSubjects } from './queuedMail';
import { setUpApprovalScene } from './scene';

const { server, studio, asset, outsiders } = setUpApprovalScene();

const askReviewer = () =>
  requestApproval(studio.admin, [asset], [studio.reviewer]);

async function purgeUnapprovedFile() {
  const other = await seedAsset(studio);
  await requestApproval(studio.admin, [asset, other], [studio.reviewer]);
  await setStatus(studio.reviewer, asset.id, 'approved');
  await purgeDeletions(studio, await deleteAsset(studio, other.id));
}

describe('the requester', () => {
  async function readDeliveries(user = studio.admin) {
    const subjects = await takeQueuedSubjects(server, user);
    const { items } = await user.get('/notifications');
    return { subjects, actions: items.map(({ action }) => action) };
  }

  async function decideAndUndo(status: string) {
    const path = `/projects/${asset.projectId}/field-edits`;
    const undoId = randomUUID();
    await studio.reviewer.post(path, {
      targets: [{ assetId: asset.id }],
      patch: { status },
      updatedAt: new Date(),
      undoId,
    });
    const { subjects } = await readDeliveries();
    await studio.reviewer.post(`${path}/undo`, { undoId });
    return subjects;
  }

  test.each([
    ['approved', 'signed_off', 'Alex Lund completed the sign-off of Hero.mp4'],
    ['rejected', 'rejected', 'Alex Lund requested changes on Hero.mp4'],
  ])(
    'hears once of a request settled as %s',
    async (status, action, subject) => {
      await askReviewer();
      await setStatus(studio.reviewer, asset.id, status);
      expect(await readDeliveries()).toEqual({
        subjects: [subject],
        actions: [action],
      });
    },
  );

  test('hears nothing of a sign-off that is undone', async () => {
    await askReviewer();
    const earlySubjects = await decideAndUndo('approved');
    expect([earlySubjects, await readDeliveries()]).toEqual([
      [],
      { subjects: [], actions: [] },
    ]);
  });

  test('does not hear of a sign-off again when an objection is undone', async () => {
    await askReviewer();
    await setStatus(studio.reviewer, asset.id, 'approved');
    await readDeliveries();
    await decideAndUndo('rejected');
    expect(await readDeliveries()).toEqual({
      subjects: [],
      actions: ['signed_off'],
    });
  });

  test('gets only the first and the last result of an approver who keeps changing their decision', async () => {
    await askReviewer();
    for (const status of ['approved', 'rejected', 'approved', 'rejected']) {
      await setStatus(studio.reviewer, asset.id, status);
      await runQueuedJobs(server, 'deliver_activities');
      await runDueJobs(server, 'send_notification_mail');
    }
    expect((await readDeliveries()).subjects).toEqual([
      'Alex Lund completed the sign-off of Hero.mp4',
      'Alex Lund requested changes on Hero.mp4',
    ]);
  });

  test('does not hear of an objection as a sign-off once the unapproved file is purged', async () => {
    await purgeUnapprovedFile();
    await setStatus(studio.member, asset.id, 'rejected');
    expect((await readDeliveries()).actions).toEqual(['rejected', 'approved']);
  });

  test('hears of the result after someone else asked again', async () => {
    const { id } = await askReviewer();
    await seedVersion(studio, asset);
    await studio.member.post(`/approval-requests/${id}/ask-again`);
    await setStatus(studio.reviewer, asset.id, 'approved');
    expect((await readDeliveries()).actions).toEqual(['signed_off']);
  });
});

describe('the Waiting list', () => {
  const readList = user => user.get('/waiting-approvals');
  const countRows = async user =>
    mapValues(await readList(user), rows => rows.length);
  const EMPTY = { forYou: 0, forOthers: 0, signedOff: 0 };

  test('orders the versions of all projects by due date', async () => {
    const project = await studio.admin.post('/projects', {
      workspaceId: studio.workspace.id,
      name: 'Showreel',
    });
    const urgent = await seedAsset(
      { ...studio, project },
      { name: 'Reel.mp4' },
    );
    await requestApproval(studio.admin, [asset], [studio.member]);
    await requestApproval(studio.admin, [urgent], [studio.member], {
      dueAt: new Date(),
    });
    expect((await readList(studio.member)).forYou).toMatchObject([
      { name: 'Reel.mp4', projectName: 'Showreel', requesterName: 'Jo Ortiz' },
      { name: 'Hero.mp4', projectName: 'Alpine spot' },
    ]);
  });

  test("moves a member's row through the three sections", async () => {
    const { admin, member, reviewer } = studio;
    await requestApproval(admin, [asset], [member, reviewer]);
    expect(await countRows(member)).toEqual({ ...EMPTY, forYou: 1 });
    await setStatus(member, asset.id, 'approved');
    expect(await countRows(member)).toEqual({ ...EMPTY, forOthers: 1 });
    await setStatus(reviewer, asset.id, 'approved');
    expect(await countRows(member)).toEqual({ ...EMPTY, signedOff: 1 });
  });

  test('shows a reviewer no other approver', async () => {
    await requestApproval(
      studio.admin,
      [asset],
      [studio.reviewer, outsiders.rae],
    );
    await setStatus(studio.reviewer, asset.id, 'approved');
    expect(await countRows(studio.reviewer)).toEqual(EMPTY);
  });

  test("gives an outside approver the share, and not the project's name", async () => {
    await requestApproval(studio.admin, [asset], [outsiders.rae]);
    expect((await readList(outsiders.rae)).forYou).toMatchObject([
      { projectName: 'Hero', shareToken: expect.any(String), thumbKey: null },
    ]);
  });

  test('holds only the latest round', async () => {
    const { id } = await askReviewer();
    await seedVersion(studio, asset);
    await studio.admin.post(`/approval-requests/${id}/ask-again`);
    expect((await readList(studio.reviewer)).forYou).toMatchObject([
      { versionNumber: 2 },
    ]);
  });

  test('drops a file in the Trash', async () => {
    await askReviewer();
    await deleteAsset(studio, asset.id);
    expect([
      await countRows(studio.admin),
      await countRows(studio.reviewer),
    ]).toEqual([EMPTY, EMPTY]);
  });

  test('has no sign-off once the unapproved file is purged', async () => {
    await purgeUnapprovedFile();
    expect(await countRows(studio.admin)).toEqual(EMPTY);
  });

  test('is empty for a removed member', async () => {
    const { admin, member } = studio;
    await requestApproval(member, [asset], [member, studio.reviewer]);
    await admin.delete(`/members/${await getMemberId(studio, member)}`);
    expect(await countRows(member)).toEqual(EMPTY);
  });
});
