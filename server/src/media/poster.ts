import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { maxBy } from 'es-toolkit';
import type { FrameTimeline } from '../../../domain/frames';
import { getFrameSeekMs, probeRendition } from './exactFrames';
import { runFfmpeg } from './ffmpeg';
import {
  classifyFrame,
  FRAME_CONTENTS,
  type FrameContent,
} from './frameContent';
import {
  planPoster,
  SAMPLE_FILE_NAME,
  type PosterPosition,
} from './plans/picturePlans';
import { ignorePreviewError, PreviewError } from './previewErrors';
import type { ToolContext } from './runTool';
import { listThumbnailFiles, type PictureFile } from './sizes';
import type { VideoSource } from './source';
import { preparePictureFilters } from './toneMapLut';

const MAX_FIRST_POSITION_MS = 30_000;
// A spot may be a quarter as long as the bars and slate before it.
const LATER_FRACTIONS = [0.5, 0.75, 0.9];
const MAX_LEADER_MS = 3 * 60_000;
const FIRST_FRAME = { timeMs: 0, snapsToKeyframe: false };

interface ExtractedFrame {
  /** Starts the names of its thumbnails. */
  filePrefix: string;
  content: FrameContent;
}

function listFiles({ video }: VideoSource, filePrefix = ''): PictureFile[] {
  return listThumbnailFiles(video, 2).map(file => ({
    ...file,
    fileName: filePrefix + file.fileName,
  }));
}

/** Writes the thumbnails of the frame at `position`. Resolves to null if there is none. */
async function extractFrame(
  context: ToolContext,
  source: VideoSource,
  position: PosterPosition,
): Promise<ExtractedFrame | null> {
  const filePrefix = `at${position.timeMs}-`;
  const files = listFiles(source, filePrefix);
  const features = await preparePictureFilters(context, source);
  await runFfmpeg(context, planPoster(source, files, position, features));
  const rgb = await readFile(join(context.scratchDirectory, SAMPLE_FILE_NAME));
  return rgb.length > 0 ? { filePrefix, content: classifyFrame(rgb) } : null;
}

/** Gives the thumbnails of `frame` their final names. */
async function renameThumbnails(
  { scratchDirectory }: ToolContext,
  source: VideoSource,
  frame: ExtractedFrame | null,
): Promise<PictureFile[]> {
  if (!frame) {
    throw new PreviewError('unreadable', 'FFmpeg decoded no frame');
  }
  const files = listFiles(source);
  await Promise.all(
    files.map(({ fileName }) =>
      rename(
        join(scratchDirectory, frame.filePrefix + fileName),
        join(scratchDirectory, fileName),
      ),
    ),
  );
  return files;
}

/** A master's programme starts on a whole hour of timecode, after a leader such as from 09:58:30. */
function getLeaderMs(timecode: string | null, durationMs: number): number {
  const [, minutes = 0, seconds = 0] = timecode?.split(/\D/).map(Number) ?? [];
  const leaderMs = 1000 * (3600 - 60 * minutes - seconds);
  return leaderMs <= Math.min(MAX_LEADER_MS, durationMs - 1000) ? leaderMs : 0;
}

function listPositions({
  durationMs,
  timecode,
}: VideoSource): PosterPosition[] {
  if (!durationMs) {
    return [];
  }
  const leaderMs = getLeaderMs(timecode, durationMs);
  const programmeMs = durationMs - leaderMs;
  return [
    {
      timeMs: leaderMs + Math.min(programmeMs / 4, MAX_FIRST_POSITION_MS),
      snapsToKeyframe: leaderMs === 0,
    },
    ...LATER_FRACTIONS.map(fraction => ({
      timeMs: leaderMs + fraction * programmeMs,
      snapsToKeyframe: false,
    })),
  ];
}

/** Writes thumbnails of an early keyframe, or of a later frame if that is black, bars or a slate. */
export async function extractPoster(
  context: ToolContext,
  source: VideoSource,
): Promise<PictureFile[]> {
  const frames: ExtractedFrame[] = [];
  for (const position of listPositions(source)) {
    // Seeking fails in some files that play well from their start.
    const frame = await extractFrame(context, source, position).catch(
      ignorePreviewError,
    );
    if (frame?.content === 'picture') {
      return renameThumbnails(context, source, frame);
    }
    if (frame) {
      frames.unshift(frame);
    }
  }
  // Of equals, the latest is the least likely to be part of a leader.
  const best = maxBy(frames, ({ content }) => FRAME_CONTENTS.indexOf(content));
  return renameThumbnails(
    context,
    source,
    best ?? (await extractFrame(context, source, FIRST_FRAME)),
  );
}

/** Writes thumbnails of `frame` from a rendition, in which FFmpeg's seeks are exact. */
export async function extractChosenPoster(
  context: ToolContext,
  renditionLocation: string,
  timeline: FrameTimeline,
  frame: number,
): Promise<PictureFile[]> {
  const source = await probeRendition(context, renditionLocation);
  const timeMs = getFrameSeekMs(source, timeline, frame);
  const position = { timeMs, snapsToKeyframe: false };
  return renameThumbnails(
    context,
    source,
    await extractFrame(context, source, position),
  );
}
