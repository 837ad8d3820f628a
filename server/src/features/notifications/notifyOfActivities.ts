import { uniq } from 'es-toolkit';
import type { Executor } from '../../platform/database';
import { listProjectMemberships } from '../access/projectAccess';
import type { ActivityRow } from '../activity/tables';
import { announceToUsers } from '../writing/announcements';
import {
  downgradeRemovedMentions,
  supersedeCommentNotifications,
} from './editedMentions';
import { followVersionMove } from './followVersionMove';
import {
  planDelivery,
  type DeliveryPlan,
  type NotificationSource,
} from './planDelivery';
import { saveNotifications } from './saveNotifications';
import { supersedeStatusNotifications } from './settlements';
import { listSubscribers } from './subscribers';
import {
  deleteUndoneNotifications,
  schedulePushRelease,
} from './undoableEdits';

export async function deliverPlan(
  tx: Executor,
  source: NotificationSource,
  plan: DeliveryPlan,
): Promise<void> {
  const { content, editedComment } = plan;
  const subscribers = await listSubscribers(tx, source, plan);
  await saveNotifications(tx, subscribers, source, plan);
  if (editedComment) {
    const mentioned = subscribers.filter(({ type }) => type === 'mention');
    await supersedeCommentNotifications(tx, editedComment, mentioned);
    await downgradeRemovedMentions(tx, editedComment, content.action);
  }
  const followers = subscribers.filter(
    ({ type }) => type === 'approval_result',
  );
  if (followers.length > 0) {
    await supersedeStatusNotifications(tx, source, content.assetIds, followers);
  }
  if (content.undoId) {
    await schedulePushRelease(tx, source, content.undoId);
  }
  await announceToUsers(
    tx,
    uniq(subscribers.map(({ userId }) => userId)),
    'notification.created',
  );
}

/** The activity consumer that creates notifications. */
export async function notifyOfActivities(
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  const memberships = await listProjectMemberships(tx, projectId);
  for (const row of rows) {
    const { activity } = row;
    if (activity.type === 'undo') {
      await deleteUndoneNotifications(tx, row, activity.undoId);
      continue;
    }
    if (activity.type === 'version_move') {
      await followVersionMove(tx, projectId, activity);
      continue;
    }
    const plan = await planDelivery({ ...row, tx, memberships }, activity);
    if (plan) {
      await deliverPlan(tx, row, plan);
    }
  }
}
