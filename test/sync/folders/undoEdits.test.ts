import { beforeEach, expect, test } from 'vitest';
import { buildUndoEdits } from '../../../src/features/folders/undoEdits';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';
import { startTestDevice } from '../support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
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

/** Applies `patch` as `user` and undoes it. Returns the server's records afterwards. */
async function editAndUndo(assets, patch, user = studio.member) {
  const { sync } = await startTestDevice(user);
  const targets = assets.map(({ id, versionId }) => ({
    assetId: id,
    versionId,
  }));
  for (const edit of [
    { type: 'fields', targets, patch },
    ...buildUndoEdits(assets, patch),
  ]) {
    await sync.enqueueEdit(studio.project.id, edit);
  }
  await sync.refreshAll();
  expect(sync.store.getState()).toMatchObject({ queue: [], refusedEdits: [] });
  return {
    assets: await Promise.all(
      assets.map(({ id }) => studio.admin.get(`/assets/${id}`)),
    ),
    decisions: (
      await studio.admin.get(`/projects/${studio.project.id}/changes`)
    ).decisions,
  };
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
