import { emptySchema } from '../../../../domain/schemas/common';
import {
  fieldDefinitionSchema,
  fieldUsageSchema,
  type CreateFieldRequest,
  type FieldDefinition,
  type FieldUsage,
  type UpdateFieldRequest,
} from '../../../../domain/schemas/fields';
import type { ApiClient } from '../../../shared/api/apiClient';

export function createField(
  api: ApiClient,
  body: CreateFieldRequest,
): Promise<FieldDefinition> {
  return api.request('POST', '/fields', fieldDefinitionSchema, { body });
}

export function updateField(
  api: ApiClient,
  fieldId: string,
  body: UpdateFieldRequest,
): Promise<FieldDefinition> {
  return api.request('PATCH', `/fields/${fieldId}`, fieldDefinitionSchema, {
    body,
  });
}

export async function deleteField(
  api: ApiClient,
  fieldId: string,
): Promise<void> {
  await api.request('DELETE', `/fields/${fieldId}`, emptySchema);
}

export async function reorderFields(
  api: ApiClient,
  workspaceId: string,
  fieldIds: string[],
): Promise<void> {
  await api.request(
    'PUT',
    `/workspaces/${workspaceId}/field-order`,
    emptySchema,
    { body: { fieldIds } },
  );
}

export function fetchFieldUsage(
  api: ApiClient,
  fieldId: string,
): Promise<FieldUsage> {
  return api.request('GET', `/fields/${fieldId}/usage`, fieldUsageSchema);
}
