import type { JobDefinition } from '../../platform/jobs';

export const uploadJobs: JobDefinition[] = [];
