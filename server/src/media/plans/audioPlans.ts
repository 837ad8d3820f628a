import { range } from 'es-toolkit';
import { buildInputArguments, formatSeconds, toArguments } from '../ffmpeg';
import { buildMeterBranch } from '../sound/meters';
import type { Mix } from '../sound/mixes';
import { isSpliceableFormat } from '../source';
import {
  buildAudioChains,
  buildChannelChains,
  SAMPLE_RATE,
  type SoundOptions,
} from './audioFilters';
import { isVideoPlan, type EncodePlan } from './encodePlan';
import { buildGraphArguments, type FilterGraph } from './filters';
import {
  buildFragmentArguments,
  formatBitstreamFilters,
  MP4_OUTPUT_ARGUMENTS,
} from './muxing';

export const AUDIO_FILE_NAME = 'audio.m4a';
export const AUDIO_KILOBIT_RATE = 256;
/** Signed 16-bit little-endian samples, for the waveform. */
export const SAMPLES_FILE_NAME = 'samples.pcm';

export const AAC_FRAME_SAMPLES = 1024;
const AAC_FRAME_MS = (1000 * AAC_FRAME_SAMPLES) / SAMPLE_RATE;
// Both are multiples of 5 AAC frames, which hold a whole number of samples at 44.1 kHz too.
const SEGMENT_FRAME_COUNT = 100;
// Encoded on each side of a segment and then dropped, so that neighbours join without a click.
const OVERLAP_FRAME_COUNT = 10;
// A transport stream may store sound this far from its picture, by which FFmpeg seeks.
const MAX_INTERLEAVE_MS = 2000;

interface SoundSegment {
  /** In AAC frames. */
  frameCount: number;
  durationMs: number;
}

export function buildAacArguments(pad: string, kilobitRate: number): string[] {
  return toArguments({
    map: `[${pad}]`,
    'c:a': 'aac',
    'b:a': `${kilobitRate}k`,
  });
}

export function getProgrammeFileName(index: number): string {
  return `programme${index}.m4a`;
}

export function getMeterPad(index: number): string {
  return `meter${index}`;
}

export interface SoundGraphs {
  /** The inputs that follow the one that the encodes read. */
  otherLocations: string[];
  graphs: FilterGraph[];
}

function mergeGraphs(graphs: FilterGraph[]): FilterGraph {
  return {
    chains: graphs.flatMap(graph => graph.chains),
    outputArguments: graphs.flatMap(graph => graph.outputArguments),
  };
}

function buildSoundArguments(
  { source }: EncodePlan,
  { otherLocations, graphs }: SoundGraphs,
): string[] {
  return [
    ...[source.location, ...otherLocations].flatMap(buildInputArguments),
    ...buildGraphArguments(graphs),
  ];
}

/** Feeds `pads` with the first of `mixes`, encodes each other one to its file, and measures all. */
export function buildSoundGraphs(
  plan: EncodePlan,
  mixes: Mix[],
  pads: string[],
  input: Pick<SoundOptions, 'inputIndex' | 'originMs'> = {},
): SoundGraphs {
  const encodes = mixes.map((mix, index): FilterGraph => {
    if (index === 0) {
      const chains = buildAudioChains(plan.source, mix, pads, input);
      return { chains, outputArguments: [] };
    }
    const pad = `programme${index}`;
    // It plays from a playlist, where a seek past the end of the sound would hang.
    const endMs = isVideoPlan(plan) ? plan.durationMs : undefined;
    return {
      chains: buildAudioChains(plan.source, mix, [pad], { ...input, endMs }),
      outputArguments: [
        ...buildAacArguments(pad, AUDIO_KILOBIT_RATE),
        ...MP4_OUTPUT_ARGUMENTS,
        getProgrammeFileName(index),
      ],
    };
  });
  // At a change of layout, FFmpeg 7.1 drops the samples that a meter has buffered from its whole graph.
  // FFmpeg 9.0 deadlocks if one track feeds two graphs, so the meters then need their own input too.
  const canChangeLayout = isSpliceableFormat(plan.source.format);
  const inputIndex = (input.inputIndex ?? 0) + Number(canChangeLayout);
  const meters = mixes.map((mix, index): FilterGraph => {
    const pad = getMeterPad(index);
    const { chains, outputArguments } = buildMeterBranch(mix, pad);
    return {
      chains: [
        ...buildChannelChains(plan.source, mix, pad, { ...input, inputIndex }),
        ...chains,
      ],
      outputArguments,
    };
  });
  return canChangeLayout
    ? {
        otherLocations: [plan.source.location],
        graphs: [encodes, meters].map(mergeGraphs),
      }
    : { otherLocations: [], graphs: [mergeGraphs([...encodes, ...meters])] };
}

