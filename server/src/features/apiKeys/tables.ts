import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { projects } from '../projects/tables';
import { members } from '../workspaces/tables';

/** Revoking a key deletes its row. */
export const apiKeys = pgTable(
  'api_keys',
  {
    id: createIdColumn(),
    /** The owner's membership, so that a key ends with it and a new invitation revives none. */
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** Null for a key of the whole workspace. */
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    readOnly: boolean().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull(),
    tokenSuffix: text().notNull(),
    lastUsedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.tokenHash),
    index().on(table.memberId),
    index().on(table.projectId),
  ],
);
