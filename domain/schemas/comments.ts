import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from '../limits';
import { countCharacters, normalizeText, storableTextSchema } from '../text';
import { authorSchema } from './assets';
import { idSchema, timestampSchema } from './common';

export const AUDIENCES = ['project', 'team', 'share'] as const;
export type Audience = (typeof AUDIENCES)[number];

const unitIntervalSchema = z.number().min(0).max(1);

/** A point, or a region with `w` and `h`, in 0–1 coordinates of the upright picture. */
export const anchorSchema = z.object({
  x: unitIntervalSchema,
  y: unitIntervalSchema,
  w: unitIntervalSchema.optional(),
  h: unitIntervalSchema.optional(),
});
export type Anchor = z.infer<typeof anchorSchema>;

export const attachmentSchema = z.object({
  name: z.string(),
  key: z.string(),
  size: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const commentSchema = authorSchema
  .extend({
    id: idSchema,
    assetId: idSchema,
    versionId: idSchema,
    parentId: idSchema.nullable(),
    audience: z.enum(AUDIENCES),
    shareId: idSchema.nullable(),
    text: z.string(),
    timecodeMs: z.int().nullable(),
    frame: z.int().nullable(),
    endTimecodeMs: z.int().nullable(),
    endFrame: z.int().nullable(),
    anchor: anchorSchema.nullable(),
    attachments: z.array(attachmentSchema),
    annotationKey: z.string().nullable(),
    mentionedUserIds: z.array(idSchema),
    resolved: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentTextSchema = storableTextSchema
  .overwrite(normalizeText)
  .refine(
    text => countCharacters(text) <= MAX_COMMENT_LENGTH,
    'A comment can have up to 10,000 characters.',
  );

export const createCommentRequestSchema = z.object({
  /** Made on the device, so a repeated request creates one comment. */
  id: idSchema,
  text: commentTextSchema,
  /** The version on screen; defaults to the newest. */
  versionId: idSchema.optional(),
  audience: z.enum(['project', 'team']).optional(),
  timecodeMs: z.int32().min(0).nullish(),
  frame: z.int32().min(0).nullish(),
});
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;
