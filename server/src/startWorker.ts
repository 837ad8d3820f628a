import { ffmpegJobs } from './features/media/jobs';
import { deleteStaleScratchDirectories } from './features/media/stages/stageContext';
import { JOBS } from './features/registry';
import { detectFfmpeg } from './media/ffmpeg';
import { startJobRunner, type JobRunner } from './platform/jobRunner';
import type { Services } from './platform/services';

export async function startWorker(
  services: Services,
  jobs = JOBS,
): Promise<JobRunner> {
  await deleteStaleScratchDirectories();
  if ((await detectFfmpeg()).isInstalled) {
    return startJobRunner(services, jobs);
  }
  services.logger.warn(
    'FFmpeg is not on PATH, so video and audio jobs wait. Install it and restart the worker.',
  );
  return startJobRunner(
    services,
    jobs.filter(job => !ffmpegJobs.includes(job)),
  );
}
