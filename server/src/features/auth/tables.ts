import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { users } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    method: text({ enum: ['password', 'email'] }).notNull(),
    refreshTokenHash: text().notNull(),
    previousRefreshTokenHash: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.userId),
    index().on(table.refreshTokenHash),
    index().on(table.previousRefreshTokenHash),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

/** A mailed link and code. Both derive from the random id and SECRET, so neither is stored. */
export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: createIdColumn(),
    email: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.email)],
);
