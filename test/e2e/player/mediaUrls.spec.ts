import { MAX_REVOCATION_DELAY_MS } from '../../support/mediaPaths';
import { getButton } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';
import { controlPlayer, createCommentLink } from './playerPage';

const DAY_MS = 24 * 3_600_000;

test('media follows the clock of the server, and ends at sign-out', async ({
  server,
  studio,
  openApp,
}) => {
  const clip = await seedShortClip(studio);
  const path = await createCommentLink(studio, clip, {
    timecodeMs: 0,
    frame: 482,
  });
  server.clock.offsetMs = 3 * DAY_MS;
  const page = await openApp(studio.member, path);
  const player = await controlPlayer(page);

  await test.step('a device whose clock is three days behind', () =>
    player.expectFrame(482));

  await test.step('a pause that outlasts the URL', async () => {
    const expiredUrl = await player.video.getAttribute('src');
    server.clock.offsetMs += DAY_MS;
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect(player.video).not.toHaveAttribute('src', expiredUrl);
    await player.waitForSource(/\.mp4$/);
    await player.expectFrame(482);
    await player.getButton('Play').tap();
    await player.expectFrame(499);
  });

  await test.step("the browser's cache after signing out", async () => {
    const thumbnailUrl = await page.evaluate(
      () =>
        performance
          .getEntriesByType('resource')
          .find(({ name }) => name.includes('/thumb-')).name,
    );
    const fetchStatus = () =>
      page.evaluate(async url => (await fetch(url)).status, thumbnailUrl);
    expect(await fetchStatus()).toBe(200);
    await page.goto('/app/account');
    await getButton(page, 'Sign out').tap();
    await Promise.all([
      page.waitForResponse('**/auth/logout'),
      page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap(),
    ]);
    server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
    expect(await fetchStatus()).toBe(404);
  });
});
