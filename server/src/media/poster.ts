import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { detectFfmpeg, runFfmpeg } from './ffmpeg';
import {
  LUMA_FILE_NAME,
  planPoster,
  type PosterPosition,
} from './plans/picturePlans';
import { ignorePreviewError, PreviewError } from './previewErrors';
import type { ToolContext } from './runTool';
import { listThumbnailFiles, type PictureFile } from './sizes';
import type { VideoSource } from './source';

const MAX_FIRST_POSITION_MS = 30_000;
// Of 255. A frame with nothing brighter is black, or early in a fade.
const MIN_PEAK_LUMA = 48;

/** Writes `files` from the frame at `position`. Resolves to its peak luma, or null if there is none. */
async function extractFrame(
  context: ToolContext,
  source: VideoSource,
  files: PictureFile[],
  position: PosterPosition,
): Promise<number | null> {
  await runFfmpeg(
    context,
    planPoster(source, files, position, await detectFfmpeg()),
  );
  const luma = await readFile(join(context.scratchDirectory, LUMA_FILE_NAME));
  return luma.length > 0 ? Math.max(...luma) : null;
}

/** Writes thumbnails of an early keyframe, or of the middle frame when that one is black. */
export async function extractPoster(
  context: ToolContext,
  source: VideoSource,
): Promise<PictureFile[]> {
  const files = listThumbnailFiles(source.video, 2);
  const extractAt = (
    timeMs: number,
    snapsToKeyframe: boolean,
  ): Promise<number | null> =>
    extractFrame(context, source, files, { timeMs, snapsToKeyframe });

  // Seeking fails in some files that play well from their start.
  if (source.durationMs) {
    const earlyMs = Math.min(source.durationMs / 4, MAX_FIRST_POSITION_MS);
    const peakLuma = await extractAt(earlyMs, true).catch(ignorePreviewError);
    if (peakLuma !== null && peakLuma >= MIN_PEAK_LUMA) {
      return files;
    }
    if (
      (await extractAt(source.durationMs / 2, false).catch(
        ignorePreviewError,
      )) !== null
    ) {
      return files;
    }
  }
  if ((await extractAt(0, false)) === null) {
    throw new PreviewError('unreadable', 'FFmpeg decoded no frame');
  }
  return files;
}
