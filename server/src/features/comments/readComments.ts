import { eq } from 'drizzle-orm';
import type { Annotation } from '../../../../domain/schemas/annotations';
import type { Comment } from '../../../../domain/schemas/comments';
import { createNotFoundError } from '../../platform/http/errors';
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

export async function listComments(
  { db }: Services,
  viewer: Viewer,
  assetId: string,
): Promise<Comment[]> {
  const projectId = await getAssetProjectId(db, assetId);
  const access = await requireProjectAccess(db, viewer, projectId);
  const asset = await getAssetRecord(db, access, assetId);
  return listCommentRecords(db, access, eq(comments.assetId, asset.id));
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
