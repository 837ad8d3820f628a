import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { NamedItem } from '../../../../domain/schemas/items';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';

/** A version's own name, or with `shareId` the name that one share shows for it. */
export interface VersionName {
  assetId: string;
  versionId: string;
  shareId: string | null;
  name: string | null;
}

/** What one bulk rename replaced, for its Undo. */
export const bulkRenames = pgTable(
  'bulk_renames',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    authorId: uuid().notNull(),
    items: jsonb().$type<(NamedItem & { oldName: string })[]>().notNull(),
    versionNames: jsonb().$type<VersionName[]>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.projectId, table.createdAt)],
);
