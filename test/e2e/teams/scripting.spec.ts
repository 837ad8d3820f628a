import type { Page } from '@playwright/test';
import { Webhook } from 'standardwebhooks';
import { ApiActor } from '../../../dev/apiActor';
import { startReceiver } from '../../support/scriptingSteps';
import {
  getButton,
  getHeading,
  getRadio,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

async function copySecret(page: Page) {
  await getButton(page, 'Copy').tap();
  await expect(getButton(page, 'Copied')).toBeVisible();
  await getButton(page, 'Done').tap();
  await waitForSheetToClose(page);
  return page.evaluate(() => navigator.clipboard.readText());
}

test('an admin manages an API key and a webhook', async ({
  server,
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin, '/app/account', {
    permissions: ['clipboard-read'],
  });
  await getButton(page, 'API keys').tap();
  await getButton(page, 'New key').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Farm');
  await getRadio(page, 'Alpine spot').tap();
  await getButton(page, 'Create key').tap();
  const key = new ApiActor(server.url, await copySecret(page));
  await expect(page.getByText('Alpine spot · Read and write')).toBeVisible();
  expect((await key.send('GET', '/projects')).status).toBe(200);
  await getButton(page, 'Revoke Farm').tap();
  await getButton(page, /^Revoke$/).tap();
  await expect(getHeading(page, 'No API keys yet')).toBeVisible();
  expect((await key.send('GET', '/projects')).status).toBe(401);

  const receiver = await startReceiver();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Webhooks').tap();
  await getButton(page, 'New webhook').tap();
  await page.getByRole('textbox', { name: 'Address' }).fill(receiver.url);
  await getButton(page, 'Create webhook').tap();
  await expect(page.getByText(/on a private network/)).toBeVisible();
  server.services.settings.WEBHOOK_ALLOW = [new URL(receiver.url).host];
  await getButton(page, 'Create webhook').tap();
  const secret = await copySecret(page);
  await getButton(page, /^127/).tap();
  await getButton(page, 'Send a test').tap();
  await expect(page.getByText(/^Delivered ·/)).toBeVisible();
  await receiver.stop();
  expect(
    receiver.requests.map(({ body, headers }) =>
      new Webhook(secret).verify(body, headers),
    ),
  ).toMatchObject([{ type: 'webhook.test' }]);

  await getButton(page, /^127.*Upload/).tap();
  await getRadio(page, 'Chat message').tap();
  await getButton(page, 'Save').tap();
  await waitForSheetToClose(page);
  await page.getByRole('switch', { name: 'Send events' }).tap();
  await getButton(page, 'Back').tap();
  await getButton(page, /Chat message.*Off/).tap();
  await getButton(page, 'Delete webhook').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete webhook' })
    .tap();
  await expect(getHeading(page, 'No webhooks yet')).toBeVisible();
});
