import type { Asset } from '../../../../domain/schemas/assets';
import { useApi } from '../../../shared/api/viewerContext';
import { createDownloadLink } from '../api/downloads';
import { useExport } from './useExport';

/** The function exports the original of one version, by default the newest. */
export function useExportAsset(): (
  asset: Pick<Asset, 'id'>,
  versionId?: string,
) => void {
  const api = useApi();
  const startExport = useExport();
  return (asset, versionId) =>
    startExport(() => createDownloadLink(api, asset.id, versionId));
}
