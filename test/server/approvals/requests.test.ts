import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { deleteEmptyRequestsJob } from '../../../server/src/features/approvals/jobs';
import { approvalRequests } from '../../../server/src/features/approvals/tables';
import { assets } from '../../../server/src/features/assets/tables';
import {
  openRequestShare,
  readRequest,
  requestApproval,
} from '../../support/approvalSteps';
import { proveEmail } from '../../support/guestSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { createEmail, seedAsset, updateProjectRow } from '../../support/studio';
import { getMemberId, setStatus } from '../../support/teamSteps';
import { seedVersion, uploadNamedFile } from '../../support/versions';
import { takeQueuedMails, takeQueuedSubjects } from './queuedMail';
import { setUpApprovalScene } from './scene';

const { server, studio, asset, outsiders } = setUpApprovalScene();

const askPeople = (approvers, settings?) =>
  requestApproval(studio.admin, [asset], approvers, settings);
const readShare = ({ shareId }) => studio.admin.get(`/shares/${shareId}`);
const updateRequest = ({ id }, update) =>
  studio.admin.patch(`/approval-requests/${id}`, update);
const cancelRequest = ({ id }) =>
  studio.admin.post(`/approval-requests/${id}/cancel`);
const askAgain = ({ id }, actor = studio.admin) =>
  actor.post(`/approval-requests/${id}/ask-again`);

test('a guest who confirmed an address is offered as an approver', async () => {
  const email = createEmail();
  const guest = await openNamedVisit(
    server.anonymous,
    await createShare(studio, [asset]),
    'Rae Silva',
  );
  await proveEmail(server, guest, email);
  const { items } = await studio.admin.get(
    `/projects/${studio.project.id}/approver-candidates`,
  );
  expect(items).toContainEqual(expect.objectContaining({ email, role: null }));
});

describe('creating', () => {
  test('invites only the outside approvers to an invite-only share', async () => {
    const request = await askPeople([studio.reviewer, outsiders.rae], {
      watermark: true,
    });
    expect(await readShare(request)).toMatchObject({
      visibility: 'invite',
      invitees: [outsiders.rae.email],
      assetIds: [asset.id],
      watermark: true,
    });
  });

  test('sends an outside approver one mail, with the message, due date and link', async () => {
    const request = await askPeople([outsiders.rae], {
      message: 'The <b>warmer</b> grade is in.',
      dueAt: '2099-01-16T22:59:59.999Z',
      timeZone: 'Europe/Oslo',
    });
    const mails = await takeQueuedMails(server, outsiders.rae);
    expect(mails).toMatchObject([
      { subject: 'Jo Ortiz asked you to approve Hero.mp4' },
    ]);
    expect(mails[0].html).toContain('The &lt;b&gt;warmer&lt;/b&gt; grade');
    expect(mails[0].text).toContain('Your decision is due Friday 16 January.');
    expect(mails[0].text).toContain((await readShare(request)).url);
  });

  test('notifies an approver in the project', async () => {
    await askPeople([studio.reviewer]);
    expect(await takeQueuedSubjects(server, studio.reviewer)).toEqual([
      'Jo Ortiz asked you to approve Hero.mp4',
    ]);
  });

  test('mails nothing about a version that is removed first', async () => {
    const { versionId } = await seedVersion(studio, asset);
    await askPeople([studio.reviewer]);
    await studio.admin.delete(`/versions/${versionId}`);
    expect(await takeQueuedMails(server, studio.reviewer)).toEqual([]);
  });

  test('does not reveal that an outside address has an account', async () => {
    const { approvers } = await askPeople([
      outsiders.rae,
      { email: createEmail() },
    ]);
    expect({ ...approvers[0], email: '' }).toEqual({
      ...approvers[1],
      email: '',
    });
  });

  test('with the same id again sends no second mail', async () => {
    const id = randomUUID();
    await askPeople([outsiders.rae], { id });
    await askPeople([outsiders.rae], { id });
    expect(await takeQueuedMails(server, outsiders.rae)).toHaveLength(1);
  });

  test('needs the right to share for an outside approver', async () => {
    await expect(
      requestApproval(studio.member, [asset], [outsiders.rae]),
    ).rejects.toThrow('403');
  });

  test('refuses a reviewer who may not approve', async () => {
    await updateProjectRow(studio, { reviewersCanApprove: false });
    await expect(askPeople([studio.reviewer])).rejects.toThrow(
      "reviewers can't approve",
    );
  });

  test('refuses an unknown time zone', async () => {
    await expect(
      askPeople([studio.reviewer], { timeZone: 'Mars/Olympus' }),
    ).rejects.toThrow('400');
  });
});

