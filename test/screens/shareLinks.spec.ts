import { controlShare, openShare } from '../e2e/shares/sharePage';
import { test } from '../e2e/support/fixtures';
import { createShare } from '../support/shareSteps';
import { seedAsset } from '../support/studio';
import { captureLoadStates } from './support/captureLoadStates';
import { captureScreen } from './support/captureScreen';
import { seedShares } from './support/seedShares';

test("the recipient's share screens", async ({ server, studio, openApp }) => {
  for (const [name, share] of Object.entries(
    await seedShares(server, studio),
  )) {
    const { page, getButton, enterName, enterPasscode } = await openShare(
      openApp,
      share,
    );
    await page.locator('#root h1').first().waitFor();
    await captureScreen(page, `link-${name}`);
    if (name === 'locked') {
      await enterPasscode('desert');
      await captureScreen(page, 'link-wrong-passcode');
    }
    if (name === 'reel') {
      await getButton('Open Hero cut').tap();
      await page.getByTestId('stage').waitFor();
      await captureScreen(page, 'link-player');
      await getButton('Approve').tap();
      await captureScreen(page, 'link-name');
      await enterName('Lee Park');
      await getButton('Approved').waitFor();
      await getButton(/^Comment by Rae/).tap();
      await captureScreen(page, 'link-approved');
      await page.context().setOffline(true);
      await getButton('Request changes').tap();
      await captureScreen(page, 'link-pending');
      await page.context().setOffline(false);

      await page.route('**/*.js', route => route.abort());
      await page.goto(share.url);
      await captureScreen(page, 'link-cover');
    }
  }
});

test('a signed-in account that was not invited', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    visibility: 'invite',
    invitees: ['rae@client.example'],
  });
  const { page, getButton } = await openShare(openApp, share, studio.reviewer);
  await getButton('Use another address').waitFor();
  await captureScreen(page, 'link-not-invited');
});

test('assets that fail to load past the gate', async ({ studio, openApp }) => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  await captureLoadStates(
    openApp,
    null,
    `/s/${share.token}`,
    /\/changes/,
    'link-assets',
  );
});

test('a link opened inside the app', async ({ server, studio, openApp }) => {
  await seedShares(server, studio);
  const page = await openApp(studio.admin, '/health');
  for (const [name, title, heading] of [
    ['gallery', 'Print selects', 'Print selects'],
    ['locked', 'Legal review', 'Enter the passcode'],
  ]) {
    await page.goto('/app/shares');
    await page.getByText(title).tap();
    await page.getByText('Open link').tap();
    await page.waitForURL('/s/**');
    await controlShare(page).getHeading(heading).waitFor();
    await captureScreen(page, `link-in-app-${name}`);
  }
});

test("a guest's menu in an archived project", async ({ studio, openApp }) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    description: 'The brief is at https://example.com/brief.',
    theme: 'light',
  });
  const { page, getButton, getText, enterName, tapInDialog } = await openShare(
    openApp,
    share,
  );
  await getButton('Approve').tap();
  await enterName('Maximiliane von Hohenberg-Lichtenstein');
  await getText('1 of 1 approved').waitFor();
  await studio.admin.patch(`/projects/${share.projectId}`, {
    archived: true,
    revokeShares: false,
  });
  await getText('This review is closed').waitFor();
  await captureScreen(page, 'link-archived');
  await getButton(/^Reviewing as/).tap();
  await captureScreen(page, 'link-guest-menu');
  await getButton('Sign out').tap();
  await getButton('Cancel').waitFor();
  await captureScreen(page, 'link-guest-sign-out');
  await tapInDialog('Sign out');
  await getButton('Open the link again').waitFor();
  await captureScreen(page, 'link-guest-signed-out');
});
