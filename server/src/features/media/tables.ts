import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  MEDIA_KINDS,
  type MediaPreviews,
} from '../../../../domain/schemas/media';
import type { EncodePlan } from '../../media/plans/encodePlan';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';

/** One stored original and its previews. Every storage key of a row starts with `${id}/`. */
export const media = pgTable(
  'media',
  {
    id: createIdColumn(),
    storageKey: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** The size of all stored files but the original. Null until `measure_previews` runs. */
    previewBytes: bigint({ mode: 'number' }),
    /** As `POST /uploads/:id/complete` takes it. Null for media of version 1.0 until `store_checksum` runs, and empty if that found no intact original. */
    checksum: text(),
    /** The file's name when it was uploaded. For media of version 1.0, the oldest name still known. */
    uploadedName: text(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    mime: text().notNull(),
    /** The extension of the uploaded name, with its dot. Only download names use it. */
    fileExtension: text().notNull().default(''),
    durationMs: integer(),
    width: integer(),
    height: integer(),
    thumbKey: text(),
    previews: jsonb().$type<MediaPreviews>().notNull(),
    /** Keys that `previews` held until recently. They are served while viewers move to the new ones. */
    retiredKeys: text().array().notNull().default([]),
    processing: boolean().notNull(),
    progress: real(),
    previewError: text(),
    /** Set by a migration, for previews that an earlier release may have made wrongly. */
    isOutdated: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.uploadedName),
    index('media_unmeasured_index')
      .on(table.createdAt)
      .where(sql`preview_bytes is null`),
    index()
      .on(table.createdAt)
      .where(sql`${table.isOutdated}`),
  ],
);
export type MediaRow = typeof media.$inferSelect;

/** The columns that a build derives from the original. */
export type MediaFacts = Pick<MediaRow, 'previews'> &
  Partial<Pick<MediaRow, 'kind' | 'mime' | 'durationMs' | 'width' | 'height'>>;

/** The making of one media's previews. The row is deleted together with the build's working files. */
export const mediaBuilds = pgTable('media_builds', {
  mediaId: uuid()
    .primaryKey()
    .references(() => media.id, { onDelete: 'cascade' }),
  /** Tells this build's keys and stages from those of an earlier one. */
  generation: text().notNull(),
  /** Workspaces take turns. */
  workspaceId: uuid().notNull(),
  state: text({ enum: ['inspecting', 'awaitingFfmpeg', 'encoding', 'ended'] })
    .notNull()
    .default('inspecting'),
  /** The results so far. They replace the media's own when the build succeeds. */
  draft: jsonb().$type<MediaFacts>(),
  plan: jsonb().$type<EncodePlan>(),
  /** The indexes of the stored pieces, and SOUND_PART. */
  storedParts: integer().array().notNull().default([]),
  hasViewer: boolean().notNull().default(false),
  progressPublishedAt: createTimestampColumn(),
  retryCount: integer().notNull().default(0),
  /** When the build was started or last retried. */
  startedAt: createTimestampColumn().notNull(),
});
export type BuildRow = typeof mediaBuilds.$inferSelect;
export type BuildRef = Pick<BuildRow, 'mediaId' | 'generation'>;

/** The storage prefixes that hold files made for watermarked shares, so that a sweep can find them. */
export const watermarkDirectories = pgTable('watermark_directories', {
  prefix: text().primaryKey(),
  writtenAt: createTimestampColumn().notNull(),
});
