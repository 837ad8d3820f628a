import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';
import { users } from '../users/tables';

/**
 * An entry of the Trash. An asset or folder, and the rows that were live inside it, carry this id
 * as `deletionId`. A version has its `deletedAt` set.
 */
export const deletions = pgTable(
  'deletions',
  {
    id: createIdColumn(),
    /** Orders the Trash. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    projectId: createProjectIdColumn(),
    itemType: text({ enum: ['asset', 'folder', 'version'] }).notNull(),
    itemId: uuid().notNull(),
    descendantCount: integer().notNull(),
    folderLevelCount: integer().notNull(),
    /** The one user who created the item and all it held, if there is one. The account may be deleted. */
    ownerId: uuid(),
    deletedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.sequence),
    index().on(table.createdAt),
  ],
);
export type DeletionRow = typeof deletions.$inferSelect;
