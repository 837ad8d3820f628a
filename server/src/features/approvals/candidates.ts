import { and, eq, sql } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';
import type {
  ApproverCandidate,
  CandidateList,
} from '../../../../domain/schemas/approvals';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { matchLiveOrPausedShares } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { selectKnownName } from '../decisions/addressOwners';
import { shares } from '../shares/tables';
import { listProjectCandidates } from './approverRows';
import { requireTeamAccess } from './records';

const MAX_OUTSIDE_CANDIDATES = 200;

/** Those who were invited to the project's shares or confirmed an address on one, most recent first. */
async function listOutsideCandidates(
  executor: Executor,
  projectId: string,
): Promise<ApproverCandidate[]> {
  const { rows } = await executor.execute<{
    email: string;
    name: string | null;
  }>(sql`
    select invitee.email, ${selectKnownName(sql`invitee.email`, projectId)} as name
    from shares, lateral (
      select unnest(shares.invitees)
      union select guest_email from share_visits where share_id = shares.id and guest_email is not null
    ) as invitee(email)
    where shares.project_id = ${projectId} and shares.revoked_at is null
    group by invitee.email
    order by max(shares.created_at) desc, invitee.email
    limit ${MAX_OUTSIDE_CANDIDATES}`);
  return rows.map(row => ({ ...row, role: null, canDecide: true }));
}

/** The project's people and, for a viewer who may share, those of its links. */
export async function listCandidates(
  { db, clock }: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<CandidateList> {
  const { permissions } = await requireTeamAccess(db, viewer, projectId);
  const people = await listProjectCandidates(db, projectId);
  if (!permissions.includes('manageShares')) {
    return { items: people, hasWatermarkedLink: false };
  }
  const outsiders = await listOutsideCandidates(db, projectId);
  const watermarkedCount = await db.$count(
    shares,
    and(
      eq(shares.projectId, projectId),
      shares.watermark,
      matchLiveOrPausedShares(clock.now()),
    ),
  );
  return {
    items: unionBy(people, outsiders, ({ email }) => email),
    hasWatermarkedLink: watermarkedCount > 0,
  };
}
