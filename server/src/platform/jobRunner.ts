import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { clamp } from 'es-toolkit';
import {
  parseCronItems,
  run,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { SILENT_QUEUE_LOGGER, type JobDefinition, type JobPool } from './jobs';
import type { Services } from './services';
import { startLivenessMonitor } from './workerLiveness';

// One transcode keeps about four cores busy.
const TRANSCODE_CONCURRENCY = clamp(
  Math.floor(availableParallelism() / 4),
  1,
  4,
);

const POOL_CONCURRENCY: Record<JobPool, number> = {
  general: 2,
  mail: 2,
  preview: 2 * TRANSCODE_CONCURRENCY,
  playable: TRANSCODE_CONCURRENCY,
  longPlayable: 1,
  transcode: TRANSCODE_CONCURRENCY,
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
      if (!helpers.abortSignal.aborted) {
        services.logger.error({ err, job: job.name }, 'job failed');
      }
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
  const poolIds: string[] = [];
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  const runners = await Promise.all(
    pools.map(pool => {
      const poolJobs = jobs.filter(job => job.pool === pool);
      return run({
        pgPool: services.db.$client,
        concurrency: POOL_CONCURRENCY[pool],
        noHandleSignals: true,
        gracefulShutdownAbortTimeout: 0,
        // Only with batching does `stop` wait until the last outcomes are saved.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        events,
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
  const stopLivenessMonitor = startLivenessMonitor(services, poolIds);
  return {
    stop: async () => {
      await Promise.all(runners.map(runner => runner.stop()));
      await stopLivenessMonitor();
    },
  };
}
