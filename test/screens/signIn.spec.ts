import {
  getButton,
  getHeading,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { getTextbox } from '../e2e/support/folderSteps';
import { createEmail } from '../support/studio';
import { takeSignInMail } from '../support/teamSteps';
import { captureScreen } from './support/captureScreen';
import { openWithStandIn } from './support/standInSteps';

test('sign-in', async ({ server, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await getButton(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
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
  await captureScreen(page, 'sign-in-reset-password');
  await getButton(page, 'Email me a code').tap();
  await page
    .getByLabel('Code', { exact: true })
    .fill((await takeSignInMail(server.mailbox, member.email)).code);
  await getButton(page, 'Continue').tap();
  await expect(getHeading(page, 'Choose a new password')).toBeVisible();
  await captureScreen(page, 'sign-in-new-password');
});

test("a phone's choice of server", async ({ server, openApp }) => {
  const page = await openWithStandIn(openApp, 'noDefaultServer', null);
  await expect(getButton(page, 'Choose a server')).toBeVisible();
  await captureScreen(page, 'sign-in-server-not-set');
  await getButton(page, 'Choose a server').tap();
  await captureScreen(page, 'sign-in-server-sheet');

  await page.context().setOffline(true);
  await getTextbox(page, 'Server address').fill(server.url);
  await getButton(page, 'Connect').tap();
  await expect(page.getByText(/^No Circletake server answers/)).toBeVisible();
  await captureScreen(page, 'sign-in-server-error');

  await page.context().setOffline(false);
  await getButton(page, 'Connect').tap();
  await waitForSheetToClose(page);
  await captureScreen(page, 'sign-in-server-row');
});

test('a sign-in link on a phone', async ({ server, studio, openApp }) => {
  const query = new URLSearchParams({ server: server.url, token: 'expired' });
  const page = await openWithStandIn(
    openApp,
    'noDefaultServer',
    studio.member,
    `/app/verify?${query}`,
  );
  await expect(page.getByText(/^Continue only if/)).toBeVisible();
  await captureScreen(page, 'sign-in-link-unknown-server');
  await getButton(page, /^Sign in to/).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-link-error');
});
