import type { RecordStore, StoredRecord } from '../shared/device/recordStore';
import { CACHE_PREFIX, META_SCOPE } from './dependencies';
import type { QueuedEdit } from './state';

type EditMigration = (edit: Record<string, unknown>) => Record<string, unknown>;

/**
 * Entry n converts a queued edit from format n + 1 to n + 2. Add one for any change to a stored
 * shape, even if it returns the edit as it is: the new version is what drops the cache.
 */
const EDIT_MIGRATIONS: EditMigration[] = [];

const FORMAT_VERSION_KEY = 'formatVersion';

/** Drops cached records written in another format. The queue is never dropped. */
export async function dropOutdatedCache(
  records: RecordStore,
  migrations = EDIT_MIGRATIONS,
): Promise<void> {
  const currentVersion = String(migrations.length + 1);
  const meta = await records.readScope(META_SCOPE);
  if (
    meta.find(({ key }) => key === FORMAT_VERSION_KEY)?.value !== currentVersion
  ) {
    await records.clearScopes(CACHE_PREFIX);
    await records.writeBatch(META_SCOPE, {
      put: [{ key: FORMAT_VERSION_KEY, value: currentVersion }],
    });
  }
}

export function serializeEdit(edit: QueuedEdit): StoredRecord {
  return {
    key: edit.id,
    value: JSON.stringify({ formatVersion: EDIT_MIGRATIONS.length + 1, edit }),
  };
}

export function deserializeEdit(
  { value }: StoredRecord,
  migrations = EDIT_MIGRATIONS,
): QueuedEdit {
  const { formatVersion, edit } = JSON.parse(value);
  return migrations
    .slice(formatVersion - 1)
    .reduce((current, migrate) => migrate(current), edit);
}
