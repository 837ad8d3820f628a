import { compact } from 'es-toolkit';
import type { Rendition } from '../../../../domain/schemas/media';
import type { ReadBytes } from '../containers';
import { countFragmentFrames, readFragmentRanges } from '../fragments';
import { readFrameTimes } from '../frameIndex';
import {
  createAudioPlan,
  createVideoPlan,
  type VideoPlan,
} from '../plans/encodePlan';
import { listStreamTracks, type StreamTrack } from '../plans/streamPlans';
import { probeFile } from '../probe';
import type { ToolContext } from '../runTool';
import { hasVideo, type VideoSource } from '../source';

/** The plan of a stream whose source is a stored rendition. */
export interface RenditionPlan extends VideoPlan {
  /** Only for a fragmented rendition: where each segment starts. Its frames are not counted yet. */
  fragmentPositions?: number[];
}

/** One segment for each fragment, so that planning reads only the index of a film of any length. */
async function planFragmentedRendition(
  source: VideoSource,
  readBytes: ReadBytes,
  durationMs: number,
): Promise<RenditionPlan> {
  const { entries } = await readFragmentRanges(readBytes, '');
  let endMs = 0;
  return {
    ...createAudioPlan(source, durationMs),
    source,
    segments: entries.map(entry => {
      const startMs = endMs;
      endMs += entry.durationMs;
      return { startMs, endMs, seekMs: startMs, frameCount: 0 };
    }),
    fragmentPositions: entries.map(entry => entry.byteRange?.offset ?? 0),
  };
}

export async function planRendition(
  context: ToolContext & { inputLocation: string; readInput: ReadBytes },
  rendition: Rendition,
  durationMs: number,
): Promise<RenditionPlan> {
  const { inputLocation, readInput } = context;
  // A rendition's timestamps are the timeline itself, wherever its first packet lies.
  const source = { ...(await probeFile(context, inputLocation)), startMs: 0 };
  if (!hasVideo(source)) {
    throw new Error(`Rendition ${rendition.key} has no video track`);
  }
  return rendition.playlistKey
    ? planFragmentedRendition(source, readInput, durationMs)
    : createVideoPlan(
        source,
        await readFrameTimes(context, source, readInput),
        durationMs,
      );
}

/** `plan`, with the frame count of segment `index`. */
export async function countSegmentFrames(
  plan: RenditionPlan,
  index: number,
  readBytes: ReadBytes,
): Promise<RenditionPlan> {
  const position = plan.fragmentPositions?.[index];
  const segment = plan.segments[index];
  if (position === undefined || !segment) {
    return plan;
  }
  const frameCount = await countFragmentFrames(readBytes, position);
  return {
    ...plan,
    segments: plan.segments.with(index, { ...segment, frameCount }),
  };
}

/** The picture at the rendition's size, and its sound at the bit rate of a sound file. */
export function listRenditionTracks(plan: RenditionPlan): StreamTrack[] {
  const { source } = plan;
  return compact([
    listStreamTracks({ ...plan, source: { ...source, audioTracks: [] } }).at(
      -1,
    ),
    ...listStreamTracks({ ...plan, source: { ...source, video: null } }),
  ]);
}
