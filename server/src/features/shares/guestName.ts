import { eq, or, type SQL } from 'drizzle-orm';
import type { Visit } from '../../../../domain/schemas/visits';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import type { VisitorViewer } from '../access/viewer';
import { canSeeCleanPictures } from '../access/watermark';
import { comments, reactions } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { stampReactedComments } from '../writing/stampReactedComments';
import { writeProject } from '../writing/writeProject';
import { announceShareChange } from './announceShareChange';
import { shareVisits } from './tables';
import { describeVisit } from './visits';

const NAME_CHANGES_PER_VISIT: RateLimit = {
  name: 'guest-name',
  maxAttempts: 10,
  windowSeconds: 60,
};

// Each name on a watermarked share costs its own copy of all that the guest then watches.
const MARKED_NAMES_PER_GUEST: RateLimit = {
  name: 'marked-name-guest',
  maxAttempts: 5,
  windowSeconds: 3600,
};
const MARKED_NAMES_PER_CLIENT: RateLimit = {
  name: 'marked-name-client',
  maxAttempts: 100,
  windowSeconds: 3600,
};

export function matchGuestVisits(guestId: string): SQL | undefined {
  return or(
    eq(shareVisits.id, guestId),
    eq(shareVisits.primaryVisitId, guestId),
  );
}

/** Also renames the author of the guest's comments, reactions and decisions, which devices have cached. */
export async function saveGuestName(
  services: Services,
  visitor: VisitorViewer,
  guestName: string,
  clientAddress: string,
): Promise<Visit> {
  const guestId = visitor.primaryVisitId ?? visitor.visitId;
  const { projectId } = visitor.share;
  await consumeAttempt(services.db, NAME_CHANGES_PER_VISIT, guestId);
  if (!canSeeCleanPictures(visitor) && guestName !== visitor.guestName) {
    await consumeAttempt(services.db, MARKED_NAMES_PER_GUEST, guestId);
    await consumeAttempt(
      services.db,
      MARKED_NAMES_PER_CLIENT,
      `${visitor.share.id} ${clientAddress}`,
    );
  }
  await writeProject(
    services,
    { projectId, event: 'comment.updated' },
    async ({ tx, revision }) => {
      await tx
        .update(shareVisits)
        .set({ guestName })
        .where(matchGuestVisits(guestId));
      for (const table of [comments, decisions]) {
        await tx
          .update(table)
          .set({ revision })
          .where(eq(table.authorVisitId, guestId));
      }
      await stampReactedComments(
        { tx, projectId, revision },
        eq(reactions.authorVisitId, guestId),
      );
      await announceShareChange(tx, projectId);
    },
  );
  return describeVisit(services, { ...visitor, guestName });
}
