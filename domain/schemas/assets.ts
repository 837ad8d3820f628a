import { z } from 'zod';
import {
  MAX_BULK_ITEMS,
  MAX_RATING,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_ASSET,
  MAX_TEXT_VALUE_LENGTH,
} from '../limits';
import {
  countCharacters,
  createLabelSchema,
  normalizeText,
  storableTextSchema,
} from '../text';
import { captionTrackSchema } from './captions';
import { idSchema, timestampSchema } from './common';
import { mediaSchema, programmeSchema, renditionSchema } from './media';
import { createTolerantEnum } from './tolerance';

export const STATUSES = [
  'none',
  'in_progress',
  'needs_review',
  'approved',
  'rejected',
] as const;
export const statusSchema = z.enum(STATUSES);
export type Status = z.infer<typeof statusSchema>;

/** `rejected` reads "Changes requested". */
export const VERDICTS = ['approved', 'rejected', 'waiting'] as const;
export const verdictSchema = createTolerantEnum(VERDICTS, 'waiting');
export type Verdict = z.infer<typeof verdictSchema>;

export const APPROVAL_RULES = ['everyone', 'anyone'] as const;
export type ApprovalRule = (typeof APPROVAL_RULES)[number];
export const receivedRuleSchema = createTolerantEnum(
  APPROVAL_RULES,
  'everyone',
);

/** The numbers of "2 of 3 approved". */
export const approvalCountsSchema = z.object({
  approvedCount: z.int(),
  approverCount: z.int(),
});
export type ApprovalCounts = z.infer<typeof approvalCountsSchema>;

/** The approval requests on one version, with only the approvers that the viewer may know of. */
const versionApprovalSchema = approvalCountsSchema.extend({
  /** Oldest first. Empty where the counts are those of an invite-only share's invitees. */
  requests: z.array(
    z.object({
      id: idSchema,
      rule: receivedRuleSchema,
      dueAt: timestampSchema.nullable(),
      /** The same people have since been asked about a newer version. */
      isSuperseded: z.boolean(),
      approvers: z.array(z.object({ authorIds: z.array(idSchema) })),
      /** For a reviewer: the verdict also depends on approvers outside the project. */
      hasHiddenApprovers: z.boolean(),
    }),
  ),
});
export type VersionApproval = z.infer<typeof versionApprovalSchema>;

/** Text, a number, a select option's id, a `YYYY-MM-DD` date or a user's id. */
export type FieldValue = string | number;

const versionSchema = mediaSchema.extend({
  versionId: idSchema,
  versionNumber: z.int(),
  /** The name that it downloads under, where that is not the asset's. */
  versionName: z.string().nullable(),
  /** Only once stacking has moved it: the assets that it has left, which old links still name. */
  formerAssetIds: z.array(idSchema).optional(),
  versionCreatedAt: timestampSchema,
  versionUploaderId: idSchema.nullable(),
  /** For a share's visitor, it counts only that share's people. */
  verdict: verdictSchema,
  approval: versionApprovalSchema.optional(),
  /** Only for a video that caption files have joined. */
  captionTracks: z.array(captionTrackSchema).optional(),
});
export type Version = z.infer<typeof versionSchema>;

/** An asset is also its newest version. */
export const assetSchema = versionSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    folderId: idSchema,
    name: z.string(),
    status: createTolerantEnum(STATUSES, 'none'),
    rating: z.int(),
    tags: z.array(z.string()),
    custom: z.record(z.string(), z.union([z.string(), z.number()])),
    uploaderId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    /** Newest first. */
    olderVersions: z.array(versionSchema),
  })
  .meta({ id: 'Asset' });
export type Asset = z.infer<typeof assetSchema>;

const renditionsWithUrlsSchema = z.array(
  renditionSchema.extend({ url: z.string() }),
);

export const assetWithUrlsSchema = z.object({
  ...assetSchema.shape,
  thumbUrl: z.string().nullable(),
  renditions: renditionsWithUrlsSchema,
  programmes: z
    .array(programmeSchema.extend({ renditions: renditionsWithUrlsSchema }))
    .optional(),
});
export type AssetWithUrls = z.infer<typeof assetWithUrlsSchema>;

