import type {
  FrameTiming,
  Thumbnail,
} from '../../../../../domain/schemas/media';
import { extractChosenPoster } from '../../../media/poster';
import type { InputContext } from './stageContext';
import { storeThumbnails } from './storeOutputs';
import { loadTimeline } from './storeTimeline';

/** Stores thumbnails of the frame that the team chose. Null if they chose none. */
export async function storeChosenPoster(
  context: InputContext,
  renditionLocation: string,
  timing: FrameTiming,
): Promise<Thumbnail[] | null> {
  const { services, row } = context;
  if (row.posterFrame === null) {
    return null;
  }
  const timeline = await loadTimeline(services.storage, timing);
  const files =
    timeline &&
    (await extractChosenPoster(
      context,
      renditionLocation,
      timeline,
      row.posterFrame,
    ));
  return files && storeThumbnails(context, files);
}
