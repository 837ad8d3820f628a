import { parseCronItems, run, type Task } from 'graphile-worker';
import { SILENT_QUEUE_LOGGER, type JobDefinition, type JobPool } from './jobs';
import type { Services } from './services';

const POOL_CONCURRENCY: Record<JobPool, number> = {
  general: 2,
  preview: 2,
  playable: 1,
  longPlayable: 1,
  transcode: 1,
};

export interface JobRunner {
  stop(): Promise<void>;
}

function createTask(services: Services, job: JobDefinition): Task {
  return async (payload, helpers) => {
    try {
      await job.run(services, job.payloadSchema.parse(payload), {
        isLastAttempt: helpers.job.attempts >= helpers.job.max_attempts,
        signal: helpers.abortSignal,
      });
    } catch (err) {
      services.logger.error({ err, job: job.name }, 'job failed');
      // The queue stores the thrown message, and the original may hold user data.
      throw new Error(`Job ${job.name} failed; see the worker's log`);
    }
  };
}

export async function startJobRunner(
  services: Services,
  jobs: JobDefinition[],
): Promise<JobRunner> {
  const pools = [...new Set(jobs.map(job => job.pool))];
  const runners = await Promise.all(
    pools.map(pool => {
      const poolJobs = jobs.filter(job => job.pool === pool);
      return run({
        pgPool: services.db.$client,
        concurrency: POOL_CONCURRENCY[pool],
        noHandleSignals: true,
        gracefulShutdownAbortTimeout: 0,
        logger: SILENT_QUEUE_LOGGER,
        taskList: Object.fromEntries(
          poolJobs.map(job => [job.name, createTask(services, job)]),
        ),
        parsedCronItems: parseCronItems(
          poolJobs.flatMap(job =>
            job.schedule ? [{ task: job.name, match: job.schedule }] : [],
          ),
        ),
      });
    }),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
