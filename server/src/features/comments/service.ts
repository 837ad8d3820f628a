import { eq } from 'drizzle-orm';
import type {
  Comment,
  CreateCommentRequest,
} from '../../../../domain/schemas/comments';
import { findVersion } from '../../../../domain/versions';
import {
  createInvalidInputError,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getAuthorColumns } from '../access/authors';
import {
  assertPermission,
  requireProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import { recordActivity } from '../notifications/activity';
import { writeProjectAs, type AuthorizedWrite } from '../sync/writeProject';
import { listCommentRecords } from './records';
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

async function insertComment(
  write: AuthorizedWrite,
  assetId: string,
  request: CreateCommentRequest,
): Promise<void> {
  const { tx, access, projectId, revision, now } = write;
  const version = findVersion(
    await getAssetRecord(tx, access, assetId),
    request.versionId,
  );
  if (!version) {
    throw createNotFoundError('version');
  }
  if (request.text === '') {
    throw createInvalidInputError(
      'Write a comment, or add a drawing or an attachment.',
    );
  }
  if ((request.timecodeMs ?? 0) > (version.durationMs ?? 0)) {
    throw createInvalidInputError(
      "A comment's time can't be past the end of the clip.",
    );
  }
  if (request.audience === 'team') {
    assertPermission(access, 'viewTeamThreads');
  }

  const shareId =
    access.viewer.kind === 'visitor' ? access.viewer.share.id : null;
  const inserted = await tx
    .insert(comments)
    .values({
      ...request,
      ...getAuthorColumns(access.viewer),
      projectId,
      assetId,
      versionId: version.versionId,
      audience: shareId ? 'share' : (request.audience ?? 'project'),
      shareId,
      revision,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: comments.id });
  if (inserted.length > 0) {
    await recordActivity(write, access.viewer, {
      type: 'comment',
      commentId: request.id,
    });
  }
}

export async function createComment(
  services: Services,
  viewer: Viewer,
  assetId: string,
  request: CreateCommentRequest,
): Promise<Comment> {
  const projectId = await getAssetProjectId(services.db, assetId);
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'comment', event: 'comment.created' },
    async write => {
      await insertComment(write, assetId, request);
      const [comment] = await listCommentRecords(
        write.tx,
        write.access,
        eq(comments.id, request.id),
      );
      if (!comment) {
        throw createNotFoundError('comment');
      }
      return comment;
    },
  );
}
