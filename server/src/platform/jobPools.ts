import { availableParallelism } from 'node:os';
import { clamp, Mutex } from 'es-toolkit';
import type { Job, WorkerEvents } from 'graphile-worker';
import type { JobDefinition, JobPool } from './jobs';

const CORE_COUNT = availableParallelism();
// Two transcodes keep about four cores busy.
const TRANSCODE_CONCURRENCY = 2 * clamp(Math.floor(CORE_COUNT / 4), 1, 4);

export const POOL_CONCURRENCY: Record<JobPool, number> = {
  general: 2,
  mail: 2,
  codeMail: 4,
  // A viewer waits for a segment of picture and one of sound at once.
  stream: 2 * TRANSCODE_CONCURRENCY,
  watermark: 2 * TRANSCODE_CONCURRENCY,
  preview: TRANSCODE_CONCURRENCY,
  transcode: Math.min(CORE_COUNT, TRANSCODE_CONCURRENCY),
  comparison: 1,
  webhook: 4,
};

/**
 * Limits each pool within one graphile-worker runner, since every runner holds a connection for
 * LISTEN. A job is flagged with its name, and a claim forbids the flags of the full pools.
 */
export class PoolLimiter {
  private readonly runningPoolsByJob = new Map<Job, JobPool | undefined>();
  // Concurrent claims could both take a pool's last slot.
  private readonly claimMutex = new Mutex();

  constructor(private readonly jobs: JobDefinition[]) {}

  /** The runner's `forbiddenFlags`. The claim ends with one of the events that `trackRunner` handles. */
  async beginClaim(): Promise<string[]> {
    await this.claimMutex.acquire();
    return this.jobs
      .filter(({ pool }) => this.countFreeSlots(pool) <= 0)
      .map(({ name }) => name);
  }

  trackRunner(events: WorkerEvents): void {
    const endClaim = (): void => this.claimMutex.release();
    events.on('worker:getJob:empty', endClaim);
    events.on('worker:getJob:error', endClaim);
    events.on('job:start', ({ job }) => {
      const definition = this.jobs.find(
        ({ name }) => name === job.task_identifier,
      );
      this.runningPoolsByJob.set(job, definition?.pool);
      endClaim();
    });
    events.on('job:complete', ({ job }) => this.runningPoolsByJob.delete(job));
  }

  /** Negative once a job with no flag was claimed for a full pool. */
  countFreeSlots(pool: JobPool): number {
    const runningPools = [...this.runningPoolsByJob.values()];
    return (
      POOL_CONCURRENCY[pool] -
      runningPools.filter(runningPool => runningPool === pool).length
    );
  }
}
