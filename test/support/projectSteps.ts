import type { Project } from '../../domain/schemas/projects';
import { runQueuedJobs } from './runQueuedJobs';
import type { Studio, TestUser } from './studio';
import { getMemberId } from './teamSteps';

export async function makePrivate(
  studio: Studio,
  chosenUsers: TestUser[] = [],
  options: object = {},
) {
  const addedMemberIds = await Promise.all(
    chosenUsers.map(user => getMemberId(studio, user)),
  );
  return studio.admin.patch<Project>(`/projects/${studio.project.id}`, {
    isPrivate: true,
    addedMemberIds,
    ...options,
  });
}

/** The same studio with a new, empty project. */
export async function createOtherProject(
  studio: Studio,
  name = 'Showreel',
  options: object = {},
): Promise<Studio> {
  const project = await studio.admin.post<Project>('/projects', {
    workspaceId: studio.workspace.id,
    name,
    ...options,
  });
  return { ...studio, project };
}

export function deleteProject({ admin, project }: Studio) {
  return admin.delete(`/projects/${project.id}`);
}

export function purgeDeletions(
  { admin, project }: Studio,
  { deletionIds }: { deletionIds: string[] },
) {
  return admin.post(`/projects/${project.id}/trash/purge`, { deletionIds });
}

/** For a server with no worker: runs the jobs that a purge has queued. */
export function runPurgeJobs({ server }: Studio) {
  return runQueuedJobs(
    server,
    'purge_projects',
    'delete_unused_media',
    'delete_unused_attachments',
    'discard_orphaned_uploads',
  );
}
