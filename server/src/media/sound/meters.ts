import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { round } from 'es-toolkit';
import type { Programme } from '../../../../domain/schemas/media';
import { buildInputArguments, runFfmpeg } from '../ffmpeg';
import { formatChain, type FilterGraph } from '../plans/filters';
import type { ToolContext } from '../runTool';
import type { Source } from '../source';
import { getLoudnessGain } from './channelLabels';
import { listChannels, type Mix } from './mixes';
import { formatPanFilter } from './panFilter';

// Above the dither of 16-bit silence.
const MAX_SILENCE_DB = -70;
// BS.1770's absolute gate, which FFmpeg reports when nothing has passed it.
const MIN_LOUDNESS_LUFS = -70;
const TRUE_PEAK_SAMPLE_RATE = 192_000;
const MAX_METER_START_SECONDS = 2;

export type Levels = Pick<Programme, 'loudnessLufs' | 'truePeakDb'>;

function buildPeakFilters(fileName: string): string[] {
  return [
    // Each frame adds a reading to the file.
    'asetnsamples=n=65536:p=0',
    'astats=metadata=1:measure_perchannel=Peak_level:measure_overall=Peak_level',
    `ametadata=print:file=${fileName}`,
  ];
}

/** FFmpeg 7.1 crashes on a graph with an `anullsink`. */
function buildNullOutput(pads: string[]): string[] {
  return [...pads.flatMap(pad => ['-map', `[${pad}]`]), '-f', 'null', '-'];
}

/** Measures the channels of `mix`, which `inputPad` has as they are before any fold-down. */
export function buildMeterBranch(mix: Mix, inputPad: string): FilterGraph {
  const labels = mix.map(({ label }) => label);
  const weights = mix.map(output =>
    mix.map(input =>
      input === output ? getLoudnessGain(input.label, labels) : 0,
    ),
  );
  const [loudnessPad, peakPad] = [`${inputPad}Loudness`, `${inputPad}Peak`];
  const chains = [
    formatChain([inputPad], ['asplit'], [`${loudnessPad}In`, `${peakPad}In`]),
    formatChain(
      [`${loudnessPad}In`],
      [
        formatPanFilter(weights),
        'ebur128=metadata=1',
        `ametadata=print:key=lavfi.r128.I:file=${loudnessPad}.txt`,
      ],
      [loudnessPad],
    ),
    formatChain(
      [`${peakPad}In`],
      [
        `aresample=${TRUE_PEAK_SAMPLE_RATE}`,
        ...buildPeakFilters(`${peakPad}.txt`),
      ],
      [peakPad],
    ),
  ];
  return { chains, outputArguments: buildNullOutput([loudnessPad, peakPad]) };
}

/** The final value of `key`. NaN if there is none, or if a change of format restarted the meter. */
async function readMeter(
  { scratchDirectory }: ToolContext,
  fileName: string,
  key: string,
): Promise<number> {
  const text = await readFile(join(scratchDirectory, fileName), 'latin1');
  const startSeconds = Number(/pts_time:(\S+)/.exec(text)?.[1]);
  const [, value] = text.slice(text.lastIndexOf(`${key}=`)).split(/[=\n]/);
  return startSeconds <= MAX_METER_START_SECONDS
    ? Number(value?.replace('inf', 'Infinity'))
    : NaN;
}

/** What the branch from `buildMeterBranch` measured. */
export async function readLevels(
  context: ToolContext,
  inputPad: string,
): Promise<Levels> {
  const [loudness, truePeak] = await Promise.all([
    readMeter(context, `${inputPad}Loudness.txt`, 'r128.I'),
    readMeter(context, `${inputPad}Peak.txt`, 'astats.Overall.Peak_level'),
  ]);
  return {
    loudnessLufs: loudness > MIN_LOUDNESS_LUFS ? round(loudness, 1) : null,
    truePeakDb: Number.isFinite(truePeak) ? round(truePeak, 1) : null,
  };
}

/** Decodes every track. Resolves to the numbers of the channels that are silent throughout. */
export async function findSilentChannels(
  context: ToolContext,
  { location, audioTracks }: Source,
): Promise<number[]> {
  const pads = audioTracks.map(({ streamIndex }) => `track${streamIndex}`);
  const chains = audioTracks.map(({ streamIndex }) =>
    formatChain(
      [`0:${streamIndex}`],
      ['aformat=fltp', ...buildPeakFilters(`track${streamIndex}.txt`)],
      [`track${streamIndex}`],
    ),
  );
  await runFfmpeg(context, [
    ...buildInputArguments(location),
    ...['-filter_complex', chains.join(';')],
    ...buildNullOutput(pads),
  ]);
  const silentNumbers: number[] = [];
  for (const { track, index, number } of listChannels(audioTracks)) {
    const peakDb = await readMeter(
      context,
      `track${track.streamIndex}.txt`,
      `astats.${index + 1}.Peak_level`,
    );
    if (peakDb <= MAX_SILENCE_DB) {
      silentNumbers.push(number);
    }
  }
  return silentNumbers;
}
