import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { ChannelSwitches } from '../../../../domain/schemas/notifications';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { announceToUsers } from '../sync/announcements';
import { acquireAdvisoryLock } from './advisoryLock';
import { scheduleMail } from './mailQueue';
import {
  planDelivery,
  type DeliveryPlan,
  type Recipient,
} from './planDelivery';
import { loadPreferences, selectChannels } from './preferences';
import {
  activities,
  notifications,
  type ActivityRow,
  type NotificationRow,
} from './tables';

const MAX_STORED_ASSET_IDS = 100;
// Each activity has a job of its own, so whatever one job leaves, a later one takes.
const MAX_ACTIVITIES_PER_JOB = 50;

type Subscriber = Recipient & ChannelSwitches;

/** Omits the activity's author, and those who turned every channel off. */
async function listSubscribers(
  tx: Executor,
  { projectId, authorUserId }: ActivityRow,
  recipients: Recipient[],
): Promise<Subscriber[]> {
  const lookUpPreferences = await loadPreferences(
    tx,
    recipients.map(({ userId }) => userId),
  );
  return recipients
    .filter(({ userId }) => userId !== authorUserId)
    .map(recipient => ({
      ...recipient,
      ...selectChannels(
        lookUpPreferences(recipient.userId),
        recipient.type,
        projectId,
      ),
    }))
    .filter(({ push, inApp, email }) => push || inApp || email);
}

/** Each user's newest notification that the activity could merge into. */
async function listOpenBatches(
  tx: Executor,
  { projectId }: ActivityRow,
  { batch }: DeliveryPlan,
): Promise<NotificationRow[]> {
  if (!batch) {
    return [];
  }
  return tx
    .selectDistinctOn([notifications.userId])
    .from(notifications)
    .where(
      and(
        eq(notifications.projectId, projectId),
        eq(notifications.batchKey, batch.key),
        gt(notifications.updatedAt, new Date(batch.sinceMs)),
      ),
    )
    .orderBy(notifications.userId, desc(notifications.sequence));
}

async function growBatch(
  tx: Executor,
  batch: NotificationRow,
  { createdAt }: ActivityRow,
  { content }: DeliveryPlan,
): Promise<void> {
  const addedAssetIds = difference(content.assetIds, batch.assetIds);
  const repeatedCount = content.assetIds.length - addedAssetIds.length;
  await tx
    .update(notifications)
    .set({
      sequence: sql`default`,
      assetIds: [...batch.assetIds, ...addedAssetIds].slice(
        0,
        MAX_STORED_ASSET_IDS,
      ),
      count: batch.count + content.count - repeatedCount,
      read: false,
      updatedAt: createdAt,
    })
    .where(eq(notifications.id, batch.id));
}

async function insertNotification(
  tx: Executor,
  { email, ...subscriber }: Subscriber,
  { projectId, authorUserId, authorVisitId, createdAt }: ActivityRow,
  { content, batch }: DeliveryPlan,
): Promise<void> {
  const [notification] = await tx
    .insert(notifications)
    .values({
      ...subscriber,
      ...content,
      action: subscriber.type === 'mention' ? 'mention' : content.action,
      assetIds: content.assetIds.slice(0, MAX_STORED_ASSET_IDS),
      batchKey: batch?.key,
      projectId,
      authorUserId,
      authorVisitId,
      createdAt,
      updatedAt: createdAt,
    })
    // An edited comment is recorded again, for the sake of its new mentions.
    .onConflictDoNothing()
    .returning();
  if (notification && email) {
    await scheduleMail(tx, notification);
  }
}

async function deliverPlan(
  tx: Executor,
  activity: ActivityRow,
  plan: DeliveryPlan,
): Promise<void> {
  const subscribers = await listSubscribers(tx, activity, plan.recipients);
  const openBatches = await listOpenBatches(tx, activity, plan);
  for (const subscriber of subscribers) {
    const batch = openBatches.find(
      ({ userId, inApp, push }) =>
        userId === subscriber.userId &&
        inApp === subscriber.inApp &&
        push === subscriber.push,
    );
    await (batch
      ? growBatch(tx, batch, activity, plan)
      : insertNotification(tx, subscriber, activity, plan));
  }
  await announceToUsers(
    tx,
    subscribers.map(({ userId }) => userId),
    'notification.created',
  );
}

/** Turns a project's recorded activity into notifications, in order and exactly once. */
export function deliverActivities(
  { db }: Services,
  projectId: string,
): Promise<void> {
  return db.transaction(async tx => {
    // Serializes deliveries, so that a batch is never created twice. Writers do not wait for it.
    await acquireAdvisoryLock(tx, `activities ${projectId}`);
    const rows = await tx
      .select()
      .from(activities)
      .where(eq(activities.projectId, projectId))
      .orderBy(activities.sequence)
      .limit(MAX_ACTIVITIES_PER_JOB);
    if (rows.length === 0) {
      return;
    }
    const memberships = await listMemberships(tx, eq(projects.id, projectId));
    for (const row of rows) {
      const plan = await planDelivery({ ...row, tx, memberships });
      if (plan) {
        await deliverPlan(tx, row, plan);
      }
    }
    await tx.delete(activities).where(
      inArray(
        activities.sequence,
        rows.map(row => row.sequence),
      ),
    );
  });
}
