import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Verdict } from '../../../../domain/schemas/assets';
import { resolveVerdict } from '../../../../domain/verdict';

/**
 * A select expression, for a query with a join, that gives the verdict of `versionId`. With
 * `shareId`, it counts only that share's people.
 */
export function selectVerdict(
  versionId: Column,
  shareId?: string,
): SQL<Verdict> {
  const isCounted = shareId ? sql`counted.share_id = ${shareId}` : sql`true`;
  return sql`(
    select coalesce(json_agg(json_build_object('status', counted.status, 'state', counted.state)), '[]')
    from decisions as counted
    where counted.version_id = ${versionId} and counted.state = 'standing' and ${isCounted}
  )`.mapWith(decisions => resolveVerdict({ decisions }));
}
