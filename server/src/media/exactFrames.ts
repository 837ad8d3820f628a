import { getFrameStartMs, type FrameTimeline } from '../../../domain/frames';
import { formatSeconds, runFfmpeg } from './ffmpeg';
import { buildJpegFilters, buildVideoInputArguments } from './plans/filters';
import { JPEG_OUTPUT_ARGUMENTS } from './plans/picturePlans';
import { PreviewError } from './previewErrors';
import { probeFile } from './probe';
import type { ToolContext } from './runTool';
import { fitLongSide } from './sizes';
import { hasVideo, type VideoSource } from './source';

// These read an encoded rendition, which is upright BT.709, and in which FFmpeg's seeks are exact.

// A frame may start a millisecond before its nominal time.
const FRAME_START_MARGIN_MS = 2;
// Decoding this many frames costs about as much as a seek in another input.
const MAX_DECODED_GAP_FRAMES = 10;

interface FramesRequest {
  renditionLocation: string;
  timeline: FrameTimeline;
  frames: number[];
  longSide: number;
}

export async function probeRendition(
  context: ToolContext,
  location: string,
): Promise<VideoSource> {
  const source = await probeFile(context, location);
  if (!hasVideo(source)) {
    throw new PreviewError('unreadable', 'The rendition has no video track');
  }
  return source;
}

/** The seek after which `frame` is the first that FFmpeg outputs. */
export function getFrameSeekMs(
  { startMs }: VideoSource,
  timeline: FrameTimeline,
  frame: number,
): number {
  return frame === 0
    ? 0
    : getFrameStartMs(timeline, frame) - startMs - FRAME_START_MARGIN_MS;
}

export function getFrameFileName(frame: number): string {
  return `frame-${frame}.jpg`;
}

/** In ascending order. */
function groupNearFrames(frames: number[]): number[][] {
  const groups: number[][] = [];
  let previousFrame = -Infinity;
  for (const frame of frames.toSorted((left, right) => left - right)) {
    if (frame - previousFrame > MAX_DECODED_GAP_FRAMES) {
      groups.push([]);
    }
    groups.at(-1)?.push(frame);
    previousFrame = frame;
  }
  return groups;
}

/** Writes a JPEG of each frame. One process does all, since starting FFmpeg costs more than a frame. */
export async function extractFrames(
  context: ToolContext,
  { renditionLocation, timeline, frames, longSide }: FramesRequest,
): Promise<void> {
  const source = await probeRendition(context, renditionLocation);
  const filters = buildJpegFilters(fitLongSide(source.video, longSide, 2));
  const groups = groupNearFrames(frames);
  await runFfmpeg(context, [
    ...['-filter_threads', '1'],
    ...groups.flatMap(([firstFrame = 0]) => {
      const seekMs = getFrameSeekMs(source, timeline, firstFrame);
      return [
        ...(seekMs > 0 ? ['-ss', formatSeconds(seekMs)] : []),
        ...['-threads', '1', ...buildVideoInputArguments(source)],
      ];
    }),
    ...groups.flatMap((group, inputIndex) =>
      group.flatMap(frame => [
        ...['-map', `${inputIndex}:${source.video.streamIndex}`],
        ...[
          '-vf',
          [`trim=start_frame=${frame - (group[0] ?? 0)}`, ...filters].join(','),
        ],
        ...['-threads', '1', ...JPEG_OUTPUT_ARGUMENTS],
        getFrameFileName(frame),
      ]),
    ),
  ]);
}
