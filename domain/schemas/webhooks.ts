import { z } from 'zod';
import { MAX_WEBHOOK_URL_LENGTH } from '../limits';
import { storableTextSchema } from '../text';
import { idSchema, timestampSchema } from './common';
import { createTolerantEnum, createTolerantEnumList } from './tolerance';

export const WEBHOOK_EVENTS = [
  'asset.created',
  'version.created',
  'upload.processed',
  'comment.created',
  'decision.created',
  'decision.withdrawn',
  'approval.settled',
] as const;
export type WebhookEventType = (typeof WEBHOOK_EVENTS)[number];

export const TEST_EVENT = 'webhook.test';

export const WEBHOOK_FORMATS = ['json', 'text'] as const;

export const webhookSettingsSchema = z.object({
  url: storableTextSchema
    .max(MAX_WEBHOOK_URL_LENGTH, 'That address is too long.')
    .pipe(
      z.url({
        protocol: /^https?$/,
        normalize: true,
        error: 'Enter an address that starts with https:// or http://.',
      }),
    ),
  events: z.array(z.enum(WEBHOOK_EVENTS)).min(1, 'Choose at least one event.'),
  /** `text` sends only `{ text }`, for chat tools. */
  format: z.enum(WEBHOOK_FORMATS).optional(),
  includeTeamComments: z.boolean().optional(),
  includePrivateProjects: z.boolean().optional(),
});
export type WebhookSettings = z.infer<typeof webhookSettingsSchema>;

export const createWebhookRequestSchema = webhookSettingsSchema.extend({
  workspaceId: idSchema,
});
export type CreateWebhookRequest = z.infer<typeof createWebhookRequestSchema>;

export const updateWebhookRequestSchema = webhookSettingsSchema
  .extend({ enabled: z.boolean() })
  .partial();
export type UpdateWebhookRequest = z.infer<typeof updateWebhookRequestSchema>;

export const createdWebhookSchema = z.object({
  id: idSchema,
  /** No other reply holds it. */
  secret: z.string(),
});
export type CreatedWebhook = z.infer<typeof createdWebhookSchema>;

export const webhookSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    host: z.string(),
    events: createTolerantEnumList(WEBHOOK_EVENTS),
    format: createTolerantEnum(WEBHOOK_FORMATS, 'json'),
    includeTeamComments: z.boolean(),
    includePrivateProjects: z.boolean(),
    enabled: z.boolean(),
    /** The latest attempt to deliver failed. */
    isFailing: z.boolean(),
  })
  .meta({ id: 'Webhook' });
export type Webhook = z.infer<typeof webhookSchema>;

export const DELIVERY_STATES = ['pending', 'delivered', 'failed'] as const;

export const deliverySchema = z
  .object({
    /** Sent as `webhook-id`. */
    id: idSchema,
    eventType: z.string(),
    state: createTolerantEnum(DELIVERY_STATES, 'pending'),
    attemptCount: z.int(),
    /** Why the latest attempt failed. */
    error: z.string().nullable(),
    attemptedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'WebhookDelivery' });
export type Delivery = z.infer<typeof deliverySchema>;
