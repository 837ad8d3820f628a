import type { Overview, RecordType } from '../../domain/schemas/sync';
import type { Migration, StoredObject } from '../shared/device/storedFormat';

/** Converts each kind of stored value to the next format. An omitted kind is unchanged. */
export type StoreMigration = Partial<
  Record<RecordType | 'overview' | 'edit', Migration>
>;

function migrateFormat1Overview(stored: StoredObject): StoredObject {
  const overview = stored.overview as Overview;
  const projects = overview.projects.map(project => ({
    ...project,
    role:
      overview.workspaces.find(({ id }) => id === project.workspaceId)?.role ??
      'visitor',
    permissions: project.permissions.includes('organize')
      ? [...project.permissions, 'upload']
      : project.permissions,
  }));
  return { ...stored, overview: { ...overview, projects } };
}

/**
 * Entry n converts format n + 1 to n + 2. Migrated records serve until the device is online, when
 * their project is fetched again, so a field that only the server knows may take a neutral value.
 */
export const STORE_MIGRATIONS: StoreMigration[] = [
  {
    overview: migrateFormat1Overview,
    comments: comment => ({ ...comment, pinNumber: null }),
  },
];
