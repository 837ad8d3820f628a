import { describe, expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  addMember,
  createEmail,
  createStudio,
  createUser,
  seedAsset,
} from '../../support/studio';
import {
  getMemberId,
  listMembers,
  signInByMail,
} from '../../support/teamSteps';

const server = setUpTestServer();
const studio = setUpStudio(server);

const sendInvitation = request =>
  studio.admin.send('POST', `/workspaces/${studio.workspace.id}/members`, {
    role: 'member',
    ...request,
  });
const listProjectNames = async user =>
  (await user.get('/overview')).projects.map(project => project.name).sort();
const createSecondProject = (settings = {}) =>
  studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Desert run',
    ...settings,
  });

describe('invitations', () => {
  test('a reviewer from outside SIGNUP_ALLOW gets only the chosen projects', async () => {
    const email = 'client@example.org';
    const project = await createSecondProject();
    await sendInvitation({
      emails: [email],
      role: 'reviewer',
      projectIds: [project.id],
    });
    const client = await signInByMail(server.url, server.mailbox, email);
    expect(await client.get('/overview')).toMatchObject({
      canCreateWorkspace: false,
      workspaces: [{ role: 'reviewer' }],
      projects: [{ name: 'Desert run' }],
    });
    expect(await listMembers(studio)).toContainEqual(
      expect.objectContaining({ email, status: 'active' }),
    );
  });

  test('the reply does not reveal whether an address has an account', async () => {
    const { email } = await createUser(server);
    const { body } = await sendInvitation({ emails: [email] });
    expect(body.items).toMatchObject([
      { status: 'invited', userId: null, displayName: null },
    ]);
  });

  test('an existing member keeps their role', async () => {
    const { email } = studio.member;
    const { body } = await sendInvitation({
      emails: [email.toUpperCase()],
      role: 'reviewer',
    });
    expect(body).toEqual({ items: [], existingEmails: [email] });
    expect(await listMembers(studio)).toContainEqual(
      expect.objectContaining({ email, role: 'member' }),
    );
  });

  test('an existing reviewer gains the projects', async () => {
    const project = await createSecondProject();
    await sendInvitation({
      emails: [studio.reviewer.email],
      role: 'reviewer',
      projectIds: [project.id],
    });
    expect(await listProjectNames(studio.reviewer)).toEqual([
      'Alpine spot',
      'Desert run',
    ]);
  });

  test('a member gets the chosen private project', async () => {
    const email = createEmail();
    const project = await createSecondProject({ isPrivate: true });
    await sendInvitation({ emails: [email], projectIds: [project.id] });
    const editor = await signInByMail(server.url, server.mailbox, email);
    expect(await listProjectNames(editor)).toContain('Desert run');
  });

  test('an invitation of members gives an existing reviewer no open project', async () => {
    const project = await createSecondProject();
    await sendInvitation({
      emails: [studio.reviewer.email],
      projectIds: [project.id],
    });
    expect(await listProjectNames(studio.reviewer)).toEqual(['Alpine spot']);
  });

  test("another workspace's project is refused, and nobody is invited", async () => {
    const { project } = await createStudio(server);
    const { status } = await sendInvitation({
      emails: [createEmail()],
      role: 'reviewer',
      projectIds: [project.id],
    });
    expect(status).toBe(404);
    expect(await listMembers(studio)).toHaveLength(3);
  });

  test('the mail links only to the app, with no credential', async () => {
    const email = createEmail();
    await sendInvitation({ emails: [email] });
    const { subject, text } = await server.mailbox.takeMail(email);
    expect(subject).toBe('Jo Ortiz invited you to North Studio');
    expect(text.match(/http\S+/g)).toEqual([`${server.url}/app`, server.url]);
  });

  test('resending mails the invitation again', async () => {
    const email = createEmail();
    const { body } = await sendInvitation({ emails: [email] });
    const firstMail = await server.mailbox.takeMail(email);
    await studio.admin.post(`/members/${body.items[0].id}/resend`);
    expect(await server.mailbox.takeMail(email)).toEqual(firstMail);
  });
});

