import { getButton, getHeading } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { postComment } from '../support/comments';
import { seedVisitor } from '../support/studio';
import { deleteAsset, setStatus } from '../support/teamSteps';
import { captureLoadStates } from './support/captureLoadStates';
import { captureScreen } from './support/captureScreen';
import { openWithStandIn } from './support/standInSteps';
import { uploadStill } from './support/uploadStill';

const SETTINGS_PATH = '/app/account/notifications';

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
  // The banner floats over the Inbox's tabs and filters for a few seconds.
  await captureScreen(page, 'inbox-banner', {
    allowedFaults:
      /^\w+ "(Activity\d*|\d|Waiting|Unread|Mentions|All projects)"/,
  });
  await expect(page.getByRole('log')).toBeHidden();
  await captureScreen(page, 'inbox');
  await page.setContent(
    server.mailbox.mails.find(
      mail => mail.to === admin.email && mail.subject.includes('mentioned'),
    ).html,
  );
  await captureScreen(page, 'mail-mention');
});

test('notification settings', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin, SETTINGS_PATH);
  await expect(
    page.getByRole('switch', { name: 'Mentions: Push' }),
  ).toBeVisible();
  await captureScreen(page, 'notification-settings');

  for (const [standInName, notice, name] of [
    ['noPushGateway', /has no push service/, 'no-push'],
    ['deniedNotifications', /^Notifications are off/, 'denied'],
  ] as const) {
    const phonePage = await openWithStandIn(
      openApp,
      standInName,
      studio.admin,
      SETTINGS_PATH,
    );
    await expect(phonePage.getByText(notice)).toBeVisible();
    await captureScreen(phonePage, `notification-settings-${name}`);
  }
});

test('loading and error states', async ({ studio: { admin }, openApp }) => {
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
    SETTINGS_PATH,
    /notification-prefs/,
    'notification-settings',
  );
});
