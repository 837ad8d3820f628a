import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { matchAnyId, type Executor } from '../../platform/database';
import { defineJob, enqueueJobs } from '../../platform/jobs';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { getLogoKeys } from './studios';
import { members, workspaces } from './tables';

export const deleteWorkspaceJob = defineJob({
  name: 'delete_workspace',
  pool: 'general',
  deletesFiles: true,
  payloadSchema: z.object({ workspaceId: z.string() }),
  run: async ({ db, storage }, { workspaceId }) => {
    const isWorkspace = eq(workspaces.id, workspaceId);
    const [workspace] = await db.select().from(workspaces).where(isWorkspace);
    if (workspace?.logo) {
      await storage.deletePrefix(getLogoKeys(workspace.logo.id).prefix);
    }
    await db.delete(workspaces).where(isWorkspace);
  },
});

/** Ends all access at once. A job deletes the contents, which can take longer than a request may. */
export async function deleteWorkspaces(
  tx: Executor,
  workspaceIds: string[],
  now: Date,
): Promise<void> {
  const projectIds = tx
    .select({ id: projects.id })
    .from(projects)
    .where(matchAnyId(projects.workspaceId, workspaceIds));
  await tx.delete(members).where(matchAnyId(members.workspaceId, workspaceIds));
  await tx
    .update(shares)
    .set({ revokedAt: now })
    .where(inArray(shares.projectId, projectIds));
  await enqueueJobs(
    tx,
    deleteWorkspaceJob,
    workspaceIds.map(workspaceId => ({ workspaceId })),
  );
}
