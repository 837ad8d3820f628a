import { and, desc, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../../domain/schemas/common';
import {
  SHARE_STATES,
  type Share,
  type SharesQuery,
} from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { matchAfterCursor, toPage } from '../../platform/pagination';
import type { Services } from '../../platform/services';
import { listUserMemberships } from '../access/projectAccess';
import { matchLiveShares } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { buildShareRecords } from './records';
import { shares } from './tables';

/** The index of a share's state in SHARE_STATES. */
function selectStateIndex(now: Date): SQL {
  return sql`case when ${matchLiveShares(now)} then 0 when ${isNull(shares.revokedAt)} then 1 else 2 end`;
}

function buildPageClauses(
  { cursor, fromState }: SharesQuery,
  now: Date,
): { condition: SQL | undefined; order: SQL[] } {
  const isAfterCursor = matchAfterCursor(shares, cursor, 'desc');
  const newestFirst = [desc(shares.createdAt), desc(shares.id)];
  if (!fromState) {
    return { condition: isAfterCursor, order: newestFirst };
  }
  const stateIndex = selectStateIndex(now);
  const fromIndex = SHARE_STATES.indexOf(fromState);
  return {
    condition: or(
      and(eq(stateIndex, fromIndex), isAfterCursor),
      gt(stateIndex, fromIndex),
    ),
    order: [stateIndex, ...newestFirst],
  };
}

export async function listManagedProjectIds(
  executor: Executor,
  viewer: UserViewer,
): Promise<string[]> {
  const memberships = await listUserMemberships(executor, viewer);
  return memberships
    .filter(({ permissions }) => permissions.includes('manageShares'))
    .map(({ project }) => project.id);
}

/** One page of the shares that `viewer` may manage. */
export async function listManagedShares(
  services: Services,
  viewer: UserViewer,
  query: SharesQuery,
): Promise<Page<Share>> {
  const projectIds = await listManagedProjectIds(services.db, viewer);
  const { condition, order } = buildPageClauses(query, services.clock.now());
  const rows = await services.db
    .select()
    .from(shares)
    .where(and(matchAnyId(shares.projectId, projectIds), condition))
    .orderBy(...order)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit);
  return { items: await buildShareRecords(services, items), nextCursor };
}
