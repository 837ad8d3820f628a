import { z } from 'zod';
import { VIDEO_RESOLUTIONS } from '../renditionSizes';
import { createTolerantEnum, createTolerantList } from './tolerance';

export const MEDIA_KINDS = ['video', 'image', 'audio', 'file'] as const;
export const mediaKindSchema = createTolerantEnum(MEDIA_KINDS, 'file');
export type MediaKind = (typeof MEDIA_KINDS)[number];

/**
 * Video uses its resolutions and `original`; audio uses `audio`; images use `screen` and `zoom`,
 * and so does the first page of a PDF.
 * Until those are encoded, video and audio have a `stream`: an HLS playlist with `sizeBytes` 0.
 */
export const RENDITION_LABELS = [
  ...VIDEO_RESOLUTIONS,
  'original',
  'audio',
  'screen',
  'zoom',
  'stream',
] as const;
export type RenditionLabel = (typeof RENDITION_LABELS)[number];

export const renditionSchema = z.object({
  label: z.enum(RENDITION_LABELS),
  key: z.string(),
  /** Only for a fragmented MP4: an HLS playlist of its byte ranges, for players that ignore `sidx`. */
  playlistKey: z.string().optional(),
  /** Upright, in square pixels. Null for audio. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  sizeBytes: z.int(),
  /** Whether a seek by `frameTiming` always shows the requested frame. */
  frameExact: z.boolean(),
  /** On a watermarked share, a video's `key` is an HLS playlist that is encoded for each viewer. */
  isWatermarked: z.boolean().optional(),
});
export type Rendition = z.infer<typeof renditionSchema>;

const thumbnailSchema = z.object({
  key: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Thumbnail = z.infer<typeof thumbnailSchema>;

/** Frame times on the timeline that all of a video's renditions share. */
const frameTimingSchema = z.object({
  rateNumerator: z.int(),
  rateDenominator: z.int(),
  frameCount: z.int(),
  firstFrameMs: z.number(),
  /** Variable rate only: media key of a JSON array of each frame's start in milliseconds. */
  frameTimesKey: z.string().nullable(),
  /** SMPTE timecode of frame 0, as the file states it. */
  startTimecode: z.string().nullable(),
  dropFrame: z.boolean(),
});
export type FrameTiming = z.infer<typeof frameTimingSchema>;

/** `tileCount` tiles in row-major order; tile n shows the time n × `intervalMs`. */
const tileGridSchema = z.object({
  columnCount: z.int(),
  rowCount: z.int(),
  tileCount: z.int(),
  intervalMs: z.number(),
});
export type TileGrid = z.infer<typeof tileGridSchema>;

/** One image that covers the whole video. */
const scrubSheetSchema = tileGridSchema.extend({
  key: z.string(),
  tileWidth: z.int(),
  tileHeight: z.int(),
  /** Only for a long video: denser tiles of the same size, which continue from image to image. */
  detail: tileGridSchema.extend({ keys: z.array(z.string()) }).optional(),
});
export type ScrubSheet = z.infer<typeof scrubSheetSchema>;

const renditionsSchema = createTolerantList(renditionSchema, {
  label: RENDITION_LABELS,
});

const soundLabelsSchema = z.object({
  /** `mono`, `stereo`, `5.1`, or speakers such as `Lt/Rt`. Null for many unlabelled channels. */
  layout: z.string().nullable(),
  title: z.string().nullable(),
  /** Its name in English. */
  language: z.string().nullable(),
});

const soundTrackSchema = soundLabelsSchema.extend({
  codec: z.string(),
  sampleRate: z.int(),
  channelCount: z.int(),
  /** Measured only in a file with several programmes or channel pairs. */
  isSilent: z.boolean(),
});
export type SoundTrack = z.infer<typeof soundTrackSchema>;

/** Channels that play together, such as a mix, a language or a stem. */
export const programmeSchema = soundLabelsSchema.extend({
  /** From 1, across all tracks. */
  channelNumbers: z.array(z.int()),
  /** Integrated, from the original's channels. Both levels are null until measured, and for silence. */
  loudnessLufs: z.number().nullable(),
  truePeakDb: z.number().nullable(),
  /** Empty for the first programme, which plays from the media's own renditions. */
  renditions: renditionsSchema,
});
export type Programme = z.infer<typeof programmeSchema>;

/** Where a Broadcast WAV starts after midnight, and the timecode that it was most likely made for. */
const soundStartSchema = frameTimingSchema
  .pick({ rateNumerator: true, rateDenominator: true, dropFrame: true })
  .extend({ timeMs: z.number() });
export type SoundStart = z.infer<typeof soundStartSchema>;

/** What the pipeline derives from an original. */
const mediaPreviewsSchema = z.object({
  /** Ascending by size; the last one is the poster. */
  thumbnails: z.array(thumbnailSchema),
  renditions: renditionsSchema,
  frameTiming: frameTimingSchema.nullable(),
  scrubSheet: scrubSheetSchema.nullable(),
  /** Media key of a JSON array of evenly spaced peaks, each from 0 to 1. */
  waveformKey: z.string().nullable(),
  /** Only for a PDF that has a preview. */
  pageCount: z.int().optional(),
  /** These two are only for a readable caption file. The key names a JSON array of its cues. */
  cueCount: z.int().optional(),
  cuesKey: z.string().optional(),
  /** Only for a video that has captions inside it. */
  textTracks: z
    .array(
      z.object({
        cuesKey: z.string(),
        title: z.string().nullable(),
        language: z.string().nullable(),
      }),
    )
    .optional(),
  codec: z.string().nullable(),
  hasAudio: z.boolean(),
  soundTracks: z.array(soundTrackSchema).optional(),
  /** The first plays by default. */
  programmes: z.array(programmeSchema).optional(),
  soundStart: soundStartSchema.optional(),
  hdr: z.boolean(),
});
export type MediaPreviews = z.infer<typeof mediaPreviewsSchema>;

export const EMPTY_PREVIEWS: MediaPreviews = {
  thumbnails: [],
  renditions: [],
  frameTiming: null,
  scrubSheet: null,
  waveformKey: null,
  codec: null,
  hasAudio: false,
  hdr: false,
};

export const mediaSchema = mediaPreviewsSchema.extend({
  kind: mediaKindSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  durationMs: z.int().nullable(),
  /** Upright, in square pixels. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Null for a viewer who may not have the original. */
  storageKey: z.string().nullable(),
  thumbKey: z.string().nullable(),
  /** True while jobs remain; a rendition may be playable before that. */
  processing: z.boolean(),
  /** The encoded fraction, from 0 to 1. Null before encoding starts and after processing ends. */
  progress: z.number().nullable(),
  /** Why there is no preview, in words for the user. */
  previewError: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

/** The pixels of the page's upright `zoom` image. */
export const pageSizeSchema = z.object({
  width: z.int(),
  height: z.int(),
  /** The page failed to load, and its images are blank. */
  isDamaged: z.boolean().default(false),
});
