import { z } from 'zod';
import { simplifyTypography, storableTextSchema } from '../text';
import { emailSchema, idSchema, timestampSchema } from './common';

const MAX_PASSWORD_LENGTH = 256;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    /** Empty until the last step of sign-up. */
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    /** Signs media URLs for as long as the session lasts. It is a secret. */
    mediaGrant: z.string(),
    user: userSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: storableTextSchema
    .normalize('NFC')
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, 'That password is too long.'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** What follows sign-in. It travels in the mailed link, which may open on another device. */
export const signInFollowUpSchema = z.object({
  /** The token of the share to return to. */
  share: z
    .string()
    .regex(/^[\w-]{1,200}$/)
    .optional(),
  next: z.literal('password').optional(),
});
export type SignInFollowUp = z.infer<typeof signInFollowUpSchema>;

export const emailLinkRequestSchema = signInFollowUpSchema.extend({
  email: emailSchema,
});
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

// The number pad of a phone set to Arabic or Persian. A digit's value is its last hex digit.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export const signInCodeSchema = z
  .string()
  .overwrite(code =>
    simplifyTypography(code)
      .replace(/[\s-]/g, '')
      .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16)),
  )
  .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.');

export const verifyRequestSchema = z.union(
  [
    z.object({ token: z.string().max(200) }),
    z.object({ email: emailSchema, code: signInCodeSchema }),
  ],
  'Send the token from the link, or an email address and its 6-digit code.',
);
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(200),
});
