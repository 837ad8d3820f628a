import { and, gt, isNull, or, type Placeholder, type SQL } from 'drizzle-orm';
import type { ShareState } from '../../../../domain/schemas/shares';
import { shares, type ShareRow } from '../shares/tables';

export function getShareState(share: ShareRow, now: Date): ShareState {
  if (share.revokedAt) {
    return 'revoked';
  }
  return share.expiresAt && share.expiresAt <= now ? 'expired' : 'live';
}

export function matchLiveShares(now: Date | Placeholder): SQL | undefined {
  return and(
    isNull(shares.revokedAt),
    or(isNull(shares.expiresAt), gt(shares.expiresAt, now)),
  );
}
