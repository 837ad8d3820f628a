import AsyncLock from 'async-lock';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createBusyError } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import { shareVisits } from '../../shares/tables';
import { IS_JOB_WAITING } from '../jobOrder';
import { ENCODE_MARKED_FILE_JOB } from './markedStreams';

/** A viewer who pauses to write notes keeps their place. */
const ADMISSION_LIFETIME_MS = 30 * 60_000;
/** The queue of saturated workers is empty now and then, which is no room for another viewer. */
export const BUSY_HOLD_MS = 6000;
// One job may wait only because a worker has yet to take it.
const MIN_BACKLOG_JOB_COUNT = 2;

// A crowd is admitted in sequence, so that each viewer meets the jobs of those before.
const admissionQueue = new AsyncLock({ maxPending: Infinity });
const lastBacklogTimesMs = new WeakMap<Services, number>();

async function areWorkersBusy(services: Services): Promise<boolean> {
  const nowMs = services.clock.now().getTime();
  const { rowCount } = await services.db.execute(sql`
    select from graphile_worker.jobs
    where jobs.task_identifier = ${ENCODE_MARKED_FILE_JOB.name} and ${IS_JOB_WAITING}
    limit ${MIN_BACKLOG_JOB_COUNT}`);
  if (rowCount === MIN_BACKLOG_JOB_COUNT) {
    lastBacklogTimesMs.set(services, nowMs);
  }
  const sinceBacklogMs =
    nowMs - (lastBacklogTimesMs.get(services) ?? -Infinity);
  return sinceBacklogMs >= 0 && sinceBacklogMs < BUSY_HOLD_MS;
}

/**
 * Throws a 503 for a new viewer while the workers are behind, so that those who are watching can go on.
 * `enqueueFirstJob` runs for a new viewer who is admitted.
 */
export async function admitViewer(
  services: Services,
  visitId: string,
  enqueueFirstJob: () => Promise<void>,
): Promise<void> {
  const streamedAt = services.clock.now();
  const isVisit = eq(shareVisits.id, visitId);
  const isAdmitted = gt(
    shareVisits.streamedAt,
    new Date(streamedAt.getTime() - ADMISSION_LIFETIME_MS),
  );
  const { rowCount } = await services.db
    .update(shareVisits)
    .set({ streamedAt })
    .where(and(isVisit, isAdmitted));
  if (rowCount) {
    return;
  }
  await admissionQueue.acquire('admission', async () => {
    if (await areWorkersBusy(services)) {
      throw createBusyError();
    }
    await services.db.update(shareVisits).set({ streamedAt }).where(isVisit);
    await enqueueFirstJob();
  });
}
