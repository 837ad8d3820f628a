import type { Project } from '../../domain/schemas/projects';

/** Whether the device may hold something of the project that the viewer can no longer read. */
export function isAccessReduced(
  previous: Project,
  current: Project | undefined,
): boolean {
  return (
    !current ||
    (previous.permissions.includes('viewTeamThreads') &&
      !current.permissions.includes('viewTeamThreads'))
  );
}
