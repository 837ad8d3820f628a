import { webhookDeliveries } from '../../server/src/features/webhooks/tables';
import { getButton } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import {
  createKey,
  createWebhook,
  startReceiver,
} from '../support/scriptingSteps';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';

test('API keys', async ({ studio, openApp }) => {
  const { admin, workspace, project } = studio;
  const page = await openApp(admin, `/app/workspaces/${workspace.id}/api-keys`);
  await expect(getButton(page, 'New key')).toBeVisible();
  await captureScreen(page, 'api-keys-empty');
  const key = await createKey(studio, {
    name: 'Nightly archive of approved masters for Hohenberg-Lichtenstein',
    projectId: project.id,
    readOnly: true,
  });
  await key.get('/projects');
  await getButton(page, 'New key').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Render farm');
  await captureScreen(page, 'api-keys-new');
  await getButton(page, 'Create key').tap();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await captureOpenSheet(page, 'api-keys-secret');
  await captureScreen(page, 'api-keys');
  await captureSheet(page, 'Revoke Render farm', 'api-keys-revoke');
});

test('webhooks', async ({ server, studio, openApp }) => {
  const { admin, workspace } = studio;
  const receiver = await startReceiver();
  server.services.settings.WEBHOOK_ALLOW = [new URL(receiver.url).host];
  const { id } = await createWebhook(studio, receiver.url);
  const now = new Date();
  await server.db.insert(webhookDeliveries).values({
    webhookId: id,
    event: { type: 'approval.settled', versionIds: [] },
    attemptCount: 3,
    error: 'No answer within 10 seconds.',
    attemptedAt: now,
    dueAt: now,
    createdAt: now,
  });
  for (const status of [200, 308]) {
    receiver.status = status;
    await admin.post(`/webhooks/${id}/test`);
  }
  await receiver.stop();
  const chat = await createWebhook(studio, receiver.url, { format: 'text' });
  await admin.patch(`/webhooks/${chat.id}`, { enabled: false });

  const page = await openApp(admin, `/app/workspaces/${workspace.id}/webhooks`);
  await expect(getButton(page, /Failing/)).toBeVisible();
  await captureScreen(page, 'webhooks');
  await captureSheet(page, 'New webhook', 'webhooks-new');
  await getButton(page, /Failing/).tap();
  await expect(page.getByText(/^Delivered/)).toBeVisible();
  await captureScreen(page, 'webhooks-details');
});
