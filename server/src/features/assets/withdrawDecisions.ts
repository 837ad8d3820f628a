import { endDecision } from '../../../../domain/decisions';
import type { WithdrawDecisionsRequest } from '../../../../domain/schemas/assets';
import type { ItemResult } from '../../../../domain/schemas/common';
import type { Services } from '../../platform/services';
import { getAuthorId } from '../access/authors';
import type { Viewer } from '../access/viewer';
import { listPersonAuthorIds } from '../decisions/addressOwners';
import { recordSettlements } from '../decisions/recordSettlements';
import { isRepeatedEdit, resolveEditTime } from '../writing/queuedEdits';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import {
  listChangedDecisions,
  listTargetResults,
  loadTargets,
  saveAssetChanges,
} from './editableAssets';
import { writeVerdictStatus } from './mergeEdit';
import { recordWithdrawal } from './reviewActivities';

async function applyWithdrawal(
  write: AuthorizedWrite,
  { targets, updatedAt, editId }: WithdrawDecisionsRequest,
  authorId: string,
  state: 'withdrawn' | 'set_aside',
): Promise<ItemResult[]> {
  const editTime = resolveEditTime(write, updatedAt);
  const ending = {
    state,
    updatedAt: editTime.toISOString(),
    setAsideByUserId: state === 'set_aside' ? write.access.viewer.userId : null,
  };
  const authorIds = await listPersonAuthorIds(write.tx, authorId);
  const targetAssets = await loadTargets(write, targets);
  const changes = targetAssets
    .map(before => {
      const decisions = authorIds.reduce(
        (current, id) => endDecision(current, id, ending),
        before.decisions,
      );
      return {
        before,
        ...writeVerdictStatus({ ...before, decisions }, editTime),
      };
    })
    .filter(change => listChangedDecisions(change).length > 0);

  if (changes.length > 0 && !(await isRepeatedEdit(write, editId))) {
    await saveAssetChanges(write, changes);
    await recordWithdrawal(write, changes, state);
    await recordSettlements(write, targetAssets);
  }
  return listTargetResults(
    targets,
    new Map(targetAssets.map(({ assetId }) => [assetId, null])),
  );
}

/** Withdraws the viewer's standing decision on each target, or sets someone else's aside. */
export function withdrawDecisions(
  services: Services,
  viewer: Viewer,
  projectId: string,
  request: WithdrawDecisionsRequest,
): Promise<ItemResult[]> {
  const { authorId = getAuthorId(viewer), editId } = request;
  const isOwn = authorId === getAuthorId(viewer);
  return writeProjectAs(
    services,
    viewer,
    {
      projectId,
      permission: isOwn ? 'decide' : 'editFields',
      event: 'field.updated',
      editId,
    },
    write =>
      applyWithdrawal(
        write,
        request,
        authorId,
        isOwn ? 'withdrawn' : 'set_aside',
      ),
  );
}
