import { eq } from 'drizzle-orm';
import { PREVIEW_ERRORS, PreviewError } from '../../../media/previewErrors';
import type { Services } from '../../../platform/services';
import { publishMedia } from '../publishMedia';
import { media, type MediaRow } from '../tables';
import { runInScratchDirectory, type Stage } from './stageContext';

const BASE_TIMEOUT_MS = 5 * 60_000;
const MAX_TIMEOUT_MS = 24 * 3_600_000;
const TIMEOUT_PER_MEDIA_MS = 60;
const SLOWEST_READ_BYTES_PER_MS = 10_000;

interface StageRun {
  stage: Stage;
  mediaId: string;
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

async function findMediaRow(
  { db }: Services,
  mediaId: string,
): Promise<MediaRow | undefined> {
  const [row] = await db.select().from(media).where(eq(media.id, mediaId));
  return row;
}

/** Ends processing. `previewError` is shown only if no transcoded rendition plays. */
export async function publishFailure(
  services: Services,
  mediaId: string,
  previewError: string,
): Promise<void> {
  const row = await findMediaRow(services, mediaId);
  const isPlayable = row?.previews.renditions.some(
    ({ label }) => label !== 'original',
  );
  await publishMedia(services, mediaId, {
    processing: false,
    previewError: isPlayable ? null : previewError,
  });
}

/** A fault of the file ends processing at once. Any other error is thrown, so the job is retried. */
export async function runStage(
  services: Services,
  { stage, mediaId, niceness, isLastAttempt, signal }: StageRun,
): Promise<void> {
  const row = await findMediaRow(services, mediaId);
  if (!row) {
    return;
  }
  try {
    const timeoutMs = computeTimeoutMs(row);
    const change = await runInScratchDirectory(
      { services, row, signal, niceness, timeoutMs },
      stage,
    );
    await publishMedia(services, mediaId, {
      processing: change.nextStage !== undefined,
      ...change,
    });
  } catch (err) {
    if (err instanceof PreviewError) {
      services.logger.warn({ err, mediaId }, 'media has no preview');
      await publishFailure(services, mediaId, PREVIEW_ERRORS[err.reason]);
      return;
    }
    if (isLastAttempt) {
      await publishFailure(services, mediaId, PREVIEW_ERRORS.serverFailure);
    }
    throw err;
  } finally {
    // The media was purged while the stage ran, so nothing refers to its outputs.
    if (!(await findMediaRow(services, mediaId))) {
      await services.storage.deletePrefix(mediaId);
    }
  }
}
