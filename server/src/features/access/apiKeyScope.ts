import { intersection, without } from 'es-toolkit';
import type { ProjectPermission } from '../../../../domain/permissions';
import type { ProjectRow } from '../projects/tables';

/** What an API key keeps of its owner's access. */
export interface ApiKeyScope {
  id: string;
  workspaceId: string;
  /** Null for a key of the whole workspace. */
  projectId: string | null;
  readOnly: boolean;
}

/** Without `apiKey`, nothing is narrowed. */
interface ScopedCaller {
  apiKey?: ApiKeyScope;
}

// `manageShares` is excluded even for reading: a share's link lets its holder comment and decide.
const READ_PERMISSIONS: ProjectPermission[] = [
  'view',
  'viewFields',
  'viewTeamThreads',
  'downloadOriginal',
];

function narrowPermissions(
  { apiKey }: ScopedCaller,
  permissions: ProjectPermission[],
): ProjectPermission[] {
  if (apiKey?.readOnly) {
    return intersection(permissions, READ_PERMISSIONS);
  }
  // `manageProject` opens the activity log, which names other projects.
  return apiKey?.projectId
    ? without(permissions, 'manageProject')
    : permissions;
}

export function isWorkspaceInScope(
  { apiKey }: ScopedCaller,
  workspaceId: string,
): boolean {
  return !apiKey || apiKey.workspaceId === workspaceId;
}

/** What `caller` keeps of its owner's `access`, as a list of at most one. */
export function narrowToScope<
  Access extends { project: ProjectRow; permissions: ProjectPermission[] },
>(caller: ScopedCaller, access: Access): Access[] {
  const { project, permissions } = access;
  const scopedProjectId = caller.apiKey?.projectId ?? project.id;
  if (
    !isWorkspaceInScope(caller, project.workspaceId) ||
    scopedProjectId !== project.id
  ) {
    return [];
  }
  return [{ ...access, permissions: narrowPermissions(caller, permissions) }];
}
