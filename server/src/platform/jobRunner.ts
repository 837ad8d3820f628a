import { addAbortListener, EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { clamp, noop, uniq } from 'es-toolkit';
import {
  parseCronItems,
  run,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { isBackupRunning } from './backupLock';
import {
  enqueueJob,
  SILENT_QUEUE_LOGGER,
  type JobDefinition,
  type JobPool,
} from './jobs';
import type { Services } from './services';
import { startLivenessMonitor } from './workerLiveness';

const CORE_COUNT = availableParallelism();
// Two transcodes keep about four cores busy.
const TRANSCODE_CONCURRENCY = 2 * clamp(Math.floor(CORE_COUNT / 4), 1, 4);

const POOL_CONCURRENCY: Record<JobPool, number> = {
  general: 2,
  mail: 2,
  // A viewer waits for a segment of picture and one of sound at once.
  stream: 2 * TRANSCODE_CONCURRENCY,
  watermark: 2 * TRANSCODE_CONCURRENCY,
  preview: TRANSCODE_CONCURRENCY,
  transcode: Math.min(CORE_COUNT, TRANSCODE_CONCURRENCY),
  comparison: 1,
  webhook: 4,
};

const RESTART_DELAY_MS = 1000;
const BACKUP_POSTPONEMENT_MS = 5 * 60_000;

export interface JobRunner {
  stop(): Promise<void>;
}

interface RunnerContext {
  services: Services;
  livePoolIds: Set<string>;
  signal: AbortSignal;
}

function createTask(services: Services, job: JobDefinition): Task {
  return async (payload, helpers) => {
    try {
      if (job.deletesFiles && (await isBackupRunning(services.db))) {
        const runAt = new Date(Date.now() + BACKUP_POSTPONEMENT_MS);
        await enqueueJob(services.db, job, payload, { runAt });
        return;
      }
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

function startPool(
  services: Services,
  pool: JobPool,
  jobs: JobDefinition[],
  events: WorkerEvents,
): Promise<Runner> {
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
      jobs.map(job => [job.name, createTask(services, job)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(job =>
        job.schedule ? [{ task: job.name, match: job.schedule }] : [],
      ),
    ),
  });
}

/** Resolves once a request for a job has failed, and the pool is connected and idle again. */
function waitForIdleAfterFailedClaim(events: WorkerEvents): Promise<void> {
  let activeJobCount = 0;
  events.on('job:start', () => (activeJobCount += 1));
  events.on('job:complete', () => (activeJobCount -= 1));
  return new Promise(resolve =>
    events.once('worker:getJob:error', () =>
      events.on('worker:getJob:empty', () => {
        if (activeJobCount === 0) {
          resolve();
        }
      }),
    ),
  );
}

/** graphile-worker caches a failed lookup of its task ids, after which every claim of the pool fails. */
function waitForFailedFirstClaim(events: WorkerEvents): Promise<void> {
  let hasClaimed = false;
  events.once('job:start', () => (hasClaimed = true));
  events.once('worker:getJob:empty', () => (hasClaimed = true));
  return new Promise(resolve =>
    events.once('worker:getJob:error', () => {
      if (!hasClaimed) {
        resolve();
      }
    }),
  );
}

/**
 * Runs one graphile-worker pool until `signal` aborts or a lost connection leaves it with locked
 * jobs that it will never release. Its id then leaves `livePoolIds`, which frees those jobs.
 */
async function runPool(
  { services, livePoolIds, signal }: RunnerContext,
  pool: JobPool,
  jobs: JobDefinition[],
): Promise<void> {
  const events = new EventEmitter() as WorkerEvents;
  let poolId = '';
  events.on('pool:create', ({ workerPool }) => {
    poolId = workerPool.id;
    livePoolIds.add(poolId);
  });
  // graphile-worker ends the pool itself after this event.
  events.on('pool:fatalError', ({ error: err }) =>
    services.logger.warn({ err, pool }, 'job outcome was not saved'),
  );
  events.once('worker:getJob:error', ({ error: err }) =>
    services.logger.warn({ err, pool }, 'job claim failed'),
  );
  const failedClaim = Promise.race([
    waitForFailedFirstClaim(events),
    // A claim whose reply was lost may have locked a job.
    waitForIdleAfterFailedClaim(events),
  ]);

  const runner = await startPool(services, pool, jobs, events);
  // `stop` rejects if the runner has already stopped.
  const stopRunner = (): Promise<void> => runner.stop().catch(noop);
  failedClaim.then(stopRunner);
  const abortListener = addAbortListener(signal, stopRunner);
  await runner.promise;
  abortListener[Symbol.dispose]();
  livePoolIds.delete(poolId);
}

async function supervisePool(
  context: RunnerContext,
  pool: JobPool,
  jobs: JobDefinition[],
): Promise<void> {
  const { services, signal } = context;
  while (!signal.aborted) {
    await runPool(context, pool, jobs).catch(err =>
      services.logger.error({ err, pool }, 'job pool failed to start'),
    );
    await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(noop);
  }
}

export function startJobRunner(
  services: Services,
  jobs: JobDefinition[],
): JobRunner {
  // graphile-worker prints the error that ends a worker with this call, bypassing its logger.
  console.trace = err => services.logger.warn({ err }, 'job worker ended');

  const controller = new AbortController();
  const livePoolIds = new Set<string>();
  const context = { services, livePoolIds, signal: controller.signal };
  const supervisors = uniq(jobs.map(job => job.pool)).map(pool =>
    supervisePool(
      context,
      pool,
      jobs.filter(job => job.pool === pool),
    ),
  );
  const stopLivenessMonitor = startLivenessMonitor(services, livePoolIds);
  return {
    stop: async () => {
      controller.abort();
      await Promise.all(supervisors);
      await stopLivenessMonitor();
    },
  };
}
