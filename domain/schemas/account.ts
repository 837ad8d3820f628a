import { z } from 'zod';
import { MEGABYTE } from '../limits';
import { countCharacters, createLabelSchema } from '../text';
import { loginRequestSchema, userSchema } from './auth';

const MAX_DISPLAY_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;

export const MAX_AVATAR_BYTES = 25 * MEGABYTE;
export const AVATAR_TOO_LARGE_MESSAGE = 'A photo can be up to 25 MB.';

export const profileSchema = userSchema.extend({
  avatarProcessing: z.boolean(),
  /** Why the last uploaded photo was not used. */
  avatarError: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const displayNameSchema = createLabelSchema(
  MAX_DISPLAY_NAME_LENGTH,
  'Enter your name.',
);

export const newPasswordSchema = loginRequestSchema.shape.password.refine(
  password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const updateProfileRequestSchema = z.object({
  displayName: displayNameSchema,
});

export const setPasswordRequestSchema = z.object({
  password: newPasswordSchema,
  /** Not needed for a first password, or just after signing in by mail. */
  currentPassword: loginRequestSchema.shape.password.optional(),
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;
