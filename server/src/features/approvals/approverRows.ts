import { eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { ApproverCandidate } from '../../../../domain/schemas/approvals';
import { matchAnyId, type Executor } from '../../platform/database';
import { createInvalidInputError } from '../../platform/http/errors';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { users } from '../users/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { approvers, type ApproverRow } from './tables';

/** Everyone who sees the project, by name. */
export async function listProjectCandidates(
  executor: Executor,
  projectId: string,
): Promise<ApproverCandidate[]> {
  const memberships = keyBy(
    await listMemberships(executor, eq(projects.id, projectId)),
    ({ userId }) => userId,
  );
  const rows = await executor
    .select({ id: users.id, email: users.email, name: users.displayName })
    .from(users)
    .where(matchAnyId(users.id, Object.keys(memberships)))
    .orderBy(users.displayName);
  return rows.map(({ id, email, name }) => ({
    email,
    name: name || null,
    role: memberships[id]?.role ?? null,
    canDecide: memberships[id]?.permissions.includes('decide') ?? false,
  }));
}

export async function insertApprovers(
  { tx, projectId, now }: ProjectWrite,
  requestId: string,
  emails: string[],
  firstPosition = 0,
): Promise<ApproverRow[]> {
  if (emails.length === 0) {
    return [];
  }
  const candidates = keyBy(
    await listProjectCandidates(tx, projectId),
    ({ email }) => email,
  );
  const rows = emails.map((email, index) => {
    const candidate = candidates[email];
    if (candidate && !candidate.canDecide) {
      throw createInvalidInputError(
        `${candidate.name ?? email} is a reviewer, and reviewers can't approve in this project.`,
      );
    }
    const position = firstPosition + index;
    return { requestId, email, position, isOutside: !candidate, askedAt: now };
  });
  return tx.insert(approvers).values(rows).returning();
}

export function listOutsideEmails(rows: ApproverRow[]): string[] {
  return rows.filter(row => row.isOutside).map(row => row.email);
}
