import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { maxBy } from 'es-toolkit';
import { getFrameStartMs, type FrameTimeline } from '../../../domain/frames';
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
import { probeFile } from './probe';
import type { ToolContext } from './runTool';
import { listThumbnailFiles, type PictureFile } from './sizes';
import { hasVideo, type VideoSource } from './source';
import { preparePictureFilters } from './toneMapLut';

const MAX_FIRST_POSITION_MS = 30_000;
// A spot may be a quarter as long as the bars and slate before it.
const LATER_FRACTIONS = [0.5, 0.75, 0.9];
const MAX_LEADER_MS = 3 * 60_000;
// A frame may start a millisecond before its nominal time.
const FRAME_START_MARGIN_MS = 2;
const FIRST_FRAME = { timeMs: 0, snapsToKeyframe: false };

interface ExtractedFrame {
  position: PosterPosition;
  files: PictureFile[];
  content: FrameContent;
}

/** Writes the thumbnails of the frame at `position`. Resolves to null if there is none. */
async function extractFrame(
  context: ToolContext,
  source: VideoSource,
  position: PosterPosition,
): Promise<ExtractedFrame | null> {
  const files = listThumbnailFiles(source.video, 2);
  const features = await preparePictureFilters(context, source);
  await runFfmpeg(context, planPoster(source, files, position, features));
  const rgb = await readFile(join(context.scratchDirectory, SAMPLE_FILE_NAME));
  return rgb.length > 0
    ? { position, files, content: classifyFrame(rgb) }
    : null;
}

async function requireFrame(
  ...parameters: Parameters<typeof extractFrame>
): Promise<PictureFile[]> {
  const frame = await extractFrame(...parameters);
  if (!frame) {
    throw new PreviewError('unreadable', 'FFmpeg decoded no frame');
  }
  return frame.files;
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
      return frame.files;
    }
    if (frame) {
      frames.unshift(frame);
    }
  }
  // Of equals, the latest is the least likely to be part of a leader.
  const best = maxBy(frames, ({ content }) => FRAME_CONTENTS.indexOf(content));
  return requireFrame(context, source, best?.position ?? FIRST_FRAME);
}

/** Writes thumbnails of `frame` from a rendition, in which FFmpeg's seeks are exact. */
export async function extractChosenPoster(
  context: ToolContext,
  renditionLocation: string,
  timeline: FrameTimeline,
  frame: number,
): Promise<PictureFile[]> {
  const source = await probeFile(context, renditionLocation);
  if (!hasVideo(source)) {
    throw new PreviewError('unreadable', 'The rendition has no video track');
  }
  const timeMs =
    getFrameStartMs(timeline, frame) - source.startMs - FRAME_START_MARGIN_MS;
  return requireFrame(
    context,
    source,
    frame === 0 ? FIRST_FRAME : { timeMs, snapsToKeyframe: false },
  );
}
