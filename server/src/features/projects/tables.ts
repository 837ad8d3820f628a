import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { members, workspaces } from '../workspaces/tables';

export const projects = pgTable(
  'projects',
  {
    id: createIdColumn(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    searchKey: text().notNull(),
    rootFolderId: uuid().notNull(),
    archived: boolean().notNull().default(false),
    isPrivate: boolean().notNull().default(false),
    membersCanShare: boolean().notNull().default(false),
    reviewersCanApprove: boolean().notNull().default(true),
    reviewersCanComment: boolean().notNull().default(true),
    reviewersCanDownload: boolean().notNull().default(false),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
    deletedAt: createTimestampColumn(),
    /** Set with `deletedAt`. The project can be restored until then. */
    purgeAt: createTimestampColumn(),
  },
  table => [index().on(table.workspaceId)],
);
export type ProjectRow = typeof projects.$inferSelect;

/** A project's reviewers and, if it is private, its chosen members. */
export const projectMembers = pgTable(
  'project_reviewers',
  {
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.memberId] }),
    index().on(table.memberId),
  ],
);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builder.
export const createProjectIdColumn = () =>
  uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });
