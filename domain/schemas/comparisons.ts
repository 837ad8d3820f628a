import { z } from 'zod';
import { coordinateSchema } from './annotations';
import { idSchema } from './common';
import { createTolerantEnum, createTolerantList } from './tolerance';

// `from` is the version compared with, usually the older one, and `to` is the version asked about.
// Frames count from 0. A still has one frame, and a sound-only file has SOUND_FRAME_RATE a second.

export const SOUND_FRAME_RATE = 100;

export const comparisonQuerySchema = z.object({ from: idSchema });

/**
 * Frame `toFrame + n` shows frame `fromFrame + n`, for n below `frameCount`. Between different
 * frame rates it shows frame `fromFrame + floor(fromPhase + n × fromStep)`.
 */
const matchSchema = z.object({
  fromFrame: z.int(),
  toFrame: z.int(),
  frameCount: z.int(),
  fromStep: z.number().optional(),
  fromPhase: z.number().optional(),
});
export type Match = z.infer<typeof matchSchema>;

const regionSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: coordinateSchema,
  height: coordinateSchema,
});
export type ChangedRegion = z.infer<typeof regionSchema>;

export const CHANGE_KINDS = [
  'removed',
  'added',
  'moved',
  'picture',
  'sound',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

const changeSchema = z.union([
  z.object({
    kind: z.literal('removed'),
    fromFrame: z.int(),
    frameCount: z.int(),
  }),
  z.object({
    kind: z.enum(CHANGE_KINDS).exclude(['removed']),
    toFrame: z.int(),
    frameCount: z.int(),
    /** Stills only, which have one `picture` change for each region that differs. */
    region: regionSchema.optional(),
  }),
]);
export type VersionChange = z.infer<typeof changeSchema>;

/** The width and height of the picture of `from`, as fractions of that of `to`. They share a centre. */
const pictureScaleSchema = z.object({ x: z.number(), y: z.number() });
export type PictureScale = z.infer<typeof pictureScaleSchema>;

const COMPARISON_STATES = ['pending', 'ready', 'unavailable'] as const;

const UNAVAILABLE_REASONS = [
  'different_kinds',
  'no_preview',
  'documents',
  'unrelated',
  'too_long',
  'too_many_changes',
  'failed',
] as const;
export type UnavailableReason = (typeof UNAVAILABLE_REASONS)[number];

export const comparisonSchema = z
  .object({
    /** Poll while `pending`. A `ready` result never changes. */
    state: createTolerantEnum(COMPARISON_STATES, 'unavailable'),
    /** Null unless `state` is `unavailable`. */
    reason: createTolerantEnum(UNAVAILABLE_REASONS, 'failed').nullable(),
    /** Ascending by `toFrame`. No frame of either version is in two matches. */
    matches: z.array(matchSchema),
    /** In the order in which `to` plays them. Changes of different kinds may overlap. */
    changes: createTolerantList(changeSchema, { kind: CHANGE_KINDS }),
    /** Only between pictures of different shapes. */
    pictureScale: pictureScaleSchema.optional(),
  })
  .meta({ id: 'Comparison' });
export type Comparison = z.infer<typeof comparisonSchema>;

export type ComparisonResult = Pick<
  Comparison,
  'matches' | 'changes' | 'pictureScale'
>;
