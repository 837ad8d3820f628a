import {
  apiKeySchema,
  createdApiKeySchema,
  type ApiKey,
  type CreateApiKeyRequest,
  type CreatedApiKey,
} from '../../../../domain/schemas/apiKeys';
import {
  createListSchema,
  emptySchema,
} from '../../../../domain/schemas/common';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function fetchApiKeys(
  api: ApiClient,
  workspaceId: string,
): Promise<ApiKey[]> {
  const path = `/workspaces/${workspaceId}/api-keys`;
  return (await api.request('GET', path, createListSchema(apiKeySchema))).items;
}

export function createApiKey(
  api: ApiClient,
  body: CreateApiKeyRequest,
): Promise<CreatedApiKey> {
  return api.request('POST', '/api-keys', createdApiKeySchema, { body });
}

export async function revokeApiKey(
  api: ApiClient,
  keyId: string,
): Promise<void> {
  await api.request('DELETE', `/api-keys/${keyId}`, emptySchema);
}
