import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { differenceBy, unionBy } from 'es-toolkit';
import { matchAnyId, type Executor } from '../../platform/database';
import { getShareState } from '../access/shareState';
import { matchAdmittedVisits } from '../access/viewer';
import { users } from '../users/tables';
import type { ShareAddress } from './mailOptOut';
import { shareMailOptOuts, shares, shareVisits, type ShareRow } from './tables';

/** For a join of `shareVisits` and `users`. */
export const VISITOR_EMAIL = sql<
  string | null
>`coalesce(${users.email}, ${shareVisits.guestEmail})`;

interface MailRecipient extends ShareAddress {
  /** False for an invitee who has yet to pass the gate. */
  isAdmitted: boolean;
}

function getAddressKey({ shareId, email }: ShareAddress): string {
  return `${shareId} ${email}`;
}

/** The invitees and visitors of the live `shareRows` whose address is known, except those who opted out. */
export async function listMailRecipients(
  executor: Executor,
  shareRows: ShareRow[],
  now: Date,
): Promise<MailRecipient[]> {
  const liveShares = shareRows.filter(
    share => getShareState(share, now) === 'live',
  );
  const shareIds = liveShares.map(share => share.id);
  const visitRows = await executor
    .selectDistinct({ shareId: shares.id, email: VISITOR_EMAIL })
    .from(shareVisits)
    .innerJoin(shares, eq(shares.id, shareVisits.shareId))
    .leftJoin(users, eq(users.id, shareVisits.userId))
    .where(
      and(
        matchAnyId(shares.id, shareIds),
        matchAdmittedVisits(now),
        isNotNull(VISITOR_EMAIL),
        // Excludes the project's own team.
        gt(shareVisits.viewCount, 0),
      ),
    );
  const optOuts = await executor
    .select()
    .from(shareMailOptOuts)
    .where(matchAnyId(shareMailOptOuts.shareId, shareIds));

  const visitors = visitRows.flatMap(({ shareId, email }) =>
    email ? { shareId, email, isAdmitted: true } : [],
  );
  const invitees = liveShares.flatMap(share =>
    share.invitees.map(email => ({
      shareId: share.id,
      email,
      isAdmitted: false,
    })),
  );
  return differenceBy(
    unionBy(visitors, invitees, getAddressKey),
    optOuts,
    getAddressKey,
  );
}

export async function findMailRecipient(
  executor: Executor,
  share: ShareRow,
  email: string,
  now: Date,
): Promise<MailRecipient | undefined> {
  const recipients = await listMailRecipients(executor, [share], now);
  return recipients.find(recipient => recipient.email === email);
}
