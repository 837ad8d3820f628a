import { openApp } from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectState,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const openMembers = () =>
  openApp(studio.admin, `/app/workspaces/${studio.workspace.id}/members`);
const openProjectSettings = () =>
  openApp(studio.admin, `/app/projects/${studio.project.id}/settings`);

describe('members', () => {
  test('an invitation appears live, and can be declined', async () => {
    const invitee = await server.createUser();
    await invitee.post('/workspaces', { name: 'South' });
    await openApp(invitee);
    await expectText('Create your first project');
    await studio.admin.post(`/workspaces/${studio.workspace.id}/members`, {
      emails: [invitee.email],
      role: 'member',
    });
    await press('Decline the invitation to North Studio', 'Decline invitation');
    await expectNoText('North Studio');
  });

  test("a private project's settings invite a member to it", async () => {
    const { admin, project, workspace } = studio;
    await admin.patch(`/projects/${project.id}`, { isPrivate: true });
    await openProjectSettings();
    await press('Invite members');
    await expectState(/^Alpine spot/, 'checked');
    await fillField('Email addresses', 'editor@example.org');
    await press('Send invitations');
    await expectText('Invitation sent.');
    const { items } = await admin.get(`/workspaces/${workspace.id}/members`);
    expect(items.find(({ status }) => status === 'invited')).toMatchObject({
      role: 'member',
      projectIds: [project.id],
    });
  });

  test('a member with no project is told what they are waiting for', async () => {
    await studio.admin.patch(`/projects/${studio.project.id}`, {
      isPrivate: true,
    });
    await openApp(studio.member);
    await expectText('Projects appear here once an admin gives you access.');
    await expectNoText('Shared with me');
  });

  test('a demotion asks about live links', async () => {
    const sender = await server.addMember(
      studio.project,
      'admin',
      'Noor Haddad',
    );
    const share = await server.createShare({ ...studio, admin: sender }, [
      await server.seedAsset(studio),
    ]);
    await openMembers();
    await press(/^Noor Haddad/, 'Member');
    await expectText('"Round 1"');
    await expectState('Change role', 'disabled');
    await press(/^Revoke the link/, 'Change role');
    await expectEventually(() => studio.admin.get(`/shares/${share.id}`), {
      state: 'revoked',
    });
  });

  test('the last admin is told why they cannot leave', async () => {
    await openApp(studio.admin);
    await press(/^Workspace:/, 'Leave workspace');
    await expectText('Leave North Studio?');
    await press('Leave workspace');
    await expectText("You're the only admin");
  });
});

describe('workspaces and projects', () => {
  test('a workspace is created, renamed and switched', async () => {
    await openApp(studio.admin);
    await press(/^Workspace:/, 'New workspace');
    await fillField('Workspace name', 'South');
    await press('Create');
    await expectText('Create your first project');

    await press(/^Workspace:/, 'Rename workspace');
    await fillField('Workspace name', 'South Studio');
    await press('Save', 'Workspace: South Studio', 'North Studio Admin');
    await expectText('Alpine spot');
  });

  test("a project's settings restrict its reviewers", async () => {
    const { admin, reviewer, project } = studio;
    await openProjectSettings();
    await press(/^Reviewers can comment/, /^Reviewers can download/);
    await expectEventually(() => admin.get(`/projects/${project.id}`), {
      reviewersCanComment: false,
      reviewersCanDownload: true,
    });
    await press(/^Alex Lund/);
    await expectEventually(() => reviewer.get('/projects'), { items: [] });
  });

  test('a project is renamed and archived in its settings', async () => {
    await openProjectSettings();
    await press(/^Name/);
    await fillField('Project name', 'Alpine final');
    await press('Save', 'Archive project', 'Archive project');
    await expectText('Restore project');
    await press('Back', 'Archived', /^Alpine final/);
    await expectText('Archived · 0 items');
  });
});
