import type { EditTarget } from '../../../../domain/schemas/assets';
import type { ItemResult } from '../../../../domain/schemas/common';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { announceOnCopies } from '../media/announceMedia';
import { rebuildMedia } from '../media/builds';
import { writeProjectAs } from '../writing/writeProject';
import { listTargetResults, loadTargets } from './editableAssets';
import { versions } from './tables';

export async function rebuildPreviews(
  services: Services,
  viewer: Viewer,
  projectId: string,
  targets: EditTarget[],
): Promise<ItemResult[]> {
  const options = { projectId, event: 'upload.processed' } as const;
  const { targetAssets, mediaIds } = await writeProjectAs(
    services,
    viewer,
    { ...options, permission: 'upload' },
    async write => {
      const found = await loadTargets(write, targets);
      const versionIds = found.map(asset => asset.versionId);
      const rows = await write.tx
        .select({ mediaId: versions.mediaId })
        .from(versions)
        .where(matchAnyId(versions.id, versionIds));
      const requestedIds = rows.map(row => row.mediaId);
      return {
        targetAssets: found,
        mediaIds: await rebuildMedia(write, requestedIds),
      };
    },
  );
  await announceOnCopies(services, mediaIds, options);
  return listTargetResults(
    targets,
    new Map(targetAssets.map(({ assetId }) => [assetId, null])),
  );
}
