import { findStandingDecision } from '../../../domain/decisions';
import type {
  ApprovalRequest,
  PendingVersion,
  WaitingList,
} from '../../../domain/schemas/approvals';
import type { AssetLocations } from '../../shared/navigation/assetLists';
import { selectAssetDecisions } from '../../sync/selectors';
import type { SyncState } from '../../sync/state';

export type WaitingListRow = { key: string } & (
  | { type: 'heading'; section: keyof WaitingList }
  | { type: 'version'; version: PendingVersion }
  | { type: 'request'; request: ApprovalRequest }
);

/** Omits the versions on which the device has a decision by `authorId`, sent or not. */
export function selectUndecidedVersions(
  state: SyncState,
  versions: PendingVersion[],
  authorId: string | null,
): PendingVersion[] {
  return versions.filter(({ projectId, assetId, versionId }) => {
    const decisions = selectAssetDecisions(state, projectId, assetId).filter(
      decision => decision.versionId === versionId,
    );
    return !findStandingDecision(decisions, authorId);
  });
}

function addHeading(
  section: keyof WaitingList,
  rows: WaitingListRow[],
): WaitingListRow[] {
  return rows.length > 0
    ? [{ type: 'heading', key: section, section }, ...rows]
    : [];
}

export function listWaitingRows(list: WaitingList): WaitingListRow[] {
  const toRequestRow = (request: ApprovalRequest): WaitingListRow => ({
    type: 'request',
    key: request.id,
    request,
  });
  return [
    ...addHeading(
      'forYou',
      list.forYou.map(version => ({
        type: 'version',
        key: version.versionId,
        version,
      })),
    ),
    ...addHeading('forOthers', list.forOthers.map(toRequestRow)),
    ...addHeading('signedOff', list.signedOff.map(toRequestRow)),
  ];
}

/** What the Player pages through, in order. An asset with two waiting versions appears once, at `opened` if that is one. */
export function locateVersions(
  versions: PendingVersion[],
  opened: PendingVersion,
): AssetLocations {
  return Object.fromEntries(
    [...versions, opened]
      .filter(({ shareToken }) => shareToken === null)
      .map(({ assetId, projectId, versionId }) => [
        assetId,
        { projectId, versionId },
      ]),
  );
}
