import { and, eq, isNull, not } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { filterAssets } from '../../../../domain/filtering';
import type { FolderQuery } from '../../../../domain/folderQuery';
import { groupAssets } from '../../../../domain/grouping';
import { sortAssets } from '../../../../domain/sorting';
import { matchAnyId, type Executor } from '../../platform/database';
import { listMemberships, type ProjectAccess } from '../access/projectAccess';
import { matchVisibleAssets, matchVisibleComments } from '../access/rowFilters';
import { assets, versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { listFieldRows, toFieldRecord } from '../fields/records';
import { media } from '../media/tables';
import { projects } from '../projects/tables';
import { users } from '../users/tables';

/** Bounds the work of one request. A larger folder's order is final only once the project has loaded. */
const MAX_SORTED_ASSETS = 50_000;

async function listProjectPeople(
  executor: Executor,
  projectId: string,
): Promise<{ id: string; displayName: string }[]> {
  const memberships = await listMemberships(
    executor,
    eq(projects.id, projectId),
  );
  const userIds = memberships.map(({ userId }) => userId);
  return executor
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(matchAnyId(users.id, userIds));
}

async function listAssetIdsWithOpenThreads(
  executor: Executor,
  access: ProjectAccess,
  folderId: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ id: assets.id })
    .from(assets)
    .innerJoin(comments, eq(comments.versionId, assets.versionId))
    .where(
      and(
        eq(assets.folderId, folderId),
        matchVisibleComments(access),
        isNull(comments.parentId),
        not(comments.resolved),
        not(comments.deleted),
      ),
    );
  return rows.map(row => row.id);
}

/** The ids of a folder's assets in the order that the app shows them, then those that the filter hides. */
export async function listOrderedAssetIds(
  executor: Executor,
  access: ProjectAccess,
  query: FolderQuery,
): Promise<string[]> {
  const { folderId, filter, groupBy } = query;
  const rows = await executor
    .select({
      id: assets.id,
      name: assets.name,
      status: assets.status,
      rating: assets.rating,
      tags: assets.tags,
      custom: assets.custom,
      uploaderId: assets.uploaderId,
      createdAt: assets.createdAt,
      kind: media.kind,
      sizeBytes: media.sizeBytes,
      durationMs: media.durationMs,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(assets.folderId, folderId),
        matchVisibleAssets(access),
        not(assets.deleted),
      ),
    )
    .limit(MAX_SORTED_ASSETS);
  const fieldRows = await listFieldRows(executor, [access.project.workspaceId]);
  const fields = fieldRows.map(toFieldRecord);
  const people = await listProjectPeople(executor, access.project.id);
  const idsWithOpenThreads = new Set(
    filter.hasOpenComments
      ? await listAssetIdsWithOpenThreads(executor, access, folderId)
      : [],
  );

  const sortedAssets = sortAssets(
    rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
    query,
    fields,
    people,
  );
  const matchingAssets = filterAssets(sortedAssets, filter, ({ id }) =>
    Number(idsWithOpenThreads.has(id)),
  );
  const shownAssets =
    groupAssets(matchingAssets, groupBy, fields)?.flatMap(
      group => group.assets,
    ) ?? matchingAssets;
  return uniq([...shownAssets, ...sortedAssets]).map(({ id }) => id);
}
