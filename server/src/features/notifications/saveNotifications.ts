import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { compact, difference, intersectionBy, keyBy, pick } from 'es-toolkit';
import { matchAnyId, type Executor } from '../../platform/database';
import { scheduleMails } from './mailQueue';
import type { DeliveryPlan, NotificationSource } from './planDelivery';
import type { Subscriber } from './subscribers';
import { notifications, type NotificationRow } from './tables';

const MAX_STORED_ASSET_IDS = 100;

/** Each user's newest notification that the activity could merge into. */
async function listOpenBatches(
  tx: Executor,
  { projectId }: NotificationSource,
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

async function growBatches(
  tx: Executor,
  batches: NotificationRow[],
  { createdAt }: NotificationSource,
  { content }: DeliveryPlan,
): Promise<void> {
  if (batches.length === 0) {
    return;
  }
  const rows = batches.map(({ id, assetIds, count }) => {
    const addedAssetIds = difference(content.assetIds, assetIds);
    const repeatedCount = content.assetIds.length - addedAssetIds.length;
    return {
      id,
      assetIds: [...assetIds, ...addedAssetIds].slice(0, MAX_STORED_ASSET_IDS),
      count: count + content.count - repeatedCount,
    };
  });
  await tx.execute(sql`
    update notifications set sequence = default, asset_ids = grown."assetIds", count = grown.count,
      read = false, updated_at = ${createdAt.toISOString()}
    from json_to_recordset(${JSON.stringify(rows)}::json) as grown(id uuid, "assetIds" uuid[], count int)
    where notifications.id = grown.id`);
}

async function insertNotifications(
  tx: Executor,
  subscribers: Subscriber[],
  source: NotificationSource,
  { content, batch }: DeliveryPlan,
): Promise<void> {
  if (subscribers.length === 0) {
    return;
  }
  const recipients = subscribers.map(subscriber => ({
    action: subscriber.type === 'mention' ? subscriber.type : content.action,
    ...subscriber,
  }));
  const common = {
    ...content,
    ...pick(source, [
      'projectId',
      'authorUserId',
      'authorVisitId',
      'createdAt',
    ]),
    assetIds: content.assetIds.slice(0, MAX_STORED_ASSET_IDS),
    batchKey: batch?.key,
  };
  // An edited comment is recorded again, for the sake of its new mentions, and so can conflict.
  const { rows } = await tx.execute<
    Pick<NotificationRow, 'id' | 'userId' | 'type'>
  >(sql`
    insert into notifications (user_id, type, action, required_permission, in_app, push,
      project_id, author_user_id, author_visit_id, asset_ids, version_id, version_number,
      comment_id, sitting_id, approval_request_id, share_id, undo_id, batch_key, count,
      created_at, updated_at)
    select recipient.*, common.*, common."createdAt"
    from json_to_recordset(${JSON.stringify(recipients)}::json) as recipient(
        "userId" uuid, type text, action text, "requiredPermission" text, "inApp" boolean, push boolean),
      json_to_record(${JSON.stringify(common)}::json) as common(
        "projectId" uuid, "authorUserId" uuid, "authorVisitId" uuid, "assetIds" uuid[], "versionId" uuid,
        "versionNumber" int, "commentId" uuid, "sittingId" uuid, "approvalRequestId" uuid,
        "shareId" uuid, "undoId" uuid, "batchKey" text, count int, "createdAt" timestamptz)
    on conflict do nothing
    returning id, user_id as "userId", type`);
  const mailedIds = intersectionBy(
    rows,
    subscribers.filter(({ email }) => email),
    ({ userId, type }) => `${userId} ${type}`,
  ).map(({ id }) => id);
  if (mailedIds.length > 0) {
    await scheduleMails(
      tx,
      await tx
        .select()
        .from(notifications)
        .where(matchAnyId(notifications.id, mailedIds)),
    );
  }
}

/** Merges the activity into each subscriber's open batch, or gives them a new notification. */
export async function saveNotifications(
  tx: Executor,
  subscribers: Subscriber[],
  source: NotificationSource,
  plan: DeliveryPlan,
): Promise<void> {
  const batchesByUserId = keyBy(
    await listOpenBatches(tx, source, plan),
    batch => batch.userId,
  );
  const findBatch = ({
    userId,
    inApp,
    push,
  }: Subscriber): NotificationRow | undefined => {
    const batch = batchesByUserId[userId];
    return batch?.inApp === inApp && batch.push === push ? batch : undefined;
  };
  await growBatches(tx, compact(subscribers.map(findBatch)), source, plan);
  await insertNotifications(
    tx,
    subscribers.filter(subscriber => !findBatch(subscriber)),
    source,
    plan,
  );
}
