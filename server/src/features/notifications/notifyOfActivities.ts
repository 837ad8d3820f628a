import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import type { ActivityRow } from '../activity/tables';
import { projects } from '../projects/tables';
import { announceToUsers } from '../writing/announcements';
import {
  planDelivery,
  type DeliveryPlan,
  type Recipient,
} from './planDelivery';
import { loadPreferences, selectChannels } from './preferences';
import { saveNotifications, type Subscriber } from './saveNotifications';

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

/** The activity consumer that creates notifications. */
export async function notifyOfActivities(
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  const memberships = await listMemberships(tx, eq(projects.id, projectId));
  for (const row of rows) {
    const plan = await planDelivery({ ...row, tx, memberships });
    if (plan) {
      await deliverPlan(tx, row, plan);
    }
  }
}
