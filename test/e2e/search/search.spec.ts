import { postComment } from '../../support/comments';
import { seedVersion } from '../../support/versions';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';

test("a project's search finds a reply on an older version, and opens it at its thread's time", async ({
  studio,
  openApp,
}) => {
  const clip = await seedShortClip(studio);
  const { id } = await postComment(studio.admin, clip, { timecodeMs: 1200 });
  await postComment(studio.member, clip, {
    text: 'The logo is fixed',
    parentId: id,
  });
  await seedVersion(studio, clip);
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Search this project').tap();
  await expect(page).toHaveURL(`/app/search?projectId=${studio.project.id}`);
  await page.getByRole('searchbox').fill('logo');
  await page.getByRole('tab', { name: 'Comments' }).tap();
  await getButton(page, /^The logo is fixed.*00:01 · v1 of/).tap();
  await expect
    .poll(() =>
      page.evaluate(() => document.querySelector('video')?.currentTime ?? 0),
    )
    .toBeCloseTo(1.2, 1);
  await expect(page.locator('video').first()).toHaveJSProperty('paused', true);
});
