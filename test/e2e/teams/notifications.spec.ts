import type { Page } from '@playwright/test';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { postComment } from '../../support/comments';
import { createClip } from '../../support/mediaFixtures';
import {
  seedAsset,
  seedVisitor,
  type Studio,
  type TestUser,
} from '../../support/studio';
import { deleteAsset, setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { getButton, getHeading } from '../support/browserSteps';
import { expect, test, type OpenApp } from '../support/fixtures';
import {
  dropTimers,
  recordTexts,
  recordToasts,
} from '../support/transientTexts';

const BANNER_DURATION_MS = 6000;

const getBanner = (page: Page) =>
  page.getByRole('log', { name: 'New notification' });
const getInboxTab = (page: Page) => page.getByRole('tab', { name: /^Inbox/ });

/** Resolves once the push gateway has read the feed, and so raises whatever follows. */
async function openWithPush(openApp: OpenApp, user: TestUser, path: string) {
  const page = await openApp(user, '/health');
  await Promise.all([page.waitForResponse(/channel=push/), page.goto(path)]);
  return page;
}

function mentionAdmin({ admin, member }: Studio, assetId: string, fields = {}) {
  return postComment(
    member,
    { id: assetId },
    {
      text: '@Jo Ortiz check the logo',
      mentionedUserIds: [admin.id],
      ...fields,
    },
  );
}

test('acceptance 11: with push for mentions off, a mention reaches only the Inbox', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  const page = await openWithPush(openApp, studio.admin, '/app/inbox');
  const listBanners = await recordTexts(page, '[role=log]');
  await getButton(page, 'Notification settings').tap();
  await Promise.all([
    page.waitForResponse(/notification-prefs\/mention/),
    page.getByRole('switch', { name: 'Mentions: Push' }).tap(),
  ]);
  await getButton(page, 'Back').tap();

  await mentionAdmin(studio, asset.id);
  await expect(
    getButton(page, /^Unread Mika Kim mentioned you on Clip.mp4/),
  ).toBeVisible();

  // Pushes arrive in order, so a later one proves that the mention's is not still on its way.
  await setStatus(studio.member, asset.id, 'approved');
  await expect
    .poll(listBanners)
    .toEqual([expect.stringContaining('Mika Kim approved Clip.mp4')]);
});

test("with push on, a mention arrives, and its push, Inbox item and mail open the comment's frame", async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, project } = studio;
  const assetId = await uploadFile(
    admin,
    project.rootFolderId,
    await createClip({ seconds: 4 }),
    { name: 'Hero.mp4' },
  );
  await waitForProcessing(admin, assetId);
  const page = await openWithPush(openApp, admin, '/app/inbox');
  await dropTimers(page, BANNER_DURATION_MS);
  const position = page.getByRole('slider').first();

  await mentionAdmin(studio, assetId, { timecodeMs: 3000 });
  await getBanner(page).getByText('Mika Kim mentioned you on Hero.mp4').tap();
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);
  await getButton(page, 'Back').tap();

  await getButton(page, /^Mika Kim mentioned you on Hero.mp4 00:03/).tap();
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);

  const { text } = await server.mailbox.takeMail(admin.email);
  await page.goto(/http\S+/.exec(text)[0]);
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);
});

test('the Inbox counts unread items live, says what was deleted, and marks all read', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  await studio.admin.patch('/notification-prefs/comment', { push: false });
  const page = await openApp(studio.admin, '/app/inbox');
  await expect(getHeading(page, "You're all caught up")).toBeVisible();

  await postComment(studio.member, asset);
  await expect(getInboxTab(page)).toHaveAccessibleName('Inbox, 1 unread');
  await deleteAsset(studio, asset.id);
  await expect(getButton(page, /^Unread Mika Kim commented/)).toContainText(
    'This file was deleted.',
  );
  await getButton(page, 'Mark all read').tap();
  await expect(getInboxTab(page)).toHaveAccessibleName('Inbox');
});

test('scrolling the Inbox loads older items', async ({ studio, openApp }) => {
  const asset = await seedAsset(studio);
  for (let number = 1; number <= 32; number += 1) {
    await postComment(studio.member, asset, { text: `Note ${number}` });
  }
  await expect
    .poll(() => studio.admin.get('/notifications/unread-count'))
    .toEqual({ count: 32 });
  const page = await openApp(studio.admin, '/app/inbox');
  await page.getByText('Note 32').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return page.getByText('Note 1', { exact: true }).isVisible();
    })
    .toBe(true);
});

test('a switch that cannot be saved moves back, and says why', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin, '/app/account/notifications');
  const muteSwitch = page.getByRole('switch', { name: 'Mute Alpine spot' });
  await Promise.all([page.waitForResponse(/mute/), muteSwitch.tap()]);
  await expect(muteSwitch).toBeChecked();
  await page.route(/mute/, route => route.abort());
  const listToasts = await recordToasts(page);
  await muteSwitch.tap();
  await expect
    .poll(listToasts)
    .toContainEqual(expect.stringContaining("Can't reach the server"));
  await expect(muteSwitch).toBeChecked();
});

test('an approval of an older version opens that version', async ({
  studio,
  openApp,
}) => {
  const clip = await seedAsset(studio);
  const guest = await seedVisitor(studio, [clip]);
  await seedVersion(studio, clip);
  await setStatus(guest, clip.id, 'approved');
  const page = await openApp(studio.admin, '/app/inbox');
  await getButton(page, /^Unread.*approved v1 of Clip\.mp4/).tap();
  await expect(getButton(page, 'Versions, showing v1')).toBeVisible();
});
