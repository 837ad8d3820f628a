import { beforeEach, expect, test } from 'vitest';
import { selectLinkedAsset } from '../../../src/sync/linkedAsset';
import { selectOpenThreadCount } from '../../../src/sync/selectors';
import { postComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { startTestDevice } from '../support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let first, second, comment;

// The second of three stacked files has a comment.
beforeEach(async () => {
  first = await seedAsset(studio);
  second = await seedAsset(studio);
  const third = await seedAsset(studio);
  comment = await postComment(studio.admin, second);
  await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
    assetIds: [first.id, second.id, third.id],
  });
});

async function loadState() {
  const device = await startTestDevice(studio.reviewer);
  await device.sync.pullProject(studio.project.id);
  return device.getState();
}

async function resolveLink(link) {
  return selectLinkedAsset(await loadState(), studio.project.id, link);
}

async function countStackThreads() {
  return selectOpenThreadCount(
    await loadState(),
    await studio.admin.get(`/assets/${first.id}`),
  );
}

test('a link to a stacked file opens its version of the stack', async () => {
  expect(await resolveLink({ assetId: second.id })).toEqual({
    assetId: first.id,
    versionId: second.versionId,
  });
});

test('a link to a comment follows its version out of the stack', async () => {
  await studio.admin.post(`/versions/${second.versionId}/unstack`);
  const link = { assetId: first.id, commentId: comment.id };
  expect((await resolveLink(link)).assetId).toBe(second.id);
});

test("a tile counts an earlier version's open notes", async () => {
  expect(await countStackThreads()).toBe(1);
});

test("a tile does not count a removed version's notes", async () => {
  await studio.admin.delete(`/versions/${second.versionId}`);
  expect(await countStackThreads()).toBe(0);
});
