import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { shares, type ShareRow } from './tables';

/** It does not check access. */
export async function getShareRow(
  executor: Executor,
  shareId: string,
): Promise<ShareRow> {
  const [share] = await executor
    .select()
    .from(shares)
    .where(eq(shares.id, shareId));
  if (!share) {
    throw createNotFoundError('item');
  }
  return share;
}

/** Ignores the punctuation that a link picks up when it is pasted into a sentence. */
export async function findShareByToken(
  executor: Executor,
  token: string,
): Promise<ShareRow | undefined> {
  const [share] = await executor
    .select()
    .from(shares)
    .where(eq(shares.token, token.replace(/[^\w-]/g, '')));
  return share;
}
