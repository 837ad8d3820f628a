import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  real,
  text,
} from 'drizzle-orm/pg-core';
import {
  MEDIA_KINDS,
  type MediaPreviews,
} from '../../../../domain/schemas/media';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';

/** One stored original and its previews. Every storage key of a row starts with `${id}/`. */
export const media = pgTable('media', {
  id: createIdColumn(),
  storageKey: text().notNull(),
  sizeBytes: bigint({ mode: 'number' }).notNull(),
  kind: text({ enum: MEDIA_KINDS }).notNull(),
  mime: text().notNull(),
  /** The extension of the uploaded name, with its dot. Only download names use it. */
  fileExtension: text().notNull().default(''),
  durationMs: integer(),
  /** From the first packet of the main track to its last. No rendition may be shorter. */
  packetSpanMs: integer().notNull().default(0),
  width: integer(),
  height: integer(),
  thumbKey: text(),
  previews: jsonb().$type<MediaPreviews>().notNull(),
  processing: boolean().notNull(),
  progress: real(),
  previewError: text(),
  createdAt: createTimestampColumn().notNull(),
});
export type MediaRow = typeof media.$inferSelect;
