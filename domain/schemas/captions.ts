import { z } from 'zod';
import { idSchema } from './common';
import { createTolerantEnum } from './tolerance';

export const CUE_STYLES = ['italic', 'bold', 'underline'] as const;
export type CueStyle = (typeof CUE_STYLES)[number];

const cueSpanSchema = z.object({
  text: z.string(),
  styles: z.array(z.enum(CUE_STYLES)),
});
export type CueSpan = z.infer<typeof cueSpanSchema>;

const cueSchema = z.object({
  startMs: z.number(),
  /** Exclusive. */
  endMs: z.number(),
  /** Plain text, never markup. */
  text: z.string(),
  /** Only if some of `text` is styled: all of it, in parts. */
  spans: z.array(cueSpanSchema).optional(),
  isAtTop: z.boolean().optional(),
});
export type Cue = z.infer<typeof cueSchema>;

/** The JSON that a `cuesKey` names, ascending by start. */
export const cuesSchema = z.array(cueSchema);

/** Only a `shared` file reaches visitors. A `pending` one has joined a version that was already shared. */
export const CAPTION_SHARE_STATES = ['shared', 'pending', 'withheld'] as const;

/** A caption file on one version of a video. */
export const captionTrackSchema = z.object({
  id: idSchema,
  /** The caption file. Null for a visitor. */
  assetId: idSchema.nullable(),
  name: z.string(),
  /** Its name in English. */
  language: z.string().nullable(),
  /** Null until the file is parsed, and if it has an `error`. */
  cuesKey: z.string().nullable(),
  error: z.string().nullable(),
  shareState: createTolerantEnum(CAPTION_SHARE_STATES, 'withheld'),
});
export type CaptionTrack = z.infer<typeof captionTrackSchema>;

export const addCaptionTrackRequestSchema = z.strictObject({
  /** A caption file of the same project. */
  assetId: idSchema,
});

export const updateCaptionTrackRequestSchema = z.strictObject({
  isShared: z.boolean(),
});
