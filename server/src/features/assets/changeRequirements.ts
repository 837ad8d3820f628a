import { keyBy } from 'es-toolkit';
import { matchAnyId } from '../../platform/database';
import { recordSettlements } from '../decisions/recordSettlements';
import type { AuthorizedWrite } from '../writing/writeProject';
import { loadEditableAssets, saveVersionChanges } from './editableAssets';
import { versions } from './tables';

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
      return { before: { ...after, requests }, after };
    }),
  );
  await recordSettlements(write, changedAssets);
}
