import type { ApiActor } from '../../dev/apiActor';
import { uploadFile, type UploadOptions } from '../../dev/uploadFile';
import type { Asset } from '../../domain/schemas/assets';
import type { Visit } from '../../domain/schemas/visits';
import { listFolderChain, mapAssetFolderIds } from '../../domain/shareFolders';

/** Uploads a file that holds its own name. A visitor's `destination` is their share. */
export async function sendNamedFile(
  actor: ApiActor,
  destination: { id: string },
  name: string,
  options: UploadOptions = {},
) {
  const bytes = Buffer.from(name);
  return {
    id: await uploadFile(actor, destination.id, bytes, { name, ...options }),
  };
}

/** What the visitor's gallery shows, such as `Day 1/Take.mp4 v2`, sorted. */
export async function listShownPaths(visitor: ApiActor) {
  const { page } = await visitor.get<Visit>('/visit');
  const { assets } = await visitor.get(`/projects/${page.projectId}/changes`);
  const foldersById = new Map(page.folders.map(folder => [folder.id, folder]));
  const folderIds = mapAssetFolderIds(page.folders);
  return assets
    .map((asset: Asset) => {
      const chain = listFolderChain(
        foldersById,
        folderIds.get(asset.id) ?? null,
      );
      const path = [...chain, asset].map(({ name }) => name).join('/');
      return `${path} v${asset.versionNumber}`;
    })
    .sort();
}
