import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { PROJECT_EVENTS } from '../../../../domain/schemas/sync';
import {
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';

/**
 * One row per committed project write. A cursor is valid only while its revision's row exists
 * with the same nonce, which detects both a purge and a restored backup.
 */
export const revisions = pgTable(
  'revisions',
  {
    projectId: createProjectIdColumn(),
    revision: createRevisionColumn(),
    nonce: uuid().notNull().defaultRandom(),
    event: text({ enum: PROJECT_EVENTS }).notNull(),
    /** The idempotency key of the queued edit that caused the write. */
    editId: uuid(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.revision] }),
    index().on(table.editId),
  ],
);
