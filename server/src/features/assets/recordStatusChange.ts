import { partition } from 'es-toolkit';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Status } from '../../../../domain/schemas/assets';
import type { Activity } from '../activity/events';
import { insertDecisions } from '../decisions/insertDecisions';
import { recordActivity } from '../activity/recordActivity';
import type { AuthorizedWrite } from '../writing/writeProject';
import type { EditableAsset } from './editableAssets';

/** Decisions on older versions form their own group, so that their notification can say so. */
function groupAssetsByActivity(
  editedAssets: EditableAsset[],
  status: Status,
): EditableAsset[][] {
  if (!isDecisionStatus(status)) {
    return [
      editedAssets.filter(asset => asset.status !== asset.previousStatus),
    ];
  }
  return partition(editedAssets, asset => asset.isNewestVersion);
}

function buildActivity(group: EditableAsset[], status: Status): Activity {
  const decidedAsset = isDecisionStatus(status)
    ? group.find(asset => group.length === 1 || !asset.isNewestVersion)
    : undefined;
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
  for (const group of groupAssetsByActivity(editedAssets, status)) {
    if (group.length > 0) {
      await recordActivity(
        write,
        write.access.viewer,
        buildActivity(group, status),
      );
    }
  }
}
