import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import { projects } from '../projects/tables';
import { enqueueSweeps } from './enqueueSweeps';

/** Removes the rows of the deleted projects whose retention has ended. */
export const purgeProjectsJob = defineJob({
  name: 'purge_projects',
  pool: 'general',
  schedule: '27 * * * *',
  payloadSchema: z.unknown(),
  run: async ({ db, clock }) => {
    const isDue = lte(projects.purgeAt, clock.now());
    const rows = await db
      .select({ id: projects.id })
      .from(projects)
      .where(isDue);
    for (const { id } of rows) {
      await db.transaction(async tx => {
        await tx.delete(projects).where(and(eq(projects.id, id), isDue));
        await enqueueSweeps(tx);
      });
    }
  },
});
