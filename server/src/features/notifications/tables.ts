import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  NOTIFICATION_ACTIONS,
  NOTIFICATION_TYPES,
} from '../../../../domain/schemas/notifications';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';
import { users } from '../users/tables';

export const REQUIRED_PERMISSIONS = [
  'view',
  'viewTeamThreads',
  'manageShares',
] as const;

const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Author and target have no foreign keys: a notification outlives them, and says so. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    /** Orders the Inbox. A batch takes a new value each time it grows. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    userId: createUserIdColumn(),
    projectId: createProjectIdColumn(),
    /** Checked on every read. Null for a user who reads the thread as a visitor of `shareId`. */
    requiredPermission: text({ enum: REQUIRED_PERMISSIONS }),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    action: text({ enum: NOTIFICATION_ACTIONS }).notNull(),
    authorUserId: uuid(),
    authorVisitId: uuid(),
    assetIds: uuid().array().notNull(),
    /** The version of a decision on one asset, or the first of a bulk decision on older versions. */
    versionId: uuid(),
    versionNumber: integer(),
    commentId: uuid(),
    /** Equal for one author's comments on one version with no long pause. The Inbox shows them as one item. */
    sittingId: uuid(),
    approvalRequestId: uuid(),
    shareId: uuid(),
    /** Set for an edit that can be undone. */
    undoId: uuid(),
    /** Equal for activity that may merge into one notification. */
    batchKey: text(),
    count: integer().notNull(),
    inApp: boolean().notNull(),
    push: boolean().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.userId, table.sequence),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`in_app and not read`),
    index().on(table.projectId, table.updatedAt),
    index()
      .on(table.undoId)
      .where(sql`undo_id is not null`),
    index()
      .on(table.sittingId, table.userId)
      .where(sql`sitting_id is not null`),
    index()
      .on(table.approvalRequestId)
      .where(sql`approval_request_id is not null`),
    uniqueIndex().on(table.commentId, table.userId, table.type),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** Notifications still to be mailed. */
export const pendingMails = pgTable('pending_mails', {
  notificationId: uuid()
    .primaryKey()
    .references(() => notifications.id, { onDelete: 'cascade' }),
});

/** A missing row means the defaults. */
export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    userId: createUserIdColumn(),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    push: boolean().notNull(),
    inApp: boolean().notNull(),
    email: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.type] })],
);

export const mutedProjects = pgTable(
  'muted_projects',
  { userId: createUserIdColumn(), projectId: createProjectIdColumn() },
  table => [primaryKey({ columns: [table.userId, table.projectId] })],
);
