import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DECISION_STATES } from '../../../../domain/schemas/assets';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
} from '../../platform/columns';
import { createVersionReferenceColumns } from '../assets/tables';
import { createProjectIdColumn } from '../projects/tables';
import { createAuthorColumns, shares } from '../shares/tables';
import { users } from '../users/tables';

/** Approvals and requests for changes, standing or not. */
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
    /** An undone decision is a tombstone, and no part of the history. */
    state: text({ enum: [...DECISION_STATES, 'undone'] })
      .notNull()
      .default('standing'),
    setAsideByUserId: uuid().references(() => users.id, {
      onDelete: 'set null',
    }),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    index().on(table.projectId, table.revision, table.id),
    index().on(table.assetId),
    index().on(table.versionId),
    index().on(table.shareId),
    index().on(table.authorUserId),
    index().on(table.authorVisitId),
    index().on(table.setAsideByUserId),
  ],
);
