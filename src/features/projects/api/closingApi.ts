import {
  activityPageSchema,
  type ActivityFilter,
  type ActivityPage,
  type ActivityQuery,
} from '../../../../domain/schemas/activityLog';
import { emptySchema } from '../../../../domain/schemas/common';
import {
  generatedFileLinkSchema,
  type GeneratedFileLink,
} from '../../../../domain/schemas/downloads';
import {
  projectSchema,
  type Project,
} from '../../../../domain/schemas/projects';
import {
  purgeImpactSchema,
  shareCountsSchema,
  workspaceUsageSchema,
  type PurgeImpact,
  type RestoreProjectRequest,
  type ShareCounts,
  type WorkspaceUsage,
} from '../../../../domain/schemas/storage';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function deleteProject(
  api: ApiClient,
  projectId: string,
): Promise<void> {
  await api.request('DELETE', `/projects/${projectId}`, emptySchema);
}

export function restoreProject(
  api: ApiClient,
  projectId: string,
  body: RestoreProjectRequest,
): Promise<Project> {
  return api.request('POST', `/projects/${projectId}/restore`, projectSchema, {
    body,
  });
}

export async function purgeProject(
  api: ApiClient,
  projectId: string,
): Promise<void> {
  await api.request('POST', `/projects/${projectId}/purge`, emptySchema);
}

export function fetchProjectPurgeImpact(
  api: ApiClient,
  projectId: string,
): Promise<PurgeImpact> {
  return api.request(
    'GET',
    `/projects/${projectId}/purge-preview`,
    purgeImpactSchema,
  );
}

export function fetchShareCounts(
  api: ApiClient,
  projectId: string,
): Promise<ShareCounts> {
  return api.request(
    'GET',
    `/projects/${projectId}/share-counts`,
    shareCountsSchema,
  );
}

export function fetchWorkspaceUsage(
  api: ApiClient,
  workspaceId: string,
): Promise<WorkspaceUsage> {
  return api.request(
    'GET',
    `/workspaces/${workspaceId}/storage`,
    workspaceUsageSchema,
  );
}

export function fetchActivityPage(
  api: ApiClient,
  projectId: string,
  params: ActivityQuery,
): Promise<ActivityPage> {
  return api.request(
    'GET',
    `/projects/${projectId}/activity`,
    activityPageSchema,
    { params },
  );
}

export function requestActivityLink(
  api: ApiClient,
  projectId: string,
  body: ActivityFilter,
): Promise<GeneratedFileLink> {
  return api.request(
    'POST',
    `/projects/${projectId}/activity-link`,
    generatedFileLinkSchema,
    { body },
  );
}
