import { randomUUID } from 'node:crypto';
import { postComment } from '../../support/comments';
import { seedAsset, updateProjectRow } from '../../support/studio';
import { getPlayerPath } from '../player/playerPage';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import {
  blockApi,
  searchFor,
  sendComment,
  signInWithPassword,
} from '../support/reviewSteps';

const seedScript = studio =>
  seedAsset(studio, {
    name: 'Voice script.pdf',
    media: { kind: 'file', mime: 'application/pdf', durationMs: null },
  });

const listServerTexts = async (studio, asset) =>
  (await studio.admin.get(`/assets/${asset.id}/comments`)).items.map(
    comment => comment.text,
  );

test('acceptance 12: offline search finds a cached asset under the offline banner', async ({
  studio,
  openApp,
}) => {
  await seedScript(studio);
  const page = await openBrowser(openApp, studio);
  await page.context().setOffline(true);
  await searchFor(page, 'script');
  await expect(
    getButton(page, /Voice script\.pdf\s*Alpine spot/),
  ).toBeVisible();
  await expect(
    page.getByText("You're offline. Searching only saved items."),
  ).toBeVisible();
});

test('a review made offline survives a cold start and is sent once on reconnection', async ({
  studio,
  openApp,
}) => {
  const asset = await seedScript(studio);
  await studio.member.post(`/assets/${asset.id}/comments`, {
    id: randomUUID(),
    text: 'Seen before',
  });
  const page = await openApp(studio.admin, getPlayerPath(asset));
  await expect(page.getByText('Seen before')).toBeVisible();

  const unblockApi = await blockApi(page);
  await sendComment(page, 'Written on the plane');
  await getButton(page, 'Approve').tap();
  await expect(
    page.getByText('2 changes will sync').filter({ visible: true }),
  ).toBeVisible();

  await page.goto('/app');
  await expect(
    page.getByText("You're offline. 2 changes will sync."),
  ).toBeVisible();
  await page.getByText('Alpine spot').tap();
  await getButton(page, 'Voice script.pdf').tap();
  await expect(page.getByText('Seen before')).toBeVisible();
  await expect(page.getByText('Pending')).toBeVisible();

  unblockApi();
  await expect(page.getByText('Pending')).toBeHidden();
  expect(await listServerTexts(studio, asset)).toEqual([
    'Seen before',
    'Written on the plane',
  ]);
  await expect
    .poll(async () => (await studio.admin.get(`/assets/${asset.id}`)).status)
    .toBe('approved');
});

test('a refused comment is kept under Not sent, and can be retried', async ({
  studio,
  openApp,
}) => {
  const asset = await seedScript(studio);
  const page = await openApp(studio.reviewer, getPlayerPath(asset));
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendComment(page, 'Shorter, please');
  await updateProjectRow(studio, { reviewersCanComment: false });
  await page.context().setOffline(false);

  await getButton(page, '1 change was not sent').tap();
  const sheet = page.getByRole('dialog', { name: 'Not sent' });
  await expect(sheet).toContainText('Shorter, please');
  await expect(sheet).toContainText('Comments are turned off for you here.');

  await updateProjectRow(studio, { reviewersCanComment: true });
  await getButton(page, 'Retry').tap();
  await expect
    .poll(() => listServerTexts(studio, asset))
    .toEqual(['Shorter, please']);
});

test('after a refused refresh, signing in returns to the same screen and sends the queue', async ({
  studio,
  openApp,
}) => {
  const asset = await seedScript(studio);
  const page = await openApp(studio.member, getPlayerPath(asset));
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendComment(page, 'Queued note');
  await studio.member.post('/auth/logout');
  await page.context().setOffline(false);

  await signInWithPassword(page, studio.member.email);
  await expect(page.getByRole('textbox', { name: 'Comment' })).toBeVisible();
  await expect
    .poll(() => listServerTexts(studio, asset))
    .toEqual(['Queued note']);
});

test('the Inbox can be read after a cold start offline, without having been opened', async ({
  studio,
  openApp,
}) => {
  await postComment(studio.member, await seedScript(studio), {
    text: 'Seen before',
  });
  const page = await openApp(studio.admin, '/health');
  await Promise.all([page.waitForResponse(/channel=inApp/), page.goto('/app')]);
  await getButton(page, /Alpine spot/)
    .first()
    .tap();
  await getButton(page, 'View').waitFor();

  await blockApi(page);
  await page.goto('/app/inbox');
  await expect(page.getByText('Seen before')).toBeVisible();
  await expect(page.getByText('1 unread')).toBeVisible();
});
