import {
  profileSchema,
  type Profile,
  type SetPasswordRequest,
} from '../../../../domain/schemas/account';
import {
  sessionSchema,
  type EmailLinkRequest,
  type LoginRequest,
  type Session,
  type VerifyRequest,
} from '../../../../domain/schemas/auth';
import { emptySchema } from '../../../../domain/schemas/common';
import { i18n } from '../../../i18n';
import { ApiClient } from '../../../shared/api/apiClient';
import { RequestError, toRequestError } from '../../../shared/api/requestError';

export async function checkServer(serverUrl: string): Promise<void> {
  try {
    await new ApiClient(serverUrl).checkProtocol();
  } catch (error) {
    if (toRequestError(error).isProtocolMismatch) {
      throw error;
    }
    throw new RequestError(
      null,
      'unreachable',
      i18n.t('server.notFound', { ns: 'auth' }),
    );
  }
}

export function signInWithPassword(
  serverUrl: string,
  body: LoginRequest,
): Promise<Session> {
  return new ApiClient(serverUrl).request(
    'POST',
    '/auth/login',
    sessionSchema,
    { body },
  );
}

export async function requestSignInMail(
  serverUrl: string,
  body: EmailLinkRequest,
): Promise<void> {
  await new ApiClient(serverUrl).request(
    'POST',
    '/auth/email-link',
    emptySchema,
    { body },
  );
}

export function verifySignIn(
  serverUrl: string,
  body: VerifyRequest,
): Promise<Session> {
  return new ApiClient(serverUrl).request(
    'POST',
    '/auth/verify',
    sessionSchema,
    { body },
  );
}

/** A client for a session that the device does not store: not yet, or no longer. */
export function createDetachedClient(
  serverUrl: string,
  session: Session,
): ApiClient {
  let { accessToken } = session;
  return new ApiClient(serverUrl, {
    getToken: () => accessToken,
    renewToken: async () => {
      // The refresh token stays valid until its successor is used.
      const body = { refreshToken: session.refreshToken };
      const renewed = await new ApiClient(serverUrl).request(
        'POST',
        '/auth/refresh',
        sessionSchema,
        { body },
      );
      accessToken = renewed.accessToken;
    },
  });
}

/** Ends a session whose tokens the device has dropped. Offline, it just stays unused. */
export function revokeSession(serverUrl: string, session: Session): void {
  createDetachedClient(serverUrl, session)
    .request('POST', '/auth/logout', emptySchema)
    .catch(() => {});
}

export function saveDisplayName(
  api: ApiClient,
  displayName: string,
): Promise<Profile> {
  return api.request('PATCH', '/me', profileSchema, { body: { displayName } });
}

export function savePassword(
  api: ApiClient,
  body: SetPasswordRequest,
): Promise<Profile> {
  return api.request('PUT', '/me/password', profileSchema, { body });
}
