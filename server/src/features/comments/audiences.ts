import { and, desc, eq } from 'drizzle-orm';
import { canReadAudience } from '../../../../domain/commentRules';
import type {
  Audience,
  Comment,
  CreateCommentRequest,
  ShareAudience,
} from '../../../../domain/schemas/comments';
import { matchAnyId, type Executor } from '../../platform/database';
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  assertPermission,
  listMemberships,
  requireProjectAccess,
} from '../access/projectAccess';
import { matchCoveredVersion } from '../access/shareCoverage';
import { getShareState } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { getAssetProjectId } from '../assets/records';
import { versions } from '../assets/tables';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { users } from '../users/tables';
import type { AuthorizedWrite } from '../writing/writeProject';
import { members } from '../workspaces/tables';

const MAX_LISTED_AUDIENCES = 1000;

async function selectShareAudiences(
  executor: Executor,
  assetId: string,
  now: Date,
): Promise<ShareAudience[]> {
  const rows = await executor
    .select({
      share: shares,
      versionId: versions.id,
      creatorName: users.displayName,
    })
    .from(versions)
    .innerJoin(shares, matchCoveredVersion(shares.id, versions.id))
    .leftJoin(users, eq(users.id, shares.createdBy))
    .where(eq(versions.assetId, assetId))
    .orderBy(desc(shares.createdAt))
    .limit(MAX_LISTED_AUDIENCES);
  return rows.map(({ share, versionId, creatorName }) => ({
    shareId: share.id,
    title: share.title,
    versionId,
    isLive: getShareState(share, now) === 'live',
    createdAt: share.createdAt.toISOString(),
    creatorName,
  }));
}

export async function listShareAudiences(
  { db, clock }: Services,
  viewer: UserViewer,
  assetId: string,
): Promise<ShareAudience[]> {
  const projectId = await getAssetProjectId(db, assetId);
  await requireProjectAccess(db, viewer, projectId, 'viewTeamThreads');
  return selectShareAudiences(db, assetId, clock.now());
}

/** The audience of a new thread. A visitor's thread always belongs to their share. */
export async function resolveThreadAudience(
  { tx, access, now }: AuthorizedWrite,
  target: Pick<Comment, 'assetId' | 'versionId'>,
  request: CreateCommentRequest,
): Promise<Pick<Comment, 'audience' | 'shareId'>> {
  const shareId = request.shareId ?? null;
  const audience = request.audience ?? (shareId ? 'share' : 'project');
  if (access.viewer.share && audience !== 'team') {
    return { audience: 'share', shareId: access.viewer.share.id };
  }
  if (audience !== 'project') {
    assertPermission(access, 'viewTeamThreads');
  }
  if (audience !== 'share') {
    return { audience, shareId: null };
  }
  const candidates = await selectShareAudiences(tx, target.assetId, now);
  const share = candidates.find(
    candidate =>
      candidate.shareId === shareId && candidate.versionId === target.versionId,
  );
  if (!share?.isLive) {
    throw createInvalidInputError(
      "That share has ended, or doesn't show this version.",
    );
  }
  return { audience, shareId };
}

/** The `userIds` who can read a thread of `audience`, so that a mention never widens it. */
export async function filterMentions(
  { tx, projectId }: AuthorizedWrite,
  audience: Audience,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) {
    return [];
  }
  const memberships = await listMemberships(
    tx,
    and(eq(projects.id, projectId), matchAnyId(members.userId, userIds)),
  );
  return memberships
    .filter(({ role }) => canReadAudience(role, audience))
    .map(({ userId }) => userId);
}
