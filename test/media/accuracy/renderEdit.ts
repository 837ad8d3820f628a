import { rm } from 'node:fs/promises';
import type { ComparisonSide } from '../../../domain/frameMapping';
import type { VideoFile } from '../../../server/src/media/matching/compareFiles';
import { countSamples } from '../../../server/src/media/matching/picture/planes';
import {
  buildRenditionArguments,
  encodeRawClip,
} from '../../support/encodeRendition';
import { parseFrameId } from '../../support/generatedCuts';
import { cacheMedia } from '../../support/mediaFixtures';
import { createTimeline } from '../../support/recut';
import { runCommand } from '../../support/runCommand';
import {
  BLACK_SHOT,
  COPY_ID_OFFSET,
  getEditRate,
  listSections,
  listShownIds,
  type Edit,
} from './edit';
import { FOOTAGE_SIZE, SAMPLES_PER_FRAME, type Footage } from './footage';

const BLACK_PICTURE = new Uint8Array(countSamples(FOOTAGE_SIZE))
  .fill(16)
  .fill(128, FOOTAGE_SIZE.width * FOOTAGE_SIZE.height);
const SILENCE = new Int16Array(SAMPLES_PER_FRAME);
// With equal settings, unchanged frames would get identical codec noise.
const CRF_BY_SIDE = { from: '25', to: '27' };

function isBlack(frameId: number): boolean {
  return parseFrameId(frameId).shot === BLACK_SHOT;
}

function renderPicture(
  footage: Footage,
  edit: Edit,
  frameId: number,
): Uint8Array {
  const readPicture = (id: number): Uint8Array =>
    isBlack(id) ? BLACK_PICTURE : footage.readPicture(id % COPY_ID_OFFSET);
  const picture = readPicture(frameId);
  const blend = edit.blends?.[frameId];
  if (!blend) {
    return picture;
  }
  const other = readPicture(blend.frameId);
  return picture.map((level, index) =>
    Math.round(level + blend.weight * (other[index] - level)),
  );
}

function renderSound(footage: Footage, edit: Edit): Int16Array {
  const readSound = (id: number): number[] => {
    const { frameId, gain } = edit.sounds?.[id] ?? { frameId: id, gain: 1 };
    return Array.from(
      isBlack(frameId) ? SILENCE : footage.readSound(frameId % COPY_ID_OFFSET),
      sample => gain * sample,
    );
  };
  return Int16Array.from(
    listSections(edit).flatMap(({ sourceIds, soundStart, soundLength }) =>
      sourceIds
        .flatMap(readSound)
        .slice(
          Math.round(soundStart * SAMPLES_PER_FRAME),
          Math.round((soundStart + soundLength) * SAMPLES_PER_FRAME),
        ),
    ),
  );
}

async function encodeEdit(
  footage: Footage,
  edit: Edit,
  side: ComparisonSide,
  path: string,
): Promise<void> {
  const shownIds = listShownIds(edit);
  const clip = {
    frames: {
      size: FOOTAGE_SIZE,
      frameCount: shownIds.length,
      readFrame: (frame: number) =>
        renderPicture(footage, edit, shownIds[frame]),
    },
    rate: getEditRate(edit),
    samples: renderSound(footage, edit),
  };
  const filters = [
    `scale=${FOOTAGE_SIZE.width}:${FOOTAGE_SIZE.height}`,
    ...(edit.filters ?? []),
  ];
  const renditionArguments = [
    ...buildRenditionArguments(clip.rate, filters.join()),
    // Rate control repeats exactly only on one thread.
    ...['-crf', CRF_BY_SIDE[side], '-threads', '1'],
  ];
  if (!edit.exportOptions) {
    await encodeRawClip(clip, renditionArguments, path);
    return;
  }
  const exportPath = `${path}.mov`;
  await encodeRawClip(clip, edit.exportOptions.split(' '), exportPath);
  await runCommand('ffmpeg', ['-i', exportPath, ...renditionArguments, path]);
  await rm(exportPath);
}

/** The 360p rendition of `edit`. */
export async function renderEdit(
  footage: Footage,
  edit: Edit,
  side: ComparisonSide,
): Promise<VideoFile> {
  const { isSilent, ...content } = edit;
  return {
    path: await cacheMedia(
      '360p.mp4',
      JSON.stringify([footage.key, side, content]),
      path => encodeEdit(footage, edit, side, path),
    ),
    timeline: {
      ...createTimeline(listShownIds(edit).length),
      ...getEditRate(edit),
    },
    size: edit.size ?? FOOTAGE_SIZE,
    hasAudio: !isSilent,
    isOriginalHighDefinition: true,
  };
}
