import { eq, sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import { resolveAnswer } from '../../../../../domain/verdict';
import type { Executor } from '../../../platform/database';
import type {
  StoredRequest,
  StoredVersion,
} from '../../decisions/storedRequests';
import type { ProjectWrite } from '../../writing/writeProject';
import { approvalRequests, approvalVersions } from '../tables';

/** The name that the approvers see. After stacking, a share keeps the former one. */
export function getShownName(
  { shareId }: StoredRequest,
  version: StoredVersion,
): string {
  return shareId ? version.sharedTitle : version.name;
}

/** Keeps the names and numbers of a new request's versions, which renaming and stacking change. */
export async function saveRequestedNames(
  tx: Executor,
  request: StoredRequest,
): Promise<void> {
  const rows = request.versions.map(version => ({
    id: version.versionId,
    name: getShownName(request, version),
    number: version.versionNumber,
  }));
  await tx.execute(sql`
    update ${approvalVersions} set requested_name = named.name, requested_number = named.number
    from json_to_recordset(${JSON.stringify(rows)}::json) as named(id uuid, name text, number integer)
    where request_id = ${request.id} and version_id = named.id`);
}

/** Logs an edit that can change the result, so that the record cannot hide a dropped objection. */
export async function logAmendment(
  { tx, now }: ProjectWrite,
  before: StoredRequest,
  after: StoredRequest,
): Promise<void> {
  const getEmail = ({ email }: { email: string }): string => email;
  const removedApprovers = differenceBy(
    before.approvers,
    after.approvers,
    getEmail,
  );
  const changes = {
    addedApproverCount: differenceBy(
      after.approvers,
      before.approvers,
      getEmail,
    ).length,
    removedApproverCount: removedApprovers.length,
    removedObjectorCount: removedApprovers.filter(approver =>
      before.versions.some(
        ({ decisions }) => resolveAnswer(approver, decisions) === 'rejected',
      ),
    ).length,
    removedFileCount: before.versions.length - after.versions.length,
    newRule: after.rule === before.rule ? null : after.rule,
  };
  if (Object.values(changes).some(Boolean)) {
    const amendment = { ...changes, createdAt: now.toISOString() };
    await tx
      .update(approvalRequests)
      .set({ amendments: [...before.amendments, amendment] })
      .where(eq(approvalRequests.id, before.id));
  }
}
