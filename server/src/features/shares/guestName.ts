import { eq } from 'drizzle-orm';
import type { Visit } from '../../../../domain/schemas/shares';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import type { VisitorViewer } from '../access/viewer';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { writeProject } from '../writing/writeProject';
import { announceShareChange } from './announceShareChange';
import { shareVisits } from './tables';
import { describeVisit } from './visits';

const NAME_CHANGES_PER_VISIT: RateLimit = {
  name: 'guest-name',
  maxAttempts: 10,
  windowSeconds: 60,
};

/** Also renames the author of the guest's comments and decisions, which devices have cached. */
export async function saveGuestName(
  services: Services,
  visitor: VisitorViewer,
  guestName: string,
): Promise<Visit> {
  const { visitId } = visitor;
  const { projectId } = visitor.share;
  await consumeAttempt(services.db, NAME_CHANGES_PER_VISIT, visitId);
  await writeProject(
    services,
    { projectId, event: 'comment.updated' },
    async ({ tx, revision }) => {
      await tx
        .update(shareVisits)
        .set({ guestName })
        .where(eq(shareVisits.id, visitId));
      for (const table of [comments, decisions]) {
        await tx
          .update(table)
          .set({ revision })
          .where(eq(table.authorVisitId, visitId));
      }
      await announceShareChange(tx, projectId);
    },
  );
  return describeVisit(services, { ...visitor, guestName });
}
