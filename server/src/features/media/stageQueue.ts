import { sql, type SQL } from 'drizzle-orm';
import { difference, range } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import {
  isEncodedInPieces,
  type EncodePlan,
} from '../../media/plans/encodePlan';
import type { Executor } from '../../platform/database';
import {
  enqueueJob,
  enqueueJobs,
  type JobSignature,
} from '../../platform/jobs';
import { IS_JOB_WAITING, JOB_MEDIA_ID, PRIORITIES } from './jobOrder';
import { mediaBuilds, type BuildRef, type BuildRow } from './tables';

export type StageName =
  | 'inspect_media'
  | 'probe_media'
  | 'encode_renditions'
  | 'encode_part'
  | 'join_parts'
  | 'render_pages';

/** The part that holds the whole sound. Every other part is the index of a piece. */
export const SOUND_PART = -1;

// With exponential backoff, these attempts span about four minutes.
const MAX_ATTEMPTS = 6;
// Lets viewers move from the stream, or from replaced previews, to the new renditions.
const CLEANUP_DELAY_MS = 10 * 60_000;

const stagePayloadSchema = z.object({
  mediaId: idSchema,
  part: z.int().optional(),
});
type StagePayload = z.infer<typeof stagePayloadSchema>;

export const buildRefSchema = z.object({
  mediaId: idSchema,
  generation: z.string(),
});

export const CLEAN_UP_BUILD_JOB: JobSignature<BuildRef> = {
  name: 'clean_up_build',
  payloadSchema: buildRefSchema,
};

export function getStageSignature(name: StageName): JobSignature<StagePayload> {
  return { name, maxAttempts: MAX_ATTEMPTS, payloadSchema: stagePayloadSchema };
}

export function enqueueStages(
  executor: Executor,
  name: StageName,
  payloads: StagePayload[],
): Promise<void> {
  return enqueueJobs(executor, getStageSignature(name), payloads, {
    priority: PRIORITIES.backlog,
    getKey: ({ mediaId, part }) => `${mediaId}:${name}${part ?? ''}`,
  });
}

export function listParts({ source, pieces }: EncodePlan): number[] {
  return range(source.audioTracks.length > 0 ? SOUND_PART : 0, pieces.length);
}

function enqueueEncodes(
  tx: Executor,
  { mediaId, draft, plan, storedParts }: BuildRow,
): Promise<void> {
  if (draft?.previews.pageCount) {
    return enqueueStages(tx, 'render_pages', [{ mediaId, part: 0 }]);
  }
  if (!plan || !isEncodedInPieces(plan)) {
    return enqueueStages(tx, 'encode_renditions', [{ mediaId }]);
  }
  const payloads = difference(listParts(plan), storedParts).map(part => ({
    mediaId,
    part,
  }));
  return payloads.length > 0
    ? enqueueStages(tx, 'encode_part', payloads)
    : enqueueStages(tx, 'join_parts', [{ mediaId }]);
}

export function enqueueCleanup(tx: Executor, build: BuildRef): Promise<void> {
  return enqueueJob(tx, CLEAN_UP_BUILD_JOB, build, {
    runAt: new Date(Date.now() + CLEANUP_DELAY_MS),
  });
}

/** Queues whatever remains to be done in the build's state. */
export async function enqueueNextStages(
  tx: Executor,
  build: BuildRow,
): Promise<void> {
  const { mediaId, generation } = build;
  switch (build.state) {
    case 'inspecting':
      return;
    case 'awaitingFfmpeg':
      return enqueueStages(tx, 'probe_media', [{ mediaId }]);
    case 'encoding':
      return enqueueEncodes(tx, build);
    case 'ended':
      return enqueueCleanup(tx, { mediaId, generation });
  }
}

/** Whether a job of the `mediaBuilds` row is running or has attempts left. */
export function matchPendingStage(): SQL {
  return sql`exists (
    select from graphile_worker.jobs
    where ${JOB_MEDIA_ID} = ${mediaBuilds.mediaId}::text
      and (jobs.attempts < jobs.max_attempts or jobs.locked_at is not null)
  )`;
}

export async function hasWaitingStage(
  executor: Executor,
  name: StageName,
): Promise<boolean> {
  const { rowCount } = await executor.execute(sql`
    select from graphile_worker.jobs
    where task_identifier = ${name} and ${IS_JOB_WAITING} limit 1`);
  return rowCount === 1;
}
