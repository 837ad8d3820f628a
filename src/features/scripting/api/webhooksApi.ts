import {
  createListSchema,
  emptySchema,
} from '../../../../domain/schemas/common';
import {
  createdWebhookSchema,
  deliverySchema,
  webhookSchema,
  type CreatedWebhook,
  type CreateWebhookRequest,
  type Delivery,
  type UpdateWebhookRequest,
  type Webhook,
} from '../../../../domain/schemas/webhooks';
import type { ApiClient } from '../../../shared/api/apiClient';

const webhookListSchema = createListSchema(webhookSchema);
const deliveryListSchema = createListSchema(deliverySchema);

export async function fetchWebhooks(
  api: ApiClient,
  workspaceId: string,
): Promise<Webhook[]> {
  const path = `/workspaces/${workspaceId}/webhooks`;
  return (await api.request('GET', path, webhookListSchema)).items;
}

export function createWebhook(
  api: ApiClient,
  body: CreateWebhookRequest,
): Promise<CreatedWebhook> {
  return api.request('POST', '/webhooks', createdWebhookSchema, { body });
}

export async function updateWebhook(
  api: ApiClient,
  webhookId: string,
  body: UpdateWebhookRequest,
): Promise<void> {
  await api.request('PATCH', `/webhooks/${webhookId}`, webhookSchema, { body });
}

export async function deleteWebhook(
  api: ApiClient,
  webhookId: string,
): Promise<void> {
  await api.request('DELETE', `/webhooks/${webhookId}`, emptySchema);
}

export async function fetchDeliveries(
  api: ApiClient,
  webhookId: string,
): Promise<Delivery[]> {
  const path = `/webhooks/${webhookId}/deliveries`;
  return (await api.request('GET', path, deliveryListSchema)).items;
}

export function sendTestDelivery(
  api: ApiClient,
  webhookId: string,
): Promise<Delivery> {
  return api.request('POST', `/webhooks/${webhookId}/test`, deliverySchema);
}
