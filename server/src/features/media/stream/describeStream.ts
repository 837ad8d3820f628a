import { compact } from 'es-toolkit';
import type { Rendition } from '../../../../../domain/schemas/media';
import type { EncodePlan } from '../../../media/plans/encodePlan';
import {
  getIndexFileName,
  listStreamTracks,
} from '../../../media/plans/streamPlans';
import {
  describeSound,
  type SoundFacts,
} from '../../../media/sound/soundFacts';
import { getStreamKey } from '../keys';
import type { BuildRef } from '../tables';

/** The `stream` rendition, if the file can have one. Nothing of it is stored until a viewer asks. */
export function describeStream(
  build: BuildRef,
  plan: EncodePlan,
  programmeIndex = 0,
): Rendition | null {
  if (!plan.isSeekable) {
    return null;
  }
  const size = listStreamTracks(plan).findLast(track => track.size)?.size;
  return {
    label: 'stream',
    key: getStreamKey({ ...build, fileName: getIndexFileName(programmeIndex) }),
    width: size?.width ?? null,
    height: size?.height ?? null,
    sizeBytes: 0,
    frameExact: true,
  };
}

/** The tracks and programmes before they are measured. Each further programme has its own stream. */
export function describeStreamedSound(
  build: BuildRef,
  plan: EncodePlan,
): SoundFacts {
  const sound = describeSound(plan.source);
  const programmes = sound.programmes.map((programme, index) => ({
    ...programme,
    renditions: compact([index > 0 && describeStream(build, plan, index)]),
  }));
  return { ...sound, programmes };
}
