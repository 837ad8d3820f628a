import { createEmail, createUser } from '../../support/studio';
import {
  closeSheet,
  getButton,
  getHeading,
  getRadio,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test("an admin invites, promotes and removes someone, and that person's projects follow live", async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, workspace, project } = studio;
  await admin.post('/projects', {
    workspaceId: workspace.id,
    name: 'Desert run',
  });
  const client = await createUser(server, 'Noor Haddad');
  const otherEmail = createEmail();
  const page = await openApp(admin, `/app/projects/${project.id}/settings`, {
    permissions: ['clipboard-read'],
  });

  await getButton(page, 'Invite reviewers').tap();
  await page
    .getByLabel('Email addresses')
    .fill(`Noor <${client.email}>; ${otherEmail}`);
  await getButton(page, 'Send invitations').tap();
  await waitForSheetToClose(page);
  await expect(
    getButton(page, new RegExp(`^${client.email} Invited`)),
  ).toBeVisible();
  const clientPage = await openApp(client);
  await getButton(clientPage, 'Accept the invitation to North Studio').tap();
  await expect(getButton(page, /^Noor Haddad/)).toContainText('1 project');
  await expect(getButton(clientPage, /0 assets/)).toHaveText([/^Alpine spot/]);

  await getButton(page, new RegExp(`^${otherEmail} Invited`)).tap();
  await getButton(page, 'Copy invitation').tap();
  await waitForSheetToClose(page);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${server.url}/app, enter ${otherEmail}`,
  );

  await getButton(page, /^Noor Haddad/).tap();
  await getRadio(page, 'Member').tap();
  await expect(getButton(clientPage, /^Desert run/)).toBeVisible();

  await getButton(page, 'Remove from workspace').tap();
  await expect(getHeading(page, 'Remove Noor Haddad?')).toBeVisible();
  await getButton(page, 'Remove from workspace').tap();
  await expect(getHeading(clientPage, 'Create a workspace')).toBeVisible();
});

test('an invitation appears live, and can be declined', async ({
  server,
  studio,
  openApp,
}) => {
  const invitee = await createUser(server);
  await invitee.post('/workspaces', { name: 'South' });
  const page = await openApp(invitee);
  await expect(getHeading(page, 'Create your first project')).toBeVisible();
  await studio.admin.post(`/workspaces/${studio.workspace.id}/members`, {
    emails: [invitee.email],
    role: 'member',
  });
  await getButton(page, 'Decline the invitation to North Studio').tap();
  await getButton(page, 'Decline invitation').tap();
  await waitForSheetToClose(page);
  await expect(page.getByText('North Studio')).toHaveCount(0);
});

test('a project is renamed, restricted and archived in its settings', async ({
  studio,
  openApp,
}) => {
  const { admin, reviewer, project } = studio;
  const page = await openApp(admin, `/app/projects/${project.id}/settings`);
  await page.getByRole('switch', { name: /^Reviewers can comment/ }).tap();
  await page.getByRole('switch', { name: /^Reviewers can download/ }).tap();
  await expect
    .poll(() => admin.get(`/projects/${project.id}`))
    .toMatchObject({ reviewersCanComment: false, reviewersCanDownload: true });
  await page.getByRole('switch', { name: /^Alex Lund/ }).tap();
  await expect.poll(() => reviewer.get('/projects')).toEqual({ items: [] });

  await getButton(page, /^Name/).tap();
  await page.getByLabel('Project name').fill('Alpine final');
  await getButton(page, 'Save').tap();
  await waitForSheetToClose(page);
  await getButton(page, 'Archive project').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Archive project' })
    .tap();
  await waitForSheetToClose(page);
  await expect(getButton(page, 'Restore project')).toBeVisible();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Archived' }).tap();
  await expect(getButton(page, /^Alpine final/)).toBeVisible();
});

test('workspaces are created, renamed and switched, and the last admin cannot leave', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  const switcher = getButton(page, /^Workspace:/);
  await switcher.tap();
  await getButton(page, 'New workspace').tap();
  await page.getByLabel('Workspace name').fill('South');
  await getButton(page, 'Create').tap();
  await waitForSheetToClose(page);
  await expect(getHeading(page, 'Create your first project')).toBeVisible();

  await switcher.tap();
  await getButton(page, 'Rename workspace').tap();
  await page.getByLabel('Workspace name').fill('South Studio');
  await getButton(page, 'Save').tap();
  await waitForSheetToClose(page);
  await expect(switcher).toHaveText('South Studio');

  await switcher.tap();
  await getButton(page, 'Leave workspace').tap();
  await expect(getHeading(page, 'Leave South Studio?')).toBeVisible();
  await getButton(page, 'Leave workspace').tap();
  await expect(page.getByRole('alert')).toContainText("You're the only admin");
  await closeSheet(page);

  await switcher.tap();
  await getRadio(page, 'North Studio Admin').tap();
  await expect(getButton(page, /^Alpine spot/)).toBeVisible();
});
