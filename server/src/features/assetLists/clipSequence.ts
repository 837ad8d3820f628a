import { countBy, groupBy, maxBy, sumBy } from 'es-toolkit';
import { selectTimelineRate, type FrameRate } from '../../../../domain/frames';
import { MAX_TIMELINE_CLIPS } from '../../../../domain/limits';
import { buildNoteTimeline } from '../../../../domain/noteTimeline';
import type { Asset } from '../../../../domain/schemas/assets';
import type { FrameTiming } from '../../../../domain/schemas/media';
import { toNameKey } from '../../../../domain/text';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import type { PictureSize, Sequence } from '../exports/formats/sequence';
import type { ListedAsset } from './listedAssets';

const START_TIMECODE = '01:00:00:00';
const SOUND_ONLY_PICTURE_SIZE = { width: 1920, height: 1080 };
/** For media whose sound tracks were not recorded. */
const DEFAULT_CHANNEL_COUNT = 2;

export interface Clip {
  name: string;
  fileName: string;
  /** The file's path in the project. The editor relinks it to the real location. */
  fileUrl: string;
  /** The file's own rate, length and start timecode. */
  source: FrameTiming;
  /** Null for sound. */
  pictureSize: PictureSize | null;
  channelCount: number;
  /** In frames of the sequence, as is `frameCount`. */
  offset: number;
  frameCount: number;
}

export interface ClipSequence extends Sequence {
  clips: Clip[];
}

function countChannels({ soundTracks, hasAudio }: Asset): number {
  if (soundTracks) {
    return sumBy(soundTracks, track => track.channelCount);
  }
  return hasAudio ? DEFAULT_CHANNEL_COUNT : 0;
}

function getPictureSize({ kind, width, height }: Asset): PictureSize | null {
  return kind === 'video' && width && height ? { width, height } : null;
}

export function getFramesPerSecond({
  rateNumerator,
  rateDenominator,
}: FrameRate): number {
  return rateNumerator / rateDenominator;
}

/** Rounds down, so that a clip never runs past the end of its file. */
function countFramesAt(rate: FrameRate, source: FrameTiming): number {
  return Math.max(
    1,
    Math.floor(
      (source.frameCount * source.rateDenominator * rate.rateNumerator) /
        (source.rateNumerator * rate.rateDenominator),
    ),
  );
}

/** Editing programs import only standard rates. Sound takes `sequenceRate`. */
function buildClipTiming(
  asset: ListedAsset['asset'],
  sequenceRate?: FrameRate,
): FrameTiming | null {
  const rate = asset.frameTiming ?? sequenceRate;
  return buildNoteTimeline(asset, rate && selectTimelineRate(rate));
}

/** The first video of the most common frame rate or, without video, the first sound. */
function findReferenceClip(
  entries: ListedAsset[],
): { timing: FrameTiming; pictureSize: PictureSize | null } | undefined {
  const clips = entries.flatMap(({ asset }) => {
    const timing = buildClipTiming(asset);
    return timing ? { timing, pictureSize: getPictureSize(asset) } : [];
  });
  const videosByRate = groupBy(
    clips.filter(clip => clip.pictureSize),
    ({ timing }) => `${getFramesPerSecond(timing)} fps`,
  );
  return (maxBy(Object.values(videosByRate), group => group.length) ??
    clips)[0];
}

function toPathKey({ folderNames, fileName }: ListedAsset): string {
  return toNameKey(['', ...folderNames, fileName].join('/'));
}

/**
 * An editing program treats equal URLs as one file. Clips from several cards can share a folder and
 * a file name, so each of those gets its asset's unique name as a directory.
 */
function buildFileUrl(
  { asset, folderNames, fileName }: ListedAsset,
  isPathUnique: boolean,
): string {
  const directories = isPathUnique ? folderNames : [...folderNames, asset.name];
  return `file:///${[...directories, fileName].map(encodeURIComponent).join('/')}`;
}

/** Lays the video and sound among `entries` end to end. */
export function buildClipSequence(
  title: string,
  entries: ListedAsset[],
): ClipSequence {
  const reference = findReferenceClip(entries);
  if (!reference) {
    throw new HttpError(
      400,
      'no_clips',
      'A timeline needs video or sound that is ready to play.',
    );
  }
  const { timing } = reference;
  const pathCounts = countBy(entries, toPathKey);
  const clips: Clip[] = [];
  let offset = 0;
  for (const entry of entries) {
    const { asset, fileName } = entry;
    const source = buildClipTiming(asset, timing);
    if (source) {
      const frameCount = countFramesAt(timing, source);
      clips.push({
        name: asset.name,
        fileName,
        fileUrl: buildFileUrl(entry, pathCounts[toPathKey(entry)] === 1),
        source,
        pictureSize: getPictureSize(asset),
        channelCount: countChannels(asset),
        offset,
        frameCount,
      });
      offset += frameCount;
    }
  }
  assertCountLimit(clips.length, MAX_TIMELINE_CLIPS, 'A timeline', 'clips');
  return {
    title,
    timeline: { ...timing, frameCount: offset, startTimecode: START_TIMECODE },
    pictureSize: reference.pictureSize ?? SOUND_ONLY_PICTURE_SIZE,
    clips,
  };
}
