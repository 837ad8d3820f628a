import { eq } from 'drizzle-orm';
import { formatEmail } from '../../../../domain/emailDomain';
import type { WatermarkIdentity } from '../../../../domain/schemas/visits';
import type { Executor } from '../../platform/database';
import type { ShareRow } from '../shares/tables';
import { users } from '../users/tables';
import type { Viewer } from './viewer';

/** Whatever gives a picture of the work, to a viewer or in mail about a share, asks this first. */
export function canSeeCleanPictures({
  share,
}: {
  share: Pick<ShareRow, 'watermark'> | null;
}): boolean {
  return !share?.watermark;
}

/** A proven address, or else the name that a guest typed. Null for a guest who has given neither. */
export async function findWatermarkIdentity(
  executor: Executor,
  viewer: Viewer,
): Promise<WatermarkIdentity | null> {
  const [user] = viewer.userId
    ? await executor
        .select({ email: users.email })
        .from(users)
        .where(eq(users.id, viewer.userId))
    : [];
  const guest = viewer.kind === 'visitor' ? viewer : null;
  const email = user?.email ?? guest?.guestEmail;
  if (email) {
    return { label: formatEmail(email), isVerified: true };
  }
  return guest?.guestName
    ? { label: guest.guestName, isVerified: false }
    : null;
}
