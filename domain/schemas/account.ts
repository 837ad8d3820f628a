import { z } from 'zod';
import { countCharacters, createLabelSchema } from '../text';
import { loginRequestSchema } from './auth';

const MAX_DISPLAY_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;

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
