import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { createUser, seedAsset, seedVisitor } from '../../support/studio';
import { setStatus, withdrawDecision } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset, guest, otherGuest;

beforeEach(async () => {
  asset = await seedAsset(studio);
  guest = await seedVisitor(studio, [asset]);
  otherGuest = await seedVisitor(studio, [asset]);
});

const readAsset = (actor = studio.admin) => actor.get(`/assets/${asset.id}`);

async function listDecisions(actor = studio.admin) {
  const page = await actor.get(`/projects/${studio.project.id}/changes`);
  return sortBy(page.decisions, ['createdAt']);
}

function sendEdit(actor, edit, ageMs = 0) {
  return actor.send('PATCH', `/assets/${asset.id}`, {
    ...edit,
    versionId: asset.versionId,
    updatedAt: new Date(Date.now() - ageMs).toISOString(),
  });
}

describe("after one link's guest requests changes and another's approves", () => {
  beforeEach(async () => {
    await setStatus(guest, asset.id, 'rejected');
    await setStatus(otherGuest, asset.id, 'approved');
  });

  test('Status and the verdict keep the objection', async () => {
    expect(await readAsset()).toMatchObject({
      status: 'rejected',
      verdict: 'rejected',
    });
  });

  test('each share counts only its own people', async () => {
    expect((await readAsset(guest)).verdict).toBe('rejected');
    expect((await readAsset(otherGuest)).verdict).toBe('approved');
  });

  test('a reviewer receives neither decision', async () => {
    expect(await listDecisions(studio.reviewer)).toEqual([]);
  });

  test.each(['member', 'reviewer'])(
    "a %s's approval sets Status and leaves the verdict",
    async role => {
      expect(await setStatus(studio[role], asset.id, 'approved')).toMatchObject(
        { status: 'approved', verdict: 'rejected' },
      );
    },
  );

  test('setting the objection aside approves the asset', async () => {
    await withdrawDecision(studio.member, asset, guest.visitId);
    expect(await readAsset()).toMatchObject({
      status: 'approved',
      verdict: 'approved',
    });
  });

  test('the history says who set a decision aside', async () => {
    await withdrawDecision(studio.member, asset, guest.visitId);
    expect(await listDecisions(guest)).toMatchObject([
      { status: 'rejected', state: 'set_aside', setAsideByName: 'Mika Kim' },
    ]);
  });

  test('only the team can set a decision aside', async () => {
    for (const actor of [studio.reviewer, otherGuest]) {
      await expect(
        withdrawDecision(actor, asset, guest.visitId),
      ).rejects.toThrow('403');
    }
  });
});

test("an objection that arrives late is not hidden by another guest's approval", async () => {
  await setStatus(otherGuest, asset.id, 'approved');
  await sendEdit(guest, { status: 'rejected' }, 60_000);
  expect((await readAsset()).status).toBe('rejected');
});

test('a decision that arrives late leaves a Status that the team set since', async () => {
  await setStatus(studio.member, asset.id, 'in_progress');
  await sendEdit(guest, { status: 'approved' }, 60_000);
  expect(await readAsset()).toMatchObject({
    status: 'in_progress',
    verdict: 'approved',
  });
});

test("a decision that arrives late does not replace its author's later one", async () => {
  await setStatus(studio.member, asset.id, 'approved');
  await sendEdit(studio.member, { status: 'rejected' }, 60_000);
  expect(await listDecisions()).toMatchObject([
    { status: 'rejected', state: 'replaced' },
    { status: 'approved', state: 'standing' },
  ]);
});

test('withdrawing the only approval sets Needs review', async () => {
  await setStatus(guest, asset.id, 'approved');
  await withdrawDecision(guest, asset);
  expect(await readAsset()).toMatchObject({
    status: 'needs_review',
    verdict: 'waiting',
  });
});

test('withdrawing without a decision leaves Status', async () => {
  await setStatus(studio.member, asset.id, 'in_progress');
  await withdrawDecision(guest, asset);
  expect((await readAsset()).status).toBe('in_progress');
});

test('approving again records no second decision', async () => {
  for (const status of ['approved', 'in_progress', 'approved']) {
    await setStatus(studio.member, asset.id, status);
  }
  expect(await listDecisions()).toMatchObject([{ state: 'standing' }]);
});

describe('a person who approved in two shares', () => {
  let visits;

  beforeEach(async () => {
    const client = await createUser(server, 'Noor');
    visits = [
      await openVisit(client, await createShare(studio, [asset])),
      await openVisit(client, await createShare(studio, [asset])),
    ];
    for (const visit of visits) {
      await setStatus(visit, asset.id, 'approved');
    }
  });

  const listVerdicts = () =>
    Promise.all(visits.map(async visit => (await readAsset(visit)).verdict));

  test('counts in both', async () => {
    expect(await listVerdicts()).toEqual(['approved', 'approved']);
  });

  test('no longer approves in either after requesting changes in one', async () => {
    await setStatus(visits[1], asset.id, 'rejected');
    expect(await listVerdicts()).toEqual(['waiting', 'rejected']);
  });
});

describe('an older version', () => {
  let newest;

  beforeEach(async () => {
    await setStatus(studio.member, asset.id, 'approved');
    newest = await seedVersion(studio, asset);
  });

  test('keeps its own verdict', () => {
    expect(newest).toMatchObject({
      verdict: 'waiting',
      olderVersions: [{ verdict: 'approved' }],
    });
  });

  test("cannot clear the newest version's Status", async () => {
    const reply = await sendEdit(studio.member, { status: 'none' });
    expect(reply.body.code).toBe('older_version');
    expect((await readAsset()).status).toBe('needs_review');
  });

  test('does not return as Approved after changes were requested on it', async () => {
    await setStatus(guest, asset.id, 'rejected');
    await studio.admin.delete(`/versions/${newest.versionId}`);
    expect((await readAsset()).status).toBe('rejected');
  });
});

describe('on a file with no preview', () => {
  beforeEach(async () => {
    asset = await seedAsset(studio, {
      name: 'Budget.xlsx',
      media: { kind: 'file' },
    });
  });

  test("a visitor's decision is refused", async () => {
    const visitor = await seedVisitor(studio, [asset]);
    expect((await sendEdit(visitor, { status: 'approved' })).status).toBe(400);
    expect(await listDecisions()).toEqual([]);
  });

  test('a visitor who may download it decides', async () => {
    const visitor = await seedVisitor(studio, [asset], { allowDownload: true });
    await setStatus(visitor, asset.id, 'approved');
    expect((await readAsset()).verdict).toBe('approved');
  });
});
