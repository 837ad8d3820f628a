import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { projects } from '../../../server/src/features/projects/tables';
import { postComment } from '../../support/comments';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import {
  addMember,
  createStudio,
  createUser,
  seedAsset,
  seedVisitor,
} from '../../support/studio';
import { deleteAsset, setStatus } from '../../support/teamSteps';

const server = setUpTestServer();

test('deletion is refused for the last admin of a workspace that others use', async () => {
  const { admin } = await createStudio(server);
  await admin.post('/workspaces', { name: 'Private' });
  expect((await admin.send('DELETE', '/me')).body.code).toBe('last_admin');
  expect((await admin.get('/workspaces')).items).toHaveLength(2);
});

test('a workspace that others use passes to its other admin', async () => {
  const { admin, project } = await createStudio(server);
  const otherAdmin = await addMember(server, project, 'admin');
  await admin.delete('/me');
  expect((await otherAdmin.get('/workspaces')).items).toMatchObject([
    { ownerId: otherAdmin.id },
  ]);
});

test('a workspace that nobody else uses is deleted, with all its contents', async () => {
  const studio = await createStudio(server);
  const { admin, member, reviewer, workspace, project } = studio;
  const asset = await seedAsset(studio, {
    folderId: (await createFolder(studio, 'Footage')).id,
  });
  const visitor = await seedVisitor(studio, [asset], { createdBy: admin.id });
  await postComment(admin, asset, {
    parentId: (await postComment(visitor, asset)).id,
  });
  await setStatus(visitor, asset.id, 'approved');
  await deleteAsset(studio, (await seedAsset(studio)).id);
  await member.post(`/workspaces/${workspace.id}/leave`);
  await reviewer.post(`/workspaces/${workspace.id}/leave`);
  await admin.delete('/me');
  expect((await visitor.send('GET', '/visit')).status).toBe(401);
  await expect
    .poll(() => server.db.$count(projects, eq(projects.id, project.id)))
    .toBe(0);
});

test('two of three admins can delete their accounts at once', async () => {
  const { admin, project } = await createStudio(server);
  const secondAdmin = await addMember(server, project, 'admin');
  const thirdAdmin = await addMember(server, project, 'admin');
  await Promise.all([admin.delete('/me'), secondAdmin.delete('/me')]);
  expect((await thirdAdmin.get('/workspaces')).items).toMatchObject([
    { ownerId: thirdAdmin.id },
  ]);
});

describe("after a share's recipients delete their accounts", () => {
  /** Each entry of `decisionLists` holds one recipient's decisions, in order. */
  async function reviewAndDelete(decisionLists: string[][]) {
    const studio = await createStudio(server);
    const asset = await seedAsset(studio);
    const share = await createShare(studio, [asset]);
    const visitors = [];
    for (const statuses of decisionLists) {
      const user = await createUser(server);
      const visitor = await openVisit(user, share);
      for (const status of statuses) {
        await setStatus(visitor, asset.id, status);
      }
      await user.delete('/me');
      visitors.push(visitor);
    }
    return { visitors, details: await studio.admin.get(`/shares/${share.id}`) };
  }

  test('a rejection that its author replaced stays replaced', async () => {
    const { details } = await reviewAndDelete([['rejected', 'approved']]);
    expect(details.assets[0].verdict).toBe('approved');
  });

  test("one's approval does not hide another's rejection", async () => {
    const { details } = await reviewAndDelete([['rejected'], ['approved']]);
    expect(details.assets[0].verdict).toBe('rejected');
  });

  test('their views still count, without the name', async () => {
    const { details } = await reviewAndDelete([[]]);
    expect(details).toMatchObject({
      viewCount: 1,
      recipients: [{ authorName: null, email: null }],
    });
  });

  test('their visits have ended', async () => {
    const { visitors } = await reviewAndDelete([[]]);
    expect((await visitors[0].send('GET', '/visit')).status).toBe(401);
  });
});
