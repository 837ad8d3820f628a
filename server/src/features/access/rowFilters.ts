import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { assets, versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { folders } from '../folders/tables';
import { shareAssets } from '../shares/tables';
import type { ProjectAccess } from './projectAccess';

// Conditions for the rows that an access may see. They include deleted rows, for tombstones.

type Condition = SQL | undefined;

function matchShared(
  { viewer }: Pick<ProjectAccess, 'viewer'>,
  column: Column,
  sharedColumn: Column,
): Condition {
  return viewer.kind === 'visitor'
    ? sql`${column} in (select ${sharedColumn} from ${shareAssets} where ${shareAssets.shareId} = ${viewer.share.id})`
    : undefined;
}

export function matchVisibleFolders(access: ProjectAccess): Condition {
  return access.viewer.kind === 'visitor'
    ? sql`false`
    : eq(folders.projectId, access.project.id);
}

export function matchVisibleAssets(access: ProjectAccess): Condition {
  return and(
    eq(assets.projectId, access.project.id),
    matchShared(access, assets.id, shareAssets.assetId),
  );
}

/** Narrows the versions of assets that are already known to be visible. */
export function matchVisibleVersions(
  access: Pick<ProjectAccess, 'viewer'>,
): Condition {
  return matchShared(access, versions.id, shareAssets.versionId);
}

function matchReadableAudience({
  viewer,
  permissions,
}: ProjectAccess): Condition {
  if (viewer.kind === 'visitor') {
    return eq(comments.shareId, viewer.share.id);
  }
  return permissions.includes('viewTeamThreads')
    ? undefined
    : eq(comments.audience, 'project');
}

export function matchVisibleComments(access: ProjectAccess): Condition {
  return and(
    eq(comments.projectId, access.project.id),
    matchReadableAudience(access),
    matchShared(access, comments.versionId, shareAssets.versionId),
  );
}

export function matchVisibleDecisions(access: ProjectAccess): Condition {
  const { viewer, project } = access;
  return and(
    eq(decisions.projectId, project.id),
    viewer.kind === 'visitor'
      ? eq(decisions.shareId, viewer.share.id)
      : undefined,
    matchShared(access, decisions.versionId, shareAssets.versionId),
  );
}
