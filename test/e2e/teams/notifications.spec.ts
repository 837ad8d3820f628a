import type { Page } from '@playwright/test';
import { postComment } from '../../support/comments';
import { seedAsset, type Studio, type TestUser } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { getButton } from '../support/browserSteps';
import { expect, test, type OpenApp } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';
import { dropTimers, recordTexts } from '../support/transientTexts';

const BANNER_DURATION_MS = 6000;

const getBanner = (page: Page) =>
  page.getByRole('log', { name: 'New notification' });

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
  const { admin } = studio;
  const clip = await seedShortClip(studio, 'Hero.mp4');
  // The mention must scroll into view below rows of other heights.
  for (const [index, lineCount] of [1, 4, 2, 6].entries()) {
    await postComment(admin, clip, {
      text: 'Darker\n'.repeat(lineCount),
      timecodeMs: index * 500,
    });
  }
  const page = await openWithPush(openApp, admin, '/app/inbox');
  await dropTimers(page, BANNER_DURATION_MS);
  const position = page.getByRole('slider').first();

  await mentionAdmin(studio, clip.id, { timecodeMs: 3000 });
  await getBanner(page).getByText('Mika Kim mentioned you on Hero.mp4').tap();
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);
  await getButton(page, 'Back').tap();

  await getButton(page, /^Mika Kim mentioned you on Hero.mp4 00:03/).tap();
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);
  await expect(page.locator('article[aria-current=true]')).toBeInViewport({
    ratio: 0.98,
  });

  const { text } = await server.mailbox.takeMail(admin.email);
  await page.goto(/http\S+/.exec(text)[0]);
  await expect(position).toHaveAttribute('aria-valuetext', /^00:03/);
});
