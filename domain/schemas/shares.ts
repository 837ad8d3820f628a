import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  DEFAULT_UPLOAD_LIMIT_BYTES,
  MAX_SHARE_ASSETS,
  MAX_UPLOAD_LIMIT_BYTES,
} from '../limits';
import {
  countCharacters,
  createLabelSchema,
  normalizeText,
  storableTextSchema,
} from '../text';
import { approvalCountsSchema, authorSchema, decisionSchema } from './assets';
import {
  emailSchema,
  idSchema,
  newIdSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { mediaKindSchema } from './media';
import { receivedFileSchema } from './receivedFiles';
import { createTolerantEnum } from './tolerance';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;
const MIN_PASSCODE_LENGTH = 4;
const MAX_PASSCODE_LENGTH = 100;

export const MAX_INVITEES = 200;
export const SHARE_PAGE_SIZE = 200;

export const SHARE_THEMES = ['light', 'dark'] as const;
export const SHARE_LAYOUTS = ['grid', 'reel'] as const;
export const SHARE_VISIBILITIES = ['public', 'invite'] as const;
export const SHARE_STATES = ['live', 'expired', 'revoked'] as const;
export type ShareState = (typeof SHARE_STATES)[number];

/** Accepts `#F60` and `ff6600` too, and yields `#ff6600`. */
export const accentSchema = z
  .string()
  .overwrite(text =>
    text
      .trim()
      .toLowerCase()
      .replace(/^#?/, '#')
      .replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'),
  )
  .regex(/^#[\da-f]{6}$/, 'Enter a hex colour, such as #b4441c.');

export const passcodeAttemptSchema = createLabelSchema(
  MAX_PASSCODE_LENGTH,
  'Enter the passcode.',
);

export const passcodeSchema = passcodeAttemptSchema.min(
  MIN_PASSCODE_LENGTH,
  `Use at least ${MIN_PASSCODE_LENGTH} characters.`,
);

const NO_ASSETS_MESSAGE = 'Add at least one asset.';

const assetIdsSchema = z
  .array(idSchema)
  .max(MAX_SHARE_ASSETS, 'A share can hold up to 1,000 assets.')
  .overwrite(uniq);

export const shareSettingsSchema = z.object({
  /** In display order. */
  assetIds: assetIdsSchema.min(1, NO_ASSETS_MESSAGE),
  /** The folder to follow, in place of `assetIds`. Null keeps the assets that the share has. */
  folderId: idSchema.nullable(),
  /** A followed folder's new versions show at once, if whoever adds them may share. */
  autoUpdate: z.boolean(),
  /** Where visitors' uploads go. Null allows none. */
  uploadFolderId: idSchema.nullable(),
  /** Of all visitors' files together. */
  uploadLimitBytes: z.int().min(1).max(MAX_UPLOAD_LIMIT_BYTES),
  title: createLabelSchema(MAX_TITLE_LENGTH, 'Enter a title.'),
  description: storableTextSchema
    .overwrite(normalizeText)
    .refine(
      text => countCharacters(text) <= MAX_DESCRIPTION_LENGTH,
      'Use 2,000 characters or fewer.',
    ),
  theme: z.enum(SHARE_THEMES),
  layout: z.enum(SHARE_LAYOUTS),
  accent: accentSchema,
  visibility: z.enum(SHARE_VISIBILITIES),
  invitees: z
    .array(emailSchema)
    .max(MAX_INVITEES, `A share can have up to ${MAX_INVITEES} invitees.`)
    .overwrite(uniq),
  allowComments: z.boolean(),
  allowApprove: z.boolean(),
  allowDownload: z.boolean(),
  /** Burns each viewer's identity and the date into the pictures. It overrides `allowDownload`. */
  watermark: z.boolean(),
  expiresAt: timestampSchema
    .regex(/^(19|2\d)\d\d-/, 'Choose an expiry date from 1900 to 2999.')
    .nullable(),
});
export type ShareSettings = z.infer<typeof shareSettingsSchema>;

export const DEFAULT_SHARE_SETTINGS: Omit<ShareSettings, 'assetIds' | 'title'> =
  {
    folderId: null,
    autoUpdate: false,
    uploadFolderId: null,
    uploadLimitBytes: DEFAULT_UPLOAD_LIMIT_BYTES,
    description: '',
    theme: 'dark',
    layout: 'grid',
    accent: '#0b63ce',
    visibility: 'public',
    invitees: [],
    allowComments: true,
    allowApprove: true,
    allowDownload: false,
    watermark: false,
    expiresAt: null,
  };

export const NO_INVITEES_MESSAGE = 'Enter at least one email address.';

// Requests are strict, so that a misspelt `passcode` cannot yield an open share.
const optionalSettingsShape = {
  ...shareSettingsSchema.partial().shape,
  /** Null removes it. */
  passcode: passcodeSchema.nullish(),
};

export const createShareRequestSchema = z
  .strictObject({
    ...optionalSettingsShape,
    id: newIdSchema,
    projectId: idSchema,
    assetIds: assetIdsSchema.default([]),
    title: shareSettingsSchema.shape.title,
  })
  .refine(
    ({ assetIds, folderId, uploadFolderId }) =>
      assetIds.length > 0 || folderId || uploadFolderId,
    { path: ['assetIds'], error: NO_ASSETS_MESSAGE },
  );
export type CreateShareRequest = z.infer<typeof createShareRequestSchema>;

const idListSchema = z.array(idSchema).max(MAX_SHARE_ASSETS).optional();

/** `assetIds` and `invitees` replace their list. The other lists keep what someone else changed meanwhile. */
export const updateShareRequestSchema = z
  .strictObject({
    ...optionalSettingsShape,
    /** May be empty only with `uploadFolderId`. */
    assetIds: assetIdsSchema.optional(),
    /** Appended. This also shows a hidden asset again. */
    addedAssetIds: idListSchema,
    /** Also removes hidden assets, which `assetIds` leaves in the share. */
    removedAssetIds: idListSchema,
    /** Adds and removes nothing. Assets that are left out follow these. */
    assetOrder: idListSchema,
    /** The ids of the assets whose newest version to add. The share keeps those that it has shown. */
    updateToLatest: idListSchema,
    /** Takes versions off the share, with their threads. An asset leaves with its last version. */
    withdrawnVersionIds: idListSchema,
    /** Shows versions again that the share holds hidden. */
    unhiddenVersionIds: idListSchema,
    addedInvitees: optionalSettingsShape.invitees,
    removedInvitees: optionalSettingsShape.invitees,
    /** Resumes a share that a restore has paused. */
    paused: z.literal(false).optional(),
  })
  .refine(
    ({ assetIds, uploadFolderId }) => assetIds?.length !== 0 || uploadFolderId,
    { path: ['assetIds'], error: NO_ASSETS_MESSAGE },
  );
export type UpdateShareRequest = z.infer<typeof updateShareRequestSchema>;

export const shareSchema = shareSettingsSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    /** Omits hidden assets, so it may be empty. */
    assetIds: z.array(idSchema),
    expiresAt: timestampSchema.nullable(),
    watermark: z.boolean().default(false),
    folderId: idSchema.nullable().default(null),
    autoUpdate: z.boolean().default(false),
    /** The followed folder's assets that wait for someone who may share. */
    waitingCount: z.int().default(0),
    uploadFolderId: idSchema.nullable().default(null),
    uploadLimitBytes: z.int().default(DEFAULT_UPLOAD_LIMIT_BYTES),
    token: z.string(),
    url: z.string(),
    theme: createTolerantEnum(SHARE_THEMES, 'dark'),
    layout: createTolerantEnum(SHARE_LAYOUTS, 'grid'),
    visibility: createTolerantEnum(SHARE_VISIBILITIES, 'invite'),
    state: createTolerantEnum(SHARE_STATES, 'revoked'),
    /** After a restore. Its `state` is `expired` until it is resumed. */
    paused: z.boolean().default(false),
    hasPasscode: z.boolean(),
    thumbKey: z.string().nullable(),
    viewCount: z.int(),
    /** The assets that visitors can see or download. `approvedCount` counts only these. */
    reviewableCount: z.int(),
    approvedCount: z.int(),
    /** The `approval` of the share's only reviewable asset. */
    approval: approvalCountsSchema.optional(),
    createdBy: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Share' });
export type Share = z.infer<typeof shareSchema>;

export const sharesQuerySchema = pageQuerySchema.extend({
  /**
   * Orders by SHARE_STATES, starting at this state. With `cursor`, it is the state of the previous
   * page's last share, which may have expired or been revoked since.
   */
  fromState: z.enum(SHARE_STATES).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(SHARE_PAGE_SIZE)
    .default(SHARE_PAGE_SIZE),
});
export type SharesQuery = z.infer<typeof sharesQuerySchema>;

export const sharedVersionSchema = z.object({
  kind: mediaKindSchema,
  thumbKey: z.string().nullable(),
  versionId: idSchema,
  versionNumber: z.int(),
});

/** An asset, at the newest version that visitors see. */
const sharedAssetSchema = sharedVersionSchema.extend({
  id: idSchema,
  name: z.string(),
  isLatest: z.boolean(),
  verdict: decisionSchema.shape.status.nullable(),
  /** Counts the share's approvers or, if it has none and several invitees, those. */
  approval: approvalCountsSchema.optional(),
  /** Newest first. A hidden one has left the Trash, and visitors do not see it. */
  versions: z.array(sharedVersionSchema.extend({ isHidden: z.boolean() })),
});
export type SharedAsset = z.infer<typeof sharedAssetSchema>;

/** An asset that the share or its followed folder holds, and its visitors do not see. */
const hiddenAssetSchema = sharedAssetSchema
  .omit({ verdict: true, approval: true, versions: true })
  .extend({
    /**
     * Any but a `trashed` asset shows once it is added. In a followed folder it is `waiting` for
     * consent, was `excluded` by the team, or was `received` from a visitor.
     */
    reason: createTolerantEnum(
      ['trashed', 'restored', 'waiting', 'excluded', 'received'],
      'trashed',
    ),
  });
export type HiddenAsset = z.infer<typeof hiddenAssetSchema>;

/** Someone who opened a share, or an invitee who has yet to. */
const recipientSchema = authorSchema.extend({
  /** Invitees only. */
  email: z.string().nullable(),
  viewedAt: timestampSchema.nullable(),
  viewCount: z.int(),
  commentCount: z.int(),
  approvedCount: z.int(),
  rejectedCount: z.int(),
  /** Of the running time of the share's present versions. Null if none can be played. */
  playedFraction: z.number().nullable().default(null),
  /** The number of different files. */
  downloadCount: z.int().default(0),
});
export type ShareRecipient = z.infer<typeof recipientSchema>;

export const shareDetailsSchema = z.object({
  ...shareSchema.shape,
  assets: z.array(sharedAssetSchema),
  hiddenAssets: z.array(hiddenAssetSchema),
  recipients: z.array(recipientSchema),
  /** Newest first. */
  receivedFiles: z.array(receivedFileSchema).default([]),
});
export type ShareDetails = z.infer<typeof shareDetailsSchema>;

export const receivedShareSchema = z.object({
  token: z.string(),
  /** Null until the invitee has entered the passcode. */
  title: z.string().nullable(),
  studioName: z.string(),
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type ReceivedShare = z.infer<typeof receivedShareSchema>;

/** A live share that follows a folder, as the project's team knows it. */
export const followedFolderSchema = shareSchema
  .pick({
    projectId: true,
    title: true,
    visibility: true,
    autoUpdate: true,
    waitingCount: true,
  })
  .extend({ shareId: idSchema, folderId: idSchema, inviteeCount: z.int() });
export type FollowedFolder = z.infer<typeof followedFolderSchema>;
