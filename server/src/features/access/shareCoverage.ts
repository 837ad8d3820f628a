import { sql, type Column, type SQL } from 'drizzle-orm';
import { shareAssets } from '../shares/tables';

type IdOperand = Column | string;

/** The one definition of what a share covers, as rows of (share_id, asset_id, version_id). */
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

/** Whether the share holds the version but hides it, as it does after a late restore. */
export function matchHiddenVersion(
  shareId: IdOperand,
  versionId: IdOperand,
): SQL {
  return sql`exists (select from ${shareAssets} as held where held.hidden and held.share_id = ${shareId} and held.version_id = ${versionId})`;
}