export const authorSchema = z.object({
  /** A user's id, a guest's visit id, or null once the account is deleted. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  authorIsGuest: z.boolean(),
});
export type Author = z.infer<typeof authorSchema>;

export const DECISION_STATUSES = ['approved', 'rejected'] as const;

export const DECISION_STATES = [
  'standing',
  'replaced',
  'withdrawn',
  'set_aside',
] as const;

export const decisionSchema = authorSchema
  .extend({
    id: idSchema,
    assetId: idSchema,
    versionId: idSchema,
    shareId: idSchema.nullable(),
    status: z.enum(DECISION_STATUSES),
    /** Only a standing decision counts. The others are history. */
    state: createTolerantEnum(DECISION_STATES, 'replaced'),
    setAsideByName: z.string().nullable(),
    createdAt: timestampSchema,
    /** When the decision ended or, while it stands, when its author last gave it. */
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Decision' });
export type Decision = z.infer<typeof decisionSchema>;

export const tagSchema = createLabelSchema(MAX_TAG_LENGTH, 'Enter a tag.');

export const TOO_MANY_TAGS_MESSAGE = `An asset can have up to ${MAX_TAGS_PER_ASSET} tags.`;
export const TOO_MANY_ITEMS_MESSAGE = 'A request can change up to 5,000 items.';
const RATING_MESSAGE = `Rating is a whole number from 0 to ${MAX_RATING}.`;

export const textValueSchema = storableTextSchema
  .overwrite(normalizeText)
  .refine(
    text => countCharacters(text) <= MAX_TEXT_VALUE_LENGTH,
    `Use ${MAX_TEXT_VALUE_LENGTH} characters or fewer.`,
  );

const tagListSchema = z
  .array(tagSchema)
  .max(MAX_TAGS_PER_ASSET, TOO_MANY_TAGS_MESSAGE);

const fieldPatchSchema = z
  .object({
    status: statusSchema,
    rating: z
      .int(RATING_MESSAGE)
      .min(0, RATING_MESSAGE)
      .max(MAX_RATING, RATING_MESSAGE),
    addTags: tagListSchema,
    removeTags: tagListSchema,
    /** Values by field id; null clears one. */
    custom: z.record(
      idSchema,
      z.union([textValueSchema, z.number()]).nullable(),
    ),
  })
  .partial();
export type FieldPatch = z.infer<typeof fieldPatchSchema>;

const editStampShape = {
  /** The time of the edit. The latest edit of each field wins. */
  updatedAt: timestampSchema,
  /** Idempotency key: a repeated request changes nothing. */
  editId: idSchema.optional(),
};

const editTargetSchema = z.object({
  assetId: idSchema,
  /** The version on screen; defaults to the newest. */
  versionId: idSchema.optional(),
});
export type EditTarget = z.infer<typeof editTargetSchema>;

export const patchAssetRequestSchema = z.strictObject({
  ...fieldPatchSchema.shape,
  ...editStampShape,
  versionId: idSchema.optional(),
});
export type PatchAssetRequest = z.infer<typeof patchAssetRequestSchema>;

const bulkEditShape = {
  ...editStampShape,
  targets: z
    .array(editTargetSchema)
    .min(1, 'Choose at least one asset.')
    .max(MAX_BULK_ITEMS, TOO_MANY_ITEMS_MESSAGE),
};

export const rebuildPreviewsRequestSchema = z.strictObject({
  targets: bulkEditShape.targets,
});

export const choosePosterRequestSchema = z.strictObject({
  versionId: idSchema.optional(),
  frame: z.int().min(0),
});
export type ChoosePosterRequest = z.infer<typeof choosePosterRequestSchema>;

export const editFieldsRequestSchema = z.strictObject({
  ...bulkEditShape,
  patch: fieldPatchSchema,
  /** Lets the edit be undone under this id, and delays its mail and push. */
  undoId: idSchema.optional(),
});
export type EditFieldsRequest = z.infer<typeof editFieldsRequestSchema>;

export const undoFieldEditRequestSchema = z.object({ undoId: idSchema });

export const withdrawDecisionsRequestSchema = z.object({
  ...bulkEditShape,
  /** Defaults to the caller. The team may name someone else, to set their decision aside. */
  authorId: idSchema.optional(),
});
export type WithdrawDecisionsRequest = z.infer<
  typeof withdrawDecisionsRequestSchema
>;
