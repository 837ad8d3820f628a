import type { JobDefinition } from '../../platform/jobs';

export const shareJobs: JobDefinition[] = [];
