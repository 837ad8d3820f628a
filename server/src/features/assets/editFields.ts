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
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getAuthorId } from '../access/authors';
import type { Viewer } from '../access/viewer';
import { listPersonAuthorIds } from '../decisions/addressOwners';
import { recordSettlements } from '../decisions/recordSettlements';
import { assertValidCustomValues } from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import { isRepeatedEdit, resolveEditTime } from '../writing/queuedEdits';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import {
  listTargetResults,
  loadTargets,
  saveAssetChanges,
  type EditableAsset,
} from './editableAssets';
import { mergeEdit } from './mergeEdit';
import { recordStatusChange } from './reviewActivities';
import { insertUndoEntries } from './undoFieldEdit';
import { listUnviewableVersionIds } from './unviewableVersions';

const OLDER_VERSION_REFUSAL: ErrorBody = {
  code: 'older_version',
  message: 'This file has a newer version. Set the Status on that one.',
};

const NO_PREVIEW_REFUSAL: ErrorBody = {
  code: 'no_preview',
  message: "This file can't be viewed on this link, so it takes no decision.",
};

function getRequiredPermission({
  status,
  ...otherFields
}: FieldPatch): ProjectPermission {
  const isOnlyStatus = Object.values(otherFields).every(
    value => value === undefined,
  );
  return isOnlyStatus && isDecisionStatus(status) ? 'decide' : 'editFields';
}

function findRefusal(
  edited: EditableAsset,
  { status }: FieldPatch,
  unviewableIds: string[],
): ErrorBody | null {
  if (unviewableIds.includes(edited.versionId)) {
    return NO_PREVIEW_REFUSAL;
  }
  if (status && !isDecisionStatus(status) && !edited.isNewestVersion) {
    return OLDER_VERSION_REFUSAL;
  }
  return edited.tags.length > MAX_TAGS_PER_ASSET
    ? createInvalidInputError(TOO_MANY_TAGS_MESSAGE).toBody()
    : null;
}

async function applyEdit(
  write: AuthorizedWrite,
  { targets, patch, updatedAt, editId, undoId }: EditFieldsRequest,
): Promise<ItemResult[]> {
  const { tx, access } = write;
  const fields = await listFieldRows(tx, [access.project.workspaceId]);
  await assertValidCustomValues(write, fields, patch.custom);
  const editTime = resolveEditTime(write, updatedAt);
  const ownAuthorIds = await listPersonAuthorIds(
    tx,
    getAuthorId(access.viewer),
  );
  const edits = (await loadTargets(write, targets)).map(asset =>
    mergeEdit(asset, access, patch, editTime, ownAuthorIds),
  );
  const unviewableIds = await listUnviewableVersionIds(
    write,
    edits.map(({ after }) => after.versionId),
  );
  const outcomes = new Map(
    edits.map(({ after }) => [
      after.assetId,
      findRefusal(after, patch, unviewableIds),
    ]),
  );
  const acceptedEdits = edits.filter(
    ({ after }) => !outcomes.get(after.assetId),
  );

  if (acceptedEdits.length > 0 && !(await isRepeatedEdit(write, editId))) {
    await saveAssetChanges(write, acceptedEdits);
    if (undoId) {
      await insertUndoEntries(write, acceptedEdits, {
        undoId,
        patch,
        editTime,
        ownAuthorIds,
      });
    }
    if (patch.status) {
      await recordStatusChange(write, acceptedEdits, patch.status, undoId);
      await recordSettlements(
        write,
        acceptedEdits.map(({ after }) => after),
        { undoId },
      );
    }
  }
  return listTargetResults(targets, outcomes);
}

/** Applies one patch to many assets of a project, with a result for each. */
export function editFields(
  services: Services,
  viewer: Viewer,
  projectId: string,
  request: EditFieldsRequest,
): Promise<ItemResult[]> {
  return writeProjectAs(
    services,
    viewer,
    {
      projectId,
      permission: getRequiredPermission(request.patch),
      event: 'field.updated',
      editId: request.editId,
    },
    write => applyEdit(write, request),
  );
}
