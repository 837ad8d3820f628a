import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HOUR_MS = 3_600_000;
/** A key has one URL throughout a signing period, so that caches work. */
export const SIGNING_PERIOD_MS = 6 * HOUR_MS;
/** From the start of the period. It is below the maximum, so the signer's clock may be 4 h ahead. */
const URL_LIFETIME_MS = 20 * HOUR_MS;
const MAX_URL_LIFETIME_MS = 24 * HOUR_MS;
const NO_EXPIRY = 0;
const SIGNATURE_BYTES = 16;

/** A grant lets a session or a share visit sign media URLs. `secret` must never enter a URL. */
export function formatMediaGrant(credentialId: string, secret: string): string {
  return `${credentialId}:${secret}`;
}

/** `secret` is empty for a grant that version 1.0 issued. */
export function parseMediaGrant(grant: string): {
  credentialId: string;
  secret: string;
} {
  const [credentialId = '', secret = ''] = grant.split(':');
  return { credentialId, secret };
}

/** What one signature opens: a directory `MEDIA_ID/stream…/` or `MEDIA_ID/pages…/`, or else exactly `mediaKey`. */
export function getSignatureScope(mediaKey: string): string {
  return (
    /^[^/]+\/(?:stream|pages)[^/]*\/(?=\w[\w.-]*$)/.exec(mediaKey)?.[0] ??
    mediaKey
  );
}

export function isThumbnailKey(mediaKey: string): boolean {
  return /\/thumb[^/]*$/.test(getSignatureScope(mediaKey));
}

type Hmac = ReturnType<typeof hmac.create>;
let lastKeyedHmac: { secret: string; instance: Hmac } | undefined;

/** Keying takes two thirds of a signature's time, and a screen of tiles has one secret. */
function createHmac(secret: string): Hmac {
  if (lastKeyedHmac?.secret !== secret) {
    lastKeyedHmac = {
      secret,
      instance: hmac.create(sha256, utf8ToBytes(secret)),
    };
  }
  return lastKeyedHmac.instance.clone();
}

/** Returns `credentialId.expirySeconds.signature`, the path segment that authorizes `mediaKey`. */
export function signMediaKey(
  grant: string,
  mediaKey: string,
  expirySeconds: number,
): string {
  const { credentialId, secret } = parseMediaGrant(grant);
  const signature = createHmac(secret)
    .update(utf8ToBytes(`${expirySeconds}/${getSignatureScope(mediaKey)}`))
    .digest()
    .subarray(0, SIGNATURE_BYTES);
  return `${credentialId}.${expirySeconds}.${bytesToHex(signature)}`;
}

/** The signer chooses `expirySeconds`, so the server also refuses one that is too far ahead. */
export function isExpiryValid(
  mediaKey: string,
  expirySeconds: number,
  nowMs: number,
): boolean {
  const remainingMs = expirySeconds * 1000 - nowMs;
  return expirySeconds === NO_EXPIRY
    ? isThumbnailKey(mediaKey)
    : remainingMs > 0 && remainingMs <= MAX_URL_LIFETIME_MS;
}

export function getSigningPeriodStartMs(serverTimeMs: number): number {
  return serverTimeMs - (serverTimeMs % SIGNING_PERIOD_MS);
}

/** The one mapping from a media key to its URL, on the device and on the server. */
export function buildMediaUrl(
  serverUrl: string,
  grant: string,
  mediaKey: string,
  serverTimeMs: number,
): string {
  const expirySeconds = isThumbnailKey(mediaKey)
    ? NO_EXPIRY
    : (getSigningPeriodStartMs(serverTimeMs) + URL_LIFETIME_MS) / 1000;
  return `${serverUrl}/media/${signMediaKey(grant, mediaKey, expirySeconds)}/${mediaKey}`;
}

export function getAttachmentPreviewKey(
  attachmentKey: string,
  size: 'thumbnail' | 'screen',
): string {
  return `attachments/${attachmentKey}/${size}`;
}
