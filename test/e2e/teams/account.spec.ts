import type { Page } from '@playwright/test';
import { createStill } from '../../support/mediaFixtures';
import { seedAsset, TEST_PASSWORD } from '../../support/studio';
import { signInByMail, takeSignInMail } from '../../support/teamSteps';
import {
  getButton,
  getRadio,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

/** Every key and value of the site's local storage and IndexedDB, as one string. */
async function readSiteData(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('the name, photo and appearance are changed, and survive a reload', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.member, '/app/account');
  await getButton(page, /^Name/).tap();
  await page.getByLabel('Your name').fill('Mika Park');
  await getButton(page, 'Save').tap();
  await waitForSheetToClose(page);
  await getButton(page, /^Appearance/).tap();
  await getRadio(page, 'Dark').tap();
  await waitForSheetToClose(page);

  await getButton(page, 'Change photo').tap();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').tap(),
  ]);
  await fileChooser.setFiles(await createStill());
  const photo = page.locator('img[src*="/avatars/"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);

  await page.reload();
  await expect(getButton(page, 'Name Mika Park')).toBeVisible();
  await expect(getButton(page, 'Appearance Dark')).toBeVisible();
});

test('the password is changed with the current one, or with a mailed code', async ({
  server,
  studio,
  openApp,
}) => {
  const { email } = studio.member;
  const page = await openApp(studio.member, '/app/account');
  const savePassword = async (password: string) => {
    await page.getByLabel('New password').fill(password);
    await getButton(page, 'Save password').tap();
    await waitForSheetToClose(page);
    return server.anonymous.send('POST', '/auth/login', { email, password });
  };

  await getButton(page, 'Password').tap();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  expect((await savePassword('the second password')).status).toBe(200);

  await getButton(page, 'Password').tap();
  await getButton(page, /^Forgot it/).tap();
  await page
    .getByLabel('Code', { exact: true })
    .fill((await takeSignInMail(server.mailbox, email)).code);
  expect((await savePassword('the third password')).status).toBe(200);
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
  expect(await readSiteData(page)).not.toMatch(
    new RegExp(`Clip.mp4|${admin.id}`),
  );
  await expect
    .poll(async () => (await admin.send('GET', '/me')).status)
    .toBe(401);
});

test('after signing out everywhere, another device asks for sign-in and can drop the account', async ({
  server,
  studio,
  openApp,
}) => {
  const { member } = studio;
  const otherPage = await openApp(
    await signInByMail(server.url, server.mailbox, member.email),
  );
  await expect(getButton(otherPage, /^Alpine spot/)).toBeVisible();
  const page = await openApp(member, '/app/account');
  await getButton(page, 'Sign out everywhere').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out everywhere' })
    .tap();
  await expect(page.getByText('Review, mark up and approve')).toBeVisible();

  await getButton(otherPage, 'Remove this account from the device').tap();
  await getButton(otherPage, 'Sign out').tap();
  await expect(
    otherPage.getByText('Review, mark up and approve'),
  ).toBeVisible();
  expect(await readSiteData(otherPage)).not.toContain(member.id);
});

test('deleting the account needs its address', async ({ studio, openApp }) => {
  const { member } = studio;
  const page = await openApp(member, '/app/account');
  const emailField = page.getByLabel('Email', { exact: true });
  await getButton(page, 'Delete account').tap();
  await emailField.fill(studio.admin.email);
  await getButton(page, 'Delete my account').tap();
  await expect(page.getByRole('alert')).toHaveText(
    "That isn't this account's email.",
  );

  await emailField.fill(member.email);
  await getButton(page, 'Delete my account').tap();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await member.send('GET', '/me')).status).toBe(401);
});
