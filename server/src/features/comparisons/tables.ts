import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import { createTimestampColumn } from '../../platform/columns';
import { media } from '../media/tables';

/** The outcome of matching two media, until either is rebuilt. Only one whose reason is `failed` is ever replaced. */
export const comparisons = pgTable(
  'comparisons',
  {
    fromMediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    toMediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    outcome: jsonb().$type<Comparison>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.fromMediaId, table.toMediaId] }),
    index().on(table.toMediaId),
  ],
);

export type MediaPair = Pick<
  typeof comparisons.$inferSelect,
  'fromMediaId' | 'toMediaId'
>;
