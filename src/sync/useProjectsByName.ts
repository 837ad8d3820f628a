import { sortBy } from 'es-toolkit';
import type { Project } from '../../domain/schemas/projects';
import { sortByName } from '../../domain/sorting';
import { useSyncState } from './syncContext';

/** Active projects first. The overview's own order follows activity, and would move rows under the finger. */
export function useProjectsByName(): Project[] {
  const projects = useSyncState(state => state.overview?.projects);
  return sortBy(sortByName(projects ?? []), ['archived']);
}
