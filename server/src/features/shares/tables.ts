import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  SHARE_LAYOUTS,
  SHARE_THEMES,
  SHARE_VISIBILITIES,
} from '../../../../domain/schemas/shares';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createVersionReferenceColumns } from '../assets/tables';
import { sessions } from '../auth/tables';
import { createProjectIdColumn } from '../projects/tables';
import { users } from '../users/tables';

export const shares = pgTable(
  'shares',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    token: text().notNull().unique(),
    title: text().notNull(),
    description: text().notNull().default(''),
    theme: text({ enum: SHARE_THEMES }).notNull().default('dark'),
    layout: text({ enum: SHARE_LAYOUTS }).notNull().default('grid'),
    accent: text().notNull().default('#0b63ce'),
    visibility: text({ enum: SHARE_VISIBILITIES }).notNull().default('public'),
    invitees: text().array().notNull().default([]),
    allowComments: boolean().notNull().default(true),
    allowApprove: boolean().notNull().default(true),
    allowDownload: boolean().notNull().default(false),
    passcodeHash: text(),
    /** Incremented to end every visit, as when the passcode changes. */
    gateVersion: integer().notNull().default(1),
    expiresAt: createTimestampColumn(),
    revokedAt: createTimestampColumn(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Visitors reload the share when this changes. */
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.projectId), index().using('gin', table.invitees)],
);
export type ShareRow = typeof shares.$inferSelect;

export const shareAssets = pgTable(
  'share_assets',
  {
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    ...createVersionReferenceColumns(),
    position: integer().notNull(),
    /** Keeps an asset that returns from the Trash from the visitors, until it is added again. */
    hidden: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.shareId, table.assetId] }),
    index().on(table.assetId),
    index().on(table.versionId),
  ],
);

/** No share has this `gateVersion`, so a visit that has it has ended. */
export const ENDED_GATE_VERSION = 0;

/** One recipient who has passed a share's gate. */
export const shareVisits = pgTable(
  'share_visits',
  {
    id: createIdColumn(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    gateVersion: integer().notNull(),
    /** Set for a signed-in recipient, whose visit ends with `sessionId`. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    guestName: text(),
    /** Stays 0 for the project's own team. */
    viewCount: integer().notNull().default(0),
    viewedAt: createTimestampColumn().notNull().defaultNow(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.shareId), index().on(table.sessionId)],
);
export type VisitRow = typeof shareVisits.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders.
export const createAuthorColumns = () => ({
  authorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** Set for a guest, who has no account. */
  authorVisitId: uuid().references(() => shareVisits.id, {
    onDelete: 'set null',
  }),
});
