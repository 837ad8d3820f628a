import { useState } from 'react';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { findVersion, findVersionAsset } from '../../../../domain/versions';
import { useIsOnline } from '../../../shared/api/viewerContext';
import type { AssetLocations } from '../../../shared/navigation/assetLists';
import { isSettled } from '../../../sync/loadProgress';
import { useAsset } from '../../../sync/recordHooks';
import {
  selectAssets,
  selectComments,
  selectProjectState,
} from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { useStoredVersion } from '../../transfers/hooks/useStoredVersion';

export interface SelectionOptions {
  projectId: string;
  /** The assets to page through, in order. */
  assetIds: string[];
  /** Overrides `projectId`, and the version that each of these assets opens on. */
  locations?: AssetLocations;
  initialAssetId: string;
  /** A comment on the initial asset. The Player opens on its version. */
  initialCommentId?: string;
  /** Defaults to the newest, or offline to the newest that the device has. */
  initialVersionId?: string;
  onAssetChange?: (assetId: string) => void;
}

export interface AssetSelection {
  /** That of the current asset. */
  projectId: string;
  assetIds: string[];
  locations: AssetLocations | undefined;
  assetId: string;
  index: number;
  /** Both are undefined once the asset is deleted. */
  asset: Asset | undefined;
  version: Version | undefined;
  /** `version` stands in for one that was removed, or that a share no longer shows. */
  isSubstituteVersion: boolean;
  /** `initialCommentId`, until the user moves to another asset or version. */
  linkedCommentId: string | undefined;
  selectIndex: (index: number) => void;
  selectVersion: (versionId: string) => void;
  /** Each is undefined at its end of the list. */
  selectPrevious: (() => void) | undefined;
  selectNext: (() => void) | undefined;
}

interface Selection {
  assetId: string;
  /** The entry of `locations` whose version has been stacked onto `assetId`. It keeps its place. */
  listedId?: string;
  versionId?: string;
  commentId?: string;
  missingVersionId?: string;
}

export function useAssetSelection({
  projectId: defaultProjectId,
  assetIds: listedAssetIds,
  locations,
  initialAssetId,
  initialCommentId,
  initialVersionId,
  onAssetChange,
}: SelectionOptions): AssetSelection {
  const [selection, setSelection] = useState<Selection>({
    assetId: initialAssetId,
    versionId: initialVersionId,
    commentId: initialCommentId,
  });
  const { assetId, commentId, missingVersionId } = selection;
  const listedId = selection.listedId ?? assetId;
  const location = locations?.[listedId];
  const projectId = location?.projectId ?? defaultProjectId;
  const cachedAsset = useAsset(projectId, assetId);
  // A cache that predates the listed version must not open the Player on an earlier one.
  const isCacheOutdated = useSyncState(
    state =>
      location !== undefined &&
      cachedAsset !== undefined &&
      !findVersion(cachedAsset, selection.versionId) &&
      !isSettled(selectProjectState(state, projectId)),
  );
  const asset = isCacheOutdated ? undefined : cachedAsset;
  const stackId = useSyncState(state =>
    !asset && selection.versionId
      ? findVersionAsset(
          selectAssets(state, projectId).values(),
          selection.versionId,
        )?.id
      : undefined,
  );
  if (stackId) {
    setSelection({
      ...selection,
      assetId: stackId,
      listedId: location && listedId,
    });
  }
  const linkedVersionId = useSyncState(state =>
    commentId
      ? selectComments(state, projectId).get(commentId)?.versionId
      : undefined,
  );
  const storedVersion = useStoredVersion(asset);
  const defaultVersionId = useIsOnline() ? undefined : storedVersion?.versionId;

  // A version that arrives during a review must not take a comment or approval meant for this one.
  // The linked comment's version is stored too, so that it stays if that comment is deleted.
  const requestedVersionId =
    linkedVersionId ?? selection.versionId ?? defaultVersionId;
  const requestedVersion = asset && findVersion(asset, requestedVersionId);
  const version = requestedVersion ?? asset;
  if (version && version.versionId !== selection.versionId) {
    setSelection({
      ...selection,
      versionId: version.versionId,
      missingVersionId: requestedVersion ? undefined : requestedVersionId,
    });
  }

  const assetIds = listedAssetIds.includes(listedId)
    ? listedAssetIds
    : [listedId, ...listedAssetIds];
  const index = assetIds.indexOf(listedId);

  const selectIndex = (nextIndex: number): void => {
    const nextAssetId = assetIds[nextIndex];
    if (nextAssetId !== undefined) {
      setSelection(current =>
        (current.listedId ?? current.assetId) === nextAssetId
          ? current
          : {
              assetId: nextAssetId,
              versionId: locations?.[nextAssetId]?.versionId,
            },
      );
      onAssetChange?.(nextAssetId);
    }
  };

  return {
    projectId,
    assetIds,
    locations,
    assetId,
    index,
    asset,
    version,
    isSubstituteVersion: Boolean(
      asset && missingVersionId && !findVersion(asset, missingVersionId),
    ),
    linkedCommentId: commentId,
    selectIndex,
    selectVersion: versionId =>
      setSelection({ assetId, listedId: selection.listedId, versionId }),
    selectPrevious: index > 0 ? () => selectIndex(index - 1) : undefined,
    selectNext:
      index < assetIds.length - 1 ? () => selectIndex(index + 1) : undefined,
  };
}
