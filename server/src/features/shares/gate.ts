import { formatEmail } from '../../../../domain/emailDomain';
import type { Database } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { verifyWithinLimits, type RateLimit } from '../../platform/rateLimit';
import { verifySecret } from '../../platform/secretHash';
import type { Services } from '../../platform/services';
import { getShareState } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { getUserRow } from '../users/records';
import { findShareByToken } from './shareRows';
import type { ShareRow } from './tables';

const WRONG_PASSCODES_PER_CLIENT: RateLimit = {
  name: 'passcode-client',
  maxAttempts: 5,
  windowSeconds: 600,
};
const WRONG_PASSCODES_PER_SHARE: RateLimit = {
  name: 'passcode-share',
  maxAttempts: 50,
  windowSeconds: 600,
};

export async function requireLiveShare(
  { db, clock }: Services,
  token: string,
): Promise<ShareRow> {
  const share = await findShareByToken(db, token);
  if (!share) {
    throw new HttpError(404, 'share_not_found', "This link doesn't exist");
  }
  switch (getShareState(share, clock.now())) {
    case 'revoked':
      throw new HttpError(410, 'share_revoked', 'This link was turned off');
    case 'expired':
      throw share.paused
        ? new HttpError(410, 'share_paused', 'This link is paused')
        : new HttpError(410, 'share_expired', 'This link has expired');
    case 'live':
      return share;
  }
}

export async function assertInvited(
  db: Database,
  share: ShareRow,
  user: UserViewer | null,
): Promise<void> {
  if (share.visibility === 'public') {
    return;
  }
  if (!user) {
    throw new HttpError(403, 'sign_in_required', 'Sign in to open this link.');
  }
  const { email } = await getUserRow(db, user.userId);
  if (!share.invitees.includes(email)) {
    throw new HttpError(
      403,
      'not_invited',
      `${formatEmail(email)} isn't invited to this link.`,
    );
  }
}

export async function assertPasscode(
  db: Database,
  share: ShareRow,
  passcode: string | undefined,
  clientAddress: string,
): Promise<void> {
  if (!share.passcodeHash) {
    return;
  }
  if (passcode === undefined) {
    throw new HttpError(403, 'passcode_required', 'Enter the passcode.');
  }
  // A new passcode starts new counts.
  const gateId = `${share.id} ${share.gateVersion}`;
  const isCorrect = await verifyWithinLimits(
    db,
    [
      [WRONG_PASSCODES_PER_CLIENT, `${gateId} ${clientAddress}`],
      [WRONG_PASSCODES_PER_SHARE, gateId],
    ],
    () => verifySecret(share.passcodeHash, passcode),
  );
  if (!isCorrect) {
    throw new HttpError(400, 'wrong_passcode', "That passcode isn't right.");
  }
}
