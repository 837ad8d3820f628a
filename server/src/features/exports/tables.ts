import { index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { ItemRef } from '../../../../domain/schemas/items';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';

/** The selection behind a ZIP link, which is too large for a URL. It grants no access. */
export const exportSelections = pgTable(
  'export_selections',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    items: jsonb().$type<ItemRef[]>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.createdAt)],
);
export type ExportSelectionRow = typeof exportSelections.$inferSelect;
