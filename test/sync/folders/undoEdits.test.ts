import { beforeEach, describe, expect, test } from 'vitest';
import { buildUndoableEdit } from '../../../src/features/folders/undoEdits';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';
import { startTestDevice } from '../support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
// A device knows the server's time only roughly, so steps are dated well apart.
const STEP_GAP_MS = 30_000;
let studio;

beforeEach(async () => {
  studio = await createStudio(server);
});

async function seedEditedAsset(patch) {
  const { id } = await seedAsset(studio);
  return studio.admin.patch(`/assets/${id}`, {
    ...patch,
    updatedAt: new Date(Date.now() - 60_000).toISOString(),
  });
}

async function sendEdits(edits, user = studio.member) {
  const { sync } = await startTestDevice(user);
  for (const edit of edits) {
    await sync.enqueueEdit(studio.project.id, edit);
  }
  await sync.refreshAll();
  expect(sync.store.getState()).toMatchObject({ queue: [], refusedEdits: [] });
  server.clock.offsetMs += STEP_GAP_MS;
}

async function readRecords(assets) {
  return {
    assets: await Promise.all(
      assets.map(({ id }) => studio.admin.get(`/assets/${id}`)),
    ),
    decisions: (
      await studio.admin.get(`/projects/${studio.project.id}/changes`)
    ).decisions,
  };
}

/** Applies `patch` as `user` and undoes it. Returns the server's records afterwards. */
async function editAndUndo(assets, patch, user?) {
  const { edit, undo } = buildUndoableEdit(assets, patch);
  await sendEdits([edit, undo], user);
  return readRecords(assets);
}

test("Undo restores each asset's own Status, Rating and tags", async () => {
  const { assets } = await editAndUndo(
    [
      await seedEditedAsset({
        status: 'in_progress',
        rating: 2,
        addTags: ['Hero'],
      }),
      await seedEditedAsset({ addTags: ['Old'] }),
    ],
    {
      status: 'needs_review',
      rating: 5,
      addTags: ['hero'],
      removeTags: ['old'],
    },
  );
  expect(assets).toMatchObject([
    { status: 'in_progress', rating: 2, tags: ['Hero'] },
    { status: 'none', rating: 0, tags: ['Old'] },
  ]);
});

test("Undo of an approval withdraws it and leaves others' decisions", async () => {
  const { assets, decisions } = await editAndUndo(
    [await seedEditedAsset({ status: 'rejected' })],
    { status: 'approved' },
  );
  expect(assets).toMatchObject([{ status: 'rejected' }]);
  expect(decisions).toMatchObject([
    { status: 'rejected', authorId: studio.admin.id },
  ]);
});

test("a reviewer's Undo restores statuses that reviewers cannot set", async () => {
  const { assets, decisions } = await editAndUndo(
    [
      await seedEditedAsset({ status: 'in_progress' }),
      await seedEditedAsset({ status: 'needs_review' }),
    ],
    { status: 'approved' },
    studio.reviewer,
  );
  expect(assets).toMatchObject([
    { status: 'in_progress' },
    { status: 'needs_review' },
  ]);
  expect(decisions).toEqual([]);
});

describe('after a later write', () => {
  let asset;

  beforeEach(async () => {
    asset = await seedEditedAsset({ status: 'needs_review', rating: 1 });
  });

  const approveAsset = actor =>
    actor.patch(`/assets/${asset.id}`, {
      status: 'approved',
      updatedAt: server.clock.now(),
    });

  test("Undo keeps someone's approval, and restores the other fields", async () => {
    const { edit, undo } = buildUndoableEdit([asset], {
      status: 'in_progress',
      rating: 5,
    });
    await sendEdits([edit]);
    await approveAsset(studio.admin);
    await sendEdits([undo]);
    expect((await readRecords([asset])).assets).toMatchObject([
      { status: 'approved', rating: 1 },
    ]);
  });

  test("Undo of a request for changes lets a guest's approval count", async () => {
    const { edit, undo } = buildUndoableEdit([asset], { status: 'rejected' });
    await sendEdits([edit]);
    await approveAsset(await seedVisitor(studio, [asset]));
    await sendEdits([undo]);
    expect((await readRecords([asset])).assets).toMatchObject([
      { status: 'approved', verdict: 'approved' },
    ]);
  });

  test.each([[[0, 1]], [[1, 0]]])(
    'two edits undone in the order %j leave no trace',
    async order => {
      const edits = ['approved', 'rejected'].map(status =>
        buildUndoableEdit([asset], { status }),
      );
      for (const { edit } of edits) {
        await sendEdits([edit]);
      }
      await sendEdits(order.map(index => edits[index].undo));
      expect(await readRecords([asset])).toMatchObject({
        assets: [{ status: 'needs_review' }],
        decisions: [],
      });
    },
  );

  test('Undo restores the value on the server, not an outdated one on the device', async () => {
    await approveAsset(studio.admin);
    server.clock.offsetMs += STEP_GAP_MS;
    const { assets } = await editAndUndo([asset], { status: 'in_progress' });
    expect(assets).toMatchObject([{ status: 'approved' }]);
  });
});
