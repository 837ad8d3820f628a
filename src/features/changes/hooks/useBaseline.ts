import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isOwnComment } from '../../../../domain/commentRules';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listEarlierVersions } from '../../../../domain/versions';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useViewer } from '../../../shared/api/viewerContext';
import { useAssetComments, useAssetDecisions } from '../../../sync/recordHooks';
import { useSync } from '../../../sync/syncContext';
import {
  findLastViewedVersion,
  markVersionViewed,
} from '../../../sync/viewedVersions';

export interface BaselineChoice {
  /** Newest first. */
  earlierVersions: Version[];
  /** What the changes are counted from. Undefined until the device's store has been read. */
  baseline: Version | undefined;
  lastSeenVersion: Version | undefined;
  selectBaseline: (version: Version) => void;
}

function useMarkViewed(version: Version | undefined): void {
  const { records } = useSync();
  const shownId = version?.renditions.length ? version.versionId : undefined;
  useEffect(() => {
    if (shownId) {
      // After a failed write, changes are counted from an earlier version.
      markVersionViewed(records, shownId).catch(() => {});
    }
  }, [records, shownId]);
}

/** The viewer's comments and decisions show what they saw on other devices. */
function useReviewedVersionIds(asset: Asset | undefined): string[] {
  const { author } = useViewer();
  const { projectId = '', id = '' } = asset ?? {};
  return [
    ...useAssetComments(projectId, id),
    ...useAssetDecisions(projectId, id),
  ]
    .filter(record => isOwnComment(author, record))
    .map(({ versionId }) => versionId);
}

/** The version that the viewer chose, or else the last that they saw, or else the previous one. */
export function useBaseline(
  asset: Asset | undefined,
  version: Version | undefined,
): BaselineChoice {
  const { records } = useSync();
  const [chosenId, setChosenId] = useState<string>();
  const earlierVersions =
    asset && version ? listEarlierVersions(asset, version) : [];
  const reviewedIds = useReviewedVersionIds(asset);
  const { data: viewedId, isLoading } = useQuery({
    queryKey: [
      ...cacheKeys.viewedVersions,
      earlierVersions.map(({ versionId }) => versionId),
    ],
    queryFn:
      earlierVersions.length > 0
        ? async () =>
            (await findLastViewedVersion(records, earlierVersions))
              ?.versionId ?? null
        : skipToken,
    gcTime: 0,
  });
  useMarkViewed(version);

  const lastSeenVersion = earlierVersions.find(
    ({ versionId }) =>
      versionId === viewedId || reviewedIds.includes(versionId),
  );
  const defaultBaseline = isLoading
    ? undefined
    : (lastSeenVersion ?? earlierVersions[0]);
  return {
    earlierVersions,
    baseline:
      earlierVersions.find(({ versionId }) => versionId === chosenId) ??
      defaultBaseline,
    lastSeenVersion,
    selectBaseline: ({ versionId }) => setChosenId(versionId),
  };
}
