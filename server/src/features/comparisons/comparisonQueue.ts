import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import type { Pair } from '../../media/matching/pair';
import type { Executor } from '../../platform/database';
import {
  enqueueJob,
  enqueueJobOnce,
  enqueueJobs,
  findJob,
  type JobSignature,
} from '../../platform/jobs';
import type { MediaRow } from '../media/tables';
import type { MediaPair } from './tables';

export const COMPARE_MEDIA_JOB: JobSignature<MediaPair> = {
  name: 'compare_media',
  payloadSchema: z.object({ fromMediaId: idSchema, toMediaId: idSchema }),
};

export function getMediaPair({ from, to }: Pair<MediaRow>): MediaPair {
  return { fromMediaId: from.id, toMediaId: to.id };
}

function getJobKey({ fromMediaId, toMediaId }: MediaPair): string {
  return `${COMPARE_MEDIA_JOB.name}:${fromMediaId}:${toMediaId}`;
}

/** Shorter pairs run first, so that a spot does not queue behind films. */
function getJobOptions(rows: Pair<MediaRow>): {
  key: string;
  priority: number;
} {
  const durationMs = (rows.from.durationMs ?? 0) + (rows.to.durationMs ?? 0);
  return {
    key: getJobKey(getMediaPair(rows)),
    priority: Math.floor(durationMs / 60_000),
  };
}

export async function isComparisonQueued(
  executor: Executor,
  pair: MediaPair,
): Promise<boolean> {
  return (await findJob(executor, getJobKey(pair))) !== null;
}

export function enqueueComparisons(
  executor: Executor,
  pairs: MediaPair[],
): Promise<void> {
  return enqueueJobs(executor, COMPARE_MEDIA_JOB, pairs, { getKey: getJobKey });
}

/** Does nothing if the pair is queued or being matched. */
export function enqueueComparisonOnce(
  executor: Executor,
  rows: Pair<MediaRow>,
): Promise<void> {
  return enqueueJobOnce(
    executor,
    COMPARE_MEDIA_JOB,
    getMediaPair(rows),
    getJobOptions(rows),
  );
}

/** Queues a successor to the pair's running job. */
export function postponeComparison(
  executor: Executor,
  rows: Pair<MediaRow>,
  delayMs: number,
): Promise<void> {
  return enqueueJob(executor, COMPARE_MEDIA_JOB, getMediaPair(rows), {
    ...getJobOptions(rows),
    runAt: new Date(Date.now() + delayMs),
  });
}
