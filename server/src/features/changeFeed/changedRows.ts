import { and, sql, type SQL } from 'drizzle-orm';
import { RECORD_TYPES, type RecordType } from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';
import { countPageRows } from '../../platform/pagination';
import type { ProjectAccess } from '../access/projectAccess';
import { defineScopedQuery, type RowScope } from '../access/scopedQuery';
import type { ChangePosition } from './cursor';
import { RECORD_SOURCES, type RecordRef } from './recordSources';

type RowNarrower = (type: RecordType) => SQL;

/** The first `limit` rows after `revision` and `id`, which are placeholders. */
function selectChangedRows(
  executor: Executor,
  scope: RowScope,
  narrowRows?: RowNarrower,
) {
  const limit = sql.placeholder('limit');
  const selectRows = (type: RecordType): SQL => {
    const {
      table,
      matchVisibleRows,
      sizeBytes = sql`0`,
    } = RECORD_SOURCES[type];
    return sql`(
      select ${type}::text as type, ${table.id} as id, ${table.revision} as revision, ${sizeBytes} as size_bytes
      from ${table}
      where ${and(matchVisibleRows(scope), narrowRows?.(type))}
        and (${table.revision}, ${table.id}) > (${sql.placeholder('revision')}, ${sql.placeholder('id')})
      order by ${table.revision}, ${table.id}
      limit ${limit})`;
  };
  return executor
    .select({
      type: sql<RecordType>`type`,
      id: sql<string>`id`,
      revision: sql`revision`.mapWith(Number),
      sizeBytes: sql<number>`size_bytes`,
    })
    .from(
      sql`(${sql.join(RECORD_TYPES.map(selectRows), sql` union all `)}) as changed`,
    )
    .orderBy(sql`revision, id`)
    .limit(limit);
}

const listAllChangedRows = defineScopedQuery(selectChangedRows);

/** One page of the visible rows after `position` across all record tables, deleted ones included. */
export async function listChangedRows(
  executor: Executor,
  access: ProjectAccess,
  position: ChangePosition,
  limit: number,
  narrowRows?: RowNarrower,
): Promise<{ rows: (RecordRef & ChangePosition)[]; hasMore: boolean }> {
  const values = { ...position, limit: limit + 1 };
  const candidates = await (narrowRows
    ? selectChangedRows(executor, access, narrowRows).execute(values)
    : listAllChangedRows(executor, access, values));
  const rows = candidates
    .slice(0, countPageRows(candidates, limit))
    .map(({ type, id, revision }) => ({ type, id, revision }));
  return { rows, hasMore: candidates.length > rows.length };
}
