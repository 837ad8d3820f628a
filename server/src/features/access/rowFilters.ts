import {
  and,
  eq,
  isNull,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { isTeamRole } from '../../../../domain/permissions';
import { matchAnyId } from '../../platform/database';
import { assets, versions } from '../assets/tables';
import { captionLinks } from '../captions/tables';
import { collections } from '../collections/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import type { Membership } from './projectAccess';
import type { RowScope } from './scopedQuery';
import { matchCoveredAsset, matchCoveredVersion } from './shareCoverage';

// Conditions for the rows that an access may see. They include deleted rows, for tombstones.

type Condition = SQL | undefined;

function matchVisibleVersionId(
  { viewer: { share } }: Pick<RowScope, 'viewer'>,
  versionId: Column,
): Condition {
  return share ? matchCoveredVersion(share.id, versionId) : undefined;
}

export function matchVisibleFolders(access: RowScope): Condition {
  return access.role === 'visitor'
    ? sql`false`
    : eq(folders.projectId, access.project.id);
}

export function matchVisibleCollections(access: RowScope): Condition {
  return isTeamRole(access.role)
    ? eq(collections.projectId, access.project.id)
    : sql`false`;
}

export function matchVisibleAssets({
  viewer: { share },
  project,
}: RowScope): Condition {
  return and(
    eq(assets.projectId, project.id),
    share ? matchCoveredAsset(share.id, assets.id) : undefined,
  );
}

/** Narrows the versions of assets that are already known to be visible. */
export function matchVisibleVersions(
  access: Pick<RowScope, 'viewer'>,
): Condition {
  return matchVisibleVersionId(access, versions.id);
}

/** The caption links that a share's visitors may read: not those of a file that the team has hidden in its followed folder. */
export function matchSharedCaptionLinks(
  shareId: string | Placeholder,
): Condition {
  const isFileHidden = sql`exists (
    select from versions as linked
    join versions as held on held.asset_id = linked.asset_id
    join followed_versions on followed_versions.version_id = held.id
    where linked.id = ${captionLinks.fileVersionId}
      and followed_versions.share_id = ${shareId} and followed_versions.excluded
      and not ${matchCoveredAsset(shareId, sql`linked.asset_id`)})`;
  return and(eq(captionLinks.state, 'shared'), sql`not ${isFileHidden}`);
}

/** For a join of `versions` and `media`: the visible versions and, for a visitor, the parsed caption files that are shared with them. */
export function matchPlayableVersions({
  viewer: { share },
}: Pick<RowScope, 'viewer'>): Condition {
  if (!share) {
    return undefined;
  }
  const isSharedLink = and(
    eq(captionLinks.fileVersionId, versions.id),
    matchSharedCaptionLinks(share.id),
    matchCoveredVersion(share.id, captionLinks.videoVersionId),
    matchLiveVersionId(captionLinks.videoVersionId),
  );
  return or(
    matchCoveredVersion(share.id, versions.id),
    sql`(${media.previews} ? 'cuesKey' and exists (select from ${captionLinks} where ${isSharedLink}))`,
  );
}

function matchReadableAudience({
  viewer: { share },
  permissions,
}: RowScope): Condition {
  if (share) {
    return eq(comments.shareId, share.id);
  }
  return permissions.includes('viewTeamThreads')
    ? undefined
    : eq(comments.audience, 'project');
}

export function matchVisibleComments(access: RowScope): Condition {
  return and(
    eq(comments.projectId, access.project.id),
    matchReadableAudience(access),
    matchVisibleVersionId(access, comments.versionId),
  );
}

/** `matchVisibleComments` for one user in many projects. */
export function matchMembershipComments(memberships: Membership[]): Condition {
  const matchProjects = (group: Membership[]): SQL =>
    matchAnyId(
      comments.projectId,
      group.map(({ project }) => project.id),
    );
  const [teamGroup, otherGroup] = partition(memberships, ({ permissions }) =>
    permissions.includes('viewTeamThreads'),
  );
  return or(
    matchProjects(teamGroup),
    and(matchProjects(otherGroup), eq(comments.audience, 'project')),
  );
}

/** A decision made in a share reaches that share and the team. */
function matchReadableDecisions({
  viewer: { share },
  permissions,
}: RowScope): Condition {
  if (share) {
    return eq(decisions.shareId, share.id);
  }
  return permissions.includes('viewTeamThreads')
    ? undefined
    : isNull(decisions.shareId);
}

export function matchVisibleDecisions(access: RowScope): Condition {
  return and(
    eq(decisions.projectId, access.project.id),
    matchReadableDecisions(access),
    matchVisibleVersionId(access, decisions.versionId),
  );
}

/** Whether neither the version in `versionIdColumn` nor its asset is deleted. */
export function matchLiveVersionId(versionIdColumn: Column): SQL {
  return sql`exists (
    select from versions join assets on assets.id = versions.asset_id
    where versions.id = ${versionIdColumn} and versions.deleted_at is null and not assets.deleted
  )`;
}
