import type { UpdateProjectRequest } from '../../../../domain/schemas/projects';
import { useApi } from '../../../shared/api/viewerContext';
import { useSync } from '../../../sync/syncContext';
import { updateProject } from '../api/projectsApi';

/** The function resolves once the overview shows the change. */
export function useSaveProject(
  projectId: string,
): (change: UpdateProjectRequest) => Promise<void> {
  const api = useApi();
  const sync = useSync();
  return async change => {
    await updateProject(api, projectId, change);
    await sync.refreshOverview();
  };
}