/** Each programme's `audio` rendition and the waveform's samples, from one decode. */
export function planAudio(plan: EncodePlan, mixes: Mix[]): string[] {
  const sound = buildSoundGraphs(plan, mixes, ['sound', 'samples']);
  return [
    ...buildSoundArguments(plan, sound),
    ...buildAacArguments('sound', AUDIO_KILOBIT_RATE),
    ...MP4_OUTPUT_ARGUMENTS,
    AUDIO_FILE_NAME,
    ...toArguments({ map: '[samples]', ar: 16_000, f: 's16le' }),
    SAMPLES_FILE_NAME,
  ];
}

export function getSoundFileName(kilobitRate: number): string {
  return `sound-${kilobitRate}.m4a`;
}

/** The outputs of `planSound`. */
export function listSoundFileNames(
  kilobitRates: number[],
  programmeCount: number,
): string[] {
  return [
    ...kilobitRates.map(getSoundFileName),
    ...range(1, programmeCount).map(getProgrammeFileName),
  ];
}

/** The whole sound of a video that is encoded in pieces. One run leaves no seam in it. */
export function planSound(
  plan: EncodePlan,
  mixes: Mix[],
  kilobitRates: number[],
): string[] {
  const pads = kilobitRates.map(rate => `sound${rate}`);
  const sound = buildSoundGraphs(plan, mixes, pads, {
    originMs: plan.originMs,
  });
  return [
    ...['-copyts', ...buildSoundArguments(plan, sound)],
    ...kilobitRates.flatMap(rate => [
      ...buildAacArguments(`sound${rate}`, rate),
      ...MP4_OUTPUT_ARGUMENTS,
      getSoundFileName(rate),
    ]),
  ];
}

/** They cover all of `durationMs`: a seek past the end of the sound would hang. */
export function listSoundSegments(durationMs: number): SoundSegment[] {
  const totalCount = Math.ceil(durationMs / AAC_FRAME_MS);
  return range(0, totalCount, SEGMENT_FRAME_COUNT).map(firstFrame => {
    const frameCount = Math.min(SEGMENT_FRAME_COUNT, totalCount - firstFrame);
    return { frameCount, durationMs: frameCount * AAC_FRAME_MS };
  });
}

export function planSoundSegment(
  { source, originMs }: EncodePlan,
  mix: Mix,
  { frameCount }: SoundSegment,
  index: number,
  { kilobitRate, fileName }: { kilobitRate: number; fileName: string },
): string[] {
  const firstFrame = index * SEGMENT_FRAME_COUNT;
  const window = {
    originMs: originMs + (firstFrame - OVERLAP_FRAME_COUNT) * AAC_FRAME_MS,
    sampleCount: (frameCount + 2 * OVERLAP_FRAME_COUNT) * AAC_FRAME_SAMPLES,
  };
  const seekMs =
    window.originMs -
    source.startMs -
    (isSpliceableFormat(source.format) ? MAX_INTERLEAVE_MS : 0);
  // The encoder's first packet is its priming.
  const firstPacket = OVERLAP_FRAME_COUNT + 1;
  const packetFilters = formatBitstreamFilters([
    `noise=amount=0:drop=not(between(n,${firstPacket},${firstPacket + frameCount - 1}))`,
    `setts=ts=(N+${firstFrame})*${AAC_FRAME_SAMPLES}`,
  ]);
  return [
    '-copyts',
    ...(seekMs > 0 ? ['-ss', formatSeconds(seekMs)] : []),
    ...buildInputArguments(source.location),
    '-filter_complex',
    buildAudioChains(source, mix, ['sound'], window).join(';'),
    ...buildAacArguments('sound', kilobitRate),
    ...['-bsf:a', packetFilters, ...buildFragmentArguments(index), fileName],
  ];
}
