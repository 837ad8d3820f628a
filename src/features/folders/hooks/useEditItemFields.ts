import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import type { ItemResult } from '../../../../domain/schemas/common';
import { useApi } from '../../../shared/api/viewerContext';
import { useEnqueueEdit } from '../../../sync/editHooks';
import type { FieldEdit } from '../../../sync/fieldEdits';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { formatNameList } from '../bulkReport';
import { describeFieldPatch } from '../describeFieldPatch';
import { buildUndoableEdit } from '../undoEdits';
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
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const enqueueEdit = useEnqueueEdit(projectId);

  /** Null if the device could not store the edit; empty if the server has not answered. */
  const submitEdit = (edit: FieldEdit): Promise<ItemResult[] | null> =>
    new Promise(resolve => {
      enqueueEdit(edit, resolve).then(isStored => {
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
    const { edit, undo } = buildUndoableEdit(assets, patch);
    const results = assets.length > 0 ? await submitEdit(edit) : null;
    if (!results) {
      return null;
    }
    return reportResults({
      items: assets,
      results,
      successMessage: describeFieldPatch(patch, fields, people),
      successDetail: formatNameList(assets, 1),
      undo: () => enqueueEdit(undo),
    });
  };
}
