import { union } from 'es-toolkit';
import type { RecordStore } from '../shared/device/recordStore';
import { CACHE_PREFIX } from './dependencies';

const RECENT_PROJECTS_SCOPE = `${CACHE_PREFIX}recentProjects`;
export const MAX_RECENT_PROJECTS = 3;

/** The projects that this viewer opened last, newest first. */
export async function readRecentProjectIds(
  records: RecordStore,
): Promise<string[]> {
  const [record] = await records.readScope(RECENT_PROJECTS_SCOPE);
  return record ? JSON.parse(record.value) : [];
}

export async function addRecentProject(
  records: RecordStore,
  projectId: string,
): Promise<void> {
  const projectIds = union([projectId], await readRecentProjectIds(records));
  const value = JSON.stringify(projectIds.slice(0, MAX_RECENT_PROJECTS));
  await records.writeBatch(RECENT_PROJECTS_SCOPE, {
    put: [{ key: 'projectIds', value }],
  });
}
