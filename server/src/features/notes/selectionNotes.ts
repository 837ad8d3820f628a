import { inArray, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import { buildNoteTimeline } from '../../../../domain/noteTimeline';
import type { SelectionNoteOptions } from '../../../../domain/schemas/notes';
import { getVersionName, listVersions } from '../../../../domain/versions';
import { type Database, type Executor } from '../../platform/database';
import type { GeneratedFile } from '../../platform/http/fileReplies';
import { listAssetRecords } from '../assets/records';
import { assets } from '../assets/tables';
import { comments } from '../comments/tables';
import { getSelectionName, type Selection } from '../exports/selections';
import { matchContainedAssets, type Item } from '../items/loadItems';
import { listExportedComments } from './exportedComments';
import { streamCsv } from './formats/csv';
import { describeNotesFile } from './notesFile';
import { buildNoteThreads } from './noteThreads';

const PATH_COLLATOR = new Intl.Collator('en', { numeric: true });

/** The path of each folder in `items`, from the selected folder down and ending in a slash. */
function mapFolderPaths(items: Item[]): Map<string | null, string> {
  const pathsById = new Map<string | null, string>();
  for (const { id, parentId, name } of items.flatMap(item => item.subtree)) {
    pathsById.set(id, `${pathsById.get(parentId) ?? ''}${name}/`);
  }
  return pathsById;
}

export function matchSelectedComments(executor: Executor, items: Item[]): SQL {
  return inArray(
    comments.assetId,
    executor
      .select({ id: assets.id })
      .from(assets)
      .where(matchContainedAssets(items)),
  );
}

/** One CSV of the readable threads on every version of every asset in the selection. Its content reads from `db`. */
export async function exportSelectionNotes(
  db: Database,
  executor: Executor,
  selection: Selection,
  { scope, pins }: SelectionNoteOptions,
): Promise<GeneratedFile> {
  const { access, items } = selection;
  const commentRecords = await listExportedComments(
    executor,
    access,
    matchSelectedComments(executor, items),
    pins,
  );
  const assetRecords = await listAssetRecords(
    executor,
    access,
    uniq(commentRecords.map(({ assetId }) => assetId)),
  );

  const folderPaths = mapFolderPaths(items);
  const commentsByVersionId = groupBy(
    commentRecords,
    comment => comment.versionId,
  );
  const sections = assetRecords
    .flatMap(asset =>
      listVersions(asset).map(version => ({
        filePath:
          (folderPaths.get(asset.folderId) ?? '') +
          getVersionName(asset, version),
        versionNumber: version.versionNumber,
        timeline: buildNoteTimeline(version),
        threads: buildNoteThreads(
          commentsByVersionId[version.versionId] ?? [],
          scope,
        ),
      })),
    )
    .sort((first, second) =>
      PATH_COLLATOR.compare(first.filePath, second.filePath),
    );
  return {
    ...describeNotesFile(getSelectionName(selection), 'csv'),
    content: streamCsv(db, access, sections),
  };
}
