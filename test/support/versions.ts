import { eq } from 'drizzle-orm';
import { uploadFile } from '../../dev/uploadFile';
import type { Asset } from '../../domain/schemas/assets';
import { versions } from '../../server/src/features/assets/tables';
import { reconcileFollowedFolders } from '../../server/src/features/writing/followedFolders/reconcileFollowedFolders';
import { writeProject } from '../../server/src/features/writing/writeProject';
import { insertVersion } from '../../server/src/features/versions/insertVersion';
import { getOnlyRow } from '../../server/src/platform/database';
import type { Studio } from './studio';

/** Adds a version with the same media as the newest one, and returns the updated asset. */
export async function seedVersion(
  { server, admin }: Studio,
  asset: Asset,
  uploader = admin,
): Promise<Asset> {
  await writeProject(
    server.services,
    { projectId: asset.projectId, event: 'version.created' },
    async write => {
      const { mediaId } = getOnlyRow(
        await write.tx
          .select()
          .from(versions)
          .where(eq(versions.id, asset.versionId)),
      );
      await insertVersion(write, {
        assetId: asset.id,
        name: asset.name,
        mediaId,
        uploaderId: uploader.id,
      });
      await reconcileFollowedFolders(write, {
        event: 'version.created',
        writer: {
          kind: 'user',
          userId: uploader.id,
          sessionId: '',
          share: null,
        },
        canShare: uploader === admin,
      });
    },
  );
  return admin.get(`/assets/${asset.id}`);
}

/** Uploads a file that holds its own name, as a new asset or as a version of `asset`. Returns the asset. */
export async function uploadNamedFile(
  { admin, project }: Studio,
  name: string,
  asset?: { id: string },
  uploader = admin,
): Promise<Asset> {
  const assetId = await uploadFile(
    uploader,
    project.rootFolderId,
    Buffer.from(name),
    { name, assetId: asset?.id },
  );
  return admin.get(`/assets/${assetId}`);
}
