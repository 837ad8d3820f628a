import type { JobDefinition } from '../../platform/jobs';

export const trashJobs: JobDefinition[] = [];
