import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { DEFAULT_UPLOAD_LIMIT_BYTES } from '../../../../domain/limits';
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
import { createVersionReferenceColumns, versions } from '../assets/tables';
import { sessions } from '../auth/tables';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { createProjectIdColumn } from '../projects/tables';
import { users } from '../users/tables';

const createFolderIdColumn = () =>
  uuid().references(() => folders.id, { onDelete: 'set null' });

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
    watermark: boolean().notNull().default(false),
    /** The folder that the share follows. */
    folderId: createFolderIdColumn(),
    autoUpdate: boolean().notNull().default(false),
    /** The followed folder's assets that await consent. `countWaitingAssets` derives it. */
    waitingCount: integer().notNull().default(0),
    /** Null unless visitors may upload. */
    uploadFolderId: createFolderIdColumn(),
    uploadLimitBytes: bigint({ mode: 'number' })
      .notNull()
      .default(DEFAULT_UPLOAD_LIMIT_BYTES),
    passcodeHash: text(),
    /** Incremented to end every visit, as when the passcode changes. */
    gateVersion: integer().notNull().default(1),
    expiresAt: createTimestampColumn(),
    /** Set after a restore, until someone has reviewed the share. */
    paused: boolean().notNull().default(false),
    revokedAt: createTimestampColumn(),
    /** Set if closing the project revoked it, in which case reopening the project may restore it. */
    revokedWith: text({ enum: ['archive', 'deletion'] }),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Visitors reload the share when this changes. */
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId),
    index().using('gin', table.invitees),
    index()
      .on(table.folderId)
      .where(sql`folder_id is not null`),
    index()
      .on(table.uploadFolderId)
      .where(sql`upload_folder_id is not null`),
  ],
);
export type ShareRow = typeof shares.$inferSelect;

const createShareIdColumn = () =>
  uuid()
    .notNull()
    .references(() => shares.id, { onDelete: 'cascade' });

/** One row for each version that a share has shown and the team has not withdrawn. */
export const shareAssets = pgTable(
  'share_assets',
  {
    shareId: createShareIdColumn(),
    ...createVersionReferenceColumns(),
    position: integer().notNull(),
    /** Keeps a version that returns from the Trash from the visitors, until it is added again. */
    hidden: boolean().notNull().default(false),
    /** The name that visitors still see after the version has moved to another asset. */
    formerAssetName: text(),
  },
  table => [
    primaryKey({ columns: [table.shareId, table.versionId] }),
    index().on(table.assetId),
    index().on(table.versionId),
  ],
);

/** Every version in a share's followed folder, shown or not. A version with no row has just arrived. */
export const followedVersions = pgTable(
  'followed_versions',
  {
    shareId: createShareIdColumn(),
    versionId: createVersionReferenceColumns().versionId,
    /** The team took it off the share, or declined it. */
    excluded: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.shareId, table.versionId] }),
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
    shareId: createShareIdColumn(),
    gateVersion: integer().notNull(),
    /** Set for a signed-in recipient, whose visit ends with `sessionId`. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    guestName: text(),
    /** The address that a guest has proven. */
    guestEmail: text(),
    /** The project's first visit that proved `guestEmail`, if it is another. Its id is the guest's author id. */
    primaryVisitId: uuid(),
    /** Stays 0 for the project's own team. */
    viewCount: integer().notNull().default(0),
    viewedAt: createTimestampColumn().notNull().defaultNow(),
    /** When the visitor last played a watermarked stream. */
    streamedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.shareId),
    index().on(table.sessionId),
    index()
      .on(table.guestEmail)
      .where(sql`guest_email is not null`),
    index()
      .on(table.primaryVisitId)
      .where(sql`primary_visit_id is not null`),
  ],
);
export type VisitRow = typeof shareVisits.$inferSelect;

/** The addresses that get no mail about a share's replies and new versions. */
export const shareMailOptOuts = pgTable(
  'share_mail_opt_outs',
  { shareId: createShareIdColumn(), email: text().notNull() },
  table => [primaryKey({ columns: [table.shareId, table.email] })],
);

/** A new version that the user has yet to put on its asset's shares, or to decline. */
export const versionOffers = pgTable(
  'version_offers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    versionId: uuid()
      .notNull()
      .references(() => versions.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.versionId] }),
    index().on(table.versionId),
  ],
);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders.
export const createAuthorColumns = () => ({
  authorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** Set for a guest, who has no account. */
  authorVisitId: uuid().references(() => shareVisits.id, {
    onDelete: 'set null',
  }),
});

/** A file that a visitor uploaded. It is keyed by media, so copies and stacked versions keep their origin. */
export const receivedFiles = pgTable(
  'received_files',
  {
    mediaId: uuid()
      .primaryKey()
      .references(() => media.id, { onDelete: 'cascade' }),
    /** Null once only copies in other projects remain. */
    shareId: uuid().references(() => shares.id, { onDelete: 'set null' }),
    ...createAuthorColumns(),
  },
  table => [
    index().on(table.shareId),
    index().on(table.authorUserId),
    index().on(table.authorVisitId),
  ],
);
