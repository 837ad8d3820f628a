import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Collection } from '../../../../domain/schemas/collections';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';

export const collections = pgTable(
  'collections',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    name: text().notNull(),
    nameKey: text().notNull(),
    /** No foreign key: a collection outlives its folder. */
    folderId: uuid().notNull(),
    filter: jsonb().$type<Collection['filter']>().notNull(),
    view: jsonb().$type<Collection['view']>().notNull(),
    deleted: boolean().notNull().default(false),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    uniqueIndex()
      .on(table.projectId, table.nameKey)
      .where(sql`not deleted`),
  ],
);
export type CollectionRow = typeof collections.$inferSelect;
