import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { WORKSPACE_ROLES } from '../../../../domain/schemas/projects';
import type { Logo } from '../../../../domain/schemas/studios';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { users } from '../users/tables';

export const workspaces = pgTable('workspaces', {
  id: createIdColumn(),
  name: text().notNull(),
  ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
  logo: jsonb().$type<Logo>(),
  /** An uploaded logo that a worker has yet to process. */
  pendingLogoId: uuid(),
  hasLogoFailed: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull(),
});

export const members = pgTable(
  'members',
  {
    id: createIdColumn(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** Null while the member is only invited. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: WORKSPACE_ROLES }).notNull(),
    invitedAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.workspaceId, table.email),
    index().on(table.userId),
    index().on(table.email),
  ],
);
