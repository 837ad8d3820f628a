import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor, updateProjectRow } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

function patchAsset(actor, patch, offsetMs = 0) {
  const updatedAt = new Date(Date.now() + offsetMs).toISOString();
  return actor.send('PATCH', `/assets/${asset.id}`, { ...patch, updatedAt });
}

async function listDecisions() {
  return (await studio.admin.get(`/projects/${studio.project.id}/changes`))
    .decisions;
}

test('an older edit that arrives later does not overwrite the field', async () => {
  await patchAsset(studio.admin, { status: 'approved' });
  const reply = await patchAsset(
    studio.member,
    { status: 'in_progress', rating: 3 },
    -60_000,
  );
  expect(reply.body).toMatchObject({ status: 'approved', rating: 3 });
});

test('an edit dated in the future does not block later edits', async () => {
  await patchAsset(studio.admin, { rating: 1 }, 86_400_000);
  expect((await patchAsset(studio.member, { rating: 2 })).body.rating).toBe(2);
});

test('tags added by two users are merged without regard to case', async () => {
  await patchAsset(studio.admin, { addTags: ['Hero', 'wide'] });
  const reply = await patchAsset(studio.member, {
    addTags: [' hero ', 'aerial'],
    removeTags: ['WIDE'],
  });
  expect(reply.body.tags).toEqual(['Hero', 'aerial']);
});

test('an approval keeps an earlier rejection on record', async () => {
  await patchAsset(studio.reviewer, { status: 'rejected' });
  await patchAsset(studio.admin, { status: 'approved' });
  const summaries = (await listDecisions()).map(
    decision => `${decision.authorName} ${decision.status}`,
  );
  expect(summaries.sort()).toEqual(['Alex Lund rejected', 'Jo Ortiz approved']);
});

test('a repeated edit records one decision', async () => {
  const patch = { status: 'approved', editId: randomUUID() };
  await patchAsset(studio.reviewer, patch);
  await patchAsset(studio.reviewer, patch);
  expect(await listDecisions()).toHaveLength(1);
});

test("a guest's decision is recorded under the guest's name", async () => {
  await patchAsset(await seedVisitor(studio, [asset]), { status: 'approved' });
  expect(await listDecisions()).toMatchObject([
    { authorName: 'Rae', authorIsGuest: true },
  ]);
});

test.each([
  { rating: 4 },
  { status: 'none' },
  { status: 'approved', rating: 4 },
])('a reviewer is refused %o', async patch => {
  expect((await patchAsset(studio.reviewer, patch)).status).toBe(403);
});

test('a reviewer cannot approve when the project forbids it', async () => {
  await updateProjectRow(studio, { reviewersCanApprove: false });
  expect(
    (await patchAsset(studio.reviewer, { status: 'approved' })).status,
  ).toBe(403);
});

test.each([6, -1, 2.5, '3'])('rating %j is refused', async rating => {
  const reply = await patchAsset(studio.admin, { rating });
  expect(reply.body.message).toBe('Rating is a whole number from 0 to 5.');
});
