import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';
import type { LogAction } from './actions';

/** One line of the Activity page. Users' names are read with it, so a deleted account's is gone. */
export const logEntries = pgTable(
  'activity_log_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    projectId: createProjectIdColumn(),
    action: text().$type<LogAction>().notNull(),
    /** A user's id, or a guest's visit id. */
    actorId: uuid().notNull(),
    isGuest: boolean().notNull(),
    /** As they were at the time, since a guest can change both. */
    guestName: text(),
    guestEmail: text(),
    detail: text().notNull(),
    subjectCount: integer().notNull(),
    undoId: uuid(),
    isUndone: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
    /** When the last subject was added. */
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.id),
    index().on(table.projectId, table.actorId, table.id),
    index()
      .on(table.undoId)
      .where(sql`undo_id is not null`),
  ],
);
export type LogEntryRow = typeof logEntries.$inferSelect;

/** A file, folder, link or person that an entry is about. It outlives them. */
export const logSubjects = pgTable(
  'activity_log_subjects',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    entryId: bigint({ mode: 'number' })
      .notNull()
      .references(() => logEntries.id, { onDelete: 'cascade' }),
    /** As it was at the time. Null for a user. */
    name: text(),
    userId: uuid(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.entryId, table.id)],
);