describe('roles', () => {
  test.each(['member', 'reviewer'])(
    'a %s is refused every admin route',
    async role => {
      const { workspace, project } = studio;
      const memberId = await getMemberId(studio, studio[role]);
      const requests: [string, string, object?][] = [
        ['GET', `/workspaces/${workspace.id}/members`],
        [
          'POST',
          `/workspaces/${workspace.id}/members`,
          { emails: [createEmail()], role: 'admin' },
        ],
        ['PATCH', `/workspaces/${workspace.id}`, { name: 'Renamed' }],
        ['PATCH', `/members/${memberId}`, { role: 'admin' }],
        ['POST', `/members/${memberId}/resend`],
        ['DELETE', `/members/${memberId}`],
        ['POST', '/projects', { workspaceId: workspace.id, name: 'New' }],
        ['PATCH', `/projects/${project.id}`, { reviewersCanDownload: true }],
        ['PUT', `/projects/${project.id}/reviewers/${memberId}`],
        ['DELETE', `/projects/${project.id}/reviewers/${memberId}`],
      ];
      for (const [method, path, body] of requests) {
        expect(
          (await studio[role].send(method, path, body)).status,
          `${method} ${path}`,
        ).toBe(403);
      }
    },
  );

  test('a removed member loses the project, and its events on an open socket', async () => {
    const { admin, member, project } = studio;
    const asset = await seedAsset(studio);
    const memberSocket = await subscribeToProject(member, project.id);
    const adminSocket = await subscribeToProject(admin, project.id);
    await admin.delete(`/members/${await getMemberId(studio, member)}`);
    await memberSocket.waitForMessage('overview.changed');
    await postComment(admin, asset);
    await adminSocket.waitForMessage('comment.created');
    expect(await listProjectNames(member)).toEqual([]);
    expect(memberSocket.messages.map(message => message.type)).not.toContain(
      'comment.created',
    );
  });

  test('a reviewer taken off a project no longer sees it', async () => {
    await studio.admin.delete(
      `/projects/${studio.project.id}/reviewers/${await getMemberId(studio, studio.reviewer)}`,
    );
    expect(await listProjectNames(studio.reviewer)).toEqual([]);
  });

  test('a reviewer can leave', async () => {
    await studio.reviewer.post(`/workspaces/${studio.workspace.id}/leave`);
    expect((await studio.reviewer.get('/workspaces')).items).toEqual([]);
  });

  test('the last active admin cannot leave, even with another admin invited', async () => {
    await sendInvitation({ emails: [createEmail()], role: 'admin' });
    const reply = await studio.admin.send(
      'POST',
      `/workspaces/${studio.workspace.id}/leave`,
    );
    expect(reply.body.code).toBe('last_admin');
  });

  test('the last admin cannot change their own role', async () => {
    const reply = await studio.admin.send(
      'PATCH',
      `/members/${await getMemberId(studio, studio.admin)}`,
      { role: 'member' },
    );
    expect(reply.body.code).toBe('last_admin');
  });

  test('of two admins who leave at once, one stays and owns the workspace', async () => {
    const admins = [
      studio.admin,
      await addMember(server, studio.project, 'admin'),
    ];
    const replies = await Promise.all(
      admins.map(admin =>
        admin.send('POST', `/workspaces/${studio.workspace.id}/leave`),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    const remainingAdmin =
      admins[replies.findIndex(reply => reply.status === 409)];
    expect((await remainingAdmin.get('/workspaces')).items).toMatchObject([
      { ownerId: remainingAdmin.id },
    ]);
  });
});

describe('project settings', () => {
  const updateProject = change =>
    studio.admin.patch(`/projects/${studio.project.id}`, change);
  const readPermissions = async user =>
    (await user.get(`/projects/${studio.project.id}`)).permissions;

  test('renaming a project sends its renamed root folder to devices', async () => {
    const changesPath = `/projects/${studio.project.id}/changes`;
    const { cursor } = await studio.member.get(changesPath);
    await updateProject({ name: ' Alpine / winter ' });
    expect(
      (await studio.member.get(`${changesPath}?cursor=${cursor}`)).folders,
    ).toMatchObject([
      { id: studio.project.rootFolderId, name: 'Alpine / winter' },
    ]);
  });

  test('an archived project refuses comments until it is restored', async () => {
    const asset = await seedAsset(studio);
    await updateProject({ archived: true });
    await expect(postComment(studio.admin, asset)).rejects.toThrow('archived');
    await updateProject({ archived: false });
    await expect(postComment(studio.admin, asset)).resolves.toMatchObject({
      assetId: asset.id,
    });
  });

  test.each([
    ['membersCanShare', 'member', 'manageShares'],
    ['reviewersCanApprove', 'reviewer', 'decide'],
    ['reviewersCanComment', 'reviewer', 'comment'],
    ['reviewersCanDownload', 'reviewer', 'downloadOriginal'],
  ])('%s decides whether a %s has %s', async (setting, role, permission) => {
    await updateProject({ [setting]: true });
    expect(await readPermissions(studio[role])).toContain(permission);
    await updateProject({ [setting]: false });
    expect(await readPermissions(studio[role])).not.toContain(permission);
  });
});
