import { compact } from 'es-toolkit';
import { correctMime } from '../../../media/fileType';
import {
  getDeclaredDurationMs,
  measureDurationMs,
  scanSound,
} from '../../../media/packets';
import { createAudioPlan } from '../../../media/plans/encodePlan';
import { extractPoster } from '../../../media/poster';
import { ignorePreviewError } from '../../../media/previewErrors';
import type { Source } from '../../../media/source';
import type { MediaChange } from '../publishMedia';
import {
  describeStream,
  describeStreamedSound,
} from '../stream/describeStream';
import type { StageContext } from './stageContext';
import { storeThumbnails } from './storeOutputs';

export async function prepareAudio(
  context: StageContext,
  source: Source,
): Promise<MediaChange> {
  // Broken cover art must not cost the sound its preview.
  const coverFiles =
    source.coverArt &&
    (await extractPoster(context, {
      ...source,
      video: source.coverArt,
      durationMs: null,
    }).catch(ignorePreviewError));
  const declaredMs = source.hasXingHeader
    ? source.durationMs
    : getDeclaredDurationMs(source);
  const durationMs = declaredMs
    ? Math.max(1, Math.round(declaredMs))
    : measureDurationMs(source, await scanSound(context, source));
  const plan = createAudioPlan(source, durationMs);
  return {
    kind: 'audio',
    mime: correctMime(context.row.mime, 'audio'),
    durationMs,
    previews: {
      codec: source.audioTracks[0]?.codec ?? null,
      hasAudio: true,
      ...describeStreamedSound(context.build, plan),
      soundStart: source.soundStart ?? undefined,
      thumbnails: await storeThumbnails(context, coverFiles ?? []),
    },
    addedRenditions: compact([describeStream(context.build, plan)]),
    plan,
    state: 'encoding',
  };
}
