import type { JobDefinition } from '../../platform/jobs';

export const attachmentJobs: JobDefinition[] = [];
