import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatQueueHeadline } from '../../transfers/formatUploads';
import { useRunningUploadQueue } from '../../transfers/hooks/useRunningUploadQueue';
import { selectQueueSummary } from '../../transfers/queue/queueSummary';
import { countUnsentUploads } from '../../transfers/queue/upload';
import type { UploadQueueState } from '../../transfers/queue/uploadStore';
import { useLink } from '../linkContext';
import { SIGNED_OUT_CODE } from '../visitSession';
import type { QueueReport } from './VisitUploadsProvider';

/** After these, no upload can resume. An expired link can be extended. */
const FINAL_GATE_CODES = [SIGNED_OUT_CODE, 'share_revoked'];

function selectStatus(state: UploadQueueState): string | null {
  const summary = selectQueueSummary(state);
  return summary.activeCount + summary.failedCount > 0
    ? formatQueueHeadline(summary)
    : null;
}

/** Runs the visit's upload queue. */
export function QueueRunner({
  onReport,
}: {
  onReport: (report: QueueReport) => void;
}): ReactNode {
  const { session } = useLink();
  const queue = useRunningUploadQueue();
  const status = useStore(queue.state, selectStatus);
  const unsentUploadCount = useStore(queue.state, ({ uploads }) =>
    countUnsentUploads(uploads.values()),
  );
  useEffect(
    () => onReport({ queue, status, unsentUploadCount }),
    [onReport, queue, status, unsentUploadCount],
  );
  useEffect(
    () =>
      session.store.subscribe(({ error }, previous) => {
        if (previous.visit && FINAL_GATE_CODES.includes(error?.code ?? '')) {
          queue.wipeUploads();
        }
      }),
    [session, queue],
  );
  return null;
}
