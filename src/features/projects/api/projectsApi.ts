import { emptySchema } from '../../../../domain/schemas/common';
import type { RemovalOptions } from '../../../../domain/schemas/members';
import {
  projectSchema,
  workspaceSchema,
  type CreateProjectRequest,
  type CreateWorkspaceRequest,
  type Project,
  type UpdateProjectRequest,
  type Workspace,
} from '../../../../domain/schemas/projects';
import type { ApiClient } from '../../../shared/api/apiClient';

export function createProject(
  api: ApiClient,
  body: CreateProjectRequest,
): Promise<Project> {
  return api.request('POST', '/projects', projectSchema, { body });
}

export function updateProject(
  api: ApiClient,
  projectId: string,
  body: UpdateProjectRequest,
): Promise<Project> {
  return api.request('PATCH', `/projects/${projectId}`, projectSchema, {
    body,
  });
}

export function createWorkspace(
  api: ApiClient,
  body: CreateWorkspaceRequest,
): Promise<Workspace> {
  return api.request('POST', '/workspaces', workspaceSchema, { body });
}

export function renameWorkspace(
  api: ApiClient,
  workspaceId: string,
  name: string,
): Promise<Workspace> {
  return api.request('PATCH', `/workspaces/${workspaceId}`, workspaceSchema, {
    body: { name },
  });
}

export function getLogoPath(workspaceId: string): string {
  return `/workspaces/${workspaceId}/logo`;
}

export async function removeLogo(
  api: ApiClient,
  workspaceId: string,
): Promise<void> {
  await api.request('DELETE', getLogoPath(workspaceId), emptySchema);
}

export async function leaveWorkspace(
  api: ApiClient,
  workspaceId: string,
  params: RemovalOptions,
): Promise<void> {
  await api.request('POST', `/workspaces/${workspaceId}/leave`, emptySchema, {
    params,
  });
}

export async function acceptInvitation(
  api: ApiClient,
  invitationId: string,
): Promise<void> {
  await api.request('POST', `/invitations/${invitationId}/accept`, emptySchema);
}

export async function declineInvitation(
  api: ApiClient,
  invitationId: string,
): Promise<void> {
  await api.request(
    'POST',
    `/invitations/${invitationId}/decline`,
    emptySchema,
  );
}
