import { emptySchema } from '../../../../domain/schemas/common';
import type { PlayedRange } from '../../../../domain/schemas/engagement';
import {
  sentFilesSchema,
  type SentFiles,
} from '../../../../domain/schemas/receivedFiles';
import {
  visitSchema,
  type OpenVisitRequest,
  type Visit,
} from '../../../../domain/schemas/visits';
import { studioSchema, type Studio } from '../../../../domain/schemas/studios';
import { ApiClient } from '../../../shared/api/apiClient';

export function openVisit(
  api: ApiClient,
  token: string,
  body: OpenVisitRequest,
): Promise<Visit> {
  return api.request(
    'POST',
    `/share-links/${encodeURIComponent(token)}/visits`,
    visitSchema,
    { body },
  );
}

export function fetchStudio(serverUrl: string, token: string): Promise<Studio> {
  return new ApiClient(serverUrl).request(
    'GET',
    `/share-links/${encodeURIComponent(token)}/studio`,
    studioSchema,
  );
}

export async function reportPlayback(
  api: ApiClient,
  ranges: PlayedRange[],
): Promise<void> {
  await api.request('POST', '/visit/playback', emptySchema, {
    body: { ranges },
  });
}

export function fetchVisit(api: ApiClient): Promise<Visit> {
  return api.request('GET', '/visit', visitSchema);
}

export function fetchSentFiles(api: ApiClient): Promise<SentFiles> {
  return api.request('GET', '/visit/files', sentFilesSchema);
}

export async function saveGuestName(
  api: ApiClient,
  guestName: string,
): Promise<Visit> {
  return api.request('PATCH', '/visit', visitSchema, { body: { guestName } });
}

export async function requestEmailCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.request('POST', '/visit/email-code', emptySchema, {
    body: { email },
  });
}

export function verifyEmailCode(api: ApiClient, code: string): Promise<Visit> {
  return api.request('POST', '/visit/verify', visitSchema, { body: { code } });
}

export function saveMailEnabled(
  api: ApiClient,
  isEnabled: boolean,
): Promise<Visit> {
  return api.request('PUT', '/visit/mail', visitSchema, {
    body: { isEnabled },
  });
}

export async function endVisit(
  serverUrl: string,
  visitToken: string,
): Promise<void> {
  const api = new ApiClient(serverUrl, {
    getToken: () => visitToken,
    renewToken: async () => {},
  });
  await api.request('DELETE', '/visit', emptySchema);
}
