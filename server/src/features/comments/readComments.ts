import { and, eq } from 'drizzle-orm';
import type { Annotation } from '../../../../domain/schemas/annotations';
import type { Comment } from '../../../../domain/schemas/comments';
import type { Page } from '../../../../domain/schemas/common';
import { createNotFoundError } from '../../platform/http/errors';
import {
  countPageRows,
  matchAfterCursor,
  toPage,
} from '../../platform/pagination';
import type { Services } from '../../platform/services';
import {
  listProjectAccess,
  requireProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import {
  COMMENT_SIZE_BYTES,
  findCommentProjectId,
  findLiveComment,
  listCommentsById,
  matchReadableComments,
} from './records';
import { comments } from './tables';

export const COMMENT_PAGE_SIZE = 5000;

/** Oldest first. */
export async function listComments(
  { db }: Services,
  viewer: Viewer,
  assetId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const projectId = await getAssetProjectId(db, assetId);
  const access = await requireProjectAccess(db, viewer, projectId);
  const asset = await getAssetRecord(db, access, assetId);
  const candidates = await db
    .select({ id: comments.id, sizeBytes: COMMENT_SIZE_BYTES })
    .from(comments)
    .where(
      and(
        eq(comments.assetId, asset.id),
        matchAfterCursor(comments, cursor, 'asc'),
        matchReadableComments(access),
      ),
    )
    .orderBy(comments.createdAt, comments.id)
    .limit(COMMENT_PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(
    candidates,
    countPageRows(candidates, COMMENT_PAGE_SIZE),
  );
  const ids = items.map(({ id }) => id);
  return { items: await listCommentsById(db, access, ids), nextCursor };
}

async function findReadableComment(
  { db }: Services,
  viewer: Viewer,
  commentId: string,
): Promise<Comment | undefined> {
  const projectId = await findCommentProjectId(db, commentId);
  const [access] = projectId
    ? await listProjectAccess(db, [viewer], projectId)
    : [];
  return access && findLiveComment(db, access, commentId);
}

/** An annotation's key is the id of its comment. */
export async function getAnnotation(
  services: Services,
  viewer: Viewer,
  annotationKey: string,
): Promise<Annotation> {
  const comment = await findReadableComment(services, viewer, annotationKey);
  if (!comment?.annotation) {
    throw createNotFoundError('drawing');
  }
  return comment.annotation;
}
