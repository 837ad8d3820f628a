import { z } from 'zod';
import { MAX_ATTACHMENTS, MAX_COMMENT_LENGTH } from '../limits';
import { sanitizeUploadName } from '../names';
import { countCharacters, normalizeText, storableTextSchema } from '../text';
import {
  annotationSchema,
  coordinateSchema,
  postedAnnotationSchema,
} from './annotations';
import { authorSchema } from './assets';
import { idSchema, timestampSchema } from './common';
import { cropSchema } from './crops';
import { createTolerantEnum } from './tolerance';

export const AUDIENCES = ['project', 'team', 'share'] as const;
export type Audience = (typeof AUDIENCES)[number];

// Absorbs the rounding error of x + w for a region that ends at the picture's edge.
const MAX_REGION_EDGE = 1.0001;

/** A point, or a region with `w` and `h`, in 0–1 coordinates of the upright picture. */
const anchorSchema = z
  .object({
    x: coordinateSchema,
    y: coordinateSchema,
    w: coordinateSchema.optional(),
    h: coordinateSchema.optional(),
  })
  .refine(
    ({ w, h }) => (w === undefined) === (h === undefined),
    'A region needs both a width and a height.',
  )
  .refine(
    ({ x, y, w = 0, h = 0 }) => Math.max(x + w, y + h) <= MAX_REGION_EDGE,
    'A region must be inside the picture.',
  );
export type Anchor = z.infer<typeof anchorSchema>;

export const uploadedAttachmentSchema = z.object({
  key: z.string(),
  size: z.int(),
  /** Detected from the bytes, not from the name. */
  mime: z.string(),
});
export type UploadedAttachment = z.infer<typeof uploadedAttachmentSchema>;

const attachmentSchema = uploadedAttachmentSchema.extend({
  name: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentPreviewSchema = z.object({
  /** True until the previews of an image have been made, or have failed. */
  processing: z.boolean(),
  /** Relative to the server's address, and stable for a session or share visit. */
  urls: z.object({ thumbnail: z.string(), screen: z.string() }).nullable(),
});
export type AttachmentPreview = z.infer<typeof attachmentPreviewSchema>;

const reactionSchema = authorSchema.extend({ emoji: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

const reactionChangeSchema = z.object({
  emoji: z.string(),
  /** False removes the caller's reaction. */
  active: z.boolean(),
});
export type ReactionChange = z.infer<typeof reactionChangeSchema>;

export const commentSchema = authorSchema
  .extend({
    id: idSchema,
    assetId: idSchema,
    versionId: idSchema,
    parentId: idSchema.nullable(),
    audience: createTolerantEnum(AUDIENCES, 'team'),
    shareId: idSchema.nullable(),
    text: z.string(),
    timecodeMs: z.int().nullable(),
    frame: z.int().nullable(),
    endTimecodeMs: z.int().nullable(),
    endFrame: z.int().nullable(),
    /** Of a PDF, from 1. */
    page: z.int().nullable(),
    anchor: anchorSchema.nullable(),
    /** Numbers `anchor` within its version, audience and share. It never changes, and is never reused. */
    pinNumber: z.int().nullable(),
    /** The frame guide that was on when the comment was made. */
    crop: cropSchema.nullable(),
    attachments: z.array(attachmentSchema),
    annotationKey: z.string().nullable(),
    /** The drawing that `annotationKey` names. The record carries it, so that it shows offline. */
    annotation: postedAnnotationSchema.nullable(),
    mentionedUserIds: z.array(idSchema),
    /** Oldest first. */
    reactions: z.array(reactionSchema),
    resolved: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentTextSchema = storableTextSchema
  .overwrite(text => normalizeText(text.replace(/\r\n?/g, '\n')))
  .refine(
    text => countCharacters(text) <= MAX_COMMENT_LENGTH,
    'A comment can have up to 10,000 characters.',
  );

const PAGE_MESSAGE = 'A page is a whole number from 1.';
const timeValueSchema = z.int32().min(0).nullish();

export const createCommentRequestSchema = z.object({
  /** Made on the device, so a repeated request creates one comment. */
  id: idSchema,
  text: commentTextSchema,
  /** The version on screen; defaults to the newest. */
  versionId: idSchema.optional(),
  /** A reply inherits the version, audience and share of its thread. */
  parentId: idSchema.nullish(),
  audience: z.enum(AUDIENCES).optional(),
  shareId: idSchema.nullish(),
  timecodeMs: timeValueSchema,
  /** Defaults to the frame that is on screen at `timecodeMs`. */
  frame: timeValueSchema,
  endTimecodeMs: timeValueSchema,
  endFrame: timeValueSchema,
  page: z.int32(PAGE_MESSAGE).min(1, PAGE_MESSAGE).nullish(),
  anchor: anchorSchema.nullish(),
  crop: cropSchema.nullish(),
  annotation: annotationSchema.nullish(),
  attachments: z
    .array(
      z.object({
        key: idSchema,
        name: z.string().overwrite(sanitizeUploadName),
      }),
    )
    .max(
      MAX_ATTACHMENTS,
      `A comment can have up to ${MAX_ATTACHMENTS} attachments.`,
    )
    .optional(),
  /** Users who cannot read the thread are dropped. */
  mentionedUserIds: z.array(idSchema).optional(),
});
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;

export const updateCommentRequestSchema = z.strictObject({
  text: commentTextSchema.optional(),
  /** Applies only together with `text`. */
  mentionedUserIds: z.array(idSchema).optional(),
  resolved: z.boolean().optional(),
  reaction: reactionChangeSchema.optional(),
  /** The time of the edit; defaults to now. The latest edit of `text`, of `resolved` and of each reaction wins. */
  updatedAt: timestampSchema.optional(),
  /** Idempotency key: a repeated request changes nothing. */
  editId: idSchema.optional(),
});
export type UpdateCommentRequest = z.infer<typeof updateCommentRequestSchema>;

/** A share of one asset, as an audience for the team's comments. */
export const shareAudienceSchema = z.object({
  shareId: idSchema,
  title: z.string(),
  /** The version that the share's visitors see. */
  versionId: idSchema,
  /** False once the share has expired or was revoked. */
  isLive: z.boolean(),
  createdAt: timestampSchema,
  /** Null once that account is deleted. */
  creatorName: z.string().nullable(),
});
export type ShareAudience = z.infer<typeof shareAudienceSchema>;
