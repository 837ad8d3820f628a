import type { Rendition } from '../../../../../domain/schemas/media';
import type { EncodePlan } from '../../../media/plans/encodePlan';
import {
  listStreamTracks,
  STREAM_INDEX_FILE_NAME,
} from '../../../media/plans/streamPlans';
import { getStreamKey } from '../keys';
import type { BuildRef } from '../tables';

/** The `stream` rendition, if the file can have one. Nothing of it is stored until a viewer asks. */
export function describeStream(
  build: BuildRef,
  plan: EncodePlan,
): Rendition | null {
  if (!plan.isSeekable) {
    return null;
  }
  const size = listStreamTracks(plan).findLast(track => track.size)?.size;
  return {
    label: 'stream',
    key: getStreamKey({ ...build, fileName: STREAM_INDEX_FILE_NAME }),
    width: size?.width ?? null,
    height: size?.height ?? null,
    sizeBytes: 0,
    frameExact: true,
  };
}
