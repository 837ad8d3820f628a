import {
  profileSchema,
  type Profile,
} from '../../../../domain/schemas/account';
import { emptySchema } from '../../../../domain/schemas/common';
import type { RemovalOptions } from '../../../../domain/schemas/members';
import type { ApiClient } from '../../../shared/api/apiClient';

export const AVATAR_PATH = '/me/avatar';

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.request('GET', '/me', profileSchema);
}

export function removeAvatar(api: ApiClient): Promise<Profile> {
  return api.request('DELETE', AVATAR_PATH, profileSchema);
}

export async function endAllSessions(api: ApiClient): Promise<void> {
  await api.request('POST', '/auth/logout-all', emptySchema);
}

export async function deleteAccount(
  api: ApiClient,
  params: RemovalOptions,
): Promise<void> {
  await api.request('DELETE', '/me', emptySchema, { params });
}
