import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import type { Executor } from '../../platform/database';
import { enqueueJob, type JobSignature } from '../../platform/jobs';
import { media } from './tables';

export type StageName =
  | 'inspect_media'
  | 'probe_media'
  | 'encode_playable'
  | 'encode_long_playable'
  | 'encode_higher_rungs';

// With exponential backoff, these attempts span about four minutes.
const MAX_ATTEMPTS = 6;

export function getStageSignature(
  name: StageName,
): JobSignature<{ mediaId: string }> {
  return {
    name,
    maxAttempts: MAX_ATTEMPTS,
    payloadSchema: z.object({ mediaId: idSchema }),
  };
}

export function enqueueStage(
  executor: Executor,
  name: StageName,
  mediaId: string,
): Promise<void> {
  return enqueueJob(
    executor,
    getStageSignature(name),
    { mediaId },
    { key: `${mediaId}:${name}` },
  );
}

/** Whether a stage of the `media` row is running or has attempts left. */
export function matchPendingStage(): SQL {
  return sql`exists (
    select from graphile_worker.jobs
    where split_part(jobs.key, ':', 1) = ${media.id}::text
      and (jobs.attempts < jobs.max_attempts or jobs.locked_at is not null)
  )`;
}
