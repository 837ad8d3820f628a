import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  avatarId: uuid(),
  /** An uploaded photo that a worker has yet to process. */
  pendingAvatarId: uuid(),
  avatarError: text(),
  passwordHash: text(),
  createdAt: createTimestampColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;
