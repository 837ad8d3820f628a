import { and, eq, ne } from 'drizzle-orm';
import { PREVIEW_ERRORS, PreviewError } from '../../../media/previewErrors';
import type { Executor } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import {
  findLiveBuild,
  matchBuild,
  matchLiveBuilds,
  type MediaBuild,
} from '../buildRows';
import { publishFailure, publishMedia, publishProgress } from '../publishMedia';
import { runWhileWanted } from '../runWhileWanted';
import { media, mediaBuilds, type MediaRow } from '../tables';
import {
  assertOriginalStored,
  runInStageContext,
  type Stage,
} from './stageContext';

const BASE_TIMEOUT_MS = 5 * 60_000;
const MAX_TIMEOUT_MS = 24 * 3_600_000;
const TIMEOUT_PER_MEDIA_MS = 60;
const SLOWEST_READ_BYTES_PER_MS = 10_000;
const CHECK_INTERVAL_MS = 1000;

export const SERVER_FAILURE = {
  previewError: PREVIEW_ERRORS.serverFailure,
  canRetry: true,
};

const IS_UNFINISHED = ne(mediaBuilds.state, 'ended');

interface StageRun extends MediaBuild {
  stage: Stage;
  part?: number;
  niceness: number;
  isLastAttempt: boolean;
  signal: AbortSignal;
}

function computeTimeoutMs({ durationMs, sizeBytes }: MediaRow): number {
  const timeoutMs =
    BASE_TIMEOUT_MS +
    (durationMs ?? 0) * TIMEOUT_PER_MEDIA_MS +
    sizeBytes / SLOWEST_READ_BYTES_PER_MS;
  return Math.min(MAX_TIMEOUT_MS, Math.round(timeoutMs));
}

/** The build that a stage of the media should work on, if any. */
export function findActiveBuild(
  executor: Executor,
  mediaId: string,
): Promise<MediaBuild | undefined> {
  return findLiveBuild(
    executor,
    and(eq(mediaBuilds.mediaId, mediaId), IS_UNFINISHED),
  );
}

/** Runs the stage while its build is active, and publishes its progress and its result. */
function superviseStage(
  services: Services,
  { stage, part, ...run }: StageRun,
): Promise<void> {
  const { build, row } = run;
  const isActive = and(matchBuild(build), IS_UNFINISHED, matchLiveBuilds());
  let encodedFraction = 0;
  const onProgress = (fraction: number): void => {
    encodedFraction = fraction;
  };
  const checkIsWanted = async (): Promise<boolean> => {
    if (encodedFraction > 0) {
      await publishProgress(services, build, encodedFraction);
    }
    return (await services.db.$count(mediaBuilds, isActive)) > 0;
  };
  const supervision = { ...run, intervalMs: CHECK_INTERVAL_MS, checkIsWanted };
  return runWhileWanted(services, supervision, async signal => {
    const change = await runInStageContext(
      { ...run, services, signal, timeoutMs: computeTimeoutMs(row) },
      context => stage(context, { part, onProgress }),
    );
    if (change) {
      // A stage ignores a decoder's failure on an optional output, which a storage fault also causes.
      await assertOriginalStored({ services, row });
      await publishMedia(services, build, { state: 'ended', ...change });
    }
  });
}

/** A fault of the file ends the build at once. Any other error is thrown, so the job is retried. */
export async function runStage(
  services: Services,
  run: StageRun,
): Promise<void> {
  const { build, isLastAttempt } = run;
  const { mediaId } = build;
  try {
    await superviseStage(services, run);
  } catch (err) {
    if (err instanceof PreviewError) {
      services.logger.warn({ err, mediaId }, 'media has no preview');
      const previewError = PREVIEW_ERRORS[err.reason];
      await publishFailure(services, build, { previewError, canRetry: false });
      return;
    }
    if (!isLastAttempt) {
      throw err;
    }
    services.logger.error({ err, mediaId }, 'build will be retried later');
    await publishFailure(services, build, SERVER_FAILURE);
  } finally {
    // The media was purged while the stage ran, so nothing refers to its outputs.
    if ((await services.db.$count(media, eq(media.id, mediaId))) === 0) {
      await services.storage.deletePrefix(mediaId);
    }
  }
}
