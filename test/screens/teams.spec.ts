import type { Page } from '@playwright/test';
import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import {
  closeSheet,
  getButton,
  getHeading,
  getRadio,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { postComment } from '../support/comments';
import {
  addMember,
  createEmail,
  createUser,
  seedVisitor,
  type Studio,
  type TestUser,
} from '../support/studio';
import { deleteAsset, setStatus, takeSignInMail } from '../support/teamSteps';
import { captureLoadStates } from './captureLoadStates';
import { captureScreen } from './captureScreen';

const PROJECT_NAMES = [
  'Spring lookbook',
  'Night titles',
  'Desert run, international cut-downs and social versions',
  'Lakeside launch',
];

async function uploadStill(
  user: TestUser,
  folderId: string,
  seed: number,
  name: string,
) {
  const still = await renderStill(seed, { width: 640, height: 360 });
  return waitForProcessing(
    user,
    await uploadFile(user, folderId, still, { name }),
  );
}

async function seedProjects({ admin, workspace }: Studio) {
  for (const [seed, name] of PROJECT_NAMES.entries()) {
    const project = await admin.post('/projects', {
      workspaceId: workspace.id,
      name,
    });
    const asset = await uploadStill(
      admin,
      project.rootFolderId,
      seed + 1,
      'Cover.jpg',
    );
    await setStatus(admin, asset.id, seed % 2 ? 'needs_review' : 'none');
  }
}

async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
) {
  await getButton(page, buttonName).first().tap();
  await captureScreen(page, name);
  await closeSheet(page);
}

test('sign-in', async ({ server, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await getButton(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Create an account').tap();
  await captureScreen(page, 'sign-in-email');
  await getButton(page, 'Email me a code').tap();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const { code, link } = await takeSignInMail(server.mailbox, email);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await captureScreen(page, 'sign-in-code');
  await page.goto(link);
  await expect(getButton(page, 'Open in the app')).toBeVisible();
  await captureScreen(page, 'sign-in-link');
  await getButton(page, 'Continue in this browser').tap();
  await page.getByLabel('Your name').fill('Noor Haddad');
  await captureScreen(page, 'sign-in-profile');
  await getButton(page, 'Get started').tap();
  await expect(getHeading(page, 'Create your first project')).toBeVisible();
  await captureScreen(page, 'projects-empty');
  await captureSheet(page, 'New project', 'projects-new');
});

test('an ended session and a new password', async ({
  server,
  studio: { member },
  openApp,
}) => {
  const page = await openApp(member, '/app/verify');
  await expect(getHeading(page, 'This link is incomplete')).toBeVisible();
  await captureScreen(page, 'sign-in-link-invalid');
  await getButton(page, 'Back to sign-in').tap();
  await expect(getButton(page, /^Alpine spot/)).toBeVisible();
  await member.post('/auth/logout-all');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Email me a code').tap();
  await page
    .getByLabel('Code', { exact: true })
    .fill((await takeSignInMail(server.mailbox, member.email)).code);
  await getButton(page, 'Continue').tap();
  await expect(getHeading(page, 'Choose a new password')).toBeVisible();
  await captureScreen(page, 'sign-in-new-password');
});

test('projects and settings', async ({ studio, openApp }) => {
  await seedProjects(studio);
  const page = await openApp(studio.admin);
  await expect(getButton(page, /^Lakeside launch/)).toBeVisible();
  await captureScreen(page, 'projects');
  await captureSheet(page, /^Workspace:/, 'projects-workspaces');
  await page.getByRole('tab', { name: 'Archived' }).tap();
  await captureScreen(page, 'projects-archived-empty');
  await page.goto(`/app/projects/${studio.project.id}/settings`);
  await expect(page.getByRole('switch', { name: /^Alex Lund/ })).toBeVisible();
  await captureScreen(page, 'project-settings');
  await captureSheet(page, 'Archive project', 'project-settings-archive');
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    archived: true,
  });
  await expect(getButton(page, 'Restore project')).toBeVisible();
  await captureScreen(page, 'project-settings-archived');
  await page.goto('/app/account/notifications');
  await expect(
    page.getByRole('switch', { name: 'Mentions: Push' }),
  ).toBeVisible();
  await captureScreen(page, 'notification-settings');
});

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

test('inbox', async ({ server, studio, openApp }) => {
  const { admin, member, reviewer, project } = studio;
  const page = await openApp(admin, '/app/inbox');
  await expect(getHeading(page, "You're all caught up")).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  const [ridge, lake, scrap] = await Promise.all(
    [
      'Ridge sunrise.jpg',
      'A004_C012 lake wide, second unit, graded v12.jpg',
      'Scrap.jpg',
    ].map((name, seed) =>
      uploadStill(member, project.rootFolderId, seed, name),
    ),
  );
  await postComment(member, scrap);
  await setStatus(await seedVisitor(studio, [lake]), lake.id, 'rejected');
  await expect(getButton(page, /^Unread Rae/)).toBeVisible();
  await admin.post('/notifications/read');
  await deleteAsset(studio, scrap.id);
  await setStatus(reviewer, ridge.id, 'approved');
  await postComment(reviewer, lake, {
    text: 'The sky is a touch too warm here. Could we pull it back towards the look of the first round, and lift the shadows?',
  });
  await postComment(member, ridge, {
    text: '@Jo Ortiz is the logo clear of the safe area?',
    mentionedUserIds: [admin.id],
  });
  await expect(page.getByRole('log')).toContainText('mentioned you');
  await captureScreen(page, 'inbox-banner');
  await expect(page.getByRole('log')).toBeHidden();
  await captureScreen(page, 'inbox');
  await page.setContent(
    server.mailbox.mails.find(
      mail => mail.to === admin.email && mail.subject.includes('mentioned'),
    ).html,
  );
  await captureScreen(page, 'mail-mention');
});

test('account', async ({ studio, openApp }) => {
  await studio.admin.post('/workspaces', { name: 'Personal' });
  const page = await openApp(studio.admin, '/app/account');
  await expect(getButton(page, 'Members')).toBeVisible();
  await captureScreen(page, 'account');
  await captureSheet(page, 'Change photo', 'account-photo');
  await captureSheet(page, /^Name/, 'account-name');
  await captureSheet(page, /^Appearance/, 'account-appearance');
  await captureSheet(page, /^Time format/, 'account-time-format');
  await captureSheet(page, 'Password', 'account-password');
  await captureSheet(page, 'Sign out', 'account-sign-out');
  await captureSheet(page, 'Delete account', 'account-delete');
});

test('loading and error states', async ({
  studio: { admin, workspace },
  openApp,
}) => {
  await captureLoadStates(openApp, admin, '/app', /\d\/overview/, 'projects');
  await captureLoadStates(
    openApp,
    admin,
    '/app/inbox',
    /channel=inApp/,
    'inbox',
  );
  await captureLoadStates(
    openApp,
    admin,
    `/app/workspaces/${workspace.id}/members`,
    /\d\/workspaces/,
    'members',
  );
  await captureLoadStates(
    openApp,
    admin,
    '/app/account/notifications',
    /notification-prefs/,
    'notification-settings',
  );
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
