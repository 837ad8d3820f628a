import { setTimeout } from 'node:timers/promises';
import type { Executor } from '../../../platform/database';
import { createBusyError } from '../../../platform/http/errors';
import { cancelJob, findJob, setJobPriority } from '../../../platform/jobs';
import { PRIORITIES } from '../jobOrder';

export const MAX_REQUESTS_PER_VIEWER = 6;
const DEFAULT_LIMITS: WaitLimits = {
  maxViewerRequests: MAX_REQUESTS_PER_VIEWER,
  maxMediaJobs: 16,
};
const MAX_WAIT_MS = 20_000;
// A player that disconnects later than this may only have timed out, and will ask again.
const MIN_PLAYER_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 50;
// At every seek, a pause included, hls.js aborts its request and may repeat it at once.
const MAX_POLLS_WITHOUT_WAITER = 3;

export interface WaitLimits {
  maxViewerRequests: number;
  maxMediaJobs: number;
}

export interface Waiter {
  viewerId: string;
  /** Only the waiters that share this object count against it. */
  limits?: WaitLimits;
  isConnected(): boolean;
}

interface AwaitedJob {
  mediaId: string;
  waiters: Waiter[];
  outcome: Promise<'ended' | 'abandoned'>;
}

/** By job key. All requests of this process for one file share one entry, and so one poll. */
const awaitedJobs = new Map<string, AwaitedJob>();

export function isJobAwaited(key: string): boolean {
  return listConnected(awaitedJobs.get(key)?.waiters ?? []).length > 0;
}

function listConnected(waiters: Waiter[]): Waiter[] {
  return waiters.filter(waiter => waiter.isConnected());
}

function isOverLimit(mediaId: string, { viewerId, limits }: Waiter): boolean {
  const { maxViewerRequests, maxMediaJobs } = limits ?? DEFAULT_LIMITS;
  const listCounted = ({ waiters }: AwaitedJob): Waiter[] =>
    listConnected(waiters).filter(waiter => waiter.limits === limits);
  const jobs = [...awaitedJobs.values()];
  const viewerRequests = jobs
    .flatMap(listCounted)
    .filter(waiter => waiter.viewerId === viewerId);
  const mediaJobs = jobs.filter(
    job => job.mediaId === mediaId && listCounted(job).length > 0,
  );
  return (
    viewerRequests.length >= maxViewerRequests ||
    mediaJobs.length >= maxMediaJobs
  );
}

async function pollJob(
  db: Executor,
  key: string,
  waiters: Waiter[],
): AwaitedJob['outcome'] {
  const startMs = performance.now();
  let pollsWithoutWaiter = 0;
  for (let job = await findJob(db, key); job; job = await findJob(db, key)) {
    const waitedMs = performance.now() - startMs;
    pollsWithoutWaiter =
      listConnected(waiters).length > 0 ? 0 : pollsWithoutWaiter + 1;
    if (pollsWithoutWaiter > MAX_POLLS_WITHOUT_WAITER) {
      if (!job.isRunning || waitedMs < MIN_PLAYER_TIMEOUT_MS) {
        await cancelJob(db, key);
      }
      return 'abandoned';
    }
    if (waitedMs > MAX_WAIT_MS) {
      throw createBusyError();
    }
    if (!job.isRunning && job.priority === PRIORITIES.lookahead) {
      await setJobPriority(db, key, PRIORITIES.backlog);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return 'ended';
}

/**
 * Runs `enqueue`, and resolves once the job with `key` has left the queue. The job is cancelled if all
 * its waiters disconnect. Rejects with a 503 past a limit.
 */
export async function awaitJob(
  db: Executor,
  { mediaId, key }: { mediaId: string; key: string },
  waiter: Waiter,
  enqueue: () => Promise<void>,
): Promise<void> {
  let awaitedJob = awaitedJobs.get(key);
  if (!awaitedJob) {
    if (isOverLimit(mediaId, waiter)) {
      throw createBusyError();
    }
    const waiters: Waiter[] = [];
    const polling = enqueue()
      .then(() => pollJob(db, key, waiters))
      .finally(() => awaitedJobs.delete(key));
    awaitedJob = { mediaId, waiters, outcome: polling };
    awaitedJobs.set(key, awaitedJob);
  }
  awaitedJob.waiters.push(waiter);
  const outcome = await awaitedJob.outcome;
  if (!waiter.isConnected()) {
    throw createBusyError();
  }
  // The waiter arrived during the cancellation.
  if (outcome === 'abandoned') {
    await awaitJob(db, { mediaId, key }, waiter, enqueue);
  }
}
