import { MAX_CAPTION_BYTES } from '../../../../../domain/limits';
import {
  CAPTION_ERRORS,
  CaptionError,
} from '../../../media/captions/captionErrors';
import { parseCaptions } from '../../../media/captions/parseCaptions';
import type { MediaChange } from '../publishMedia';
import type { StageContext } from './stageContext';
import { storeJson } from './storeOutputs';

/** Stores a caption file's cues, or says why it has none. */
export async function prepareCaptions(
  context: StageContext,
): Promise<MediaChange> {
  const { row, readInput } = context;
  if (row.sizeBytes > MAX_CAPTION_BYTES) {
    return { previewError: CAPTION_ERRORS.tooLarge };
  }
  try {
    const cues = await parseCaptions(await readInput(0, row.sizeBytes));
    const cuesKey = await storeJson(context, 'cues.json', cues);
    return { previews: { cuesKey, cueCount: cues.length } };
  } catch (error) {
    if (error instanceof CaptionError) {
      return { previewError: error.message };
    }
    throw error;
  }
}
