import { countSamples } from '../../../server/src/media/matching/picture/planes';
import { SAMPLE_RATE } from '../../../server/src/media/matching/sound/spectrogram';
import { parseFrameId } from '../../support/generatedCuts';
import { decodeMedia } from '../../support/mediaFixtures';

export const FOOTAGE_SIZE = { width: 640, height: 360 };
export const FOOTAGE_RATE = 25;
export const SAMPLES_PER_FRAME = SAMPLE_RATE / FOOTAGE_RATE;
export const SHOT_COUNT = 7;
export const SHOT_FRAMES = 72;

/** The picture and the sound of each frame id, for SHOT_COUNT shots of at least SHOT_FRAMES frames. */
export interface Footage {
  /** Identifies the content in the media cache. */
  key: string;
  /** Planar YUV 4:2:0. */
  readPicture(frameId: number): Uint8Array;
  readSound(frameId: number): Int16Array;
}

/** Takes the start of a video with sound as consecutive shots, wherever its own cuts are. */
export async function loadFootage(path: string): Promise<Footage> {
  const frameCount = SHOT_COUNT * SHOT_FRAMES;
  const frameLength = countSamples(FOOTAGE_SIZE);
  const pictures = await decodeMedia(
    path,
    `-frames:v ${frameCount} -s ${FOOTAGE_SIZE.width}x${FOOTAGE_SIZE.height} -pix_fmt yuv420p -f rawvideo`,
  );
  if (pictures.length < frameCount * frameLength) {
    throw new Error(
      `"${path}" has ${pictures.length / frameLength} frames, expected at least ${frameCount}`,
    );
  }
  const sound = await decodeMedia(
    path,
    `-af apad -t ${frameCount / FOOTAGE_RATE} -ar ${SAMPLE_RATE} -ac 1 -f s16le`,
  );
  const samples = new Int16Array(new Uint8Array(sound).buffer);
  const getBounds = (frameId: number, length: number) => {
    const { shot, frame } = parseFrameId(frameId);
    const start = (shot * SHOT_FRAMES + frame) * length;
    return [start, start + length];
  };
  return {
    key: path,
    readPicture: frameId =>
      pictures.subarray(...getBounds(frameId, frameLength)),
    readSound: frameId =>
      samples.subarray(...getBounds(frameId, SAMPLES_PER_FRAME)),
  };
}
