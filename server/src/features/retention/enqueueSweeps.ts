import type { Executor } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import { deleteUnusedAttachmentsJob } from '../attachments/jobs';
import { deleteUnusedMediaJob } from '../media/sweeps';
import { discardOrphanedUploadsJob } from './discardOrphanedUploads';

/** Frees the space of the rows that `tx` deletes now, rather than at the hourly sweeps. */
export async function enqueueSweeps(tx: Executor): Promise<void> {
  for (const job of [
    deleteUnusedMediaJob,
    deleteUnusedAttachmentsJob,
    discardOrphanedUploadsJob,
  ]) {
    await enqueueJob(tx, job, {}, { key: job.name });
  }
}
