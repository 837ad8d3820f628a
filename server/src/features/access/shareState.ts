import {
  and,
  gt,
  isNull,
  not,
  or,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { ShareState } from '../../../../domain/schemas/shares';
import { shares, type ShareRow } from '../shares/tables';

export function hasExpired({ expiresAt }: ShareRow, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export function getShareState(share: ShareRow, now: Date): ShareState {
  if (share.revokedAt) {
    return 'revoked';
  }
  return hasExpired(share, now) || share.paused ? 'expired' : 'live';
}

/** For revoking and for warnings, since a paused share resumes with all that it has. */
export function matchLiveOrPausedShares(
  now: Date | Placeholder,
): SQL | undefined {
  return and(
    isNull(shares.revokedAt),
    or(isNull(shares.expiresAt), gt(shares.expiresAt, now)),
  );
}

export function matchLiveShares(now: Date | Placeholder): SQL | undefined {
  return and(matchLiveOrPausedShares(now), not(shares.paused));
}
