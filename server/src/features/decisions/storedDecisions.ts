import { and, ne, sql } from 'drizzle-orm';
import { difference, differenceBy } from 'es-toolkit';
import type { DecisionFacts } from '../../../../domain/decisions';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectWrite } from '../writing/writeProject';
import { DECISION_COLUMNS } from './records';
import { decisions } from './tables';

export interface StoredDecision extends DecisionFacts {
  id: string;
  assetId: string;
  versionId: string;
  authorUserId: string | null;
  authorVisitId: string | null;
  setAsideByUserId: string | null;
}

/** Everyone's decisions on the versions. It does not check access. */
export function loadDecisions(
  executor: Executor,
  versionIds: string[],
): Promise<StoredDecision[]> {
  const { authorUserId, authorVisitId, setAsideByUserId } = decisions;
  return executor
    .select({
      ...DECISION_COLUMNS,
      authorUserId,
      authorVisitId,
      setAsideByUserId,
    })
    .from(decisions)
    .where(
      and(
        matchAnyId(decisions.versionId, versionIds),
        ne(decisions.state, 'undone'),
      ),
    );
}

/** Writes the difference between two lists. A decision that `after` lacks is undone. */
export async function saveDecisions(
  { tx, projectId, revision }: ProjectWrite,
  before: StoredDecision[],
  after: StoredDecision[],
): Promise<void> {
  const undoneRows = differenceBy(before, after, ({ id }) => id).map(
    decision => ({ ...decision, state: 'undone' }),
  );
  const rows = [...difference(after, before), ...undoneRows];
  if (rows.length === 0) {
    return;
  }
  await tx.execute(sql`
    insert into decisions (id, asset_id, version_id, author_user_id, author_visit_id, share_id,
      status, state, set_aside_by_user_id, created_at, updated_at, project_id, revision)
    select saved.*, ${projectId}, ${revision}
    from json_to_recordset(${JSON.stringify(rows)}::json) as saved(
      id uuid, "assetId" uuid, "versionId" uuid, "authorUserId" uuid, "authorVisitId" uuid,
      "shareId" uuid, status text, state text, "setAsideByUserId" uuid,
      "createdAt" timestamptz, "updatedAt" timestamptz)
    on conflict (id) do update
    set state = excluded.state, set_aside_by_user_id = excluded.set_aside_by_user_id,
        updated_at = excluded.updated_at, revision = excluded.revision`);
}
