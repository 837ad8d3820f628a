import {
  visitSchema,
  type OpenVisitRequest,
  type Visit,
} from '../../../../domain/schemas/shares';
import { ApiClient, type Credentials } from '../../../shared/api/apiClient';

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

export function fetchVisit(api: ApiClient): Promise<Visit> {
  return api.request('GET', '/visit', visitSchema);
}

export async function saveGuestName(
  api: ApiClient,
  guestName: string,
): Promise<void> {
  await api.request('PATCH', '/visit', visitSchema, { body: { guestName } });
}

/** A client that awaits `beforeRequest` ahead of every request, and fails when that does. */
export class VisitorClient extends ApiClient {
  constructor(
    serverUrl: string,
    credentials: Credentials,
    private readonly beforeRequest: () => Promise<void>,
  ) {
    super(serverUrl, credentials);
  }

  override async runWithToken<Result>(
    send: (token: string | undefined) => Promise<Result>,
  ): Promise<Result> {
    await this.beforeRequest();
    return super.runWithToken(send);
  }
}
