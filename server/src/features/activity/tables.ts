import { bigserial, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../platform/columns';
import { createProjectIdColumn } from '../projects/tables';
import type { Activity } from './events';

/** The outbox of activity that the consumers have not received yet. */
export const activities = pgTable(
  'activities',
  {
    sequence: bigserial({ mode: 'number' }).primaryKey(),
    projectId: createProjectIdColumn(),
    authorUserId: uuid(),
    authorVisitId: uuid(),
    activity: jsonb().$type<Activity>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.projectId)],
);
export type ActivityRow = typeof activities.$inferSelect;