describe('changing', () => {
  test('mails only the added approver', async () => {
    const { rae, lee } = outsiders;
    const request = await askPeople([rae]);
    await takeQueuedMails(server, rae);
    await updateRequest(request, { addedApprovers: [lee.email] });
    expect([
      await takeQueuedMails(server, rae),
      await takeQueuedMails(server, lee),
    ]).toMatchObject([[], [{}]]);
  });

  test("ends a removed outside approver's access", async () => {
    const { rae, lee } = outsiders;
    const request = await askPeople([rae, lee]);
    const visitor = await openRequestShare(studio, request, lee);
    await updateRequest(request, { approvers: [rae.email] });
    expect((await visitor.send('GET', `/assets/${asset.id}`)).status).toBe(401);
  });

  test('shares the requested version with a first outside approver, not a newer one', async () => {
    const request = await askPeople([studio.reviewer]);
    await seedVersion(studio, asset);
    const changed = await updateRequest(request, {
      addedApprovers: [outsiders.rae.email],
    });
    expect((await readShare(changed)).assets).toMatchObject([
      { versions: [{ versionId: asset.versionId }] },
    ]);
  });

  test('refuses to remove the last approver', async () => {
    const request = await askPeople([studio.reviewer]);
    await expect(
      updateRequest(request, { removedApprovers: [studio.reviewer.email] }),
    ).rejects.toThrow('at least one approver');
  });

  test('needs the right to share to take the watermark off', async () => {
    const { id } = await askPeople([outsiders.rae], { watermark: true });
    await expect(
      studio.member.patch(`/approval-requests/${id}`, { watermark: false }),
    ).rejects.toThrow('403');
  });
});

describe('cancelling', () => {
  test('revokes the share', async () => {
    const request = await cancelRequest(await askPeople([outsiders.rae]));
    expect([request.state, (await readShare(request)).state]).toEqual([
      'cancelled',
      'revoked',
    ]);
  });

  test('after one of two approvals does not set Status to Approved', async () => {
    const request = await askPeople([studio.member, studio.reviewer]);
    await setStatus(studio.reviewer, asset.id, 'approved');
    await cancelRequest(request);
    expect((await studio.admin.get(`/assets/${asset.id}`)).status).toBe(
      'needs_review',
    );
  });

  test('tells an approver who has not answered', async () => {
    const request = await askPeople([outsiders.rae]);
    await takeQueuedMails(server, outsiders.rae);
    await cancelRequest(request);
    expect(await takeQueuedSubjects(server, outsiders.rae)).toEqual([
      'Jo Ortiz no longer needs your approval of Hero.mp4',
    ]);
  });

  test('counts the unanswered files in its mail', async () => {
    const files = [asset, await seedAsset(studio)];
    await cancelRequest(
      await requestApproval(studio.admin, files, [outsiders.rae]),
    );
    expect(await takeQueuedSubjects(server, outsiders.rae)).toEqual([
      'Jo Ortiz no longer needs your approval of 2 files',
    ]);
  });

  test('a second round takes only its version off the share', async () => {
    const first = await askPeople([outsiders.rae]);
    await seedVersion(studio, asset);
    await cancelRequest(await askAgain(first));
    expect(await readShare(first)).toMatchObject({
      state: 'live',
      assets: [{ versionId: asset.versionId }],
    });
  });
});

