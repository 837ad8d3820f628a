import { JOBS } from './features/registry';
import { startJobRunner, type JobRunner } from './platform/jobRunner';
import type { Services } from './platform/services';

export function startWorker(services: Services): Promise<JobRunner> {
  return startJobRunner(services, JOBS);
}
