import { lazy, Suspense, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { UploadQueue } from '../../transfers/queue/uploadQueue';
import { getQueuePreference } from '../../transfers/visitQueues';
import { useLink } from '../linkContext';

const QueueRunner = lazy(async () => ({
  default: (await import('./QueueRunner')).QueueRunner,
}));

export interface QueueReport {
  queue: UploadQueue;
  /** Null unless an upload is active or has failed. */
  status: string | null;
  unsentUploadCount: number;
}

const [VisitUploadsContext, useVisitUploads] = createRequiredContext<
  Partial<QueueReport> & { startQueue: () => void }
>('VisitUploadsContext');
export { useVisitUploads };

/** Loads the upload queue only for a visitor who has opened Send files on this device. */
export function VisitUploadsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [hasQueue, setHasQueue] = usePreference(
    getQueuePreference(useLink().session.options.storageScope),
  );
  const [report, setReport] = useState<QueueReport>();
  return (
    <VisitUploadsContext
      value={{ ...report, startQueue: () => setHasQueue(true) }}
    >
      {hasQueue && (
        <Suspense>
          <QueueRunner onReport={setReport} />
        </Suspense>
      )}
      {children}
    </VisitUploadsContext>
  );
}
