import { partition } from 'es-toolkit';
import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import { REPLACE_POSTER_JOB, replacePoster } from './chosenPoster';
import { promoteNextJobs } from './jobOrder';
import { measurePreviewsJob } from './measurePreviews';
import { rebuildOutdatedMedia } from './rebuildOutdatedMedia';
import { renderPageBatch } from './pages/renderPageBatch';
import { renderRequestedPage } from './pages/renderRequestedPage';
import { RENDER_REQUESTED_PAGE_JOB } from './pages/requestPage';
import {
  CLEAN_UP_BUILD_JOB,
  getStageSignature,
  type StageName,
} from './stageQueue';
import { encodePart } from './stages/encodePart';
import { encodeRenditions } from './stages/encodeRenditions';
import { inspectMedia } from './stages/inspectMedia';
import { joinParts } from './stages/joinParts';
import { findActiveBuild, runStage } from './stages/runStage';
import type { Stage } from './stages/stageContext';
import { encodeStreamFile } from './stream/encodeStreamFile';
import { ENCODE_STREAM_FILE_JOB } from './stream/requestStreamFile';
import {
  cleanUpBuild,
  deleteMediaFilesJob,
  deleteUnusedMediaJob,
  retryStalledBuilds,
} from './sweeps';
import { encodeMarkedFile } from './watermark/encodeMarkedFile';
import { deleteMarkedCopies } from './watermark/markedCopies';
import { markPictureJob } from './watermark/markedPictures';
import { ENCODE_MARKED_FILE_JOB } from './watermark/markedStreams';

// A viewer's segments are encoded at niceness 0.
const PREVIEW_NICENESS = 2;
const TRANSCODE_NICENESS = 12;

function defineStageJobs(
  pool: 'preview' | 'transcode',
  niceness: number,
  stages: [StageName, Stage][],
): JobDefinition[] {
  const names = stages.map(([name]) => name);
  return stages.map(([name, stage]) =>
    defineJob({
      ...getStageSignature(name),
      pool,
      run: async (services, { mediaId, part }, attempt) => {
        const target = await findActiveBuild(services.db, mediaId);
        // An encode may be left in the queue from an earlier build.
        if (
          target &&
          (pool === 'preview' || target.build.state === 'encoding')
        ) {
          const run = { ...attempt, ...target, stage, part, niceness };
          await runStage(services, run).finally(() =>
            promoteNextJobs(services, names, target.build.workspaceId),
          );
        }
      },
    }),
  );
}

// Only stages that are defined together are ordered against each other.
const [pageJobs, encodeJobs] = partition(
  defineStageJobs('transcode', TRANSCODE_NICENESS, [
    ['encode_renditions', encodeRenditions],
    ['encode_part', encodePart],
    ['join_parts', joinParts],
    ['render_pages', renderPageBatch],
  ]),
  job => job.name === 'render_pages',
);

/** A worker without FFmpeg leaves these in the queue. */
export const ffmpegJobs: JobDefinition[] = [
  defineJob({
    ...ENCODE_STREAM_FILE_JOB,
    pool: 'stream',
    run: encodeStreamFile,
  }),
  defineJob({
    ...ENCODE_MARKED_FILE_JOB,
    pool: 'watermark',
    run: encodeMarkedFile,
  }),
  ...defineStageJobs('preview', PREVIEW_NICENESS, [
    ['probe_media', inspectMedia],
  ]),
  ...encodeJobs,
  defineJob({ ...REPLACE_POSTER_JOB, pool: 'preview', run: replacePoster }),
];

export const mediaJobs: JobDefinition[] = [
  ...defineStageJobs('preview', PREVIEW_NICENESS, [
    ['inspect_media', inspectMedia],
  ]),
  ...pageJobs,
  defineJob({
    ...RENDER_REQUESTED_PAGE_JOB,
    pool: 'stream',
    run: renderRequestedPage,
  }),
  markPictureJob,
  ...ffmpegJobs,
  defineJob({
    ...CLEAN_UP_BUILD_JOB,
    pool: 'general',
    deletesFiles: true,
    run: cleanUpBuild,
  }),
  defineJob({
    name: 'retry_stalled_builds',
    pool: 'general',
    schedule: '*/5 * * * *',
    payloadSchema: z.unknown(),
    run: retryStalledBuilds,
  }),
  defineJob({
    name: 'rebuild_outdated_media',
    pool: 'general',
    schedule: '* * * * *',
    payloadSchema: z.unknown(),
    run: rebuildOutdatedMedia,
  }),
  deleteUnusedMediaJob,
  deleteMediaFilesJob,
  measurePreviewsJob,
  defineJob({
    name: 'delete_marked_copies',
    pool: 'general',
    schedule: '52 * * * *',
    payloadSchema: z.unknown(),
    deletesFiles: true,
    run: deleteMarkedCopies,
  }),
];
