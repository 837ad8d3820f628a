import type { Column, SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import {
  RECORD_TYPES,
  type ChangePage,
  type RecordType,
} from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import {
  matchVisibleAssets,
  matchVisibleCollections,
  matchVisibleComments,
  matchVisibleDecisions,
  matchVisibleFolders,
} from '../access/rowFilters';
import type { RowScope } from '../access/scopedQuery';
import { listAssetRecords } from '../assets/records';
import { assets } from '../assets/tables';
import {
  COLLECTION_SIZE_BYTES,
  listCollectionRecords,
} from '../collections/records';
import { collections } from '../collections/tables';
import { COMMENT_SIZE_BYTES, listCommentsById } from '../comments/records';
import { comments } from '../comments/tables';
import { listDecisionRecords } from '../decisions/records';
import { decisions } from '../decisions/tables';
import { listFolderRecords } from '../folders/records';
import { folders } from '../folders/tables';

export interface RecordRef {
  type: RecordType;
  id: string;
}

interface RecordSource<Items> {
  table: PgTable & { id: Column; revision: Column; assetId?: Column };
  /** Includes deleted rows, for tombstones. */
  matchVisibleRows(scope: RowScope): SQL | undefined;
  /** The live, visible records among `ids`. */
  listRecords(
    executor: Executor,
    access: ProjectAccess,
    ids: string[],
  ): Promise<Items>;
  /** Needed only where a record's size varies widely. */
  sizeBytes?: SQL;
}

export const RECORD_SOURCES: {
  [Type in RecordType]: RecordSource<ChangePage[Type]>;
} = {
  folders: {
    table: folders,
    matchVisibleRows: matchVisibleFolders,
    listRecords: listFolderRecords,
  },
  collections: {
    table: collections,
    matchVisibleRows: matchVisibleCollections,
    listRecords: listCollectionRecords,
    sizeBytes: COLLECTION_SIZE_BYTES,
  },
  assets: {
    table: assets,
    matchVisibleRows: matchVisibleAssets,
    listRecords: listAssetRecords,
  },
  comments: {
    table: comments,
    matchVisibleRows: matchVisibleComments,
    listRecords: listCommentsById,
    sizeBytes: COMMENT_SIZE_BYTES,
  },
  decisions: {
    table: decisions,
    matchVisibleRows: matchVisibleDecisions,
    listRecords: listDecisionRecords,
  },
};

/** Omits the records that are deleted or invisible. */
export async function loadRecords(
  executor: Executor,
  access: ProjectAccess,
  refs: RecordRef[],
): Promise<Pick<ChangePage, RecordType>> {
  const entries = [];
  for (const type of RECORD_TYPES) {
    const { listRecords } = RECORD_SOURCES[type];
    const ids = refs.filter(ref => ref.type === type).map(ref => ref.id);
    entries.push([
      type,
      ids.length > 0 ? await listRecords(executor, access, ids) : [],
    ]);
  }
  return Object.fromEntries(entries);
}
