import { createEmail } from '../../support/studio';
import { takeSignInMail } from '../../support/teamSteps';
import { getButton, getHeading } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'a brand new password';

test('acceptance 1: a new account creates its first project', async ({
  server,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(null);
  await getButton(page, 'Create an account').tap();
  await expect(getHeading(page, 'Create an account')).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').tap();
  await page
    .getByLabel('Code', { exact: true })
    .fill((await takeSignInMail(server.mailbox, email)).code);
  await getButton(page, 'Continue').tap();
  await page.getByLabel('Your name').fill('Noor Haddad');
  await getButton(page, 'Get started').tap();

  await expect(getHeading(page, 'Create your first project')).toBeVisible();
  await getButton(page, 'New project').last().tap();
  await page.getByLabel('Project name').fill('x'.repeat(81));
  await getButton(page, 'Create').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'Use 80 characters or fewer.',
  );
  await page.getByLabel('Project name').fill('Spot A');
  await getButton(page, 'Create').tap();

  await getButton(page, /^Spot A 0 assets/).tap();
  await expect(getHeading(page, 'No media yet')).toBeVisible();
});

test('a reset link survives being opened, and leads to a new password', async ({
  server,
  studio,
  openApp,
}) => {
  const { email } = studio.member;
  const page = await openApp(null);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Email me a code').tap();

  await page.goto((await takeSignInMail(server.mailbox, email)).link);
  await expect(getButton(page, 'Open in the app')).toBeVisible();
  await page.reload();
  await getButton(page, 'Continue in this browser').tap();
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').tap();

  await expect(getButton(page, /^Alpine spot/)).toBeVisible();
  const login = await server.anonymous.send('POST', '/auth/login', {
    email,
    password: NEW_PASSWORD,
  });
  expect(login.status).toBe(200);
});
