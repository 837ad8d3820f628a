import type { Asset, Version } from '../../../../domain/schemas/assets';
import { canRemoveVersion, listVersions } from '../../../../domain/versions';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePermissions } from '../../../sync/overviewHooks';

/** The versions that the viewer may remove from `asset`, or take out of it. */
export function useRemovableVersions(asset: Asset | undefined): Version[] {
  const userId = useViewer().author.authorId;
  const permissions = usePermissions(asset?.projectId ?? '');
  if (!asset || asset.olderVersions.length === 0) {
    return [];
  }
  return listVersions(asset).filter(version =>
    canRemoveVersion(
      { userId, permissions },
      asset.uploaderId,
      version.versionUploaderId,
    ),
  );
}
