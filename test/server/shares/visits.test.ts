import { beforeEach, expect, test } from 'vitest';
import { listComments, postComment } from '../../support/comments';
import { proveEmail } from '../../support/guestSteps';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { createStudio, createUser, seedAsset } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset, share, guest;

beforeEach(async () => {
  asset = await seedAsset(studio);
  share = await createShare(studio, [asset]);
  guest = await openNamedVisit(server.anonymous, share, 'Rea');
});

test("a corrected name reaches the team's cached comments and decisions", async () => {
  const changesPath = `/projects/${studio.project.id}/changes`;
  await postComment(guest, asset);
  await setStatus(guest, asset.id, 'approved');
  const { cursor } = await studio.admin.get(changesPath);
  await guest.patch('/visit', { guestName: 'Rae' });
  expect(
    await studio.admin.get(`${changesPath}?cursor=${cursor}`),
  ).toMatchObject({
    comments: [{ authorName: 'Rae' }],
    decisions: [{ authorName: 'Rae' }],
  });
});

test('the token of an ended visit neither authenticates nor resumes it', async () => {
  await guest.delete('/visit');
  const nextGuest = await openVisit(server.anonymous, share, {
    visitToken: guest.visitToken,
  });
  expect(nextGuest.author.authorName).toBeNull();
  expect((await guest.send('GET', '/visit')).status).toBe(401);
});

test("an ended visit's comments keep their author", async () => {
  await postComment(guest, asset);
  await guest.delete('/visit');
  expect(await listComments(studio.admin, asset)).toMatchObject([
    { authorName: 'Rea' },
  ]);
});

test.each([true, false])(
  'an open page is told when archived becomes %s',
  async archived => {
    const projectPath = `/projects/${studio.project.id}`;
    await studio.admin.patch(projectPath, {
      archived: !archived,
      revokeShares: false,
    });
    const { socket, waitForMessage } = await subscribeToProject(
      guest,
      studio.project.id,
    );
    await studio.admin.patch(projectPath, { archived, revokeShares: false });
    await waitForMessage('project.updated');
    socket.close();
    const [project] = (await guest.get('/overview')).projects;
    expect(project.archived).toBe(archived);
    expect(project.permissions.includes('comment')).toBe(!archived);
  },
);

async function createNamelessUserForGuest() {
  const user = await createUser(server, '');
  await proveEmail(server, guest, user.email);
  return user;
}

test("an account with no name is offered the name of the project's guest with its address", async () => {
  const user = await createNamelessUserForGuest();
  const visit = await openVisit(user, await createShare(studio, [asset]));
  expect(visit.suggestedName).toBe('Rea');
  expect(visit.author.authorName).toBeNull();
});

test("a guest's name is not offered in another project", async () => {
  const user = await createNamelessUserForGuest();
  const other = await createStudio(server);
  const otherShare = await createShare(other, [await seedAsset(other)]);
  expect((await openVisit(user, otherShare)).suggestedName).toBeUndefined();
});
