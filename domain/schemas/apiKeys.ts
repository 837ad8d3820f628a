import { z } from 'zod';
import { MAX_API_KEY_NAME_LENGTH } from '../limits';
import { createLabelSchema } from '../text';
import { idSchema, timestampSchema } from './common';

export const createApiKeyRequestSchema = z.object({
  workspaceId: idSchema,
  name: createLabelSchema(MAX_API_KEY_NAME_LENGTH),
  /** Limits the key to this project. */
  projectId: idSchema.nullable().default(null),
  readOnly: z.boolean().default(false),
});
export type CreateApiKeyRequest = z.infer<typeof createApiKeyRequestSchema>;

export const createdApiKeySchema = z.object({
  id: idSchema,
  /** No other reply holds it. */
  token: z.string(),
});
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    projectId: idSchema.nullable(),
    projectName: z.string().nullable(),
    readOnly: z.boolean(),
    ownerName: z.string(),
    tokenSuffix: z.string(),
    /** Accurate to a minute. */
    lastUsedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.infer<typeof apiKeySchema>;
