import { eq } from 'drizzle-orm';
import type { Visit } from '../../../../domain/schemas/visits';
import { getOnlyRow, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  createRefusalError,
  requireProjectAccess,
} from '../access/projectAccess';
import type { VisitorViewer } from '../access/viewer';
import { approvalVersions } from '../approvals/tables';
import { changeRequirements } from '../assets/changeRequirements';
import { decisions } from '../decisions/tables';
import { announceShareChange } from '../shares/announceShareChange';
import { matchGuestVisits } from '../shares/guestName';
import { findPrimaryVisit } from '../shares/primaryVisit';
import { shareVisits, type VisitRow } from '../shares/tables';
import { describeVisit } from '../shares/visits';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { createGuestChallenge, verifyGuestCode } from './challenges';
import { mergeDecisions, mergeGuests } from './mergeGuests';

type GuestIdentity = Pick<
  VisitRow,
  'guestName' | 'guestEmail' | 'primaryVisitId'
>;

function createEmailKnownError(): HttpError {
  return new HttpError(
    409,
    'email_known',
    'Your email is already confirmed. Sign out to use another.',
  );
}

async function assertGuestInOpenProject(
  executor: Executor,
  visitor: VisitorViewer,
): Promise<void> {
  if (visitor.userId) {
    throw createEmailKnownError();
  }
  const access = await requireProjectAccess(
    executor,
    visitor,
    visitor.share.projectId,
  );
  if (access.project.archived) {
    throw createRefusalError(access, 'comment');
  }
}

export async function requestGuestCode(
  services: Services,
  visitor: VisitorViewer,
  email: string,
  clientAddress: string,
): Promise<void> {
  await assertGuestInOpenProject(services.db, visitor);
  if (visitor.guestEmail) {
    throw createEmailKnownError();
  }
  await createGuestChallenge(services, visitor, email, clientAddress);
}

/** The versions under an approval request that the visit decided on. Its address may be an approver's. */
async function listRequestedVersionIds(
  tx: Executor,
  visitId: string,
): Promise<string[]> {
  const rows = await tx
    .selectDistinct({ versionId: decisions.versionId })
    .from(decisions)
    .innerJoin(
      approvalVersions,
      eq(approvalVersions.versionId, decisions.versionId),
    )
    .where(eq(decisions.authorVisitId, visitId));
  return rows.map(row => row.versionId);
}

/** Idempotent, since a client whose reply was lost sends the code again. */
async function saveGuestEmail(
  write: AuthorizedWrite,
  visitId: string,
  guestEmail: string,
): Promise<GuestIdentity> {
  const { tx, projectId } = write;
  const isThisVisit = eq(shareVisits.id, visitId);
  const visit = getOnlyRow(
    await tx.select().from(shareVisits).where(isThisVisit),
  );
  if (visit.guestEmail === guestEmail) {
    return visit;
  }
  if (visit.guestEmail) {
    throw createEmailKnownError();
  }
  const primary = await findPrimaryVisit(tx, projectId, guestEmail);
  const guestName = primary?.guestName ?? visit.guestName;
  const identity = {
    guestEmail,
    guestName,
    primaryVisitId: primary?.id ?? null,
  };
  const versionIds = await listRequestedVersionIds(tx, visitId);
  await changeRequirements(write, versionIds, async () => {
    await tx.update(shareVisits).set(identity).where(isThisVisit);
    if (primary) {
      await tx
        .update(shareVisits)
        .set({ guestName })
        .where(matchGuestVisits(primary.id));
      await mergeGuests(write, visitId, primary.id);
    }
    await mergeDecisions(write, primary?.id ?? visitId);
  });
  await announceShareChange(tx, projectId);
  return identity;
}

/** Makes the visitor the same guest as everyone in the project who proved the address. Their access stays that of their visit. */
export async function proveGuestEmail(
  services: Services,
  visitor: VisitorViewer,
  code: string,
): Promise<Visit> {
  await assertGuestInOpenProject(services.db, visitor);
  const email = await verifyGuestCode(services, visitor, code);
  const { guestName, guestEmail, primaryVisitId } = await writeProjectAs(
    services,
    visitor,
    {
      projectId: visitor.share.projectId,
      permission: 'view',
      event: 'field.updated',
    },
    write => saveGuestEmail(write, visitor.visitId, email),
  );
  return describeVisit(services, {
    ...visitor,
    guestName,
    guestEmail,
    primaryVisitId,
  });
}
