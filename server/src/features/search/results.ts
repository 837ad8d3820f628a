import { eq, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { SearchResult } from '../../../../domain/schemas/search';
import {
  listMatchedValues,
  listSearchableValues,
  type SearchCandidate,
} from '../../../../domain/search';
import { matchAnyId, type Database } from '../../platform/database';
import type { Membership } from '../access/projectAccess';
import { assets, versions } from '../assets/tables';
import { listFieldRows } from '../fields/records';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { listProjectRecords } from '../projects/records';

interface SearchContext {
  db: Database;
  memberships: Membership[];
  words: string[];
}

function selectFolderNames(folderIds: SQL): SQL<string[]> {
  return sql`array(
    select ancestor.name
    from unnest(${folderIds}) with ordinality as step(id, position)
    join folders as ancestor on ancestor.id = step.id
    order by step.position)`;
}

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
      name: assets.name,
      tags: assets.tags,
      custom: assets.custom,
      kind: media.kind,
      thumbKey: media.thumbKey,
      path: selectFolderNames(sql`folders.path || folders.id`),
    })
    .from(assets)
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(assets.id, ids));
  return rows.map(({ tags, custom, ...row }) => ({
    ...row,
    type: 'asset',
    matchedValues: listMatchedValues(
      row.name,
      listSearchableValues({ tags, custom }, fields),
      words,
    ),
  }));
}

const RESULT_LOADERS = {
  project: loadProjectResults,
  folder: loadFolderResults,
  asset: loadAssetResults,
};

/** The full result for each of `candidates`, in their order. */
export async function loadResults(
  context: SearchContext,
  candidates: SearchCandidate[],
): Promise<SearchResult[]> {
  const resultsById = new Map<string, SearchResult>();
  for (const type of uniq(candidates.map(candidate => candidate.type))) {
    const ids = candidates
      .filter(candidate => candidate.type === type)
      .map(({ id }) => id);
    for (const result of await RESULT_LOADERS[type](context, ids)) {
      resultsById.set(result.id, result);
    }
  }
  return candidates.flatMap(({ id }) => resultsById.get(id) ?? []);
}
