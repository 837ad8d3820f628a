import type { JobDefinition } from '../../platform/jobs';

export const memberJobs: JobDefinition[] = [];
