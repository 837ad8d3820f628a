import { json } from 'node:stream/consumers';
import { pick } from 'es-toolkit';
import type { FrameTimeline } from '../../../../../domain/frames';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { buildTimeline, fitsTimeline } from '../../../media/frameTimeline';
import type { VideoSource } from '../../../media/source';
import type { Storage } from '../../../platform/storage/storage';
import type { StageContext } from './stageContext';
import { storeJson } from './storeOutputs';

export async function storeTimeline(
  context: StageContext,
  { frameTimesMs, ...timing }: FrameTimeline,
): Promise<FrameTiming> {
  return {
    ...timing,
    frameTimesKey:
      frameTimesMs && (await storeJson(context, 'frames.json', frameTimesMs)),
  };
}

/** Null if the frame table is missing from the storage. */
export async function loadTimeline(
  storage: Storage,
  timing: FrameTiming,
): Promise<FrameTimeline | null> {
  const key = timing.frameTimesKey;
  if (!key) {
    return { ...timing, frameTimesMs: null };
  }
  if ((await storage.findObjectSize(key)) === null) {
    return null;
  }
  const frameTimesMs = (await json(await storage.readObject(key))) as number[];
  return { ...timing, frameTimesMs };
}

/**
 * The final timing of renditions whose frames start at `encodedTimesMs`. Comments hold frame indexes,
 * so the timing that viewers already have is kept whenever it describes those frames.
 */
export async function settleTimeline(
  context: StageContext,
  source: VideoSource,
  encodedTimesMs: number[],
): Promise<FrameTiming> {
  const encoded = buildTimeline(source, encodedTimesMs);
  const published = context.row.previews.frameTiming;
  const timeline =
    published && (await loadTimeline(context.services.storage, published));
  return timeline && fitsTimeline(timeline, encodedTimesMs)
    ? { ...published, ...pick(encoded, ['startTimecode', 'dropFrame']) }
    : storeTimeline(context, encoded);
}
