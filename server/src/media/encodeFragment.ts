import { join } from 'node:path';
import { runFfmpeg } from './ffmpeg';
import { readFragmentFile, splitFragment, type Fragment } from './fragments';
import type { StreamSegment, StreamTrack } from './plans/streamPlans';
import type { ToolContext } from './runTool';
import type { Source } from './source';
import { preparePictureFilters } from './toneMapLut';

/** `load` is the encoding time, as a fraction of the segment's duration. */
export async function encodeFragment(
  context: ToolContext,
  source: Source,
  track: StreamTrack,
  segment: StreamSegment,
): Promise<Fragment & { load: number }> {
  const features = await preparePictureFilters(context, source);
  const startMs = performance.now();
  await runFfmpeg(context, segment.plan(features));
  const elapsedMs = performance.now() - startMs;
  const bytes = await readFragmentFile(
    join(context.scratchDirectory, track.outputFileName),
    segment.frameCount,
  );
  return { ...splitFragment(bytes), load: elapsedMs / segment.durationMs };
}
