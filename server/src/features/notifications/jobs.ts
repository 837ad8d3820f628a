import type { JobDefinition } from '../../platform/jobs';

export const notificationJobs: JobDefinition[] = [];
