import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_CAPTION_BYTES } from '../../../../../domain/limits';
import type { Cue } from '../../../../../domain/schemas/captions';
import type { MediaPreviews } from '../../../../../domain/schemas/media';
import { CaptionError } from '../../../media/captions/captionErrors';
import { parseCaptions } from '../../../media/captions/parseCaptions';
import {
  getSrtFileName,
  planTextTracks,
} from '../../../media/captions/textTracks';
import { runFfmpeg } from '../../../media/ffmpeg';
import type { VideoPlan } from '../../../media/plans/encodePlan';
import { ignorePreviewError } from '../../../media/previewErrors';
import type { TextTrack } from '../../../media/source';
import type { StageContext } from './stageContext';
import { storeJson } from './storeOutputs';

/** Null for a track that is empty or past a limit. */
async function readCues(
  { scratchDirectory }: StageContext,
  track: TextTrack,
): Promise<Cue[] | null> {
  const bytes = await readFile(join(scratchDirectory, getSrtFileName(track)));
  return bytes.length > MAX_CAPTION_BYTES
    ? null
    : parseCaptions(bytes).catch(error =>
        error instanceof CaptionError ? null : Promise.reject(error),
      );
}

/** Stores the cues of the video's own text tracks. A damaged track does not fail the build. */
export async function storeTextTracks(
  context: StageContext,
  { source, originMs }: VideoPlan,
): Promise<MediaPreviews['textTracks']> {
  const isExtracted =
    source.textTracks.length > 0 &&
    (await runFfmpeg(context, planTextTracks(source)).then(
      () => true,
      ignorePreviewError,
    ));
  if (!isExtracted) {
    return undefined;
  }
  const storedTracks: MediaPreviews['textTracks'] = [];
  for (const track of source.textTracks) {
    const { streamIndex, title, language } = track;
    const cues = (await readCues(context, track))?.map(cue => ({
      ...cue,
      startMs: cue.startMs - originMs,
      endMs: cue.endMs - originMs,
    }));
    if (cues) {
      const cuesKey = await storeJson(context, `cues${streamIndex}.json`, cues);
      storedTracks.push({ cuesKey, title, language });
    }
  }
  return storedTracks;
}
