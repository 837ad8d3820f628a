import type { Asset, Version } from '../../domain/schemas/assets';
import { listEarlierVersions } from '../../domain/versions';
import type { RecordStore } from '../shared/device/recordStore';

const VIEWED_SCOPE = 'viewedVersions';

export function markVersionViewed(
  records: RecordStore,
  versionId: string,
): Promise<void> {
  return records.writeBatch(VIEWED_SCOPE, {
    put: [{ key: versionId, value: '{}' }],
  });
}

/** The newest version before `version` that the viewer has opened on this device. */
export async function findLastViewedVersion(
  records: RecordStore,
  asset: Asset,
  version: Version,
): Promise<Version | undefined> {
  const earlierVersions = listEarlierVersions(asset, version);
  const values = await records.readValues(
    VIEWED_SCOPE,
    earlierVersions.map(({ versionId }) => versionId),
  );
  return earlierVersions.find((_version, index) => values[index] !== undefined);
}
