import { basename, dirname } from 'node:path/posix';
import type { MediaPreviews } from '../../../../../domain/schemas/media';
import { getProgrammeFileName } from '../../../media/plans/audioPlans';
import { getTrackFileNames } from '../stages/storeProgrammes';

interface ProgrammeSound extends ReturnType<typeof getTrackFileNames> {
  programmeIndex: number;
  directory: string;
}

/** Every programme but the first has its sound stored apart from the picture. */
export function listProgrammeSounds({
  programmes = [],
}: MediaPreviews): ProgrammeSound[] {
  return programmes.flatMap(({ renditions: [rendition] }, programmeIndex) =>
    rendition
      ? {
          ...getTrackFileNames(getProgrammeFileName(programmeIndex), 'audio'),
          programmeIndex,
          directory: dirname(rendition.key),
        }
      : [],
  );
}

/** One signature opens one directory, so a rendition's stream has aliases of those files. */
export function resolveSoundAlias(
  previews: MediaPreviews,
  mediaKey: string,
): string | undefined {
  const name = basename(mediaKey);
  const sound = listProgrammeSounds(previews).find(
    ({ fileName, playlistName }) => name === fileName || name === playlistName,
  );
  return sound && `${sound.directory}/${name}`;
}
