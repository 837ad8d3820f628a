import type { Page } from '@playwright/test';
import { createStill } from '../../support/mediaFixtures';
import { seedAsset } from '../../support/studio';
import {
  getButton,
  getRadio,
  openBrowser,
  selectTiles,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { chooseFiles } from '../support/transferSteps';

/** Every key and value of the site's local storage and IndexedDB, as one string. */
async function readSiteData(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a chosen photo shows on the account', async ({ studio, openApp }) => {
  const page = await openApp(studio.member, '/app/account');
  await getButton(page, 'Change photo').tap();
  await chooseFiles(page, 'Choose a photo', await createStill());
  const photo = page.locator('img[src*="/avatars/"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test("signing out warns of an unsent change, then wipes the account's data", async ({
  studio,
  openApp,
}) => {
  const { admin } = studio;
  await seedAsset(studio);
  const page = await openBrowser(openApp, studio);
  await page.route(/field-edits/, route =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'Busy.' } }),
  );
  await selectTiles(page, 'Clip.mp4');
  await getButton(page, /Status/)
    .last()
    .tap();
  await Promise.all([
    page.waitForRequest(/field-edits/),
    getRadio(page, 'Approved').tap(),
  ]);
  // This read also waits for the earlier write of the edit, which a navigation could abort.
  await expect.poll(() => readSiteData(page)).toContain('Clip.mp4');
  await page.goto('/app/account');

  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('dialog')).toContainText(
    "1 comment or change hasn't been sent",
  );
  await getButton(page, 'Discard and sign out').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => readSiteData(page))
    .not.toMatch(new RegExp(`Clip.mp4|${admin.id}`));
  await expect
    .poll(async () => (await admin.send('GET', '/me')).status)
    .toBe(401);
});
