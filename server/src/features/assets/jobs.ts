import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import { undoEntries } from './tables';

// An Undo may wait this long in the queue of a device that went offline.
const UNDO_RETENTION_MS = 30 * 24 * 3_600_000;

const deleteOldUndoEntriesJob = defineJob({
  name: 'delete_old_undo_entries',
  pool: 'general',
  payloadSchema: z.object({}),
  schedule: '47 3 * * *',
  run: async ({ db, clock }) => {
    const cutoff = new Date(clock.now().getTime() - UNDO_RETENTION_MS);
    await db.delete(undoEntries).where(lt(undoEntries.createdAt, cutoff));
  },
});

export const assetJobs = [deleteOldUndoEntriesJob];
