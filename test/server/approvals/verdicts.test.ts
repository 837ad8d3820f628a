import { describe, expect, test } from 'vitest';
import {
  openRequestShare,
  readRequest,
  requestApproval,
} from '../../support/approvalSteps';
import { proveEmail } from '../../support/guestSteps';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import {
  deleteAsset,
  setStatus,
  withdrawDecision,
} from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { setUpApprovalScene } from './scene';

const { server, studio, asset, outsiders } = setUpApprovalScene();

const readAsset = (actor = studio.admin) => actor.get(`/assets/${asset.id}`);
const readState = async request => (await readRequest(studio, request)).state;
const approveAsset = actor => setStatus(actor, asset.id, 'approved');
const askPeople = (approvers, settings?) =>
  requestApproval(studio.admin, [asset], approvers, settings);
const askInsiders = (settings?) =>
  askPeople([studio.member, studio.reviewer], settings);

describe("a request's state", () => {
  test('is open until everyone has approved', async () => {
    const request = await askInsiders();
    await approveAsset(studio.reviewer);
    expect(await readState(request)).toBe('open');
    await approveAsset(studio.member);
    expect(await readState(request)).toBe('approved');
  });

  test('is approved by one approver under the rule "anyone"', async () => {
    const request = await askInsiders({ rule: 'anyone' });
    await approveAsset(studio.reviewer);
    expect(await readState(request)).toBe('approved');
  });

  test("shows one approver's objection over another's approval", async () => {
    const request = await askInsiders({ rule: 'anyone' });
    await setStatus(studio.member, asset.id, 'rejected');
    await approveAsset(studio.reviewer);
    expect(await readState(request)).toBe('changes_requested');
  });

  test.each(['approved', 'rejected'])(
    'ignores a decision (%s) of someone who was not asked',
    async status => {
      const request = await askInsiders({ rule: 'anyone' });
      await setStatus(studio.admin, asset.id, status);
      expect(await readState(request)).toBe('open');
    },
  );

  test('reopens when an approval is withdrawn', async () => {
    const request = await askPeople([studio.reviewer]);
    await approveAsset(studio.reviewer);
    await withdrawDecision(studio.reviewer, asset);
    expect(await readState(request)).toBe('open');
  });

  test('is not approved by deleting the file that lacks approval', async () => {
    const other = await seedAsset(studio);
    const request = await requestApproval(
      studio.admin,
      [asset, other],
      [studio.reviewer],
    );
    await approveAsset(studio.reviewer);
    await deleteAsset(studio, other.id);
    expect(await readState(request)).toBe('open');
  });

  test("stays approved once the approver's account is deleted", async () => {
    const request = await askPeople([studio.reviewer]);
    await approveAsset(studio.reviewer);
    await studio.reviewer.delete('/me');
    expect([await readState(request), (await readAsset()).verdict]).toEqual([
      'approved',
      'approved',
    ]);
  });

  test('follows its version into a stack', async () => {
    const request = await askPeople([studio.reviewer]);
    const stack = await seedAsset(studio);
    await studio.admin.post(`/projects/${asset.projectId}/stacks`, {
      assetIds: [stack.id, asset.id],
    });
    await setStatus(studio.reviewer, stack.id, 'approved');
    expect(await readState(request)).toBe('approved');
  });
});

test("a guest's approval counts only once they prove the approver's address", async () => {
  await askPeople([outsiders.rae]);
  const share = await createShare(studio, [asset]);
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await approveAsset(guest);
  expect((await readAsset()).status).toBe('needs_review');
  await proveEmail(server, guest, outsiders.rae.email);
  expect((await readAsset()).status).toBe('approved');
});

test('a new version inherits neither the request nor its approval', async () => {
  await askPeople([studio.reviewer]);
  await approveAsset(studio.reviewer);
  const { verdict, approval, olderVersions } = await seedVersion(studio, asset);
  expect([verdict, approval, olderVersions[0].verdict]).toEqual([
    'waiting',
    undefined,
    'approved',
  ]);
});

