import { and, eq, max } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type {
  Comment,
  CreateCommentRequest,
} from '../../../../domain/schemas/comments';
import { toSearchKey } from '../../../../domain/text';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getAuthorColumns, getAuthorId } from '../access/authors';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId } from '../assets/records';
import { claimAttachments } from '../attachments/records';
import { recordActivity } from '../activity/recordActivity';
import { resolveCurrentAssetId } from '../versions/followMovedVersions';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { filterMentions, resolveThreadAudience } from './audiences';
import { listCommentableVersions } from './commentableVersions';
import { resolvePosition } from './position';
import { findLiveComment, findStoredComment, requireFound } from './records';
import { comments } from './tables';

export function createEmptyCommentError(): HttpError {
  return createInvalidInputError(
    'Write a comment, or add a drawing or an attachment.',
  );
}

async function findParent(
  { tx, access }: AuthorizedWrite,
  assetId: string,
  request: CreateCommentRequest,
): Promise<Comment | null> {
  if (!request.parentId) {
    return null;
  }
  const parent = await findLiveComment(tx, access, request.parentId);
  if (parent?.assetId !== assetId) {
    throw createNotFoundError('thread');
  }
  // Inheriting silently would publish a reply that was meant for the team.
  if (request.audience === 'team' && parent.audience !== 'team') {
    throw createInvalidInputError(
      "A reply can't be team only unless its thread is.",
    );
  }
  return parent;
}

/** Deleted comments count, so that a number never passes to another pin. */
async function getNextPinNumber(
  { tx }: AuthorizedWrite,
  series: Pick<Comment, 'versionId' | 'audience' | 'shareId'>,
): Promise<number> {
  const [row] = await tx
    .select({ lastNumber: max(comments.pinNumber) })
    .from(comments)
    .where(
      and(
        eq(comments.versionId, series.versionId),
        eq(comments.audience, series.audience),
        series.shareId ? eq(comments.shareId, series.shareId) : undefined,
      ),
    );
  return (row?.lastNumber ?? 0) + 1;
}

async function insertComment(
  write: AuthorizedWrite,
  assetId: string,
  request: CreateCommentRequest,
): Promise<void> {
  const { tx, access, projectId, revision, now } = write;
  const versions = await listCommentableVersions(tx, access, assetId);
  const parent = await findParent(write, assetId, request);
  const versionId = parent?.versionId ?? request.versionId;
  const version = versionId
    ? versions.find(candidate => candidate.versionId === versionId)
    : versions[0];
  if (!version) {
    throw createNotFoundError('version');
  }
  const target = { assetId, versionId: version.versionId };
  const { audience, shareId } =
    parent ?? (await resolveThreadAudience(write, target, request));
  const mentionedUserIds = request.mentionedUserIds ?? [];

  const { rowCount } = await tx
    .insert(comments)
    .values({
      ...target,
      ...getAuthorColumns(access.viewer),
      ...resolvePosition(version, request),
      id: request.id,
      projectId,
      // Threads are one level deep: a reply to a reply joins the same thread.
      parentId: parent && (parent.parentId ?? parent.id),
      audience,
      shareId,
      pinNumber:
        request.anchor &&
        (await getNextPinNumber(write, { ...target, audience, shareId })),
      text: request.text,
      searchKey: toSearchKey(request.text),
      annotationKey: request.annotation ? request.id : null,
      annotation: request.annotation,
      mentionedUserIds: await filterMentions(write, audience, mentionedUserIds),
      revision,
      createdAt: now,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new HttpError(409, 'id_taken', 'Another comment has this id.');
  }
}

async function attachUploads(
  { tx, access }: AuthorizedWrite,
  assetId: string,
  { id, attachments = [] }: CreateCommentRequest,
): Promise<void> {
  if (attachments.length === 0) {
    return;
  }
  const claimed = await claimAttachments(
    tx,
    { id, assetId, authorId: getAuthorId(access.viewer) },
    uniqBy(attachments, ({ key }) => key),
  );
  await tx
    .update(comments)
    .set({ attachments: claimed })
    .where(eq(comments.id, id));
}

/** Idempotent: a repeat returns the stored comment, even if it was edited or deleted since. */
export async function createComment(
  services: Services,
  viewer: Viewer,
  requestedAssetId: string,
  request: CreateCommentRequest,
): Promise<Comment> {
  const assetId = await resolveCurrentAssetId(services.db, {
    assetId: requestedAssetId,
    versionId: request.versionId,
  });
  const projectId = await getAssetProjectId(services.db, assetId);
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'comment', event: 'comment.created' },
    async write => {
      const { tx, access } = write;
      const stored = await findStoredComment(tx, access, request.id);
      if (
        stored?.assetId === assetId &&
        stored.authorId === getAuthorId(viewer)
      ) {
        return stored;
      }
      if (!(
        request.text ||
        request.annotation ||
        request.attachments?.length
      )) {
        throw createEmptyCommentError();
      }
      await insertComment(write, assetId, request);
      await attachUploads(write, assetId, request);
      await recordActivity(write, viewer, {
        type: 'comment',
        commentId: request.id,
      });
      return requireFound(await findStoredComment(tx, access, request.id));
    },
  );
}
