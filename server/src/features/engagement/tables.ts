import {
  customType,
  index,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../platform/columns';
import { versions } from '../assets/tables';
import { shareVisits } from '../shares/tables';

const integerMultirange = customType<{ data: string }>({
  dataType: () => 'int4multirange',
});

/** What one visit has played and downloaded of one version. */
export const engagements = pgTable(
  'engagements',
  {
    visitId: uuid()
      .notNull()
      .references(() => shareVisits.id, { onDelete: 'cascade' }),
    versionId: uuid()
      .notNull()
      .references(() => versions.id, { onDelete: 'cascade' }),
    /** In milliseconds. */
    playedRanges: integerMultirange().notNull().default('{}'),
    downloadedAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.visitId, table.versionId] }),
    index().on(table.versionId),
  ],
);
