import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';
import { groupToMap } from '../../../../domain/groupToMap';
import type { SearchResult } from '../../../../domain/schemas/search';
import {
  listAlternateTitles,
  listMatchedValues,
  listSearchableValues,
} from '../../../../domain/search';
import {
  definePreparedQuery,
  matchAnyId,
  type Database,
} from '../../platform/database';
import { selectAuthor } from '../access/authors';
import type { Membership } from '../access/projectAccess';
import { assets, VERSION_THUMB_KEY, versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { listFieldRows } from '../fields/records';
import { selectFolderNames } from '../folders/records';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { listProjectRecords } from '../projects/records';
import type { ResultRef } from './candidates';

interface SearchContext {
  db: Database;
  memberships: Membership[];
  words: string[];
}

const ASSET_COLUMNS = {
  name: assets.name,
  kind: media.kind,
  thumbKey: VERSION_THUMB_KEY,
  path: selectFolderNames(sql`folders.path || folders.id`),
};

async function loadProjectResults(
  { db, memberships }: SearchContext,
  ids: string[],
): Promise<SearchResult[]> {
  const projects = await listProjectRecords(
    db,
    memberships.filter(({ project }) => ids.includes(project.id)),
  );
  return projects.map(({ id, name, thumbKey }) => ({
    type: 'project',
    id,
    projectId: id,
    name,
    thumbKey,
    path: [],
    kind: null,
    matchedValues: [],
  }));
}

async function loadFolderResults(
  { db }: SearchContext,
  ids: string[],
): Promise<SearchResult[]> {
  const rows = await db
    .select({
      id: folders.id,
      projectId: folders.projectId,
      name: folders.name,
      path: selectFolderNames(sql`folders.path`),
    })
    .from(folders)
    .where(matchAnyId(folders.id, ids));
  return rows.map(row => ({
    ...row,
    type: 'folder',
    kind: null,
    thumbKey: null,
    matchedValues: [],
  }));
}

async function loadAssetResults(
  { db, memberships, words }: SearchContext,
  ids: string[],
): Promise<SearchResult[]> {
  const fields = await listFieldRows(
    db,
    uniq(memberships.map(({ project }) => project.workspaceId)),
  );
  const rows = await db
    .select({
      id: assets.id,
      projectId: assets.projectId,
      versionName: versions.name,
      tags: assets.tags,
      custom: assets.custom,
      ...ASSET_COLUMNS,
    })
    .from(assets)
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(assets.id, ids));
  return rows.map(({ versionName, tags, custom, ...row }) => ({
    ...row,
    type: 'asset',
    matchedValues: listMatchedValues(
      row.name,
      [
        ...listAlternateTitles({ name: row.name, versionName }),
        ...listSearchableValues({ tags, custom }, fields),
      ],
      words,
    ),
  }));
}

const getCommentResultsQuery = definePreparedQuery(executor => {
  const threads = alias(comments, 'threads');
  return executor
    .select({
      id: comments.id,
      projectId: comments.projectId,
      assetId: comments.assetId,
      versionId: comments.versionId,
      olderVersionNumber: sql<
        number | null
      >`case when ${versions.id} <> ${assets.versionId} then ${versions.number} end`,
      text: comments.text,
      ...selectAuthor(comments),
      timecodeMs: sql<
        number | null
      >`coalesce(${comments.timecodeMs}, ${threads.timecodeMs})`,
      page: sql<number | null>`coalesce(${comments.page}, ${threads.page})`,
      ...ASSET_COLUMNS,
    })
    .from(comments)
    .leftJoin(threads, eq(threads.id, comments.parentId))
    .innerJoin(assets, eq(assets.id, comments.assetId))
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .innerJoin(versions, eq(versions.id, comments.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(comments.id, sql.placeholder('ids')))
    .prepare('load_comment_results');
});

async function loadCommentResults(
  { db }: SearchContext,
  ids: string[],
): Promise<SearchResult[]> {
  const rows = await getCommentResultsQuery(db).execute({ ids });
  return rows.map(row => ({ ...row, type: 'comment', matchedValues: [] }));
}

const RESULT_LOADERS = {
  project: loadProjectResults,
  folder: loadFolderResults,
  asset: loadAssetResults,
  comment: loadCommentResults,
};

/** The full result for each of `candidates`, in their order. */
export async function loadResults(
  context: SearchContext,
  candidates: ResultRef[],
): Promise<SearchResult[]> {
  const resultLists = await Promise.all(
    [...groupToMap(candidates, ({ type }) => type)].map(([type, group]) =>
      RESULT_LOADERS[type](
        context,
        group.map(({ id }) => id),
      ),
    ),
  );
  const resultsById = new Map(
    resultLists.flat().map(result => [result.id, result]),
  );
  return candidates.flatMap(({ id }) => resultsById.get(id) ?? []);
}
