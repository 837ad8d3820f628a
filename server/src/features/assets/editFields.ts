import { keyBy, uniqBy } from 'es-toolkit';
import {
  applyFieldPatch,
  resolveFieldConflicts,
  restrictPatchToVersion,
} from '../../../../domain/fieldPatch';
import { MAX_TAGS_PER_ASSET } from '../../../../domain/limits';
import {
  isDecisionStatus,
  type ProjectPermission,
} from '../../../../domain/permissions';
import {
  TOO_MANY_TAGS_MESSAGE,
  type EditFieldsRequest,
  type FieldPatch,
} from '../../../../domain/schemas/assets';
import type { ErrorBody, ItemResult } from '../../../../domain/schemas/common';
import {
  createInvalidInputError,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import type { DecisionRow } from '../decisions/tables';
import {
  listOwnLatestDecisions,
  withdrawDecisions,
} from '../decisions/withdrawDecisions';
import { assertValidCustomValues } from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import { isRepeatedEdit, resolveEditTime } from '../writing/queuedEdits';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { loadTargets, saveAssets, type EditableAsset } from './editableAssets';
import { recordStatusChange } from './recordStatusChange';

const UNDO_REFUSAL: ErrorBody = {
  code: 'forbidden',
  message: 'You can undo only your own decision, to the Status before it.',
};

function getRequiredPermission(
  viewer: Viewer,
  { patch: { status, ...otherFields }, undoneStatus }: EditFieldsRequest,
): ProjectPermission {
  const isOnlyStatus = Object.values(otherFields).every(
    value => value === undefined,
  );
  // An Undo names the earlier Status, which a visitor may not learn.
  const isVisitorUndo = undoneStatus && viewer.share;
  return isOnlyStatus &&
    isDecisionStatus(undoneStatus ?? status) &&
    !isVisitorUndo
    ? 'decide'
    : 'editFields';
}

function mergeEdit(
  asset: EditableAsset,
  patch: FieldPatch,
  editTime: Date,
): EditableAsset {
  const resolved = resolveFieldConflicts(
    restrictPatchToVersion(patch, asset.isNewestVersion),
    editTime.getTime(),
    asset.fieldTimes,
  );
  return {
    ...applyFieldPatch(asset, resolved.patch),
    fieldTimes: resolved.fieldTimes,
  };
}

/** A reviewer's Undo restores the Status that `decision` replaced, unless Status was written since. */
function mergeReviewerUndo(
  asset: EditableAsset,
  patch: FieldPatch,
  editTime: Date,
  decision: DecisionRow | undefined,
): EditableAsset | null {
  if (!decision || decision.previousStatus !== patch.status) {
    return null;
  }
  const isLatestWrite =
    asset.fieldTimes.status === decision.createdAt.getTime();
  return isLatestWrite ? mergeEdit(asset, patch, editTime) : asset;
}

async function applyEdit(
  write: AuthorizedWrite,
  { targets, patch, updatedAt, editId, undoneStatus }: EditFieldsRequest,
): Promise<ItemResult[]> {
  const { tx, access } = write;
  const fields = await listFieldRows(tx, [access.project.workspaceId]);
  await assertValidCustomValues(write, fields, patch.custom);
  const editTime = resolveEditTime(write, updatedAt);
  const isRepeated = await isRepeatedEdit(write, editId);
  const isReviewerUndo =
    undoneStatus && !isRepeated && !access.permissions.includes('editFields');
  const targetAssets = await loadTargets(write, targets);
  const undoneDecisions = isDecisionStatus(undoneStatus)
    ? await listOwnLatestDecisions(write, targetAssets, undoneStatus)
    : [];
  const decisionsByAssetId = keyBy(undoneDecisions, ({ assetId }) => assetId);

  const outcomes = new Map<string, ErrorBody | null>();
  const editedAssets: EditableAsset[] = [];
  for (const asset of targetAssets) {
    const { assetId } = asset;
    const edited = isReviewerUndo
      ? mergeReviewerUndo(asset, patch, editTime, decisionsByAssetId[assetId])
      : mergeEdit(asset, patch, editTime);
    if (!edited) {
      outcomes.set(assetId, UNDO_REFUSAL);
    } else if (edited.tags.length > MAX_TAGS_PER_ASSET) {
      outcomes.set(
        assetId,
        createInvalidInputError(TOO_MANY_TAGS_MESSAGE).toBody(),
      );
    } else {
      outcomes.set(assetId, null);
      editedAssets.push(edited);
    }
  }

  if (editedAssets.length > 0 && !isRepeated) {
    await saveAssets(write, editedAssets, fields);
    if (undoneStatus) {
      await withdrawDecisions(
        write,
        undoneDecisions.filter(({ assetId }) => !outcomes.get(assetId)),
      );
    } else if (patch.status) {
      await recordStatusChange(write, editedAssets, patch.status, editTime);
    }
  }

  const notFound = createNotFoundError('item').toBody();
  return targets.map(({ assetId }) => {
    const outcome = outcomes.get(assetId);
    return { id: assetId, error: outcome === undefined ? notFound : outcome };
  });
}

/** Applies one patch to many assets of a project, with a result for each. */
export function editFields(
  services: Services,
  viewer: Viewer,
  projectId: string,
  request: EditFieldsRequest,
): Promise<ItemResult[]> {
  const targets = uniqBy(request.targets, target => target.assetId);
  return writeProjectAs(
    services,
    viewer,
    {
      projectId,
      permission: getRequiredPermission(viewer, request),
      event: 'field.updated',
      editId: request.editId,
    },
    write => applyEdit(write, { ...request, targets }),
  );
}
