import { compact } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';
import {
  buildMediaUrl,
  formatMediaGrant,
  isExpiryValid,
  signMediaKey,
} from '../../../../domain/mediaUrl';
import type { Services } from '../../platform/services';
import {
  areSecretsEqual,
  computeSignature,
  readSignedValue,
  signValue,
} from '../../platform/signing';
import { isApiKeyToken, redeemApiKeyToken } from './apiKeyTokens';
import {
  findViewers,
  getCredential,
  type Credential,
  type Viewer,
} from './viewer';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

function deriveJwtKey({ settings }: Services): Uint8Array {
  return computeSignature(settings.SECRET, 'access-token', '');
}

export function createAccessToken(
  services: Services,
  sessionId: string,
): Promise<string> {
  const now = services.clock.now();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveJwtKey(services));
}

/** A share visitor's bearer token. It has no expiry, because each request checks the visit. */
export function createVisitToken(services: Services, visitId: string): string {
  return signValue(services.settings.SECRET, 'visit-token', visitId);
}

/** The id of the visit that `token` names, whether or not that visit has ended. */
export function readVisitToken(
  services: Services,
  token: string,
): string | null {
  return readSignedValue(services.settings.SECRET, 'visit-token', token);
}

/** Constant for a session or visit, so that media URLs are cacheable. Another `cacheTag`, in hex, gives other URLs. */
export function createMediaGrant(
  { settings }: Services,
  { kind, id }: Credential,
  cacheTag?: string,
): string {
  const credentialId = compact([kind, id, cacheTag]).join('_');
  const secret = computeSignature(
    settings.SECRET,
    'media-secret',
    credentialId,
  );
  return formatMediaGrant(credentialId, secret.toString('base64url'));
}

/** The URL of `mediaKey` that `viewer` would build, without the origin. */
export function buildMediaPath(
  services: Services,
  viewer: Viewer,
  mediaKey: string,
): string {
  const grant = createMediaGrant(services, getCredential(viewer));
  return buildMediaUrl('', grant, mediaKey, services.clock.now().getTime());
}

/** The credential that signed `token` for `mediaKey`. Null if the token is forged or has expired. */
export function readMediaToken(
  services: Services,
  token: string,
  mediaKey: string,
): Credential | null {
  const [credentialId = '', expiryText] = token.split('.');
  const [kind, id, cacheTag] = credentialId.split('_');
  if (!id || (kind !== 'user' && kind !== 'visitor' && kind !== 'key')) {
    return null;
  }
  const expirySeconds = Number(expiryText);
  const grant = createMediaGrant(services, { kind, id }, cacheTag);
  return isExpiryValid(
    mediaKey,
    expirySeconds,
    services.clock.now().getTime(),
  ) && areSecretsEqual(signMediaKey(grant, mediaKey, expirySeconds), token)
    ? { kind, id }
    : null;
}

async function readBearerToken(
  services: Services,
  token: string,
): Promise<Credential | null> {
  if (isApiKeyToken(token)) {
    const keyId = await redeemApiKeyToken(services, token);
    return keyId ? { kind: 'key', id: keyId } : null;
  }
  const visitId = readVisitToken(services, token);
  if (visitId) {
    return { kind: 'visitor', id: visitId };
  }
  try {
    const { payload } = await jwtVerify(token, deriveJwtKey(services), {
      algorithms: ['HS256'],
      currentDate: services.clock.now(),
    });
    return payload.sub ? { kind: 'user', id: payload.sub } : null;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}

export async function findViewer(
  { db, clock }: Services,
  credential: Credential,
): Promise<Viewer | null> {
  const [viewer] = await findViewers(db, [credential], clock.now());
  return viewer ?? null;
}

export async function findViewerByToken(
  services: Services,
  token: string,
): Promise<Viewer | null> {
  const credential = await readBearerToken(services, token);
  return credential && findViewer(services, credential);
}
