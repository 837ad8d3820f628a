import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { sharedVersionSchema } from './shares';

export const MAX_REPORTED_RANGES = 500;

const timeRangeSchema = z.object({
  startMs: z.int32().min(0),
  endMs: z.int32().min(0),
});

export const playedRangeSchema = timeRangeSchema
  .extend({ versionId: idSchema })
  .refine(
    ({ startMs, endMs }) => startMs < endMs,
    'A range must end after it starts.',
  );
export type PlayedRange = z.infer<typeof playedRangeSchema>;

export const playbackReportSchema = z.object({
  ranges: z
    .array(playedRangeSchema)
    .max(MAX_REPORTED_RANGES, `Send up to ${MAX_REPORTED_RANGES} ranges.`),
});

export const engagementQuerySchema = z.object({
  /** A recipient's `authorId`. Without it, the reply is for all guests who gave no name. */
  authorId: idSchema.optional(),
});

/** What one recipient has played and downloaded of one version. */
export const versionEngagementSchema = sharedVersionSchema.extend({
  name: z.string(),
  isLatest: z.boolean(),
  /** Null for what cannot be played. */
  durationMs: z.int().nullable(),
  /** In order, and disjoint. */
  playedRanges: z.array(timeRangeSchema),
  downloadedAt: timestampSchema.nullable(),
});
export type VersionEngagement = z.infer<typeof versionEngagementSchema>;
