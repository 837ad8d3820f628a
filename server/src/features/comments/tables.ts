import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { Annotation } from '../../../../domain/schemas/annotations';
import {
  AUDIENCES,
  type Anchor,
  type Attachment,
} from '../../../../domain/schemas/comments';
import type { Crop } from '../../../../domain/schemas/crops';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createVersionReferenceColumns } from '../assets/tables';
import { createProjectIdColumn } from '../projects/tables';
import { createAuthorColumns, shares } from '../shares/tables';

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    projectId: createProjectIdColumn(),
    ...createVersionReferenceColumns(),
    ...createAuthorColumns(),
    parentId: uuid().references((): AnyPgColumn => comments.id, {
      onDelete: 'cascade',
    }),
    /** A reply stores its thread's audience and share. */
    audience: text({ enum: AUDIENCES }).notNull(),
    shareId: uuid().references(() => shares.id),
    text: text().notNull(),
    /** The search key of `text`. Null until `index_comments` reaches a comment of an earlier release. */
    searchKey: text(),
    timecodeMs: integer(),
    frame: integer(),
    endTimecodeMs: integer(),
    endFrame: integer(),
    page: integer(),
    anchor: jsonb().$type<Anchor>(),
    pinNumber: integer(),
    crop: jsonb().$type<Crop>(),
    attachments: jsonb().$type<Attachment[]>().notNull().default([]),
    annotationKey: text(),
    annotation: jsonb().$type<Annotation>(),
    mentionedUserIds: uuid().array().notNull().default([]),
    resolved: boolean().notNull().default(false),
    /** The time of the latest edit of `resolved`, for last write wins. */
    resolvedUpdatedAt: createTimestampColumn(),
    deleted: boolean().notNull().default(false),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
    editedAt: createTimestampColumn(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    index().on(table.assetId),
    index().on(table.versionId),
    index().on(table.parentId),
    index().on(table.shareId),
    index().on(table.authorUserId),
    index().on(table.authorVisitId),
    index('comments_search_index').using('gin', sql`search_key gin_trgm_ops`),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

/** One row per comment, author and emoji. */
export const reactions = pgTable(
  'reactions',
  {
    id: createIdColumn(),
    commentId: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: 'cascade' }),
    ...createAuthorColumns(),
    emoji: text().notNull(),
    /** False for a tombstone, which keeps the time of the removal for last write wins. */
    active: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.commentId),
    index().on(table.authorUserId),
    index().on(table.authorVisitId),
  ],
);
export type ReactionRow = typeof reactions.$inferSelect;
