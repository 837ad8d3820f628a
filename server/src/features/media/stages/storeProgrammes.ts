import type { Rendition } from '../../../../../domain/schemas/media';
import { runFfmpeg } from '../../../media/ffmpeg';
import {
  AUDIO_KILOBIT_RATE,
  getProgrammeFileName,
} from '../../../media/plans/audioPlans';
import type { VideoPlan } from '../../../media/plans/encodePlan';
import { planTrackCopy } from '../../../media/plans/muxing';
import { listVideoFormats } from '../../../media/plans/videoFormats';
import { formatMultivariantPlaylist } from '../../../media/playlists';
import type { SoundFacts } from '../../../media/sound/soundFacts';
import type { StageContext } from './stageContext';
import {
  getStreamDirectory,
  storeFragmented,
  storeRendition,
  storeText,
} from './storeOutputs';

/** Gives renditions to each programme but the first, which plays from the media's own. */
async function addRenditions(
  sound: SoundFacts,
  storeRenditions: (fileName: string) => Promise<Rendition[]>,
): Promise<SoundFacts> {
  const programmes = sound.programmes.map(async (programme, index) => ({
    ...programme,
    renditions:
      index > 0 ? await storeRenditions(getProgrammeFileName(index)) : [],
  }));
  return { ...sound, programmes: await Promise.all(programmes) };
}

export async function storeAudioRendition(
  context: StageContext,
  fileName: string,
): Promise<Rendition> {
  return {
    ...(await storeRendition(context, fileName)),
    label: 'audio',
    width: null,
    height: null,
    frameExact: true,
  };
}

export function storeAudioProgrammes(
  context: StageContext,
  sound: SoundFacts,
): Promise<SoundFacts> {
  return addRenditions(sound, async fileName => [
    await storeAudioRendition(context, fileName),
  ]);
}

export function getTrackFileNames(
  inputFileName: string,
  type: 'video' | 'audio',
): { fileName: string; playlistName: string } {
  const fileName = `${type}-${inputFileName}`;
  return { fileName, playlistName: `${fileName}.m3u8` };
}

/**
 * Chromium cannot choose among the tracks of an MP4. So the other programmes share one silent copy of
 * each picture, and each of their renditions is an HLS playlist that pairs the two.
 */
export async function storeVideoProgrammes(
  context: StageContext,
  { source, durationMs }: VideoPlan,
  sound: SoundFacts,
): Promise<SoundFacts> {
  if (sound.programmes.length < 2) {
    return sound;
  }
  const directory = getStreamDirectory(context, 'programmes');
  const storeTrack = async (
    inputFileName: string,
    type: 'video' | 'audio',
  ): Promise<{ uri: string; sizeBytes: number }> => {
    const { fileName, playlistName } = getTrackFileNames(inputFileName, type);
    await runFfmpeg(
      context,
      planTrackCopy(inputFileName, fileName, { durationMs, type }),
    );
    const { sizeBytes } = await storeFragmented(context, fileName, {
      directory,
      fileName,
      playlistName,
    });
    return { uri: playlistName, sizeBytes };
  };
  const pictures = await Promise.all(
    listVideoFormats(source.video).map(async format => ({
      ...format,
      ...(await storeTrack(format.fileName, 'video')),
      kilobitRate: format.maxKilobitRate,
    })),
  );
  return addRenditions(sound, async fileName => {
    const { uri, sizeBytes } = await storeTrack(fileName, 'audio');
    const audio = { uri, kilobitRate: AUDIO_KILOBIT_RATE };
    return Promise.all(
      pictures.map(async picture => ({
        label: picture.label,
        key: await storeText(
          context,
          `${directory}/${picture.label}-${uri}`,
          formatMultivariantPlaylist([picture], audio),
        ),
        width: picture.width,
        height: picture.height,
        sizeBytes: picture.sizeBytes + sizeBytes,
        frameExact: true,
      })),
    );
  });
}
