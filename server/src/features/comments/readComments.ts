import { and, eq } from 'drizzle-orm';
import type { Annotation } from '../../../../domain/schemas/annotations';
import type { Comment } from '../../../../domain/schemas/comments';
import type { Page } from '../../../../domain/schemas/common';
import { createNotFoundError } from '../../platform/http/errors';
import { matchAfterCursor, toPage } from '../../platform/pagination';
import type { Services } from '../../platform/services';
import {
  listProjectAccess,
  requireProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import {
  findCommentProjectId,
  findLiveComment,
  listCommentRecords,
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
  const records = await listCommentRecords(
    db,
    access,
    and(
      eq(comments.assetId, asset.id),
      matchAfterCursor(comments, cursor, 'asc'),
    ),
    COMMENT_PAGE_SIZE + 1,
  );
  return toPage(records, COMMENT_PAGE_SIZE);
}

export async function findReadableComment(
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
