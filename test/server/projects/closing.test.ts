import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { findLiveBuild } from '../../../server/src/features/media/buildRows';
import { mediaBuilds } from '../../../server/src/features/media/tables';
import { projects } from '../../../server/src/features/projects/tables';
import { purgeProjectsJob } from '../../../server/src/features/retention/jobs';
import { TRASH_RETENTION_MS } from '../../../server/src/features/trash/records';
import { requestApproval } from '../../support/approvalSteps';
import { postComment } from '../../support/comments';
import { createItemClient } from '../../support/itemSteps';
import { deleteProject } from '../../support/projectSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, requestVisit } from '../../support/shareSteps';
import { createUser, seedAsset } from '../../support/studio';
import { uploadNamedFile } from '../../support/versions';
import { takeQueuedMails } from '../approvals/queuedMail';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;
let share;
let projectPath: string;

beforeEach(async () => {
  asset = await seedAsset(studio);
  share = await createShare(studio, [asset]);
  projectPath = `/projects/${studio.project.id}`;
});

const updateProject = (body: object) => studio.admin.patch(projectPath, body);
const restoreProject = (body = {}) =>
  studio.admin.post(`${projectPath}/restore`, body);
const getLinkStatus = async () =>
  (await requestVisit(server.anonymous, share)).status;

describe('archiving', () => {
  test('ends the links by default', async () => {
    await updateProject({ archived: true });
    expect(await getLinkStatus()).toBe(410);
  });

  test('can keep the links', async () => {
    await updateProject({ archived: true, revokeShares: false });
    expect(await getLinkStatus()).toBe(200);
  });
});

describe.each([
  [
    'an archived',
    () => updateProject({ archived: true }),
    (body = {}) => updateProject({ archived: false, ...body }),
  ],
  ['a deleted', () => deleteProject(studio), restoreProject],
])('restoring %s project', (_, closeProject, reopenProject) => {
  test('leaves its links off by default', async () => {
    await closeProject();
    await reopenProject();
    expect(await getLinkStatus()).toBe(410);
  });

  test('can turn its links back on', async () => {
    await closeProject();
    await reopenProject({ restoreShares: true });
    expect(await getLinkStatus()).toBe(200);
  });

  test('never turns on a link that was revoked by itself', async () => {
    await studio.admin.post(`/shares/${share.id}/revoke`);
    await closeProject();
    await reopenProject({ restoreShares: true });
    expect(await getLinkStatus()).toBe(410);
  });

  test('never turns on a link that was left off the time before', async () => {
    await closeProject();
    await reopenProject();
    await closeProject();
    await reopenProject({ restoreShares: true });
    expect(await getLinkStatus()).toBe(410);
  });
});

describe('a deleted project', () => {
  test('comes back archived, with the links off that archiving ended', async () => {
    await updateProject({ archived: true });
    await deleteProject(studio);
    expect(await restoreProject({ restoreShares: true })).toMatchObject({
      archived: true,
    });
    expect(await getLinkStatus()).toBe(410);
  });

  test('sends and shows nothing to an outside approver', async () => {
    const outsider = await createUser(server);
    await requestApproval(studio.admin, [asset], [outsider]);
    await deleteProject(studio);
    expect(await takeQueuedMails(server, outsider)).toEqual([]);
    expect((await outsider.get('/waiting-approvals')).forYou).toEqual([]);
    expect((await outsider.get('/received-shares')).items).toEqual([]);
  });

  test('has no previews built until it is restored', async () => {
    await uploadNamedFile(studio, 'Notes.srt');
    const findBuild = () =>
      findLiveBuild(
        server.db,
        eq(mediaBuilds.workspaceId, studio.workspace.id),
      );
    await deleteProject(studio);
    expect(await findBuild()).toBeUndefined();
    await restoreProject();
    expect(await findBuild()).toBeDefined();
  });

  test('is purged after 30 days, and not before', async () => {
    const folder = await createItemClient(studio).createFolder('Dailies');
    await postComment(
      studio.admin,
      await seedAsset(studio, { folderId: folder.id }),
    );
    await requestApproval(studio.admin, [asset], [studio.reviewer]);
    await deleteProject(studio);
    const counts = [];
    for (const offsetMs of [TRASH_RETENTION_MS - 60_000, TRASH_RETENTION_MS]) {
      server.clock.offsetMs = offsetMs;
      await purgeProjectsJob.run(server.services, {});
      counts.push(
        await server.db.$count(projects, eq(projects.id, studio.project.id)),
      );
    }
    expect(counts).toEqual([1, 0]);
  });

  test('cannot be restored once its purge is requested', async () => {
    await deleteProject(studio);
    await studio.admin.post(`${projectPath}/purge`);
    await expect(restoreProject()).rejects.toThrow('404');
  });
});

test('a project that is not deleted cannot be purged', async () => {
  await expect(studio.admin.post(`${projectPath}/purge`)).rejects.toThrow(
    'project_not_deleted',
  );
});
