import type {
  AssetWithUrls,
  PatchAssetRequest,
} from '../../../../domain/schemas/assets';
import type { Rendition } from '../../../../domain/schemas/media';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import { buildMediaPath } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { editFields } from './editFields';
import { getAssetProjectId, getAssetRecord } from './records';

export async function getAsset(
  services: Services,
  viewer: Viewer,
  assetId: string,
): Promise<AssetWithUrls> {
  const { db, settings } = services;
  const projectId = await getAssetProjectId(db, assetId);
  const access = await requireProjectAccess(db, viewer, projectId);
  const asset = await getAssetRecord(db, access, assetId);

  const toUrl = (key: string): string =>
    settings.PUBLIC_URL + buildMediaPath(services, viewer, key);
  const addUrl = (rendition: Rendition): Rendition & { url: string } => ({
    ...rendition,
    url: toUrl(rendition.key),
  });
  return {
    ...asset,
    thumbUrl: asset.thumbKey && toUrl(asset.thumbKey),
    renditions: asset.renditions.map(addUrl),
    programmes: asset.programmes?.map(programme => ({
      ...programme,
      renditions: programme.renditions.map(addUrl),
    })),
  };
}

export async function patchAsset(
  services: Services,
  viewer: Viewer,
  assetId: string,
  { updatedAt, editId, versionId, ...patch }: PatchAssetRequest,
): Promise<AssetWithUrls> {
  const projectId = await getAssetProjectId(services.db, assetId);
  const [result] = await editFields(services, viewer, projectId, {
    targets: [{ assetId, versionId }],
    patch,
    updatedAt,
    editId,
  });
  if (result?.error) {
    const { code, message } = result.error;
    throw new HttpError(code === 'not_found' ? 404 : 400, code, message);
  }
  return getAsset(services, viewer, assetId);
}
