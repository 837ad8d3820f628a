import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DecisionFacts } from '../../../../domain/decisions';
import type { FieldTimes } from '../../../../domain/fieldPatch';
import type { ApprovalState } from '../../../../domain/schemas/approvals';
import {
  STATUSES,
  type Asset,
  type FieldPatch,
} from '../../../../domain/schemas/assets';
import type { Thumbnail } from '../../../../domain/schemas/media';
import { chooseVersionTitle } from '../../../../domain/versionNames';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { createProjectIdColumn } from '../projects/tables';

export const HAS_CAPTION_FILE_NAME = sql`right(name_key, 4) in ('.srt', '.vtt')`;

export const assets = pgTable(
  'assets',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    folderId: uuid()
      .notNull()
      .references(() => folders.id),
    /** The newest version that is not deleted. */
    versionId: uuid().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    searchKey: text().notNull(),
    /** The search key of the newest version's title. Empty if that is the name. */
    titleSearchKey: text().notNull().default(''),
    /** The search key of the tags and text fields. */
    fieldSearchKey: text().notNull().default(''),
    status: text({ enum: STATUSES }).notNull().default('none'),
    /** Status was last set from the verdict, and not directly. */
    statusFollowsVerdict: boolean().notNull().default(false),
    rating: integer().notNull().default(0),
    tags: jsonb().$type<string[]>().notNull().default([]),
    custom: jsonb().$type<Asset['custom']>().notNull().default({}),
    fieldTimes: jsonb().$type<FieldTimes>().notNull().default({}),
    /** No foreign key, here or on a version: deleting an account would rewrite all its uploads. */
    uploaderId: uuid(),
    deleted: boolean().notNull().default(false),
    deletionId: uuid(),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    index()
      .on(table.projectId, table.createdAt)
      .where(sql`not deleted`),
    index()
      .on(table.projectId, table.status)
      .where(sql`not deleted`),
    index().on(table.folderId),
    index('assets_caption_files_index')
      .on(table.folderId)
      .where(HAS_CAPTION_FILE_NAME),
    index()
      .on(table.deletionId)
      .where(sql`deleted`),
    uniqueIndex()
      .on(table.folderId, table.nameKey)
      .where(sql`not deleted`),
    index('assets_search_prefix_index')
      .on(sql`search_key collate "C"`)
      .where(sql`not deleted`),
    index('assets_search_index').using(
      'gin',
      sql`(search_key || ' ' || title_search_key || ' ' || field_search_key) gin_trgm_ops`,
    ),
  ],
);
export type AssetRow = typeof assets.$inferSelect;

export const versions = pgTable(
  'versions',
  {
    id: createIdColumn(),
    assetId: uuid()
      .notNull()
      .references(() => assets.id, { onDelete: 'cascade' }),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    number: integer().notNull(),
    /** The name that it was uploaded with. Null if that is the asset's, or the asset was renamed since. */
    name: text(),
    /** The assets that it has moved out of, oldest first. Queued edits may still name them. */
    formerAssetIds: uuid().array().notNull().default([]),
    uploaderId: uuid(),
    /** The asset's Status when this version stopped being the newest. It applies if it is again. */
    savedStatus: text({ enum: STATUSES }).notNull().default('needs_review'),
    /** The frame that the team chose. It is not on the media, which copies share. */
    posterFrame: integer(),
    /** Of `posterFrame`, once a job has made them. They replace the media's own. */
    thumbnails: jsonb().$type<Thumbnail[]>(),
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.assetId, table.number),
    index().on(table.mediaId),
  ],
);
export type VersionRow = typeof versions.$inferSelect;

export function selectVersionTitle(
  assetName: SQLWrapper,
  versionName: SQLWrapper,
): SQL<string> {
  return sql`array[${assetName}, ${versionName}]`.mapWith(
    (names: [string, string | null]) => chooseVersionTitle(...names),
  );
}
/** For a join of `assets` and `versions`. */
export const VERSION_TITLE = selectVersionTitle(assets.name, versions.name);

// For a join of `versions` and `media`.
export const VERSION_THUMBNAILS = sql<
  Thumbnail[]
>`coalesce(${versions.thumbnails}, ${media.previews} -> 'thumbnails')`;
export const VERSION_THUMB_KEY = sql<string | null>`coalesce(
  ${versions.thumbnails} #>> '{1,key}', ${versions.thumbnails} #>> '{0,key}', ${media.thumbKey})`;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders.
export const createVersionReferenceColumns = () => ({
  assetId: uuid()
    .notNull()
    .references(() => assets.id, { onDelete: 'cascade' }),
  versionId: uuid()
    .notNull()
    .references(() => versions.id, { onDelete: 'cascade' }),
});

/** What one edit replaced on one asset. */
export interface EditInverse {
  /** Null for an edit that wrote no Status and made no decision. */
  review: {
    statusFollowsVerdict: boolean;
    /** The state and time of the editor's decisions on the version, by id. */
    decisions: Record<string, Pick<DecisionFacts, 'state' | 'updatedAt'>>;
    /** The reported state of each request on the version, by id. */
    requestStates?: Record<string, ApprovalState>;
  } | null;
  patch: FieldPatch;
  fieldTimes: FieldTimes;
}

/** One row for each asset of a field edit that can be undone. */
export const undoEntries = pgTable(
  'undo_entries',
  {
    undoId: uuid().notNull(),
    ...createVersionReferenceColumns(),
    authorId: uuid().notNull(),
    inverse: jsonb().$type<EditInverse>().notNull(),
    undone: boolean().notNull().default(false),
    editedAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.undoId, table.assetId] }),
    index().on(table.assetId),
    index().on(table.versionId),
  ],
);
export type UndoEntryRow = typeof undoEntries.$inferSelect;
