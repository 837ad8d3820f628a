import { partition } from 'es-toolkit';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Status } from '../../../../domain/schemas/assets';
import { insertDecisions } from '../decisions/insertDecisions';
import { recordActivities, type Activity } from '../notifications/activity';
import type { AuthorizedWrite } from '../sync/writeProject';
import type { EditableAsset } from './editableAssets';

/** A decision on an older version gets a group of its own, so that its notification can name the version. */
function groupAssetsByActivity(
  editedAssets: EditableAsset[],
  status: Status,
): EditableAsset[][] {
  if (!isDecisionStatus(status)) {
    return [
      editedAssets.filter(asset => asset.status !== asset.previousStatus),
    ];
  }
  const [newest, older] = partition(
    editedAssets,
    asset => asset.isNewestVersion,
  );
  return [newest, ...older.map(asset => [asset])];
}

function buildActivity(group: EditableAsset[], status: Status): Activity {
  const decidedAsset =
    isDecisionStatus(status) && group.length === 1 ? group[0] : undefined;
  return {
    type: 'status',
    status,
    assetIds: group.map(asset => asset.assetId),
    versionId: decidedAsset?.versionId,
    versionNumber: decidedAsset?.versionNumber,
  };
}

export async function recordStatusChange(
  write: AuthorizedWrite,
  editedAssets: EditableAsset[],
  status: Status,
  editTime: Date,
): Promise<void> {
  if (isDecisionStatus(status)) {
    await insertDecisions(write, editedAssets, status, editTime);
  }
  const activities = groupAssetsByActivity(editedAssets, status)
    .filter(group => group.length > 0)
    .map(group => buildActivity(group, status));
  if (activities.length > 0) {
    await recordActivities(write, write.access.viewer, activities);
  }
}
