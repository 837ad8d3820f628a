import { randomBytes, randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import {
  MAX_LISTED_DELIVERIES,
  MAX_WORKSPACE_WEBHOOKS,
} from '../../../../domain/limits';
import {
  TEST_EVENT,
  type CreatedWebhook,
  type CreateWebhookRequest,
  type Delivery,
  type UpdateWebhookRequest,
  type Webhook,
} from '../../../../domain/schemas/webhooks';
import { getOnlyRow, type Executor } from '../../platform/database';
import {
  assertCountLimit,
  createNotFoundError,
} from '../../platform/http/errors';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { selectMemberId } from '../workspaces/selectMemberId';
import { assertUrlAllowed } from './addressRule';
import { postMessage } from './postMessage';
import { listWebhookRecords, toDeliveryRecord } from './records';
import { webhookDeliveries, webhooks, type WebhookRow } from './tables';

const TESTS_PER_USER: RateLimit = {
  name: 'webhook-test',
  maxAttempts: 20,
  windowSeconds: 60,
};

async function getManagedWebhook(
  executor: Executor,
  viewer: UserViewer,
  webhookId: string,
): Promise<WebhookRow> {
  const [webhook] = await executor
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, webhookId));
  if (!webhook) {
    throw createNotFoundError('webhook');
  }
  await requireWorkspaceAdmin(executor, viewer, webhook.workspaceId);
  return webhook;
}

export async function listWebhooks(
  { db }: Services,
  viewer: UserViewer,
  workspaceId: string,
): Promise<Webhook[]> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  return listWebhookRecords(db, eq(webhooks.workspaceId, workspaceId));
}

export async function createWebhook(
  { db, settings, clock }: Services,
  viewer: UserViewer,
  request: CreateWebhookRequest,
): Promise<CreatedWebhook> {
  const { workspaceId } = request;
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  assertUrlAllowed(request.url, settings.WEBHOOK_ALLOW);
  assertCountLimit(
    (await db.$count(webhooks, eq(webhooks.workspaceId, workspaceId))) + 1,
    MAX_WORKSPACE_WEBHOOKS,
    'A workspace',
    'webhooks',
  );
  const id = randomUUID();
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  await db.insert(webhooks).values({
    ...request,
    id,
    secret,
    events: uniq(request.events),
    ownerMemberId: selectMemberId(workspaceId, viewer.userId),
    createdAt: clock.now(),
  });
  return { id, secret };
}

export async function updateWebhook(
  { db, settings }: Services,
  viewer: UserViewer,
  webhookId: string,
  request: UpdateWebhookRequest,
): Promise<Webhook> {
  const webhook = await getManagedWebhook(db, viewer, webhookId);
  const { url = webhook.url, events = webhook.events } = request;
  const hasNewUrl = url !== webhook.url;
  if (hasNewUrl) {
    assertUrlAllowed(url, settings.WEBHOOK_ALLOW);
  }
  const isWebhook = eq(webhooks.id, webhookId);
  await db
    .update(webhooks)
    .set({
      ...request,
      events: uniq(events),
      ownerMemberId:
        request.enabled || hasNewUrl
          ? selectMemberId(webhook.workspaceId, viewer.userId)
          : undefined,
    })
    .where(isWebhook);
  return getOnlyRow(await listWebhookRecords(db, isWebhook));
}

export async function deleteWebhook(
  { db }: Services,
  viewer: UserViewer,
  webhookId: string,
): Promise<void> {
  await getManagedWebhook(db, viewer, webhookId);
  await db.delete(webhooks).where(eq(webhooks.id, webhookId));
}

/** Newest first. */
export async function listDeliveries(
  { db }: Services,
  viewer: UserViewer,
  webhookId: string,
): Promise<Delivery[]> {
  await getManagedWebhook(db, viewer, webhookId);
  const rows = await db
    .select()
    .from(webhookDeliveries)
    .where(eq(webhookDeliveries.webhookId, webhookId))
    .orderBy(desc(webhookDeliveries.sequence))
    .limit(MAX_LISTED_DELIVERIES);
  return rows.map(toDeliveryRecord);
}

/** Makes one attempt at once, even if the webhook is off, and logs it. */
export async function sendTestDelivery(
  services: Services,
  viewer: UserViewer,
  webhookId: string,
): Promise<Delivery> {
  const { db, clock } = services;
  const webhook = await getManagedWebhook(db, viewer, webhookId);
  await consumeAttempt(db, TESTS_PER_USER, viewer.userId);
  const id = randomUUID();
  const now = clock.now();
  const { error } = await postMessage(services, webhook, id, {
    type: TEST_EVENT,
    timestamp: now.toISOString(),
    data: { assets: [] },
  });
  const rows = await db
    .insert(webhookDeliveries)
    .values({
      id,
      webhookId,
      event: { type: TEST_EVENT, versionIds: [] },
      state: error ? 'failed' : 'delivered',
      error,
      attemptCount: 1,
      dueAt: now,
      attemptedAt: now,
      createdAt: now,
    })
    .returning();
  return toDeliveryRecord(getOnlyRow(rows));
}
