import {
  and,
  eq,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets, selectVersionTitle, versions } from '../assets/tables';
import { shareAssets } from '../shares/tables';

type IdOperand = Column | Placeholder | SQL | string;

export type ShareEntryState = 'covered' | 'hidden';

/** The one definition of what a share covers, as one row for each version that it has shown. */
const SHARE_COVERAGE = sql`(select share_id, asset_id, version_id from ${shareAssets} where not hidden) as coverage`;

/** Whether the share shows the version. It ignores deletion and the share's state. */
export function matchCoveredVersion(
  shareId: IdOperand,
  versionId: IdOperand,
): SQL {
  return sql`exists (select from ${SHARE_COVERAGE} where coverage.share_id = ${shareId} and coverage.version_id = ${versionId})`;
}

/** Whether the share shows any version of the asset. It ignores deletion and the share's state. */
export function matchCoveredAsset(shareId: IdOperand, assetId: IdOperand): SQL {
  return sql`exists (select from ${SHARE_COVERAGE} where coverage.share_id = ${shareId} and coverage.asset_id = ${assetId})`;
}

/** The name under which the share shows a version of the selected asset. */
export function selectSharedTitle(
  shareId: IdOperand,
  versionId: IdOperand,
): SQL<string> {
  return selectVersionTitle(
    sql`coalesce((
      select entry.former_asset_name from ${shareAssets} as entry
      where entry.share_id = ${shareId} and entry.version_id = ${versionId}
    ), ${assets.name})`,
    sql`(select named.name from ${versions} as named where named.id = ${versionId})`,
  );
}

/** The shares that cover any of `versionIds`, or that hold it hidden, as after a late restore. */
export function listShareEntries(
  executor: Executor,
  versionIds: string[],
  state: ShareEntryState,
): Promise<{ shareId: string; assetId: string }[]> {
  return executor
    .select({ shareId: shareAssets.shareId, assetId: shareAssets.assetId })
    .from(shareAssets)
    .where(
      and(
        matchAnyId(shareAssets.versionId, versionIds),
        eq(shareAssets.hidden, state === 'hidden'),
      ),
    );
}
