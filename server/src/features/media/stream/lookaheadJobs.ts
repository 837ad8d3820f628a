import type { Executor } from '../../../platform/database';
import { cancelJob } from '../../../platform/jobs';
import { isJobAwaited } from './awaitedJobs';

const RETENTION_MS = 60_000;

/** By playback id: the job that this process last queued ahead of one viewer of one media. */
const lookaheadJobs = new Map<string, { key: string; timer: NodeJS.Timeout }>();

function deleteEntry(playbackId: string): void {
  clearTimeout(lookaheadJobs.get(playbackId)?.timer);
  lookaheadJobs.delete(playbackId);
}

export function recordLookahead(playbackId: string, key: string): void {
  deleteEntry(playbackId);
  const timer = setTimeout(() => deleteEntry(playbackId), RETENTION_MS);
  lookaheadJobs.set(playbackId, { key, timer: timer.unref() });
}

/** After a seek or a change of resolution, the lookahead would take CPU from the requested job. */
export async function cancelUnusedLookahead(
  db: Executor,
  playbackId: string,
  wantedKeys: (string | undefined)[],
): Promise<void> {
  const key = lookaheadJobs.get(playbackId)?.key;
  if (!key || wantedKeys.includes(key)) {
    return;
  }
  deleteEntry(playbackId);
  if (
    !isJobAwaited(key) &&
    ![...lookaheadJobs.values()].some(job => job.key === key)
  ) {
    await cancelJob(db, key);
  }
}
