import { z } from 'zod';
import { displayNameSchema } from './account';
import { authorSchema } from './assets';
import { signInCodeSchema } from './auth';
import { emailSchema, idSchema } from './common';
import { passcodeAttemptSchema, shareSchema } from './shares';
import { logoSchema } from './studios';

/** A folder below the followed one that has a shown asset at some depth. */
const shareFolderSchema = z.object({
  id: idSchema,
  /** Null directly below the followed folder. */
  parentId: idSchema.nullable(),
  name: z.string(),
  assetIds: z.array(idSchema),
});
export type ShareFolder = z.infer<typeof shareFolderSchema>;

/** The allow-list of what a visitor learns of the share itself. */
const sharePageSchema = shareSchema
  .pick({
    projectId: true,
    assetIds: true,
    title: true,
    description: true,
    theme: true,
    layout: true,
    accent: true,
    expiresAt: true,
  })
  .extend({
    studioName: z.string(),
    studioLogo: logoSchema.nullable().default(null),
    followsFolder: z.boolean().default(false),
    /** By name. An asset that none of them lists is at the top. */
    folders: z.array(shareFolderSchema).default([]),
  });
export type SharePage = z.infer<typeof sharePageSchema>;

export const watermarkIdentitySchema = z.object({
  label: z.string(),
  /** Whether `label` is a proven address, rather than a typed name. */
  isVerified: z.boolean(),
});
export type WatermarkIdentity = z.infer<typeof watermarkIdentitySchema>;

export const visitSchema = z.object({
  /** The visitor's bearer token. */
  visitToken: z.string(),
  mediaGrant: z.string(),
  author: authorSchema,
  /** For an account with no name: the one that its address has as a guest of this project. */
  suggestedName: z.string().optional(),
  /** Set once a guest has proven an address. */
  guestMail: z.object({ email: z.string(), isEnabled: z.boolean() }).optional(),
  /** Only for a watermarked share, which serves no picture while `identity` is null. */
  watermark: z
    .object({ identity: watermarkIdentitySchema.nullable() })
    .optional(),
  page: sharePageSchema,
});
export type Visit = z.infer<typeof visitSchema>;

export const openVisitRequestSchema = z.object({
  passcode: passcodeAttemptSchema.optional(),
  /** Resumes an earlier visit, so that a guest keeps their name and comments. */
  visitToken: z.string().max(200).optional(),
});
export type OpenVisitRequest = z.infer<typeof openVisitRequestSchema>;

export const guestNameRequestSchema = z.object({
  guestName: displayNameSchema,
});

export const guestCodeRequestSchema = z.object({ email: emailSchema });
export const guestProofRequestSchema = z.object({ code: signInCodeSchema });
export const guestMailRequestSchema = z.object({ isEnabled: z.boolean() });
