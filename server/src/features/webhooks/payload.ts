import { and, eq, isNull, not } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { buildAssetLink } from '../../../../domain/links';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { selectAuthor } from '../access/authors';
import { assets, undoEntries, versions } from '../assets/tables';
import { comments, type CommentRow } from '../comments/tables';
import { media } from '../media/tables';
import { projects } from '../projects/tables';
import { coversProject } from './records';
import {
  webhookDeliveries,
  type DeliveryRow,
  type WebhookEvent,
  type WebhookRow,
} from './tables';

const COMMENT_KEYS = [
  'id',
  'parentId',
  'audience',
  'text',
  'timecodeMs',
  'page',
] as const;

export interface PayloadAsset {
  id: string;
  name: string;
  versionId: string;
  versionNumber: number;
  previewError: string | null;
  url: string;
}

export interface WebhookPayload {
  type: WebhookEvent['type'];
  timestamp: string;
  data: Pick<WebhookEvent, 'decision' | 'request'> & {
    assets: PayloadAsset[];
    project?: { id: string; name: string };
    actor?: { name: string | null; isGuest: boolean };
    comment?: Pick<CommentRow, (typeof COMMENT_KEYS)[number]>;
  };
}

async function listLiveAssets(
  { db, settings }: Services,
  projectId: string,
  { versionIds, commentId }: WebhookEvent,
): Promise<PayloadAsset[]> {
  const rows = await db
    .select({
      id: assets.id,
      name: assets.name,
      versionId: versions.id,
      versionNumber: versions.number,
      previewError: media.previewError,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        matchAnyId(versions.id, versionIds),
        isNull(versions.deletedAt),
        not(assets.deleted),
      ),
    )
    .orderBy(assets.nameKey, versions.id);
  return rows.map(row => ({
    ...row,
    url: buildAssetLink(settings.PUBLIC_URL, {
      projectId,
      assetId: row.id,
      versionId: row.versionId,
      commentId,
    }),
  }));
}

async function findSendableComment(
  executor: Executor,
  { includeTeamComments }: WebhookRow,
  commentId: string,
): Promise<WebhookPayload['data']['comment']> {
  const [comment] = await executor
    .select()
    .from(comments)
    .where(and(eq(comments.id, commentId), not(comments.deleted)));
  return comment && (comment.audience !== 'team' || includeTeamComments)
    ? pick(comment, COMMENT_KEYS)
    : undefined;
}

async function isEditUndone(
  executor: Executor,
  { event: { undoId }, authorUserId }: DeliveryRow,
): Promise<boolean> {
  if (!undoId || !authorUserId) {
    return false;
  }
  const isUndone = and(
    eq(undoEntries.undoId, undoId),
    eq(undoEntries.authorId, authorUserId),
    undoEntries.undone,
  );
  return (await executor.$count(undoEntries, isUndone)) > 0;
}

/** Null if the event was undone, its subject is deleted, or the webhook leaves it out. */
export async function loadPayload(
  services: Services,
  webhook: WebhookRow,
  delivery: DeliveryRow,
): Promise<WebhookPayload | null> {
  const { db } = services;
  const { event } = delivery;
  const [source] = await db
    .select({ project: projects, ...selectAuthor(webhookDeliveries) })
    .from(webhookDeliveries)
    .innerJoin(projects, eq(projects.id, webhookDeliveries.projectId))
    .where(eq(webhookDeliveries.id, delivery.id));
  if (
    !source ||
    !coversProject(webhook, source.project) ||
    (await isEditUndone(db, delivery))
  ) {
    return null;
  }
  const liveAssets = await listLiveAssets(services, source.project.id, event);
  const comment = event.commentId
    ? await findSendableComment(db, webhook, event.commentId)
    : undefined;
  if (liveAssets.length === 0 || (event.commentId && !comment)) {
    return null;
  }
  return {
    type: event.type,
    timestamp: delivery.createdAt.toISOString(),
    data: {
      project: pick(source.project, ['id', 'name']),
      actor: { name: source.authorName, isGuest: source.authorIsGuest },
      assets: liveAssets,
      comment,
      decision: event.decision,
      request: event.request,
    },
  };
}
