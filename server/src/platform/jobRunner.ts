import {
  addAbortListener,
  EventEmitter,
  once,
  setMaxListeners,
} from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { noop, sumBy, uniq } from 'es-toolkit';
import {
  parseCronItems,
  run,
  type JobHelpers,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { isBackupRunning } from './backupLock';
import { POOL_CONCURRENCY, PoolLimiter } from './jobPools';
import { enqueueJob, SILENT_QUEUE_LOGGER, type JobDefinition } from './jobs';
import type { Services } from './services';
import { startLivenessMonitor } from './workerLiveness';

const RESTART_DELAY_MS = 1000;
const BACKUP_POSTPONEMENT_MS = 5 * 60_000;

export interface JobRunner {
  stop(): Promise<void>;
}

interface RunnerContext {
  services: Services;
  jobs: JobDefinition[];
  limiter: PoolLimiter;
  /** The ids under which this process's runners lock their jobs. */
  livePoolIds: Set<string>;
  signal: AbortSignal;
}

/** For a job that a migration or an earlier release queued without its flag. */
async function requeueWithFlag(helpers: JobHelpers): Promise<void> {
  const { job } = helpers;
  await helpers.addJob(job.task_identifier, job.payload, {
    flags: [job.task_identifier],
    jobKey: job.key ?? undefined,
    maxAttempts: job.max_attempts,
    priority: job.priority,
    queueName: (await helpers.getQueueName()) ?? undefined,
    runAt: job.run_at,
  });
}

function createTask(
  { services, limiter, signal }: RunnerContext,
  job: JobDefinition,
): Task {
  return async (payload, helpers) => {
    try {
      if (limiter.countFreeSlots(job.pool) < 0) {
        await requeueWithFlag(helpers);
      } else if (job.deletesFiles && (await isBackupRunning(services.db))) {
        const runAt = new Date(Date.now() + BACKUP_POSTPONEMENT_MS);
        await enqueueJob(services.db, job, payload, { runAt });
      } else {
        await job.run(services, job.payloadSchema.parse(payload), {
          isLastAttempt: helpers.job.attempts >= helpers.job.max_attempts,
          signal,
        });
      }
    } catch (err) {
      if (!signal.aborted) {
        services.logger.error({ err, job: job.name }, 'job failed');
      }
      // The queue stores the thrown message, and the original may hold user data.
      throw new Error(`Job ${job.name} failed; see the worker's log`);
    }
  };
}

function startQueue(
  context: RunnerContext,
  events: WorkerEvents,
): Promise<Runner> {
  const { services, jobs, limiter } = context;
  limiter.trackRunner(events);
  // The worker that a new job woke may have claimed an older one of another pool.
  events.on('job:start', ({ worker }) => worker.workerPool.nudge(1));
  const pools = uniq(jobs.map(job => job.pool));
  return run({
    pgPool: services.db.$client,
    concurrency: sumBy(pools, pool => POOL_CONCURRENCY[pool]),
    forbiddenFlags: () => limiter.beginClaim(),
    noHandleSignals: true,
    // Only with batching does `stop` wait until the last outcomes are saved.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    events,
    logger: SILENT_QUEUE_LOGGER,
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, createTask(context, job)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(job =>
        job.schedule ? [{ task: job.name, match: job.schedule }] : [],
      ),
    ),
  });
}

/**
 * Claims jobs until `signal` aborts or a lost connection may have left locked jobs that the runner
 * will never release. Once its running jobs have ended, its id leaves `livePoolIds`, which frees
 * those jobs, and `drained` resolves.
 */
async function claimJobs(
  context: RunnerContext,
): Promise<{ drained: Promise<void> }> {
  const { services, livePoolIds, signal } = context;
  const events = new EventEmitter() as WorkerEvents;
  const jobController = new AbortController();
  setMaxListeners(Infinity, jobController.signal);
  let poolId = '';
  events.on('pool:create', ({ workerPool }) => {
    poolId = workerPool.id;
    livePoolIds.add(poolId);
  });
  // graphile-worker ends the runner itself after this event.
  events.on('pool:fatalError', ({ error: err }) => {
    services.logger.warn({ err }, 'job outcome was not saved');
    jobController.abort();
  });
  const claimFailed = once(events, 'worker:getJob:error');
  const claimsEnded = once(events, 'pool:gracefulShutdown');

  const runner = await startQueue(
    { ...context, signal: jobController.signal },
    events,
  );
  // `stop` rejects if the runner has already stopped.
  const stopRunner = (): Promise<void> => runner.stop().catch(noop);
  // A claim whose reply was lost may have locked a job. graphile-worker also caches a failed
  // lookup of its task ids, after which every claim fails.
  claimFailed.then(([{ error: err }]) => {
    services.logger.warn({ err }, 'job claim failed');
    stopRunner();
  });
  const abortListener = addAbortListener(signal, () => {
    stopRunner();
    jobController.abort();
  });
  const drained = runner.promise.then(() => {
    abortListener[Symbol.dispose]();
    livePoolIds.delete(poolId);
  });
  await claimsEnded;
  return { drained };
}

async function superviseRunners(context: RunnerContext): Promise<void> {
  const { services, signal } = context;
  const drains: Promise<void>[] = [];
  while (!signal.aborted) {
    try {
      drains.push((await claimJobs(context)).drained);
    } catch (err) {
      services.logger.error({ err }, 'job runner failed to start');
    }
    await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(noop);
  }
  await Promise.all(drains);
}

export function startJobRunner(
  services: Services,
  jobs: JobDefinition[],
): JobRunner {
  // graphile-worker prints the error that ends a worker with this call, bypassing its logger.
  console.trace = err => services.logger.warn({ err }, 'job worker ended');

  const controller = new AbortController();
  const livePoolIds = new Set<string>();
  const stopped = superviseRunners({
    services,
    jobs,
    limiter: new PoolLimiter(jobs),
    livePoolIds,
    signal: controller.signal,
  });
  const stopLivenessMonitor = startLivenessMonitor(services, livePoolIds);
  return {
    stop: async () => {
      controller.abort();
      await stopped;
      await stopLivenessMonitor();
    },
  };
}
