import { and, sql, type SQL } from 'drizzle-orm';
import { RECORD_TYPES, type RecordType } from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';
import { countPageRows } from '../../platform/pagination';
import type { ProjectAccess } from '../access/projectAccess';
import type { ChangePosition } from './cursor';
import { RECORD_SOURCES, type RecordRef } from './recordSources';

/** One page of the visible rows after `position` across all record tables, deleted ones included. */
export async function listChangedRows(
  executor: Executor,
  access: ProjectAccess,
  position: ChangePosition,
  limit: number,
  narrowRows?: (type: RecordType) => SQL,
): Promise<{ rows: (RecordRef & ChangePosition)[]; hasMore: boolean }> {
  const selectRows = (type: RecordType): SQL => {
    const {
      table,
      matchVisibleRows,
      sizeBytes = sql`0`,
    } = RECORD_SOURCES[type];
    return sql`(
      select ${type}::text as type, ${table.id} as id, ${table.revision} as revision, ${sizeBytes} as "sizeBytes"
      from ${table}
      where ${and(matchVisibleRows(access), narrowRows?.(type))}
        and (${table.revision}, ${table.id}) > (${position.revision}, ${position.id})
      order by ${table.revision}, ${table.id}
      limit ${limit + 1})`;
  };

  const { rows: candidates } = await executor.execute<{
    type: RecordType;
    id: string;
    revision: string;
    sizeBytes: number;
  }>(sql`
    ${sql.join(RECORD_TYPES.map(selectRows), sql` union all `)}
    order by revision, id
    limit ${limit + 1}`);
  const rows = candidates
    .slice(0, countPageRows(candidates, limit))
    .map(({ type, id, revision }) => ({
      type,
      id,
      revision: Number(revision),
    }));
  return { rows, hasMore: candidates.length > rows.length };
}
