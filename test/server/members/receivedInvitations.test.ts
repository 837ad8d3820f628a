import { omit } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createEmail, createStudio } from '../../support/studio';
import { listMembers, signInByMail } from '../../support/teamSteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
let inviteeStudio;
let invitee;
let invitationId;

async function inviteAddress(email) {
  const { items } = await studio.admin.post(
    `/workspaces/${studio.workspace.id}/members`,
    { emails: [email], role: 'member' },
  );
  return items[0].id;
}

const findMember = async id =>
  (await listMembers(studio)).find(member => member.id === id);
const sendAnswer = answer =>
  invitee.send('POST', `/invitations/${invitationId}/${answer}`);
const getProjectStatus = async () =>
  (await invitee.send('GET', `/projects/${studio.project.id}`)).status;

beforeEach(async () => {
  inviteeStudio = await createStudio(server);
  invitee = inviteeStudio.member;
  invitationId = await inviteAddress(invitee.email);
});

test('an account that is in use looks to the admin like an unknown address', async () => {
  const unknownId = await inviteAddress(createEmail());
  await invitee.get('/overview');
  await signInByMail(server.url, server.mailbox, invitee.email);
  const uniqueKeys = ['id', 'email', 'invitedAt'];
  expect(omit(await findMember(invitationId), uniqueKeys)).toEqual(
    omit(await findMember(unknownId), uniqueKeys),
  );
});

test('the overview lists the invitation', async () => {
  expect((await invitee.get('/overview')).invitations).toEqual([
    {
      id: invitationId,
      workspaceId: studio.workspace.id,
      workspaceName: 'North Studio',
      role: 'member',
    },
  ]);
});

test('projects open only after accepting', async () => {
  expect(await getProjectStatus()).toBe(404);
  await sendAnswer('accept');
  expect(await getProjectStatus()).toBe(200);
});

test('accepting can be repeated', async () => {
  await sendAnswer('accept');
  expect((await sendAnswer('accept')).status).toBe(200);
});

test('declining deletes the invitation', async () => {
  await sendAnswer('decline');
  expect(await findMember(invitationId)).toBeUndefined();
});

test('declining does not remove an active member', async () => {
  await sendAnswer('accept');
  expect((await sendAnswer('decline')).status).toBe(404);
  expect((await findMember(invitationId)).status).toBe('active');
});

test('a withdrawn invitation cannot be accepted', async () => {
  await studio.admin.delete(`/members/${invitationId}`);
  expect((await sendAnswer('accept')).status).toBe(404);
});

test("a withdrawal reaches the invitee's socket", async () => {
  const socket = await subscribeToProject(invitee, inviteeStudio.project.id);
  await studio.admin.delete(`/members/${invitationId}`);
  await socket.waitForMessage('overview.changed');
  expect((await invitee.get('/overview')).invitations).toEqual([]);
});
