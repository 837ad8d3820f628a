import { Readable } from 'node:stream';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { findViewerByToken } from '../../../server/src/features/access/tokens';
import { insertAsset } from '../../../server/src/features/assets/insertAsset';
import { versions } from '../../../server/src/features/assets/tables';
import { attachments } from '../../../server/src/features/attachments/tables';
import { measurePreviewsJob } from '../../../server/src/features/media/measurePreviews';
import { purgeItems } from '../../../server/src/features/retention/purgeItems';
import { restoreItems } from '../../../server/src/features/trash/restoreItems';
import { uploads } from '../../../server/src/features/uploads/tables';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { postComment, uploadAttachment } from '../../support/comments';
import { createItemClient, listLivePaths } from '../../support/itemSteps';
import {
  createOtherProject,
  deleteProject,
  purgeDeletions,
  runPurgeJobs,
} from '../../support/projectSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { downloadOriginal, openUpload } from '../../support/uploadSteps';
import { seedVersion, uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

// Each uploaded file holds its own name, so "Hero.bin" has 8 bytes.

async function getMediaId({ versionId }: { versionId: string }) {
  const [version] = await server.db
    .select()
    .from(versions)
    .where(eq(versions.id, versionId));
  return version.mediaId;
}

const trashItem = (item, scene = studio) =>
  createItemClient(scene).delete([item]);
const purgeItem = async item => purgeDeletions(studio, await trashItem(item));
const copyItem = (item, { project }) =>
  createItemClient(studio).copy(
    [item],
    { id: project.rootFolderId },
    { keepBoth: true },
  );
const listTrashNames = async () =>
  (await createItemClient(studio).listTrash()).items.map(({ name }) => name);
const postToTrash = (action: string, body: object) =>
  studio.admin.post(`/projects/${studio.project.id}/trash/${action}`, body);

async function purgeVersion({ versionId }: { versionId: string }) {
  await studio.admin.delete(`/versions/${versionId}`);
  const { items } = await createItemClient(studio).listTrash();
  await postToTrash('purge', { deletionIds: [items[0].id] });
}

describe('deleting for good', () => {
  test('frees the space, in an archived project too', async () => {
    const asset = await uploadNamedFile(studio, 'Hero.bin');
    const mediaId = await getMediaId(asset);
    const deletion = await trashItem(asset);
    await studio.admin.patch(`/projects/${studio.project.id}`, {
      archived: true,
    });
    await purgeDeletions(studio, deletion);
    await runPurgeJobs(studio);
    expect(await server.services.storage.listKeys(mediaId)).toEqual([]);
  });

  test('discards only the unfinished uploads whose destination it removes', async () => {
    const { admin, project } = studio;
    const items = createItemClient(studio);
    const purgedFolder = await items.createFolder('Purged');
    const trashedFolder = await items.createFolder('Trashed');
    const asset = await seedAsset(studio);
    const bytes = Buffer.from('Rush');
    await openUpload(admin, purgedFolder.id, bytes, { name: 'Orphan 1' });
    await openUpload(admin, project.rootFolderId, bytes, {
      name: 'Orphan 2',
      assetId: asset.id,
    });
    await openUpload(admin, trashedFolder.id, bytes, { name: 'Restorable' });
    await trashItem(trashedFolder);
    await purgeItem(purgedFolder);
    await purgeItem(asset);
    await runPurgeJobs(studio);
    expect(
      await server.db
        .select({ name: uploads.name })
        .from(uploads)
        .where(eq(uploads.state, 'discarded'))
        .orderBy(uploads.name),
    ).toEqual([{ name: 'Orphan 1' }, { name: 'Orphan 2' }]);
  });

  test('a project frees all but what a copy uses', async () => {
    const other = await createOtherProject(studio);
    const assets = [
      await uploadNamedFile(studio, 'Hero.bin'),
      await uploadNamedFile(studio, 'Rush.bin'),
    ];
    const mediaIds = await Promise.all(assets.map(getMediaId));
    await copyItem(assets[0], other);
    await deleteProject(studio);
    await studio.admin.post(`/projects/${studio.project.id}/purge`);
    await runPurgeJobs(studio);
    expect(
      await Promise.all(
        mediaIds.map(id => server.services.storage.measurePrefix(id)),
      ),
    ).toEqual([8, 0]);
  });

  test("a version takes its comments' attachments", async () => {
    const first = await uploadNamedFile(studio, 'Hero.bin');
    const attachment = await uploadAttachment(studio.admin, first);
    await postComment(studio.admin, first, { attachments: [attachment] });
    await uploadNamedFile(studio, 'Hero 2.bin', first);
    await purgeVersion(first);
    await runPurgeJobs(studio);
    expect(
      await server.db.$count(attachments, eq(attachments.key, attachment.key)),
    ).toBe(0);
  });

  test('a version stays deleted in the Inbox', async () => {
    const asset = await seedAsset(studio);
    await setStatus(studio.member, asset.id, 'approved');
    await runQueuedJobs(server, 'deliver_activities');
    await seedVersion(studio, asset);
    await purgeVersion(asset);
    const { items } = await studio.admin.get('/notifications');
    expect(items).toMatchObject([{ deletedTarget: 'version', verdict: null }]);
  });

  test('a folder takes what was deleted from it earlier, as its preview says', async () => {
    const items = createItemClient(studio);
    const folder = await items.createFolder('Dailies');
    const earlier = await seedAsset(studio, { name: 'A', folderId: folder.id });
    const copied = await seedAsset(studio, {
      name: 'B',
      folderId: folder.id,
      media: { sizeBytes: 70 },
    });
    await postComment(studio.admin, earlier);
    await copyItem(copied, studio);
    await trashItem(earlier);
    await trashItem(await seedAsset(studio, { name: 'Unrelated' }));
    const { deletionIds } = await trashItem(folder);
    expect(await postToTrash('purge-preview', { deletionIds })).toEqual({
      folderCount: 1,
      assetCount: 2,
      versionCount: 2,
      commentCount: 1,
      approvalRequestCount: 0,
      freedBytes: 1000,
      retainedBytes: 70,
    });
    await postToTrash('purge', { deletionIds });
    expect(await listTrashNames()).toEqual(['Unrelated']);
  });

  test('all of the Trash spares what was deleted after the confirmation', async () => {
    await trashItem(await seedAsset(studio, { name: 'A' }));
    const { deletionIds } = await trashItem(
      await seedAsset(studio, { name: 'B' }),
    );
    await trashItem(await seedAsset(studio, { name: 'Later' }));
    await postToTrash('purge', { throughDeletionId: deletionIds[0] });
    expect(await listTrashNames()).toEqual(['Later']);
  });

  test('spares an item that was restored meanwhile', async () => {
    const deletion = await trashItem(await seedAsset(studio));
    await createItemClient(studio).restore(deletion.deletionIds);
    await purgeDeletions(studio, deletion);
    expect(await listLivePaths(studio)).toEqual(['Clip.mp4']);
  });

  test("ignores another project's entries", async () => {
    const other = await createOtherProject(studio);
    const deletion = await trashItem(await seedAsset(other), other);
    expect(await purgeDeletions(studio, deletion)).toEqual({ purgedCount: 0 });
  });
});

describe('a purge in batches of one', () => {
  async function trashFolderAfterItsFiles() {
    const { admin, project } = studio;
    const folder = await createItemClient(studio).createFolder('Day 1');
    for (const name of ['A', 'B']) {
      await trashItem(await seedAsset(studio, { name, folderId: folder.id }));
    }
    const { deletionIds } = await trashItem(folder);
    const viewer = await findViewerByToken(server.services, admin.token);
    const args = [server.services, viewer, project.id];
    return {
      purgeFolder: () => purgeItems(...args, { deletionIds }, 1),
      restoreFolder: () => restoreItems(...args, deletionIds),
    };
  }

  test('takes every entry', async () => {
    const { purgeFolder } = await trashFolderAfterItsFiles();
    expect(await purgeFolder()).toEqual({ purgedCount: 3 });
    expect(await listTrashNames()).toEqual([]);
  });

  test('spares the rest of a folder that is restored between two batches', async () => {
    const { purgeFolder, restoreFolder } = await trashFolderAfterItsFiles();
    await Promise.all([purgeFolder(), restoreFolder()]);
    expect(await listTrashNames()).toEqual(['B']);
  });
});

describe('a copy that is made during a purge', () => {
  test('keeps its file if it was being written', async () => {
    const { project } = await createOtherProject(studio);
    const asset = await uploadNamedFile(studio, 'Hero.bin');
    const copy = {
      folderId: project.rootFolderId,
      name: 'Copy',
      uploaderId: studio.admin.id,
      mediaId: await getMediaId(asset),
    };
    const copyId = await writeProject(
      server.services,
      { projectId: project.id, event: 'asset.created' },
      async write => {
        const id = await insertAsset(write, copy);
        await purgeItem(asset);
        await runPurgeJobs(studio);
        return id;
      },
    );
    expect(String(await downloadOriginal(studio.admin, copyId))).toBe(
      'Hero.bin',
    );
  });

  test('is refused if it had only read its source', async () => {
    const other = await createOtherProject(studio);
    const asset = await uploadNamedFile(studio, 'Hero.bin');
    const { outcome } = await server.db.transaction(async tx => {
      await tx.execute(
        sql`select from projects where id = ${other.project.id} for no key update`,
      );
      const pending = copyItem(asset, other).catch(String);
      await vi.waitUntil(
        async () =>
          (
            await server.db.execute(
              sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
            )
          ).rowCount,
        { timeout: 5000 },
      );
      await purgeItem(asset);
      await runPurgeJobs(studio);
      return { outcome: pending };
    });
    expect(await outcome).toContain('source_purged');
  });
});

describe("the workspace's use", () => {
  async function readUsage() {
    await measurePreviewsJob.run(server.services, {});
    return (
      await studio.admin.get(`/workspaces/${studio.workspace.id}/storage`)
    ).projects;
  }

  test('is split into originals, old versions, previews and Trash', async () => {
    const first = await uploadNamedFile(studio, 'Hero.bin');
    await uploadNamedFile(studio, 'Hero v2.bin', first);
    await runQueuedJobs(server, 'inspect_media');
    await trashItem(await seedAsset(studio, { media: { previewBytes: 500 } }));
    await server.services.storage.writeObject(
      `${await getMediaId(first)}/previews/360p.mp4`,
      Readable.from([Buffer.alloc(30)]),
    );
    expect(await readUsage()).toMatchObject([
      { bytes: { originals: 11, oldVersions: 8, previews: 30, trash: 1500 } },
    ]);
  });

  test('counts a file and its copies once', async () => {
    const asset = await seedAsset(studio);
    await copyItem(asset, studio);
    await copyItem(asset, await createOtherProject(studio));
    expect(await readUsage()).toMatchObject([
      { name: 'Alpine spot', bytes: { originals: 1000 }, copiedBytes: 0 },
      { name: 'Showreel', bytes: { originals: 0 }, copiedBytes: 1000 },
    ]);
  });

  test.each([
    ['in the Trash', trashItem],
    ['in a deleted project', () => deleteProject(studio)],
  ])('counts a file %s under its live copy', async (_, removeSource) => {
    const asset = await seedAsset(studio);
    await copyItem(asset, await createOtherProject(studio));
    await removeSource(asset);
    expect(await readUsage()).toMatchObject([
      { name: 'Showreel', bytes: { originals: 1000 } },
      { name: 'Alpine spot', bytes: { originals: 0, trash: 0 } },
    ]);
  });
});
