import type { Programme, SoundTrack } from '../../../../domain/schemas/media';
import { runFfmpeg, type FfmpegProgress } from '../ffmpeg';
import { getMeterPad } from '../plans/audioPlans';
import type { ToolContext } from '../runTool';
import type { Source } from '../source';
import { formatLayout } from './channelLabels';
import { findSilentChannels, readLevels, type Levels } from './meters';
import { listChannels, listMixes, type Mix } from './mixes';

export interface SoundFacts {
  soundTracks: SoundTrack[];
  programmes: Programme[];
}

export const SOUND_FACTS_FILE_NAME = 'sound.json';

const UNMEASURED: Levels = { loudnessLufs: null, truePeakDb: null };

function describeMix(mix: Mix, levels = UNMEASURED): Programme {
  const { title, language } = mix[0].track;
  return {
    channelNumbers: mix.map(({ number }) => number),
    layout: formatLayout(mix.map(({ label }) => label)),
    title: mix.every(({ track }) => track.title === title) ? title : null,
    language,
    ...levels,
    renditions: [],
  };
}

/** With no measurements, this is what the probe alone tells. */
export function describeSound(
  { audioTracks }: Source,
  silentChannelNumbers: number[] = [],
  levels: Levels[] = [],
): SoundFacts {
  const audibleChannels = listChannels(audioTracks).filter(
    ({ number }) => !silentChannelNumbers.includes(number),
  );
  return {
    soundTracks: audioTracks.map(track => ({
      codec: track.codec,
      sampleRate: track.sampleRate,
      channelCount: track.labels.length,
      layout: formatLayout(track.labels),
      title: track.title,
      language: track.language,
      isSilent: !audibleChannels.some(channel => channel.track === track),
    })),
    programmes: listMixes(audioTracks, silentChannelNumbers).map((mix, index) =>
      describeMix(mix, levels[index]),
    ),
  };
}

/** Runs the encode that `planEncode` builds for the file's audible mixes, and reads its meters. */
export async function runMeteredEncode(
  context: ToolContext,
  source: Source,
  planEncode: (mixes: Mix[]) => string[],
  onProgress?: (progress: FfmpegProgress) => void,
): Promise<SoundFacts> {
  // Finding silence costs another read of the file, and changes nothing without a choice.
  const silentChannelNumbers =
    listMixes(source.audioTracks).length > 1
      ? await findSilentChannels(context, source)
      : [];
  const mixes = listMixes(source.audioTracks, silentChannelNumbers);
  await runFfmpeg(context, planEncode(mixes), onProgress);
  const levels = await Promise.all(
    mixes.map((_mix, index) => readLevels(context, getMeterPad(index))),
  );
  return describeSound(source, silentChannelNumbers, levels);
}
