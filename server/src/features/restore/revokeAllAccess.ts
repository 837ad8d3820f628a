import { eq, gt, sql } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { apiKeys } from '../apiKeys/tables';
import { sessions, signInChallenges } from '../auth/tables';
import { shares } from '../shares/tables';
import { users } from '../users/tables';
import { webhooks } from '../webhooks/tables';
import { members } from '../workspaces/tables';

/**
 * Ends whatever a restored dump may have revived. Unexpired shares are paused, which unlike a
 * revocation an admin can reverse. Resolves to the admins' addresses.
 */
export function revokeAllAccess({ db, clock }: Services): Promise<string[]> {
  return db.transaction(async tx => {
    await tx.delete(sessions);
    await tx.delete(signInChallenges);
    await tx.delete(apiKeys);
    await tx.update(webhooks).set({ enabled: false });
    await tx.update(shares).set({
      paused: sql`coalesce(${gt(shares.expiresAt, clock.now())}, true)`,
      gateVersion: sql`${shares.gateVersion} + 1`,
    });
    const admins = await tx
      .selectDistinct({ email: users.email })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.role, 'admin'));
    return admins.map(({ email }) => email);
  });
}
