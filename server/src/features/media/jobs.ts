import { z } from 'zod';
import {
  defineJob,
  type JobDefinition,
  type JobPool,
} from '../../platform/jobs';
import { getStageSignature, type StageName } from './stageQueue';
import { encodeHigherRungs, encodePlayable } from './stages/encodeRenditions';
import { inspectMedia } from './stages/inspectMedia';
import { probeMedia } from './stages/probeMedia';
import { runStage } from './stages/runStage';
import type { Stage } from './stages/stageContext';
import { deleteUnusedMedia, failStalledMedia } from './sweeps';

function defineStageJob(
  name: StageName,
  stage: Stage,
  { pool, niceness }: { pool: JobPool; niceness: number },
): JobDefinition {
  return defineJob({
    ...getStageSignature(name),
    pool,
    run: (services, { mediaId }, context) =>
      runStage(services, { ...context, stage, mediaId, niceness }),
  });
}

/** A worker without FFmpeg leaves these in the queue. */
export const ffmpegJobs: JobDefinition[] = [
  defineStageJob('probe_media', probeMedia, { pool: 'preview', niceness: 0 }),
  defineStageJob('encode_playable', encodePlayable, {
    pool: 'playable',
    niceness: 4,
  }),
  defineStageJob('encode_long_playable', encodePlayable, {
    pool: 'longPlayable',
    niceness: 7,
  }),
  defineStageJob('encode_higher_rungs', encodeHigherRungs, {
    pool: 'transcode',
    niceness: 10,
  }),
];

export const mediaJobs: JobDefinition[] = [
  defineStageJob('inspect_media', inspectMedia, {
    pool: 'preview',
    niceness: 0,
  }),
  ...ffmpegJobs,
  defineJob({
    name: 'fail_stalled_media',
    pool: 'general',
    schedule: '*/5 * * * *',
    payloadSchema: z.unknown(),
    run: failStalledMedia,
  }),
  defineJob({
    name: 'delete_unused_media',
    pool: 'general',
    schedule: '47 * * * *',
    payloadSchema: z.unknown(),
    run: deleteUnusedMedia,
  }),
];
