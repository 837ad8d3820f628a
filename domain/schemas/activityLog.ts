import { z } from 'zod';
import { timestampSchema } from './common';
import { createTolerantList } from './tolerance';

export const ACTIVITY_CATEGORIES = [
  'upload',
  'share',
  'download',
  'decision',
  'deletion',
  'access',
] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

const activityEntrySchema = z
  .object({
    id: z.int(),
    category: z.enum(ACTIVITY_CATEGORIES),
    /** A stable name, such as `uploaded`. Later releases add more. */
    action: z.string(),
    actorName: z.string(),
    /** An account's address, or the one that a guest had proven. */
    actorEmail: z.string().nullable(),
    isGuest: z.boolean(),
    /** Follows the actor's name: "uploaded Hero.mov and Teaser.mov". */
    description: z.string(),
    detail: z.string(),
    subjectCount: z.int(),
    isUndone: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ActivityEntry' });
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

export const activityFilterSchema = z.object({
  category: z.enum(ACTIVITY_CATEGORIES).optional(),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

export const activityQuerySchema = activityFilterSchema.extend({
  cursor: z.coerce.number().int().positive().optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityPageSchema = z.object({
  /** Newest first. */
  items: createTolerantList(activityEntrySchema, {
    category: ACTIVITY_CATEGORIES,
  }),
  nextCursor: z.int().nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;
