import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../platform/columns';
import { assets } from '../assets/tables';
import { comments } from '../comments/tables';

/** File names under the attachment's storage prefix. */
export type PreviewFiles = Record<'thumbnail' | 'screen', string>;

/** A row outlives its asset and comment, so that the hourly cleanup can find its bytes. */
export const attachments = pgTable(
  'attachments',
  {
    /** Made on the device, so a repeated upload stores one file. */
    key: uuid().primaryKey(),
    assetId: uuid().references(() => assets.id, { onDelete: 'set null' }),
    /** Null until a comment claims the attachment. */
    commentId: uuid().references(() => comments.id, { onDelete: 'set null' }),
    /** A user's id or a guest's visit id. */
    uploaderId: uuid().notNull(),
    /** `sizeBytes` and `mime` are null until every byte is stored. */
    sizeBytes: integer(),
    mime: text(),
    processing: boolean().notNull().default(false),
    previewFiles: jsonb().$type<PreviewFiles>(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.assetId), index().on(table.commentId)],
);
export type AttachmentRow = typeof attachments.$inferSelect;
