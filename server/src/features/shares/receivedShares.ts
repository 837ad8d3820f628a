import { and, arrayContains, desc, eq, exists } from 'drizzle-orm';
import type { Page } from '../../../../domain/schemas/common';
import {
  SHARE_PAGE_SIZE,
  type ReceivedShare,
} from '../../../../domain/schemas/shares';
import { matchAfterCursor, toPage } from '../../platform/pagination';
import type { Services } from '../../platform/services';
import { matchLiveShares } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { getUserRow } from '../users/records';
import { projects } from '../projects/tables';
import { workspaces } from '../workspaces/tables';
import { shares, shareVisits } from './tables';

/** The live shares to which `viewer` is invited, newest first. */
export async function listReceivedShares(
  { db, clock }: Services,
  viewer: UserViewer,
  cursor: string | undefined,
): Promise<Page<ReceivedShare>> {
  const { email } = await getUserRow(db, viewer.userId);
  const admittedVisits = db
    .select()
    .from(shareVisits)
    .where(
      and(
        eq(shareVisits.shareId, shares.id),
        eq(shareVisits.gateVersion, shares.gateVersion),
        eq(shareVisits.userId, viewer.userId),
      ),
    );
  const rows = await db
    .select({
      id: shares.id,
      share: shares,
      studioName: workspaces.name,
      isAdmitted: exists(admittedVisits).mapWith(Boolean),
    })
    .from(shares)
    .innerJoin(projects, eq(projects.id, shares.projectId))
    .innerJoin(workspaces, eq(workspaces.id, projects.workspaceId))
    .where(
      and(
        arrayContains(shares.invitees, [email]),
        matchLiveShares(clock.now()),
        matchAfterCursor(shares, cursor, 'desc'),
      ),
    )
    .orderBy(desc(shares.createdAt), desc(shares.id))
    .limit(SHARE_PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, SHARE_PAGE_SIZE);
  return {
    items: items.map(({ share, studioName, isAdmitted }) => ({
      studioName,
      token: share.token,
      title: isAdmitted || !share.passcodeHash ? share.title : null,
      expiresAt: share.expiresAt?.toISOString() ?? null,
      createdAt: share.createdAt.toISOString(),
    })),
    nextCursor,
  };
}
