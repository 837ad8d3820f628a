import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { hashToken } from '../../platform/signing';
import { apiKeys } from '../apiKeys/tables';

const TOKEN_PREFIX = 'ctk_';
// Keeps a busy key from writing its row on every request.
const LAST_USE_PRECISION_MS = 60_000;

export function createApiKeyToken(): string {
  return TOKEN_PREFIX + randomBytes(24).toString('hex');
}

export function isApiKeyToken(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}

/** Records a use of the key. Resolves to its id, or to null if `token` is unknown or revoked. */
export async function redeemApiKeyToken(
  { db, clock }: Services,
  token: string,
): Promise<string | null> {
  const hasToken = eq(apiKeys.tokenHash, hashToken(token));
  const [key] = await db.select().from(apiKeys).where(hasToken);
  if (!key) {
    return null;
  }
  const now = clock.now();
  const idleMs = now.getTime() - (key.lastUsedAt?.getTime() ?? 0);
  if (idleMs >= LAST_USE_PRECISION_MS) {
    await db.update(apiKeys).set({ lastUsedAt: now }).where(hasToken);
  }
  return key.id;
}
