import { createEmail, createUser } from '../../support/studio';
import {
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
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${server.url}/app, enter ${otherEmail}`);

  await getButton(page, /^Noor Haddad/).tap();
  await getRadio(page, 'Member').tap();
  await expect(getButton(clientPage, /^Desert run/)).toBeVisible();

  await getButton(page, 'Remove from workspace').tap();
  await expect(getHeading(page, 'Remove Noor Haddad?')).toBeVisible();
  await getButton(page, 'Remove from workspace').tap();
  await expect(getHeading(clientPage, 'Create a workspace')).toBeVisible();
});
