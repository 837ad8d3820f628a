import { groupBy, sortBy } from 'es-toolkit';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Status } from '../../../../domain/schemas/assets';
import type { ActivityOf, ReviewSubject } from '../activity/events';
import { recordActivity } from '../activity/recordActivity';
import type { AuthorizedWrite } from '../writing/writeProject';
import { listChangedDecisions, type AssetChange } from './editableAssets';

/** The share of the changed decisions, unless one of them was made outside any share. */
function findShareId(change: AssetChange): string | undefined {
  const shareIds = listChangedDecisions(change).map(({ shareId }) => shareId);
  return shareIds.every(shareId => shareId !== null) ? shareIds[0] : undefined;
}

/** Older versions form their own subject, so that it can say so, and so does each share. */
function listSubjects(
  { access }: AuthorizedWrite,
  changes: AssetChange[],
  namesVersion: boolean,
): ReviewSubject[] {
  const entries = changes.map(change => ({
    asset: change.after,
    shareId: access.viewer.share?.id ?? findShareId(change),
  }));
  const groups = groupBy(
    sortBy(entries, [({ asset }) => !asset.isNewestVersion]),
    ({ asset, shareId }) => `${asset.isNewestVersion} ${shareId}`,
  );
  return Object.values(groups).map(group => {
    const namedAsset = group.find(
      ({ asset }) =>
        namesVersion && (group.length === 1 || !asset.isNewestVersion),
    )?.asset;
    return {
      assetIds: group.map(({ asset }) => asset.assetId),
      versionIds: group.map(({ asset }) => asset.versionId),
      versionId: namedAsset?.versionId,
      versionNumber: namedAsset?.versionNumber,
      shareId: group[0]?.shareId,
    };
  });
}

export async function recordStatusChange(
  write: AuthorizedWrite,
  changes: AssetChange[],
  status: Status,
  undoId: string | undefined,
): Promise<void> {
  const effectiveChanges = changes.filter(
    change =>
      change.after.status !== change.before.status ||
      listChangedDecisions(change).length > 0,
  );
  for (const subject of listSubjects(
    write,
    effectiveChanges,
    isDecisionStatus(status),
  )) {
    await recordActivity(write, write.access.viewer, {
      type: 'status',
      status,
      undoId,
      ...subject,
    });
  }
}

export async function recordWithdrawal(
  write: AuthorizedWrite,
  changes: AssetChange[],
  state: ActivityOf<'withdrawal'>['state'],
): Promise<void> {
  for (const subject of listSubjects(write, changes, true)) {
    await recordActivity(write, write.access.viewer, {
      type: 'withdrawal',
      state,
      ...subject,
    });
  }
}
