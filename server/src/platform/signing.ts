import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** `purpose` separates domains, so a signature for one use is invalid for every other. */
export function computeSignature(
  secret: string,
  purpose: string,
  value: string,
): Buffer {
  return createHmac('sha256', secret).update(`${purpose}\0${value}`).digest();
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashToken(first)),
    Buffer.from(hashToken(second)),
  );
}

/** Returns `value.signature`, which is URL-safe when `value` is. */
export function signValue(
  secret: string,
  purpose: string,
  value: string,
): string {
  const signature = computeSignature(secret, purpose, value).subarray(0, 18);
  return `${value}.${signature.toString('base64url')}`;
}

/** The inverse of `signValue`; null when the signature does not match. */
export function readSignedValue(
  secret: string,
  purpose: string,
  token: string,
): string | null {
  const value = token.slice(0, token.lastIndexOf('.'));
  return areSecretsEqual(signValue(secret, purpose, value), token)
    ? value
    : null;
}

/** A short hex id of a JSON value, for keys and URLs. */
export function hashValue(value: unknown): string {
  return hashToken(JSON.stringify(value)).slice(0, 24);
}
