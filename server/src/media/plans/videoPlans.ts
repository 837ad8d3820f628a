import { formatSeconds, toArguments } from '../ffmpeg';
import type { Mix } from '../sound/mixes';
import { isSpliceableFormat, type VideoSource } from '../source';
import {
  buildAacArguments,
  buildSoundGraphs,
  type SoundGraphs,
} from './audioPlans';
import type { FrameRange, VideoPlan } from './encodePlan';
import { formatChain, type FilterFeatures } from './filters';
import {
  buildFragmentArguments,
  formatBitstreamFilters,
  MP4_OUTPUT_ARGUMENTS,
} from './muxing';
import {
  buildSheetGraph,
  buildTileFilters,
  getTileRange,
  planScrubSheet,
  TILES_FILE_NAME,
} from './scrubSheets';
import {
  buildTranscodeArguments,
  TILE_INPUT_PAD,
  type Transcode,
} from './transcodeArguments';
import { listVideoFormats } from './videoFormats';

// Frame times are known to the microsecond, and a time base may be finer.
const TIME_TOLERANCE_MS = 0.004;

function toTicks({ video }: VideoSource, timeMs: number): number {
  return Math.round((timeMs * video.timescale) / 1000);
}

interface SoundInput extends SoundGraphs {
  /** The time of the first frame, where no sound in the same input sets the origin. */
  firstFrameMs?: number;
}

/**
 * At a splice, FFmpeg's correction of one track's timestamps shifts the other tracks of that input.
 * So the sound is read from a second one.
 */
function planSplicedSound(
  plan: VideoPlan,
  mixes: Mix[],
  pads: string[],
): SoundInput {
  const { location, startMs, video } = plan.source;
  // FFmpeg starts each input at its earliest track in use.
  const soundStartMs = Math.min(
    ...mixes.flat().map(({ track }) => track.startMs),
  );
  const { otherLocations, graphs } = buildSoundGraphs(plan, mixes, pads, {
    inputIndex: 1,
    originMs: startMs - soundStartMs,
  });
  return {
    otherLocations: [location, ...otherLocations],
    graphs,
    firstFrameMs: video.startMs - startMs,
  };
}

function planSoundInput(
  plan: VideoPlan,
  mixes: Mix[],
  pads: string[],
): SoundInput {
  const { format, audioTracks } = plan.source;
  if (audioTracks.length === 0) {
    return { otherLocations: [], graphs: [], firstFrameMs: 0 };
  }
  return isSpliceableFormat(format) && !plan.isSeekable
    ? planSplicedSound(plan, mixes, pads)
    : buildSoundGraphs(plan, mixes, pads);
}

/** Every rendition and the scrub sheets, from one decode of the whole file. */
export function planRenditions(
  plan: VideoPlan,
  mixes: Mix[],
  features: FilterFeatures,
): string[] {
  const { source } = plan;
  const formats = listVideoFormats(source.video);
  const sheet = planScrubSheet(plan);
  const hasAudio = source.audioTracks.length > 0;
  const soundPads = formats.map(({ label }) => `sound${label}`);
  const { otherLocations, graphs, firstFrameMs } = planSoundInput(
    plan,
    mixes,
    soundPads,
  );
  const startArguments =
    firstFrameMs === undefined
      ? []
      : ['-bsf:v', `setts=ts=PTS-STARTPTS+${toTicks(source, firstFrameMs)}`];
  const transcode: Transcode = {
    formats,
    trimFilters: [],
    tileBranch: buildSheetGraph(sheet, TILE_INPUT_PAD, buildTileFilters(sheet)),
    otherLocations,
    otherGraphs: graphs,
    buildOutputArguments: ({ label, audioKilobitRate }) => [
      ...startArguments,
      ...(hasAudio ? buildAacArguments(`sound${label}`, audioKilobitRate) : []),
      ...MP4_OUTPUT_ARGUMENTS,
    ],
  };
  return buildTranscodeArguments(source, transcode, features);
}

/** Moves the packets to the renditions' timeline, where they then fill `range` with no gap. */
function buildRetimingFilter(
  { source, originMs }: VideoPlan,
  { startMs, endMs, frameCount }: FrameRange,
): string {
  const origin = `(${toTicks(source, originMs)})`;
  const start = `if(eq(N,0),${toTicks(source, startMs)},PTS-${origin})`;
  const end = `if(gte(N,${frameCount - 1}),${toTicks(source, endMs)},NEXT_PTS-${origin})`;
  return formatBitstreamFilters([
    `setts=ts=${start}:duration=max(1,${end}-${start})`,
  ]);
}

/** The picture of `range`, as fragment `index` of each of `formats`. */
export function planFragments(
  plan: VideoPlan,
  range: FrameRange,
  index: number,
  outputs: Pick<Transcode, 'formats'> & Partial<Transcode>,
  features: FilterFeatures,
): string[] {
  const formatSourceTime = (timeMs: number): string =>
    formatSeconds(plan.originMs + timeMs);
  const start = formatSourceTime(range.startMs - TIME_TOLERANCE_MS);
  const end = formatSourceTime(range.endMs - TIME_TOLERANCE_MS);
  const seekTime = formatSourceTime(range.seekMs + TIME_TOLERANCE_MS);
  const transcode: Transcode = {
    trimFilters: [`trim=start=${start}:end=${end}`],
    buildOutputArguments: () => [
      ...['-bsf:v', buildRetimingFilter(plan, range)],
      ...buildFragmentArguments(index),
    ],
    ...outputs,
    hasWatermark: plan.hasWatermark,
  };
  return [
    '-copyts',
    ...(range.seekMs > 0
      ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', seekTime]
      : []),
    ...buildTranscodeArguments(plan.source, transcode, features),
  ];
}

export function hasTiles(plan: VideoPlan, piece: FrameRange): boolean {
  const { first, end } = getTileRange(planScrubSheet(plan), piece);
  return end > first;
}

/** One piece of every rendition's picture, and its scrub tiles, from one decode. */
export function planPiece(
  plan: VideoPlan,
  piece: FrameRange,
  index: number,
  features: FilterFeatures,
): string[] {
  const sheet = planScrubSheet(plan);
  const tileOutput = toArguments({
    map: '[tiles]',
    fps_mode: 'passthrough',
    'q:v': 2,
    f: 'mjpeg',
  });
  const tileFilters = buildTileFilters(
    sheet,
    getTileRange(sheet, piece),
    plan.originMs,
  );
  const outputs = {
    formats: listVideoFormats(plan.source.video),
    ...(hasTiles(plan, piece) && {
      tileBranch: {
        chains: [formatChain([TILE_INPUT_PAD], tileFilters, ['tiles'])],
        outputArguments: [...tileOutput, TILES_FILE_NAME],
      },
    }),
  };
  return planFragments(plan, piece, index, outputs, features);
}
