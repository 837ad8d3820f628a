import { sql } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';
import type { ApproverCandidate } from '../../../../domain/schemas/approvals';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { selectKnownName } from '../decisions/addressOwners';
import { listProjectCandidates } from './approverRows';
import { requireTeamAccess } from './records';

const MAX_OUTSIDE_CANDIDATES = 200;

/** Those who were invited to the project's shares, most recent first. */
async function listOutsideCandidates(
  executor: Executor,
  projectId: string,
): Promise<ApproverCandidate[]> {
  const { rows } = await executor.execute<{
    email: string;
    name: string | null;
  }>(sql`
    select invitee.email, ${selectKnownName(sql`invitee.email`, projectId)} as name
    from shares, unnest(shares.invitees) as invitee(email)
    where shares.project_id = ${projectId} and shares.revoked_at is null
    group by invitee.email
    order by max(shares.created_at) desc, invitee.email
    limit ${MAX_OUTSIDE_CANDIDATES}`);
  return rows.map(row => ({ ...row, role: null, canDecide: true }));
}

/** The project's people and, for a viewer who may share, its earlier invitees. */
export async function listCandidates(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<ApproverCandidate[]> {
  const { permissions } = await requireTeamAccess(db, viewer, projectId);
  return unionBy(
    await listProjectCandidates(db, projectId),
    permissions.includes('manageShares')
      ? await listOutsideCandidates(db, projectId)
      : [],
    ({ email }) => email,
  );
}
