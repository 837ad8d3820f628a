import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { and, eq, ne } from 'drizzle-orm';
import { noop } from 'es-toolkit';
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
import { media, mediaBuilds, type BuildRef, type MediaRow } from '../tables';
import { runInStageContext, type Stage } from './stageContext';

const BASE_TIMEOUT_MS = 5 * 60_000;
const MAX_TIMEOUT_MS = 24 * 3_600_000;
const TIMEOUT_PER_MEDIA_MS = 60;
const SLOWEST_READ_BYTES_PER_MS = 10_000;
const MONITOR_INTERVAL_MS = 1000;

export const SERVER_FAILURE = {
  previewError: PREVIEW_ERRORS.serverFailure,
  canRetry: true,
};

const IS_UNFINISHED = ne(mediaBuilds.state, 'ended');

/** Aborts a stage whose media was deleted, or whose build another run has ended. */
class BuildStoppedError extends Error {}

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

/** Until `controller` aborts: publishes progress, and aborts it once the build is no longer active. */
async function monitorBuild(
  services: Services,
  build: BuildRef,
  controller: AbortController,
  getEncodedFraction: () => number,
): Promise<void> {
  const { signal } = controller;
  const isActive = and(matchBuild(build), IS_UNFINISHED, matchLiveBuilds());
  while (await setTimeout(MONITOR_INTERVAL_MS, true, { signal }).catch(noop)) {
    try {
      if ((await services.db.$count(mediaBuilds, isActive)) === 0) {
        controller.abort(new BuildStoppedError());
      } else if (getEncodedFraction() > 0) {
        await publishProgress(services, build, getEncodedFraction());
      }
    } catch (err) {
      services.logger.warn({ err }, 'build check failed');
    }
  }
}

/** A fault of the file ends the build at once. Any other error is thrown, so the job is retried. */
export async function runStage(
  services: Services,
  { stage, part, isLastAttempt, signal, ...run }: StageRun,
): Promise<void> {
  const { build, row } = run;
  const mediaId = row.id;
  const controller = new AbortController();
  const abortListener = addAbortListener(signal, () => controller.abort());
  let encodedFraction = 0;
  const onProgress = (fraction: number): void => {
    encodedFraction = fraction;
  };
  const monitor = monitorBuild(
    services,
    build,
    controller,
    () => encodedFraction,
  );
  try {
    const timeoutMs = computeTimeoutMs(row);
    const change = await runInStageContext(
      { ...run, services, timeoutMs, signal: controller.signal },
      context => stage(context, { part, onProgress }),
    );
    if (change) {
      await publishMedia(services, build, { state: 'ended', ...change });
    }
  } catch (err) {
    if (err instanceof BuildStoppedError) {
      return;
    }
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
    abortListener[Symbol.dispose]();
    controller.abort();
    await monitor;
    // The media was purged while the stage ran, so nothing refers to its outputs.
    if ((await services.db.$count(media, eq(media.id, mediaId))) === 0) {
      await services.storage.deletePrefix(mediaId);
    }
  }
}