describe('while a request is open', () => {
  test("a reviewer's approval sets Status from the verdict", async () => {
    await askInsiders();
    expect(await approveAsset(studio.reviewer)).toMatchObject({
      status: 'needs_review',
      verdict: 'waiting',
    });
  });

  test('a member still sets Status directly', async () => {
    await askInsiders();
    expect(await approveAsset(studio.member)).toMatchObject({
      status: 'approved',
      verdict: 'waiting',
    });
  });

  test('meeting another request does not approve the version', async () => {
    await askPeople([studio.member]);
    await askPeople([studio.reviewer]);
    expect((await approveAsset(studio.reviewer)).verdict).toBe('waiting');
  });

  test('removing the last pending approver approves the version and its Status', async () => {
    const { id } = await askInsiders();
    await approveAsset(studio.reviewer);
    await studio.admin.patch(`/approval-requests/${id}`, {
      removedApprovers: [studio.member.email],
    });
    expect(await readAsset()).toMatchObject({
      status: 'approved',
      verdict: 'approved',
    });
  });
});

describe('one of two approvals does not set Status to Approved', () => {
  test('when the file is removed from the request', async () => {
    const { id } = await requestApproval(
      studio.admin,
      [asset, await seedAsset(studio)],
      [studio.member, studio.reviewer],
    );
    await approveAsset(studio.reviewer);
    await studio.admin.patch(`/approval-requests/${id}`, {
      removedVersionIds: [asset.versionId],
    });
    expect((await readAsset()).status).toBe('needs_review');
  });

  test('when the version is the newest again after its request was cancelled', async () => {
    const { id } = await askInsiders();
    await approveAsset(studio.reviewer);
    const { versionId } = await seedVersion(studio, asset);
    await studio.admin.post(`/approval-requests/${id}/cancel`);
    await studio.admin.delete(`/versions/${versionId}`);
    expect((await readAsset()).status).toBe('needs_review');
  });
});

describe('after a reviewer and one of two outside approvers approve', () => {
  async function approveTwoOfThree() {
    const { rae, lee } = outsiders;
    const request = await askPeople([studio.reviewer, rae, lee]);
    const visitor = await openRequestShare(studio, request, rae);
    await approveAsset(visitor);
    await approveAsset(studio.reviewer);
    return { request, visitor };
  }

  test('the team counts 2 of 3', async () => {
    await approveTwoOfThree();
    expect((await readAsset()).approval).toMatchObject({
      approvedCount: 2,
      approverCount: 3,
    });
  });

  test("a visitor counts only the share's people", async () => {
    const { visitor } = await approveTwoOfThree();
    expect(await readAsset(visitor)).toMatchObject({
      verdict: 'waiting',
      approval: {
        approvedCount: 1,
        approverCount: 2,
        requests: [
          { approvers: [{ authorIds: [outsiders.rae.id] }, { authorIds: [] }] },
        ],
      },
    });
  });

  test('the reviewer learns nothing of the outside approvers', async () => {
    await approveTwoOfThree();
    expect((await readAsset(studio.reviewer)).approval).toMatchObject({
      approvedCount: 1,
      approverCount: 1,
      requests: [{ approvers: [{ authorIds: [studio.reviewer.id] }] }],
    });
  });

  test("the share's page counts 1 of 2, and no approved file", async () => {
    const { request } = await approveTwoOfThree();
    expect(await studio.admin.get(`/shares/${request.shareId}`)).toMatchObject({
      approvedCount: 0,
      approval: { approvedCount: 1, approverCount: 2 },
    });
  });
});

test('an invite-only share with no request counts its invitees', async () => {
  const { rae, lee } = outsiders;
  const share = await createShare(studio, [asset], {
    visibility: 'invite',
    invitees: [rae.email, lee.email],
  });
  const visitorAsset = await approveAsset(await openVisit(rae, share));
  const details = await studio.admin.get(`/shares/${share.id}`);
  const expected = { approval: { approvedCount: 1, approverCount: 2 } };
  expect([visitorAsset, details]).toMatchObject([expected, expected]);
});
