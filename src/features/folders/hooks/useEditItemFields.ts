import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import type { ItemResult } from '../../../../domain/schemas/common';
import { useApi } from '../../../shared/api/viewerContext';
import { useEditFields, useEnqueueEdit } from '../../../sync/editHooks';
import { formatNameList, omitFailedItems } from '../bulkReport';
import { describeFieldPatch } from '../describeFieldPatch';
import { buildUndoEdits } from '../undoEdits';
import type { BulkFeedback, BulkOutcome } from './useBulkFeedback';

/** An edit with no answer by then stays queued, and any refusal appears under "Not sent". */
const OUTCOME_TIMEOUT_MS = 3000;

export function useEditItemFields(
  projectId: string,
  { reportResults }: BulkFeedback,
): (
  assets: readonly Asset[],
  patch: FieldPatch,
) => Promise<BulkOutcome | null> {
  const api = useApi();
  const editFields = useEditFields(projectId);
  const enqueueEdit = useEnqueueEdit(projectId);

  /** Null if the device could not store the edit; empty if the server has not answered. */
  const submitEdit = (
    assets: readonly Asset[],
    patch: FieldPatch,
  ): Promise<ItemResult[] | null> =>
    new Promise(resolve => {
      editFields([...assets], patch, resolve).then(isStored => {
        if (!isStored) {
          resolve(null);
        } else if (api.connectivity.getState().isOnline) {
          setTimeout(() => resolve([]), OUTCOME_TIMEOUT_MS);
        } else {
          resolve([]);
        }
      });
    });

  return async (assets, patch) => {
    const results = assets.length > 0 ? await submitEdit(assets, patch) : null;
    if (!results) {
      return null;
    }
    const undo = (): void => {
      for (const edit of buildUndoEdits(
        omitFailedItems(assets, results),
        patch,
      )) {
        enqueueEdit(edit);
      }
    };
    return reportResults({
      items: assets,
      results,
      successMessage: describeFieldPatch(patch),
      successDetail: formatNameList(assets, 1),
      undo,
    });
  };
}
