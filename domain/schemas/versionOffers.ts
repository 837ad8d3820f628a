import { z } from 'zod';
import { idSchema } from './common';
import { sharedVersionSchema } from './shares';

export const MAX_OFFERED_VERSIONS = 1000;
export const MAX_OFFERED_SHARES = 200;

/** The user's new versions, and the live shares that still show earlier ones. */
export const versionOfferSchema = z.object({
  versions: z.array(
    sharedVersionSchema.extend({ assetId: idSchema, name: z.string() }),
  ),
  shares: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      /** How many of `versions` the share would get. */
      versionCount: z.int(),
      /** How many of its people can be told by mail. */
      addressCount: z.int(),
    }),
  ),
});
export type VersionOffer = z.infer<typeof versionOfferSchema>;

export const offerAnswerSchema = z.strictObject({
  /** They are not offered again. */
  versionIds: z.array(idSchema).max(MAX_OFFERED_VERSIONS),
  /** The shares to put them on. None declines the offer. */
  shareIds: z.array(idSchema).max(MAX_OFFERED_SHARES),
  sendMail: z.boolean(),
});
export type OfferAnswer = z.infer<typeof offerAnswerSchema>;

export const offerResultSchema = z.object({
  shareCount: z.int(),
  mailCount: z.int(),
});
export type OfferResult = z.infer<typeof offerResultSchema>;
