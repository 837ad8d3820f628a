import { sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { RecordType } from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import {
  matchVisibleAssets,
  matchVisibleComments,
  matchVisibleDecisions,
  matchVisibleFolders,
} from '../access/rowFilters';
import { assets } from '../assets/tables';
import { COMMENT_SIZE_BYTES } from '../comments/records';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { folders } from '../folders/tables';
import type { ChangePosition } from './cursor';

export interface ChangedRow extends ChangePosition {
  type: RecordType;
  /** Zero except for a comment, whose size varies most. */
  sizeBytes: number;
}

/** The first `limit` visible rows after `position` across all record tables, deleted ones included. */
export async function listChangedRows(
  executor: Executor,
  access: ProjectAccess,
  position: ChangePosition,
  limit: number,
): Promise<ChangedRow[]> {
  const selectRows = (
    type: RecordType,
    table: PgTable & Record<'id' | 'revision', Column>,
    condition: SQL | undefined,
    sizeBytes: SQL = sql`0`,
  ): SQL => sql`(
    select ${type}::text as type, ${table.id} as id, ${table.revision} as revision, ${sizeBytes} as "sizeBytes"
    from ${table}
    where ${condition}
      and (${table.revision}, ${table.id}) > (${position.revision}, ${position.id})
    order by ${table.revision}, ${table.id}
    limit ${limit})`;

  const { rows } = await executor.execute<{
    type: RecordType;
    id: string;
    revision: string;
    sizeBytes: number;
  }>(sql`
    ${selectRows('folders', folders, matchVisibleFolders(access))}
    union all ${selectRows('assets', assets, matchVisibleAssets(access))}
    union all ${selectRows('comments', comments, matchVisibleComments(access), COMMENT_SIZE_BYTES)}
    union all ${selectRows('decisions', decisions, matchVisibleDecisions(access))}
    order by revision, id
    limit ${limit}`);
  return rows.map(row => ({ ...row, revision: Number(row.revision) }));
}
