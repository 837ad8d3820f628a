import { and, eq, lte, min, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { loadPayload } from './payload';
import { postMessage } from './postMessage';
import { findActiveWebhook } from './records';
import {
  webhookDeliveries,
  webhooks,
  type DeliveryRow,
  type WebhookRow,
} from './tables';

const RETRY_DELAYS_SECONDS = [5, 60, 300, 1800, 7200, 18_000, 36_000, 36_000];
const PREVIEW_POLL_INTERVAL_MS = 3000;
// A job then yields its worker to other webhooks.
const JOB_TIME_SLICE_MS = 5000;
const GONE_STATUS = 410;

const IS_AWAITING_PREVIEW = sql<boolean>`exists (
  select from media where media.id = webhook_deliveries.awaited_media_id and media.processing)`;

export const SEND_DELIVERIES_JOB = {
  name: 'send_webhook_deliveries',
  payloadSchema: z.object({ webhookId: z.string() }),
};

/** The jobs of one webhook run one at a time, so a slow receiver holds only one worker. */
export function scheduleSending(
  executor: Executor,
  webhookId: string,
  runAt?: Date,
): Promise<void> {
  const queueName = `webhook ${webhookId}`;
  const key = `${queueName} ${runAt?.getTime() ?? 'now'}`;
  return enqueueJob(
    executor,
    SEND_DELIVERIES_JOB,
    { webhookId },
    { queueName, key, runAt },
  );
}

function matchPending(webhookId: string): SQL | undefined {
  return and(
    eq(webhookDeliveries.webhookId, webhookId),
    eq(webhookDeliveries.state, 'pending'),
  );
}

async function findDueDelivery(
  { db, clock }: Services,
  webhookId: string,
): Promise<DeliveryRow | undefined> {
  const [delivery] = await db
    .select()
    .from(webhookDeliveries)
    .where(
      and(
        matchPending(webhookId),
        lte(webhookDeliveries.dueAt, clock.now()),
        not(IS_AWAITING_PREVIEW),
      ),
    )
    .orderBy(webhookDeliveries.dueAt, webhookDeliveries.sequence)
    .limit(1);
  return delivery;
}

async function attemptDelivery(
  services: Services,
  webhook: WebhookRow,
  delivery: DeliveryRow,
): Promise<void> {
  const { db, clock } = services;
  const isDelivery = eq(webhookDeliveries.id, delivery.id);
  const payload = await loadPayload(services, webhook, delivery);
  if (!payload) {
    await db.delete(webhookDeliveries).where(isDelivery);
    return;
  }
  const { status, error } = await postMessage(
    services,
    webhook,
    delivery.id,
    payload,
  );
  const attemptedAt = clock.now();
  const retryDelaySeconds = RETRY_DELAYS_SECONDS[delivery.attemptCount] ?? 0;
  const failureState = retryDelaySeconds > 0 ? 'pending' : 'failed';
  await db
    .update(webhookDeliveries)
    .set({
      state: error ? failureState : 'delivered',
      error,
      attemptCount: delivery.attemptCount + 1,
      attemptedAt,
      dueAt: new Date(attemptedAt.getTime() + retryDelaySeconds * 1000),
    })
    .where(isDelivery);
  if (status === GONE_STATUS) {
    await db
      .update(webhooks)
      .set({ enabled: false })
      .where(eq(webhooks.id, webhook.id));
  }
}

async function scheduleRemaining(
  { db, clock }: Services,
  webhookId: string,
): Promise<void> {
  const groups = await db
    .select({
      isAwaitingPreview: IS_AWAITING_PREVIEW,
      dueAt: min(webhookDeliveries.dueAt),
    })
    .from(webhookDeliveries)
    .where(matchPending(webhookId))
    .groupBy(sql`1`);
  const now = clock.now();
  // Rounded, so that concurrent schedules share one job.
  const pollCount = Math.floor(now.getTime() / PREVIEW_POLL_INTERVAL_MS) + 1;
  const nextPollAt = new Date(pollCount * PREVIEW_POLL_INTERVAL_MS);
  for (const { isAwaitingPreview, dueAt } of groups) {
    // A time in the past would put this webhook ahead of the others.
    const futureDueAt = dueAt && dueAt > now ? dueAt : undefined;
    await scheduleSending(
      db,
      webhookId,
      isAwaitingPreview ? nextPollAt : futureDueAt,
    );
  }
}

/** Sends the webhook's due deliveries, oldest first, and schedules a job for the rest. */
export async function sendDueDeliveries(
  services: Services,
  webhookId: string,
  signal: AbortSignal,
): Promise<void> {
  const { db } = services;
  const deadlineMs = performance.now() + JOB_TIME_SLICE_MS;
  while (performance.now() < deadlineMs && !signal.aborted) {
    const webhook = await findActiveWebhook(db, webhookId);
    if (!webhook) {
      await db
        .update(webhookDeliveries)
        .set({ state: 'failed', error: 'The webhook was turned off.' })
        .where(matchPending(webhookId));
      return;
    }
    const delivery = await findDueDelivery(services, webhookId);
    if (!delivery) {
      break;
    }
    await attemptDelivery(services, webhook, delivery);
  }
  await scheduleRemaining(services, webhookId);
}
