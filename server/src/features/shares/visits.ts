import { and, eq, lt, ne, or, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { isTeamRole } from '../../../../domain/permissions';
import type {
  OpenVisitRequest,
  Visit,
} from '../../../../domain/schemas/visits';
import { getOnlyRow, type Executor } from '../../platform/database';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { hashValue } from '../../platform/signing';
import { getAuthorId } from '../access/authors';
import { listProjectAccess } from '../access/projectAccess';
import {
  createMediaGrant,
  createVisitToken,
  readVisitToken,
} from '../access/tokens';
import {
  getCredential,
  type UserViewer,
  type VisitorViewer,
} from '../access/viewer';
import {
  canSeeCleanPictures,
  findWatermarkIdentity,
} from '../access/watermark';
import { getUserRow } from '../users/records';
import { recordActivity } from '../activity/recordActivity';
import { getStudio } from '../workspaces/studios';
import { announceShareChange } from './announceShareChange';
import { listShareFolders } from './followedFolders';
import { assertInvited, assertPasscode, requireLiveShare } from './gate';
import { isShareMailEnabled } from './mailOptOut';
import { findPrimaryVisit } from './primaryVisit';
import { listGalleryAssets } from './sharedAssets';
import {
  ENDED_GATE_VERSION,
  shareVisits,
  type ShareRow,
  type VisitRow,
} from './tables';

/** Opening the link again within this time, as a reload does, is the same view. */
const VIEW_INTERVAL_MS = 30 * 60_000;

export const NEW_VISITS_PER_CLIENT: RateLimit = {
  name: 'visit-client',
  maxAttempts: 2000,
  windowSeconds: 3600,
};

export async function describeVisit(
  services: Services,
  visitor: VisitorViewer,
): Promise<Visit> {
  const { db } = services;
  const { share, visitId, userId, guestName, guestEmail } = visitor;
  const sharedAssets = await listGalleryAssets(db, share);
  const watermark = canSeeCleanPictures(visitor)
    ? undefined
    : { identity: await findWatermarkIdentity(db, visitor) };
  const studio = await getStudio(db, share.projectId);
  const user = userId ? await getUserRow(db, userId) : undefined;
  // Other studios can see an account's name, so this one is offered and not copied.
  const guestVisit =
    user?.displayName === ''
      ? await findPrimaryVisit(db, share.projectId, user.email)
      : undefined;
  return {
    visitToken: createVisitToken(services, visitId),
    // Devices cache pictures by URL, so each watermark has its own.
    mediaGrant: createMediaGrant(
      services,
      getCredential(visitor),
      watermark && hashValue(watermark),
    ),
    watermark,
    author: {
      authorId: getAuthorId(visitor),
      authorName: user ? user.displayName || null : guestName,
      authorIsGuest: userId === null,
    },
    suggestedName: guestVisit?.guestName ?? undefined,
    guestMail: guestEmail
      ? {
          email: guestEmail,
          isEnabled: await isShareMailEnabled(db, {
            shareId: share.id,
            email: guestEmail,
          }),
        }
      : undefined,
    page: {
      ...pick(share, [
        'projectId',
        'title',
        'description',
        'theme',
        'layout',
        'accent',
      ]),
      assetIds: sharedAssets.map(asset => asset.id),
      expiresAt: share.expiresAt?.toISOString() ?? null,
      studioName: studio.name,
      studioLogo: studio.logo,
      followsFolder: share.folderId !== null,
      folders: await listShareFolders(db, share, sharedAssets),
    },
  };
}

/** The visit that `visitToken` names, if it is this caller's and of this share. Its passcode may have changed. */
async function findPreviousVisit(
  services: Services,
  share: ShareRow,
  user: UserViewer | null,
  visitToken: string | undefined,
): Promise<VisitRow | undefined> {
  const visitId = visitToken && readVisitToken(services, visitToken);
  if (!visitId) {
    return undefined;
  }
  const rows = await services.db
    .select()
    .from(shareVisits)
    .where(
      and(
        eq(shareVisits.id, visitId),
        eq(shareVisits.shareId, share.id),
        ne(shareVisits.gateVersion, ENDED_GATE_VERSION),
      ),
    );
  return rows.find(visit =>
    user ? visit.sessionId === user.sessionId : visit.userId === null,
  );
}

async function countView(
  tx: Executor,
  visitor: VisitorViewer,
  now: Date,
): Promise<void> {
  const intervalStart = new Date(now.getTime() - VIEW_INTERVAL_MS);
  const countedRows = await tx
    .update(shareVisits)
    .set({ viewCount: sql`${shareVisits.viewCount} + 1`, viewedAt: now })
    .where(
      and(
        eq(shareVisits.id, visitor.visitId),
        or(
          eq(shareVisits.viewCount, 0),
          lt(shareVisits.viewedAt, intervalStart),
        ),
      ),
    )
    .returning({ id: shareVisits.id });
  if (countedRows.length > 0) {
    const { id: shareId, projectId } = visitor.share;
    await recordActivity({ tx, projectId, now }, visitor, {
      type: 'share_view',
      shareId,
    });
    await announceShareChange(tx, projectId);
  }
}

async function isTeamMember(
  executor: Executor,
  user: UserViewer,
  projectId: string,
): Promise<boolean> {
  const [access] = await listProjectAccess(executor, [user], projectId);
  return isTeamRole(access?.role);
}

/** Passes the gate: expiry, then invitation, then passcode. The team's own visits are not views. */
export async function openVisit(
  services: Services,
  token: string,
  { user, clientAddress }: { user: UserViewer | null; clientAddress: string },
  { passcode, visitToken }: OpenVisitRequest,
): Promise<Visit> {
  const { db, clock } = services;
  const share = await requireLiveShare(services, token);
  const { gateVersion } = share;
  await assertInvited(db, share, user);
  const previous = await findPreviousVisit(services, share, user, visitToken);
  if (previous?.gateVersion !== gateVersion) {
    await assertPasscode(db, share, passcode, clientAddress);
  }
  if (!previous) {
    const subject = `${share.id} ${user?.userId ?? clientAddress}`;
    await consumeAttempt(db, NEW_VISITS_PER_CLIENT, subject);
  }

  const isView = !(user && (await isTeamMember(db, user, share.projectId)));
  const now = clock.now();
  const admittedVisitor = await db.transaction(async tx => {
    const visit = getOnlyRow(
      await tx
        .insert(shareVisits)
        .values({
          id: previous?.id,
          shareId: share.id,
          gateVersion,
          userId: user?.userId,
          sessionId: user?.sessionId,
          viewedAt: now,
          createdAt: now,
        })
        .onConflictDoUpdate({ target: shareVisits.id, set: { gateVersion } })
        .returning(),
    );
    const visitor: VisitorViewer = {
      kind: 'visitor',
      visitId: visit.id,
      ...pick(visit, ['userId', 'guestName', 'guestEmail', 'primaryVisitId']),
      share,
    };
    if (isView) {
      await countView(tx, visitor, now);
    }
    return visitor;
  });
  return describeVisit(services, admittedVisitor);
}

/** The visit's token and media addresses stop working, and the visit cannot be resumed. */
export async function endVisit(
  { db }: Services,
  { visitId }: VisitorViewer,
): Promise<void> {
  await db
    .update(shareVisits)
    .set({ gateVersion: ENDED_GATE_VERSION })
    .where(eq(shareVisits.id, visitId));
}