describe('asking again', () => {
  test('puts the new version on the same share, with one mail', async () => {
    const first = await askPeople([outsiders.rae]);
    await takeQueuedMails(server, outsiders.rae);
    const { versionId } = await seedVersion(studio, asset);
    await askAgain(first);
    expect((await readShare(first)).assets).toMatchObject([{ versionId }]);
    expect(await takeQueuedSubjects(server, outsiders.rae)).toEqual([
      'Jo Ortiz asked you to approve v2 of Hero.mp4',
    ]);
  });

  test("replaces the offer to put the version on the request's share", async () => {
    await askPeople([outsiders.rae]);
    const { id } = await createShare(studio, [asset]);
    await uploadNamedFile(studio, asset.name, asset);
    await runQueuedJobs(server, 'deliver_activities');
    expect((await studio.admin.get('/version-offer')).shares).toMatchObject([
      { id },
    ]);
  });

  test.each([
    ['is public', () => ({ visibility: 'public' })],
    [
      'has another invitee',
      () => ({ invitees: [outsiders.rae.email, outsiders.lee.email] }),
    ],
  ])(
    'keeps the new version off a share that now %s',
    async (_, buildUpdate) => {
      const first = await askPeople([outsiders.rae], { watermark: true });
      await studio.admin.patch(`/shares/${first.shareId}`, buildUpdate());
      const { versionId } = await seedVersion(studio, asset);
      const second = await askAgain(first);
      expect([await readShare(first), await readShare(second)]).toMatchObject([
        { assets: [{ versionId: asset.versionId }] },
        {
          assets: [{ versionId }],
          visibility: 'invite',
          invitees: [outsiders.rae.email],
          watermark: true,
        },
      ]);
    },
  );

  test('is refused when only an older version is left', async () => {
    const { versionId } = await seedVersion(studio, asset);
    const first = await askPeople([outsiders.rae]);
    await studio.admin.delete(`/versions/${versionId}`);
    await expect(askAgain(first)).rejects.toThrow('no_new_version');
  });

  test('does not share the older version of a file whose requested one was removed', async () => {
    const other = await seedAsset(studio);
    const { versionId } = await seedVersion(studio, asset);
    const first = await requestApproval(
      studio.admin,
      [asset, other],
      [outsiders.rae],
    );
    await studio.admin.delete(`/versions/${versionId}`);
    await seedVersion(studio, other);
    expect((await readShare(await askAgain(first))).assetIds).toEqual([
      other.id,
    ]);
  });

  test('twice makes one request', async () => {
    const first = await askPeople([studio.reviewer]);
    await seedVersion(studio, asset);
    const [second, repeated] = await Promise.all([
      askAgain(first),
      askAgain(first),
    ]);
    expect(repeated.id).toBe(second.id);
  });

  test('keeps the approvals of the files that did not change', async () => {
    const other = await seedAsset(studio);
    const first = await requestApproval(
      studio.admin,
      [asset, other],
      [studio.reviewer],
    );
    await setStatus(studio.reviewer, other.id, 'approved');
    await seedVersion(studio, asset);
    expect((await askAgain(first)).versions).toMatchObject([
      { verdict: 'waiting' },
      { verdict: 'approved' },
    ]);
  });

  test('needs the right to share if an approver is outside', async () => {
    const first = await askPeople([outsiders.rae]);
    await seedVersion(studio, asset);
    await expect(askAgain(first, studio.member)).rejects.toThrow('403');
  });

  test('gives a removed member no share', async () => {
    const first = await askPeople([studio.member]);
    await studio.admin.delete(
      `/members/${await getMemberId(studio, studio.member)}`,
    );
    await seedVersion(studio, asset);
    await expect(askAgain(first)).rejects.toThrow('approver_has_no_access');
  });

  test('is also what a new request to the same people does', async () => {
    const first = await askPeople([outsiders.rae]);
    await seedVersion(studio, asset);
    const { id, shareId } = await askPeople([outsiders.rae]);
    expect(await readRequest(studio, first)).toMatchObject({
      nextRequestId: id,
      shareId,
    });
  });
});

test('a request is deleted once its files are deleted for good', async () => {
  const purged = await askPeople([studio.reviewer]);
  const kept = await requestApproval(
    studio.admin,
    [await seedAsset(studio)],
    [studio.reviewer],
  );
  await server.db.delete(assets).where(eq(assets.id, asset.id));
  await deleteEmptyRequestsJob.run(server.services, {});
  const rows = await server.db
    .select()
    .from(approvalRequests)
    .where(inArray(approvalRequests.id, [purged.id, kept.id]));
  expect(rows).toMatchObject([{ id: kept.id }]);
});
