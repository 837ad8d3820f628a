import { beforeEach, describe, expect, test } from 'vitest';
import {
  listComments,
  postComment,
  uploadAttachment,
} from '../../support/comments';
import { createItemClient, listLivePaths } from '../../support/itemSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { openUpload } from '../../support/uploadSteps';
import { purgeTrash } from '../../../server/src/features/trash/purgeTrash';
import { TRASH_RETENTION_MS } from '../../../server/src/features/trash/records';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let items, first, second;

beforeEach(async () => {
  items = createItemClient(studio);
  first = await seedAsset(studio, { name: 'Secret draft.mp4' });
  second = await seedAsset(studio, {
    name: 'Spot.mp4',
    uploader: studio.member,
  });
});

const stackAssets = (assets = [first, second], user = studio.admin) =>
  user.post(`/projects/${studio.project.id}/stacks`, {
    assetIds: assets.map(({ id }) => id),
  });
const unstackVersion = ({ versionId }, user = studio.admin) =>
  user.post(`/versions/${versionId}/unstack`);
const editFields = ({ id }, patch) =>
  studio.admin.patch(`/assets/${id}`, { ...patch, updatedAt: new Date() });

describe.each([
  ['stacking', () => stackAssets()],
  ['taking a version out', () => stackAssets().then(unstackVersion)],
  [
    'taking the first version out',
    () => stackAssets([second, first]).then(() => unstackVersion(second)),
  ],
])('%s', (_name, moveSecond) => {
  test('keeps comments, pins and attachments', async () => {
    const attachment = await uploadAttachment(studio.admin, second);
    const comment = await postComment(studio.admin, second, {
      timecodeMs: 0,
      anchor: { x: 0.5, y: 0.5 },
      attachments: [attachment],
    });
    const holder = await moveSecond();
    expect(await listComments(studio.admin, holder)).toEqual([
      { ...comment, assetId: holder.id, pinNumber: 1 },
    ]);
  });

  test('keeps the verdict and Status', async () => {
    await setStatus(studio.reviewer, second.id, 'approved');
    expect(await moveSecond()).toMatchObject({
      versionId: second.versionId,
      verdict: 'approved',
      status: 'approved',
    });
  });

  test('keeps the download name', async () => {
    const { id } = await moveSecond();
    expect(
      (await studio.admin.post(`/assets/${id}/download-link`, {})).fileName,
    ).toBe('Spot.mp4');
  });

  test('shows a link nothing of the other version', async () => {
    const guest = await openNamedVisit(
      server.anonymous,
      await createShare(studio, [second]),
      'Rae',
    );
    await moveSecond();
    const page = await guest.get(`/projects/${studio.project.id}/changes`);
    expect(page.assets).toMatchObject([
      { name: 'Spot.mp4', versionId: second.versionId, olderVersions: [] },
    ]);
    expect(JSON.stringify(page)).not.toContain('Secret');
  });

  test('accepts a comment that was queued before', async () => {
    const { id } = await moveSecond();
    expect(
      (
        await postComment(studio.reviewer, second, {
          versionId: second.versionId,
        })
      ).assetId,
    ).toBe(id);
  });

  test('accepts a comment whose attachment was uploaded before', async () => {
    const attachment = await uploadAttachment(studio.reviewer, second);
    await moveSecond();
    const comment = await postComment(studio.reviewer, second, {
      versionId: second.versionId,
      attachments: [attachment],
    });
    expect(comment.attachments).toMatchObject([attachment]);
  });

  test('accepts a decision that was queued before', async () => {
    const { id } = await moveSecond();
    await studio.reviewer.post(`/projects/${studio.project.id}/field-edits`, {
      targets: [{ assetId: second.id, versionId: second.versionId }],
      patch: { status: 'rejected' },
      updatedAt: new Date(),
    });
    expect((await studio.admin.get(`/assets/${id}`)).verdict).toBe('rejected');
  });

  test('keeps notifications pointing at their comment', async () => {
    await postComment(studio.reviewer, second);
    const { id } = await moveSecond();
    await runQueuedJobs(server, 'deliver_activities');
    expect((await studio.admin.get('/notifications')).items).toMatchObject([
      { assetId: id, deletedTarget: null },
    ]);
  });
});

test('a stack has the tags of all its files, and the newest rating', async () => {
  await editFields(first, { rating: 2, addTags: ['hero'] });
  await editFields(second, { rating: 4, addTags: ['Hero', 'graded'] });
  expect(await stackAssets()).toMatchObject({
    rating: 4,
    tags: ['hero', 'graded'],
  });
});

test('a file that is taken out again has its former id and fields', async () => {
  await editFields(first, { rating: 2 });
  expect(await unstackVersion(await stackAssets())).toMatchObject({
    id: second.id,
    name: 'Spot.mp4',
    rating: 0,
    versionNumber: 1,
  });
});

test('a stacked file is neither in its folder nor in the Trash', async () => {
  await stackAssets();
  expect(await listLivePaths(studio)).toEqual(['Secret draft.mp4']);
  expect((await items.listTrash()).items).toEqual([]);
});

test('a folder in which files were stacked can be purged', async () => {
  const folder = await items.createFolder('Cuts');
  await items.move([first, second], folder);
  await stackAssets();
  await items.delete([folder]);
  server.clock.offsetMs = TRASH_RETENTION_MS + 1000;
  await purgeTrash(server.services);
  server.clock.offsetMs = 0;
  expect((await items.listTrash()).items).toEqual([]);
});

test("a member can't stack someone else's file", async () => {
  await expect(stackAssets([first, second], studio.member)).rejects.toThrow(
    'forbidden',
  );
});

describe.each([
  ['a stack', () => stackAssets()],
  ['an asset taken out again', () => stackAssets().then(unstackVersion)],
])('%s', (_name, moveSecond) => {
  const openVersionUpload = () =>
    openUpload(studio.member, second.folderId, Buffer.from('next cut'), {
      assetId: second.id,
    });

  test('receives a version whose upload was opened before', async () => {
    const upload = await openVersionUpload();
    const { id } = await moveSecond();
    await upload.sendChunk(0);
    expect((await upload.complete()).body.assetId).toBe(id);
  });

  test('receives a version that was queued before', async () => {
    const { id } = await moveSecond();
    const upload = await openVersionUpload();
    await upload.sendChunk(0);
    expect((await upload.complete()).body.assetId).toBe(id);
  });
});

test("a member can't take out someone else's version", async () => {
  await stackAssets();
  await expect(unstackVersion(first, studio.member)).rejects.toThrow(
    'forbidden',
  );
});

test('one deleted file refuses the whole stack', async () => {
  const third = await seedAsset(studio);
  await items.delete([third]);
  await expect(stackAssets([first, second, third])).rejects.toThrow(
    'not_found',
  );
});

test('moveVersions covers every table that has both an asset id and a version id', async () => {
  const { rows } = await server.db.execute(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name in ('asset_id', 'version_id')
    group by table_name having count(*) = 2 order by table_name`);
  expect(rows.map(row => row.table_name)).toEqual([
    'comments',
    'decisions',
    'share_assets',
    'undo_entries',
  ]);
});
