import { setTimeout } from 'node:timers/promises';
import type { ApiActor } from '../../dev/apiActor';
import { uploadFile } from '../../dev/uploadFile';
import type { Asset } from '../../domain/schemas/assets';
import type { Comparison } from '../../domain/schemas/comparisons';
import type { Studio } from './studio';

const POLL_INTERVAL_MS = 100;

type VersionRef = Pick<Asset, 'versionId'>;

export function getChangesPath(from: VersionRef, to: VersionRef): string {
  return `/versions/${to.versionId}/changes?from=${from.versionId}`;
}

/** Uploads a new asset, or a new version of `asset`, without waiting for its processing. */
export async function uploadVersion(
  { admin, project }: Studio,
  path: string,
  asset?: Asset,
): Promise<Asset> {
  const assetId = await uploadFile(admin, project.rootFolderId, path, {
    assetId: asset?.id,
  });
  return admin.get(`/assets/${assetId}`);
}

export async function waitForComparison(
  actor: ApiActor,
  from: VersionRef,
  to: VersionRef,
): Promise<Comparison> {
  for (;;) {
    const comparison = await actor.get<Comparison>(getChangesPath(from, to));
    if (comparison.state !== 'pending') {
      return comparison;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
