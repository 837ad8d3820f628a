import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { members, workspaces } from './tables';

export const deleteWorkspaceJob = defineJob({
  name: 'delete_workspace',
  pool: 'general',
  payloadSchema: z.object({ workspaceId: z.string() }),
  run: async ({ db }, { workspaceId }) => {
    await db.delete(workspaces).where(eq(workspaces.id, workspaceId));
  },
});

/** Ends all access at once. A job deletes the contents, which can take longer than a request may. */
export async function deleteWorkspace(
  tx: Executor,
  workspaceId: string,
  now: Date,
): Promise<void> {
  const projectIds = tx
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.workspaceId, workspaceId));
  await tx.delete(members).where(eq(members.workspaceId, workspaceId));
  await tx
    .update(shares)
    .set({ revokedAt: now })
    .where(inArray(shares.projectId, projectIds));
  await enqueueJob(tx, deleteWorkspaceJob, { workspaceId });
}
