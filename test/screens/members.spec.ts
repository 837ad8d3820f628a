import { getButton, getHeading, getRadio } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { seedShares } from '../support/shareSteps';
import { addMember, createUser } from '../support/studio';
import { captureLoadStates } from './support/captureLoadStates';
import { captureScreen, captureSheet } from './support/captureScreen';

test('members', async ({ server, studio, openApp }) => {
  const { admin, workspace, project } = studio;
  await addMember(
    server,
    project,
    'member',
    'Maximiliane von Hohenberg-Lichtenstein',
  );
  await admin.post(`/workspaces/${workspace.id}/members`, {
    emails: [
      'noor@example.org',
      'accounts.payable.and.approvals@marketing.example.org',
    ],
    role: 'reviewer',
    projectIds: [project.id],
  });
  const page = await openApp(admin, `/app/workspaces/${workspace.id}/members`);
  await expect(getButton(page, /^Mika Kim/)).toBeVisible();
  await captureScreen(page, 'members');
  await captureSheet(page, /^noor@/, 'members-details');
  await getButton(page, /^Maximiliane/).tap();
  await captureScreen(page, 'members-details-active');
  await captureSheet(page, 'Remove from workspace', 'members-remove');
  await getButton(page, 'Invite people').tap();
  await page
    .getByLabel('Email addresses')
    .fill('sam@example.org, lee.example.org');
  await getRadio(page, 'Reviewer').tap();
  await getButton(page, 'Send invitations').tap();
  await captureScreen(page, 'members-invite');
  await page.setContent(
    (await server.mailbox.takeMail('noor@example.org')).html,
  );
  await captureScreen(page, 'mail-invitation');

  const memberPage = await openApp(
    studio.member,
    `/app/workspaces/${workspace.id}/members`,
  );
  await expect(getHeading(memberPage, /^Only admins/)).toBeVisible();
  await captureScreen(memberPage, 'members-admins-only');
});

test('received invitations', async ({ server, studio, openApp }) => {
  const inviter = await createUser(server);
  const userWithoutWorkspace = await createUser(server);
  for (const name of [
    'Harbour Post',
    'Hohenberg-Lichtenstein Film and Sound',
  ]) {
    const { id } = await inviter.post('/workspaces', { name });
    await inviter.post(`/workspaces/${id}/members`, {
      emails: [studio.member.email, userWithoutWorkspace.email],
      role: 'reviewer',
    });
  }
  const emptyPage = await openApp(userWithoutWorkspace);
  await expect(getButton(emptyPage, /^Accept/)).toHaveCount(2);
  await captureScreen(emptyPage, 'invitations-no-workspace');
  const page = await openApp(studio.member);
  await expect(getButton(page, /^Accept/)).toHaveCount(2);
  await captureScreen(page, 'invitations');
  await captureSheet(page, /^Decline the/, 'invitations-decline');
});

test('loading and error states', async ({ studio, openApp }) => {
  await captureLoadStates(
    openApp,
    studio.admin,
    `/app/workspaces/${studio.workspace.id}/members`,
    /\d\/workspaces/,
    'members',
  );
});

test('the question about live links', async ({ studio, openApp }) => {
  const { admin, member, workspace } = studio;
  await seedShares(studio, [
    { createdBy: admin.id, title: 'Print selects' },
    { createdBy: member.id, title: 'Alpine spot, round 3' },
    ...Array(4).fill({ createdBy: member.id }),
  ]);
  const page = await openApp(admin, `/app/workspaces/${workspace.id}/members`);
  await getButton(page, /^Mika Kim/).tap();
  await getButton(page, 'Remove from workspace').tap();
  await getRadio(page, /^Revoke the links/).tap();
  await captureScreen(page, 'live-links-remove');
  await page.goto('/app');
  await getButton(page, /^Workspace:/).tap();
  await getButton(page, 'Leave workspace').tap();
  await getRadio(page, /^Revoke the link/).waitFor();
  await captureScreen(page, 'live-links-leave');
  await page.goto('/app/account');
  await captureSheet(page, 'Delete account', 'live-links-delete-account');
});
