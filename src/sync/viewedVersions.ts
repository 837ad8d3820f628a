import type { Version } from '../../domain/schemas/assets';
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

/** The first of `versions`, which are newest first, that the viewer has opened on this device. */
export async function findLastViewedVersion(
  records: RecordStore,
  versions: Version[],
): Promise<Version | undefined> {
  const values = await records.readValues(
    VIEWED_SCOPE,
    versions.map(({ versionId }) => versionId),
  );
  return versions.find((_version, index) => values[index] !== undefined);
}
