import type { Asset } from '../../../../domain/schemas/assets';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useApi } from '../../../shared/api/viewerContext';
import type { GalleryActions } from '../../../shared/ui/gallery/galleryItem';
import { useEditFields } from '../../../sync/editHooks';
import { usePermissions } from '../../../sync/overviewHooks';
import { requestArchiveLink } from '../../folders/api/itemApi';
import { useExport } from '../../transfers/hooks/useExport';
import { useExportAsset } from '../../transfers/hooks/useExportAsset';
import { useLink } from '../linkContext';

export function useGalleryActions(projectId: string): GalleryActions {
  const api = useApi();
  const { onTargetChange } = useLink();
  const permissions = usePermissions(projectId);
  const ensureAuthor = useEnsureAuthor();
  const editFields = useEditFields(projectId);
  const exportAsset = useExportAsset();
  const startExport = useExport();

  const openAsset = (asset: Asset): void =>
    onTargetChange({ assetId: asset.id });
  const approveAsset = async (asset: Asset): Promise<void> => {
    if (await ensureAuthor()) {
      await editFields([asset], { status: 'approved' });
    }
  };
  const downloadAssets = (assets: Asset[]): void => {
    const [firstAsset] = assets;
    if (firstAsset && assets.length === 1) {
      exportAsset(firstAsset, firstAsset.versionId);
    } else {
      const items = assets.map(({ id }) => ({ type: 'asset' as const, id }));
      startExport(() => requestArchiveLink(api, projectId, items));
    }
  };

  return {
    onOpen: openAsset,
    onComment: permissions.includes('comment') ? openAsset : undefined,
    onApprove: permissions.includes('decide') ? approveAsset : undefined,
    onDownload: permissions.includes('downloadOriginal')
      ? downloadAssets
      : undefined,
  };
}
