import type { Media, Programme } from '../../../domain/schemas/media';
import { chooseRendition, type PlaybackConditions } from './renditionChoice';

/** The same for a programme in the stream, in the renditions, and in another file of the same layout. */
export function getProgrammeId(programme: Programme): string {
  const { channelNumbers, layout, language, title } = programme;
  return JSON.stringify([channelNumbers, layout, language, title]);
}

/** The programmes that have something to play, each with its renditions. */
export function listPlayableProgrammes(media: Media): Programme[] {
  return (media.programmes ?? [])
    .map((programme, index) =>
      index === 0 ? { ...programme, renditions: media.renditions } : programme,
    )
    .filter(({ renditions }) => renditions.length > 0);
}

export function canPlayProgramme(
  { renditions }: Programme,
  conditions: PlaybackConditions,
): boolean {
  return chooseRendition(renditions, conditions) !== undefined;
}

/** The requested programme, or the default one if that is missing, has failed or is not on the device. */
export function chooseProgramme(
  media: Media,
  requestedId: string | null,
  conditions: PlaybackConditions,
): Programme | undefined {
  const programmes = listPlayableProgrammes(media);
  const requested = programmes.find(
    programme =>
      getProgrammeId(programme) === requestedId &&
      canPlayProgramme(programme, conditions),
  );
  return requested ?? programmes[0];
}
