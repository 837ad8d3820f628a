import { keyBy } from 'es-toolkit';
import { matchAnyId } from '../../platform/database';
import { recordSettlements } from '../decisions/recordSettlements';
import type { AuthorizedWrite } from '../writing/writeProject';
import {
  loadEditableAssets,
  saveVersionChanges,
  type AssetChange,
  type EditableAsset,
} from './editableAssets';
import { versions } from './tables';

/** With no request, one approval makes the verdict. Losing a request must not turn Status to Approved. */
function keepStatus(asset: EditableAsset): AssetChange {
  const statusFollowsVerdict =
    asset.statusFollowsVerdict && !asset.isNewestVersion;
  return { before: asset, after: { ...asset, statusFollowsVerdict } };
}

/**
 * Runs `applyChange`, which changes the approval requests on `versionIds` or who their approvers
 * are. Then it stamps the assets, and updates each Status that follows its verdict.
 */
export async function changeRequirements(
  write: AuthorizedWrite,
  versionIds: string[],
  applyChange: () => Promise<unknown>,
): Promise<void> {
  const isAffected = matchAnyId(versions.id, versionIds);
  const previousAssets = keyBy(
    await loadEditableAssets(write.tx, isAffected),
    ({ versionId }) => versionId,
  );
  await applyChange();
  const changedAssets = await loadEditableAssets(write.tx, isAffected);
  await saveVersionChanges(
    write,
    changedAssets.map(after => {
      const { requests } = previousAssets[after.versionId] ?? after;
      return after.requests.length < requests.length
        ? keepStatus(after)
        : { before: { ...after, requests }, after };
    }),
  );
  await recordSettlements(write, changedAssets);
}
