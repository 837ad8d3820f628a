import { and, sql } from 'drizzle-orm';
import type { EditTarget } from '../../../../domain/schemas/assets';
import {
  definePreparedQuery,
  matchAnyId,
  UNNAMED_STATEMENT,
  type Executor,
} from '../../platform/database';
import { versions, type VersionRow } from '../assets/tables';

const getMovedVersionsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(versions)
    .where(
      and(
        matchAnyId(versions.id, sql.placeholder('versionIds')),
        sql`cardinality(${versions.formerAssetIds}) > 0`,
      ),
    )
    .prepare(UNNAMED_STATEMENT),
);

/**
 * Redirects targets that were queued before their version moved to another asset. An edit has one
 * target for each asset, so one whose new asset is already a target stays, and is refused.
 */
export async function followMovedVersions(
  executor: Executor,
  targets: EditTarget[],
): Promise<EditTarget[]> {
  const versionIds = targets.flatMap(target => target.versionId ?? []);
  if (versionIds.length === 0) {
    return targets;
  }
  const rows = await getMovedVersionsQuery(executor).execute({ versionIds });
  const movedVersions = new Map<string | undefined, VersionRow>(
    rows.map(row => [row.id, row]),
  );
  const targetedIds = new Set(targets.map(target => target.assetId));
  return targets.map(target => {
    const version = movedVersions.get(target.versionId);
    if (
      !version?.formerAssetIds.includes(target.assetId) ||
      targetedIds.has(version.assetId)
    ) {
      return target;
    }
    targetedIds.add(version.assetId);
    return { ...target, assetId: version.assetId };
  });
}

/** The asset that now holds the version of `target`. */
export async function resolveCurrentAssetId(
  executor: Executor,
  target: EditTarget,
): Promise<string> {
  const [current = target] = await followMovedVersions(executor, [target]);
  return current.assetId;
}
