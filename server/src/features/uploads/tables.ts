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
import { createIdColumn, createTimestampColumn } from '../../platform/columns';

/** No foreign keys: a row outlives its user and folder, so that clean-up still finds its bytes. */
export const uploads = pgTable(
  'uploads',
  {
    id: createIdColumn(),
    /** Null for a visitor's upload, which has `visitId` and `shareId`. */
    userId: uuid(),
    visitId: uuid(),
    shareId: uuid(),
    folderId: uuid().notNull(),
    /** The asset that receives a new version; once `done`, the asset that holds the file. */
    assetId: uuid(),
    captionedVersionId: uuid(),
    /** The API key that opened it. A key can use no other upload of its owner. */
    apiKeyId: uuid(),
    name: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** The id of the media row that completion creates. */
    mediaId: uuid().notNull(),
    multipartId: text().notNull(),
    /** Only an `open` upload accepts chunks. A `discarded` one has failed or was cancelled. */
    state: text({ enum: ['open', 'verified', 'done', 'discarded'] })
      .notNull()
      .default('open'),
    /** A paused upload keeps its chunks, and cannot become `done`. */
    paused: boolean().notNull().default(false),
    /** When storage last may have begun to join the parts. */
    assemblyStartedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.createdAt),
    index()
      .on(table.shareId)
      .where(sql`share_id is not null`),
  ],
);
export type UploadRow = typeof uploads.$inferSelect;

export const uploadChunks = pgTable(
  'upload_chunks',
  {
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    digest: text().notNull(),
    /** Null until the bytes of `digest` are durable. */
    partTag: text(),
    /** How many requests are writing this chunk to storage. */
    writerCount: integer().notNull(),
    receivedAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.uploadId, table.chunkIndex] })],
);
