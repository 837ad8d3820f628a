import { and, desc, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { mergeStandingDecisions } from '../../../../domain/decisions';
import { matchAnyId } from '../../platform/database';
import {
  deriveStatus,
  loadEditableAssets,
  saveVersionChanges,
} from '../assets/editableAssets';
import { writeVerdictStatus } from '../assets/mergeEdit';
import { versions } from '../assets/tables';
import { attachments } from '../attachments/tables';
import { comments, reactions } from '../comments/tables';
import { listPersonAuthorIds } from '../decisions/addressOwners';
import { saveDecisions } from '../decisions/storedDecisions';
import { decisions } from '../decisions/tables';
import { receivedFiles } from '../shares/tables';
import { stampReactedComments } from '../writing/stampReactedComments';
import type { AuthorizedWrite } from '../writing/writeProject';

/**
 * Leaves a proven guest and the account of their address with one standing decision on each version.
 * Status is written only where that changes the verdict.
 */
export async function mergeDecisions(
  write: AuthorizedWrite,
  guestId: string,
): Promise<void> {
  const authorIds = await listPersonAuthorIds(write.tx, guestId);
  const versionIds = write.tx
    .select({ id: decisions.versionId })
    .from(decisions)
    .where(eq(decisions.authorVisitId, guestId));
  const targets = await loadEditableAssets(
    write.tx,
    inArray(versions.id, versionIds),
  );
  const [verdictChanges, otherChanges] = partition(
    targets.map(before => ({
      before,
      after: {
        ...before,
        decisions: mergeStandingDecisions(before.decisions, authorIds),
      },
    })),
    ({ before, after }) => deriveStatus(before) !== deriveStatus(after),
  );
  await saveDecisions(
    write,
    otherChanges.flatMap(({ before }) => before.decisions),
    otherChanges.flatMap(({ after }) => after.decisions),
  );
  await saveVersionChanges(
    write,
    verdictChanges.map(({ before, after }) => ({
      before,
      ...writeVerdictStatus(after, write.now),
    })),
  );
}

/** Where both used an emoji on one comment, the later write stays. */
async function mergeReactions(
  write: AuthorizedWrite,
  visitId: string,
  guestId: string,
): Promise<void> {
  const { tx } = write;
  const isByVisit = eq(reactions.authorVisitId, visitId);
  const isByEither = matchAnyId(reactions.authorVisitId, [visitId, guestId]);
  await stampReactedComments(write, isByVisit);
  const latestIds = tx
    .selectDistinctOn([reactions.commentId, reactions.emoji], {
      id: reactions.id,
    })
    .from(reactions)
    .where(isByEither)
    .orderBy(reactions.commentId, reactions.emoji, desc(reactions.updatedAt));
  await tx
    .delete(reactions)
    .where(and(isByEither, notInArray(reactions.id, latestIds)));
  await tx.update(reactions).set({ authorVisitId: guestId }).where(isByVisit);
}

/** Gives everything that `visitId` wrote to `guestId`. Call `mergeDecisions` afterwards. */
export async function mergeGuests(
  write: AuthorizedWrite,
  visitId: string,
  guestId: string,
): Promise<void> {
  const { tx, revision } = write;
  const values = { authorVisitId: guestId, revision };
  await tx
    .update(comments)
    .set(values)
    .where(eq(comments.authorVisitId, visitId));
  await tx
    .update(attachments)
    .set({ uploaderId: guestId })
    .where(
      and(isNull(attachments.commentId), eq(attachments.uploaderId, visitId)),
    );
  await tx
    .update(receivedFiles)
    .set({ authorVisitId: guestId })
    .where(eq(receivedFiles.authorVisitId, visitId));
  await mergeReactions(write, visitId, guestId);
  await tx
    .update(decisions)
    .set(values)
    .where(eq(decisions.authorVisitId, visitId));
}
