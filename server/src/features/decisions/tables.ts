import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { STATUSES } from '../../../../domain/schemas/assets';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createVersionReferenceColumns } from '../assets/tables';
import { createProjectIdColumn } from '../projects/tables';
import { createAuthorColumns, shares } from '../shares/tables';

/** The log of approvals and rejections. */
export const decisions = pgTable(
  'decisions',
  {
    id: createIdColumn(),
    projectId: createProjectIdColumn(),
    ...createVersionReferenceColumns(),
    ...createAuthorColumns(),
    /** A random id that the decisions of one deleted account have in common. */
    formerAuthorId: uuid(),
    shareId: uuid().references(() => shares.id),
    status: text({ enum: ['approved', 'rejected'] }).notNull(),
    /** The asset's Status before the decision: the only one that a reviewer's Undo may set. */
    previousStatus: text({ enum: STATUSES }),
    /** Set when its author undoes the edit that made it. */
    withdrawn: boolean().notNull().default(false),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    index().on(table.assetId),
    index().on(table.versionId),
    index().on(table.shareId),
    index().on(table.authorUserId),
    index().on(table.authorVisitId),
  ],
);
export type DecisionRow = typeof decisions.$inferSelect;
