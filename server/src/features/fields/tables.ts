import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { FIELD_TYPES } from '../../../../domain/schemas/fields';
import { createIdColumn } from '../../platform/columns';
import { workspaces } from '../workspaces/tables';

export const fieldDefinitions = pgTable(
  'field_definitions',
  {
    id: createIdColumn(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    type: text({ enum: FIELD_TYPES }).notNull(),
    options: jsonb().$type<{ id: string; label: string }[]>(),
    order: integer().notNull(),
  },
  table => [index().on(table.workspaceId)],
);
export type FieldDefinitionRow = typeof fieldDefinitions.$inferSelect;
