import { and, eq, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Delivery, Webhook } from '../../../../domain/schemas/webhooks';
import { definePreparedQuery, type Executor } from '../../platform/database';
import { projects, type ProjectRow } from '../projects/tables';
import { members } from '../workspaces/tables';
import { webhooks, type DeliveryRow, type WebhookRow } from './tables';

// A former admin must not keep receiving the workspace's events.
const IS_OWNING_ADMIN = and(
  eq(members.id, webhooks.ownerMemberId),
  eq(members.role, 'admin'),
);
const IS_ACTIVE = and(IS_OWNING_ADMIN, webhooks.enabled);

const getProjectWebhooksQuery = definePreparedQuery(executor =>
  executor
    .select({ webhook: webhooks, project: projects })
    .from(webhooks)
    .innerJoin(members, IS_ACTIVE)
    .innerJoin(projects, eq(projects.workspaceId, webhooks.workspaceId))
    .where(eq(projects.id, sql.placeholder('projectId')))
    .for('key share', { of: webhooks })
    .prepare('list_project_webhooks'),
);

/** The webhooks that may send a project's events. Their rows cannot be deleted until the transaction ends. */
export async function listProjectWebhooks(
  executor: Executor,
  projectId: string,
): Promise<WebhookRow[]> {
  const rows = await getProjectWebhooksQuery(executor).execute({ projectId });
  return rows
    .filter(({ webhook, project }) => coversProject(webhook, project))
    .map(row => row.webhook);
}

export async function findActiveWebhook(
  executor: Executor,
  webhookId: string,
): Promise<WebhookRow | undefined> {
  const [row] = await executor
    .select({ webhook: webhooks })
    .from(webhooks)
    .innerJoin(members, IS_ACTIVE)
    .where(eq(webhooks.id, webhookId));
  return row?.webhook;
}

export function coversProject(
  { includePrivateProjects }: WebhookRow,
  { isPrivate, deletedAt }: ProjectRow,
): boolean {
  return !deletedAt && (!isPrivate || includePrivateProjects);
}

export async function listWebhookRecords(
  executor: Executor,
  condition: SQL,
): Promise<Webhook[]> {
  const rows = await executor
    .select({
      webhook: webhooks,
      ownerId: members.id,
      latestError: sql<string | null>`(
        select error from webhook_deliveries
        where webhook_id = ${webhooks.id} and attempted_at is not null
        order by attempted_at desc limit 1)`,
    })
    .from(webhooks)
    .leftJoin(members, IS_OWNING_ADMIN)
    .where(condition)
    .orderBy(webhooks.createdAt, webhooks.id);
  return rows.map(({ webhook, ownerId, latestError }) => ({
    ...pick(webhook, [
      'id',
      'url',
      'events',
      'format',
      'includeTeamComments',
      'includePrivateProjects',
    ]),
    host: new URL(webhook.url).host,
    enabled: webhook.enabled && ownerId !== null,
    isFailing: latestError !== null,
  }));
}

export function toDeliveryRecord(row: DeliveryRow): Delivery {
  return {
    ...pick(row, ['id', 'state', 'attemptCount', 'error']),
    eventType: row.event.type,
    attemptedAt: row.attemptedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
