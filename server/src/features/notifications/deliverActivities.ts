import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { announceToUsers } from '../sync/announcements';
import { acquireAdvisoryLock } from './advisoryLock';
import {
  planDelivery,
  type DeliveryPlan,
  type Recipient,
} from './planDelivery';
import { loadPreferences, selectChannels } from './preferences';
import { saveNotifications, type Subscriber } from './saveNotifications';
import { activities, type ActivityRow } from './tables';

// Each activity has a job of its own, so whatever one job leaves, a later one takes.
const MAX_ACTIVITIES_PER_JOB = 50;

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

async function deliverPlan(
  tx: Executor,
  activity: ActivityRow,
  plan: DeliveryPlan,
): Promise<void> {
  const subscribers = await listSubscribers(tx, activity, plan.recipients);
  await saveNotifications(tx, subscribers, activity, plan);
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
