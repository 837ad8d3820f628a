import { useShallow } from 'zustand/shallow';
import type { ProjectPermission } from '../../domain/permissions';
import type { FieldDefinition } from '../../domain/schemas/fields';
import type {
  Person,
  Project,
  ProjectRole,
  Workspace,
} from '../../domain/schemas/projects';
import { WORKSPACE_PREFERENCE } from '../shared/preferences/preferences';
import { usePreference } from '../shared/preferences/preferenceStore';
import { selectProject, selectProjectPeople } from './selectors';
import { useSyncState } from './syncContext';

export function useProject(projectId: string): Project | undefined {
  return useSyncState(state => selectProject(state, projectId));
}

/** Who the viewer is in the project; undefined while it is unknown. */
export function useProjectRole(projectId: string): ProjectRole | undefined {
  return useSyncState(state => selectProject(state, projectId)?.role);
}

/** What the viewer may do in the project; empty while it is unknown. */
export function usePermissions(projectId: string): ProjectPermission[] {
  return useSyncState(
    useShallow(state => selectProject(state, projectId)?.permissions ?? []),
  );
}

/** The workspace chosen on this device, or the user's first. */
export function useCurrentWorkspace(): Workspace | undefined {
  const [workspaceId] = usePreference(WORKSPACE_PREFERENCE);
  const workspaces = useSyncState(state => state.overview?.workspaces);
  return workspaces?.find(({ id }) => id === workspaceId) ?? workspaces?.[0];
}

/** The custom fields of the project's workspace, in order. */
export function useProjectFields(projectId: string): FieldDefinition[] {
  return useSyncState(
    useShallow(state => {
      const workspaceId = selectProject(state, projectId)?.workspaceId;
      return (
        state.overview?.fields.filter(
          field => field.workspaceId === workspaceId,
        ) ?? []
      );
    }),
  );
}

/** Everyone who can see the project. */
export function useProjectPeople(projectId: string): Person[] {
  return useSyncState(
    useShallow(state => selectProjectPeople(state, projectId)),
  );
}

export function usePerson(userId: string | null): Person | undefined {
  return useSyncState(state =>
    state.overview?.people.find(person => person.id === userId),
  );
}
