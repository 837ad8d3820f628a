import { ffmpegJobs } from './features/media/jobs';
import { deleteStaleScratchDirectories } from './features/media/stages/stageContext';
import { JOBS } from './features/registry';
import { detectFfmpeg } from './media/ffmpeg';
import { startJobRunner, type JobRunner } from './platform/jobRunner';
import type { Services } from './platform/services';

export async function startWorker(
  services: Services,
  allJobs = JOBS,
): Promise<JobRunner> {
  await deleteStaleScratchDirectories();
  // During the review after a restore, mail stays queued. Each job checks its recipient when it runs.
  const jobs = services.settings.SIGNIN_ONLY
    ? allJobs.filter(job => job.pool !== 'mail')
    : allJobs;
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
