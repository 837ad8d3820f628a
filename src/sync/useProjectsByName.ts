import type { Project } from '../../domain/schemas/projects';
import { useSyncState } from './syncContext';

/** Active projects first. The overview's own order follows activity, and would move rows under the finger. */
export function useProjectsByName(): Project[] {
  const projects = useSyncState(state => state.overview?.projects);
  return [...(projects ?? [])].sort(
    (first, second) =>
      Number(first.archived) - Number(second.archived) ||
      first.name.localeCompare(second.name, 'en', { numeric: true }),
  );
}
