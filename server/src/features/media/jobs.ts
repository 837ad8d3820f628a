import type { JobDefinition } from '../../platform/jobs';

export const mediaJobs: JobDefinition[] = [];
