import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { APPROVAL_STATES } from '../../../../domain/schemas/approvals';
import {
  APPROVAL_RULES,
  type ApprovalRule,
} from '../../../../domain/schemas/assets';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { versions } from '../assets/tables';
import { createProjectIdColumn } from '../projects/tables';
import { shares } from '../shares/tables';
import { users } from '../users/tables';

/** A change to a request that can change its result. */
export interface Amendment {
  addedApproverCount?: number;
  removedApproverCount?: number;
  /** The removed approvers who had requested changes. */
  removedObjectorCount?: number;
  removedFileCount?: number;
  /** The files that were deleted for good. */
  purgedFileCount?: number;
  newRule?: ApprovalRule | null;
  createdAt: string;
}

export const approvalRequests = pgTable(
  'approval_requests',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    requesterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Who hears of the result: the requester, and those of the requests that this one superseded. */
    followerIds: uuid().array().notNull(),
    rule: text({ enum: APPROVAL_RULES }).notNull().default('everyone'),
    dueAt: createTimestampColumn(),
    timeZone: text().notNull().default('UTC'),
    message: text().notNull().default(''),
    shareId: uuid().references(() => shares.id, { onDelete: 'set null' }),
    /** The request that superseded this one, which then waits for nobody. */
    nextRequestId: uuid(),
    /** The state after the latest write, to detect a change and to narrow queries. Readers compute the state. */
    reportedState: text({ enum: APPROVAL_STATES }).notNull().default('open'),
    /** Null if a purge, and no decision, gave the request that state. */
    reportedAt: createTimestampColumn(),
    amendments: jsonb().$type<Amendment[]>().notNull().default([]),
    cancelledAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId),
    index().on(table.requesterId),
    index().on(table.shareId),
    index().using('gin', table.followerIds),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
export type ApprovalRequestRow = typeof approvalRequests.$inferSelect;

const createRequestIdColumn = () =>
  uuid()
    .notNull()
    .references(() => approvalRequests.id, { onDelete: 'cascade' });

export const approvalVersions = pgTable(
  'approval_versions',
  {
    requestId: createRequestIdColumn(),
    versionId: uuid()
      .notNull()
      .references(() => versions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** The version's name and number when the request was made. */
    requestedName: text(),
    requestedNumber: integer(),
    /** The next request names this version too, and only that one counts for its verdict. */
    isCarriedOver: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.requestId, table.versionId] }),
    index().on(table.versionId),
  ],
);

/** An approver is an address. A decision is theirs when its author has proven that address. */
export const approvers = pgTable(
  'approvers',
  {
    requestId: createRequestIdColumn(),
    email: text().notNull(),
    position: integer().notNull(),
    /** They were not in the project when asked, and so were invited to the request's share. */
    isOutside: boolean().notNull(),
    /** The `formerAuthorId` of each deleted account of this address, so that its decisions still count. */
    formerAuthorIds: uuid().array().notNull().default([]),
    /** The last automatic reminder that was sent for the present due date. */
    sentReminder: text({ enum: ['approval_due', 'approval_late'] }),
    remindedAt: createTimestampColumn(),
    askedAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.requestId, table.email] }),
    index().on(table.email),
  ],
);
export type ApproverRow = typeof approvers.$inferSelect;
