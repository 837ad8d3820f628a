import {
  and,
  arrayContains,
  eq,
  isNull,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import {
  buildFolderPaths,
  type FolderPaths,
} from '../../../../domain/folderPaths';
import {
  runFolderQuery,
  type FolderQuery,
} from '../../../../domain/folderQuery';
import { groupToMap } from '../../../../domain/groupToMap';
import { resolveVerdict } from '../../../../domain/verdict';
import { matchAnyId, type Executor } from '../../platform/database';
import { listMemberships, type ProjectAccess } from '../access/projectAccess';
import {
  matchVisibleAssets,
  matchVisibleComments,
  matchVisibleFolders,
} from '../access/rowFilters';
import { assets, versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { loadReviewResolver, selectReview } from '../decisions/selectReview';
import { listFieldRows, toFieldRecord } from '../fields/records';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { projects } from '../projects/tables';
import { users } from '../users/tables';

/** Bounds the work of one request. A larger folder's order is final only once the project has loaded. */
const MAX_SORTED_ROWS = 50_000;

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

/** Matches the folders at any depth below the query's, if it includes them. */
export function matchIncludedSubfolders(query: FolderQuery): SQL | undefined {
  return query.filter.includeSubfolders
    ? arrayContains(folders.path, [query.folderId])
    : undefined;
}

async function loadFolderPaths(
  executor: Executor,
  access: ProjectAccess,
  query: FolderQuery,
): Promise<FolderPaths> {
  const rows = await executor
    .select({ id: folders.id, name: folders.name, parentId: folders.parentId })
    .from(folders)
    .where(
      and(
        or(eq(folders.id, query.folderId), matchIncludedSubfolders(query)),
        matchVisibleFolders(access),
        not(folders.deleted),
      ),
    )
    .orderBy(folders.path)
    .limit(MAX_SORTED_ROWS);
  const rowsByParentId = groupToMap(rows, row => row.parentId);
  return buildFolderPaths(
    rows.find(({ id }) => id === query.folderId),
    parentId => rowsByParentId.get(parentId) ?? [],
  );
}

async function listAssetIdsWithOpenThreads(
  executor: Executor,
  access: ProjectAccess,
  folderIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ id: assets.id })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(comments, eq(comments.versionId, versions.id))
    .where(
      and(
        matchAnyId(assets.folderId, folderIds),
        matchVisibleComments(access),
        isNull(versions.deletedAt),
        isNull(comments.parentId),
        not(comments.resolved),
        not(comments.deleted),
      ),
    );
  return rows.map(row => row.id);
}

/** The ids of a query's assets in the order that the app shows them, then those that the filter hides. */
export async function listOrderedAssetIds(
  executor: Executor,
  access: ProjectAccess,
  query: FolderQuery,
): Promise<string[]> {
  const folderPaths = await loadFolderPaths(executor, access, query);
  const folderIds = [...folderPaths.keys()];
  const rows = await executor
    .select({
      id: assets.id,
      name: assets.name,
      versionName: versions.name,
      folderId: assets.folderId,
      status: assets.status,
      // The subquery runs for each row, and only this criterion reads its result.
      review:
        query.filter.verdicts.length > 0
          ? selectReview(versions.id)
          : sql<null>`null`,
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
        matchAnyId(assets.folderId, folderIds),
        matchVisibleAssets(access),
        not(assets.deleted),
      ),
    )
    .limit(MAX_SORTED_ROWS);
  const fieldRows = await listFieldRows(executor, [access.project.workspaceId]);
  const fields = fieldRows.map(toFieldRecord);
  const people = await listProjectPeople(executor, access.project.id);
  const idsWithOpenThreads = new Set(
    query.filter.hasOpenComments
      ? await listAssetIdsWithOpenThreads(executor, access, folderIds)
      : [],
  );
  const resolveReview = await loadReviewResolver(
    executor,
    rows.flatMap(row => row.review ?? []),
  );

  const assetsByFolderId = groupToMap(
    rows.map(row => ({
      verdict: row.review
        ? resolveVerdict(resolveReview(row.review))
        : 'waiting',
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    asset => asset.folderId,
  );
  const { shownAssets, groups } = runFolderQuery(query, {
    folderPaths,
    assets: folderIds.flatMap(id => assetsByFolderId.get(id) ?? []),
    fields,
    people,
    countOpenThreads: ({ id }) => Number(idsWithOpenThreads.has(id)),
  });
  const orderedAssets = groups?.flatMap(group => group.assets) ?? shownAssets;
  return uniq([...orderedAssets, ...rows].map(({ id }) => id));
}
