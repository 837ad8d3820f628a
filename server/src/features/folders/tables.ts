import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';
import { users } from '../users/tables';

export const folders = pgTable(
  'folders',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    parentId: uuid().references((): AnyPgColumn => folders.id),
    name: text().notNull(),
    nameKey: text().notNull(),
    searchKey: text().notNull(),
    /** Ancestor ids, root first. */
    path: uuid().array().notNull(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    deleted: boolean().notNull().default(false),
    /** Groups the rows of one deletion, so that Undo restores exactly those. */
    deletionId: uuid(),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    index().on(table.parentId),
    index()
      .on(table.deletionId)
      .where(sql`deleted`),
    uniqueIndex()
      .on(table.parentId, table.nameKey)
      .where(sql`not deleted`),
    index('folders_search_index').using('gin', sql`search_key gin_trgm_ops`),
  ],
);
export type FolderRow = typeof folders.$inferSelect;
