import { getButton } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen, captureSheet } from './support/captureScreen';

test('account', async ({ studio, openApp }) => {
  await studio.admin.post('/workspaces', { name: 'Personal' });
  const page = await openApp(studio.admin, '/app/account');
  await expect(getButton(page, 'Members')).toBeVisible();
  await captureScreen(page, 'account');
  await captureSheet(page, 'Change photo', 'account-photo');
  await captureSheet(page, /^Name/, 'account-name');
  await captureSheet(page, /^Appearance/, 'account-appearance');
  await captureSheet(page, /^Time format/, 'account-time-format');
  await captureSheet(page, 'Password', 'account-password');
  await captureSheet(page, 'Sign out', 'account-sign-out');
  await captureSheet(
    page,
    'Sign out everywhere',
    'account-sign-out-everywhere',
  );
  await captureSheet(page, 'Delete account', 'account-delete');
  await captureScreen(page, 'account-scrolled');

  await getButton(page, 'Password').tap();
  await getButton(page, /^Forgot it/).tap();
  await expect(page.getByText(/^We sent a 6-digit code/)).toBeVisible();
  await captureScreen(page, 'account-password-code');
  await getButton(page, 'Save password').tap();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'account-password-error');
});
