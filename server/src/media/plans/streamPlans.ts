import {
  formatMediaPlaylist,
  formatMultivariantPlaylist,
  type Variant,
} from '../playlists';
import type { Size } from '../sizes';
import { listMixes } from '../sound/mixes';
import {
  AUDIO_FILE_NAME,
  AUDIO_KILOBIT_RATE,
  listSoundSegments,
  planSoundSegment,
} from './audioPlans';
import { isVideoPlan, type EncodePlan, type VideoPlan } from './encodePlan';
import type { FilterFeatures } from './filters';
import { listVideoFormats, type VideoFormat } from './videoFormats';
import { planFragments } from './videoPlans';

export const STREAM_INDEX_FILE_NAME = getIndexFileName(0);

// Neither a worker nor a viewer's wait has room for 1080p.
const MAX_PICTURE_TRACK_COUNT = 2;
const TRACK_FILE_PATTERN = /^(\w+)(?:(\.m3u8)|-init\.mp4|-(0|[1-9]\d*)\.m4s)$/;

export interface StreamSegment {
  durationMs: number;
  frameCount: number;
  /** The FFmpeg arguments that write the segment to its track's `outputFileName`. */
  plan(features: FilterFeatures): string[];
}

export interface StreamTrack {
  name: string;
  /** Null for the sound. */
  size: Size | null;
  kilobitRate: number;
  outputFileName: string;
  segments: StreamSegment[];
  /** A quicker encode that has the same header as the segments. */
  headerSegment?: StreamSegment;
}

function planFirstFrame(plan: VideoPlan, format: VideoFormat): StreamSegment {
  const range = { startMs: 0, endMs: 1000, frameCount: 1, seekMs: 0 };
  const outputs = { formats: [format], trimFilters: ['trim=end_frame=1'] };
  return {
    durationMs: range.endMs,
    frameCount: range.frameCount,
    plan: features => planFragments(plan, range, 0, outputs, features),
  };
}

function listPictureTracks(plan: VideoPlan): StreamTrack[] {
  return listVideoFormats(plan.source.video)
    .slice(0, MAX_PICTURE_TRACK_COUNT)
    .map(format => ({
      name: format.label,
      size: { width: format.width, height: format.height },
      kilobitRate: format.maxKilobitRate,
      outputFileName: format.fileName,
      segments: plan.segments.map((range, index) => ({
        durationMs: range.endMs - range.startMs,
        frameCount: range.frameCount,
        plan: features =>
          planFragments(plan, range, index, { formats: [format] }, features),
      })),
      headerSegment: planFirstFrame(plan, format),
    }));
}

function listSoundTracks(plan: EncodePlan): StreamTrack[] {
  const [lowestFormat] = isVideoPlan(plan)
    ? listVideoFormats(plan.source.video)
    : [];
  const kilobitRate = lowestFormat?.audioKilobitRate ?? AUDIO_KILOBIT_RATE;
  const output = { kilobitRate, fileName: AUDIO_FILE_NAME };
  return listMixes(plan.source.audioTracks).map((mix, programmeIndex) => ({
    name: `audio${programmeIndex || ''}`,
    size: null,
    kilobitRate,
    outputFileName: output.fileName,
    segments: listSoundSegments(plan.durationMs).map((segment, index) => ({
      ...segment,
      plan: () => planSoundSegment(plan, mix, segment, index, output),
    })),
  }));
}

/** The pictures in ascending size, then the sound of each programme. */
export function listStreamTracks(plan: EncodePlan): StreamTrack[] {
  return [
    ...(isVideoPlan(plan) ? listPictureTracks(plan) : []),
    ...listSoundTracks(plan),
  ];
}

/** Each programme has its own multivariant playlist, so no player needs to select a track. */
export function getIndexFileName(programmeIndex: number): string {
  return `index${programmeIndex || ''}.m3u8`;
}

function listIndexes(
  tracks: StreamTrack[],
): { fileName: string; sound: StreamTrack | undefined }[] {
  const [firstSound, ...otherSounds] = tracks.filter(({ size }) => !size);
  return [firstSound, ...otherSounds].map((sound, programmeIndex) => ({
    fileName: getIndexFileName(programmeIndex),
    sound,
  }));
}

export function getPlaylistFileName({ name }: StreamTrack): string {
  return `${name}.m3u8`;
}

export function getHeaderFileName({ name }: StreamTrack): string {
  return `${name}-init.mp4`;
}

export function getSegmentFileName({ track, index }: SegmentAddress): string {
  return `${track.name}-${index}.m4s`;
}

export interface SegmentAddress {
  track: StreamTrack;
  index: number;
}

export function getSegment({ track, index }: SegmentAddress): StreamSegment {
  const segment = track.segments[index];
  if (!segment) {
    throw new Error(`Track ${track.name} has no segment ${index}`);
  }
  return segment;
}

export type StreamTarget =
  | { type: 'playlists' }
  | { type: 'header'; track: StreamTrack }
  | ({ type: 'segment' } & SegmentAddress);

/** What must be encoded for `fileName` to exist. Null if the stream has no such file. */
export function parseStreamFileName(
  tracks: StreamTrack[],
  fileName: string,
): StreamTarget | null {
  const [, name, playlistExtension, number] =
    TRACK_FILE_PATTERN.exec(fileName) ?? [];
  const track = tracks.find(candidate => candidate.name === name);
  const isIndex = listIndexes(tracks).some(
    entry => entry.fileName === fileName,
  );
  if (isIndex || (track && playlistExtension)) {
    return { type: 'playlists' };
  }
  if (track && number === undefined) {
    return { type: 'header', track };
  }
  const index = Number(number);
  return track?.segments[index] ? { type: 'segment', track, index } : null;
}

export function formatTrackPlaylist(track: StreamTrack): string {
  return formatMediaPlaylist(
    { uri: getHeaderFileName(track) },
    track.segments.map(({ durationMs }, index) => ({
      uri: getSegmentFileName({ track, index }),
      durationMs,
    })),
  );
}

export function listPictureVariants(tracks: StreamTrack[]): (Variant & Size)[] {
  return tracks.flatMap(track =>
    track.size
      ? { ...track, ...track.size, uri: getPlaylistFileName(track) }
      : [],
  );
}

export function formatStreamIndexes(
  tracks: StreamTrack[],
): { fileName: string; playlist: string }[] {
  const pictures = listPictureVariants(tracks);
  return listIndexes(tracks).map(({ fileName, sound }) => ({
    fileName,
    playlist: formatMultivariantPlaylist(
      pictures,
      sound && { ...sound, uri: getPlaylistFileName(sound) },
    ),
  }));
}
