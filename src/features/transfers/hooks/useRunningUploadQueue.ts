import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDevice } from '../../../shared/device/device';
import type { UploadActivity } from '../../../shared/device/files';
import { formatQueueHeadline } from '../formatUploads';
import { selectQueueSummary } from '../queue/queueSummary';
import { UploadQueue } from '../queue/uploadQueue';
import type { UploadQueueState } from '../queue/uploadStore';
import { useTransferDependencies } from './useTransferDependencies';

// The device has one activity, which must last while the account's queue or a visit's is active.
const activitiesByQueue = new Map<UploadQueue, UploadActivity>();

function mergeActivity(
  queue: UploadQueue,
  activity: UploadActivity | null,
): UploadActivity | null {
  if (activity) {
    activitiesByQueue.set(queue, activity);
  } else {
    activitiesByQueue.delete(queue);
  }
  return [...activitiesByQueue.values()][0] ?? null;
}

function selectActivity(state: UploadQueueState): UploadActivity | null {
  const summary = selectQueueSummary(state);
  const { isPaused, percent } = summary;
  return summary.activeCount > 0
    ? { title: formatQueueHeadline(summary), percent, isPaused }
    : null;
}

/** It subscribes outside React, so that progress renders nothing. */
function useReportActivity(queue: UploadQueue): void {
  const { setUploadActivity } = useDevice();
  useEffect(() => {
    const reportActivity = (activity: UploadActivity | null): void => {
      if (!isEqual(activity, activitiesByQueue.get(queue) ?? null)) {
        setUploadActivity(mergeActivity(queue, activity));
      }
    };
    const unsubscribe = queue.state.subscribe(state =>
      reportActivity(selectActivity(state)),
    );
    return () => {
      unsubscribe();
      reportActivity(null);
    };
  }, [setUploadActivity, queue]);
}

/** Creates the viewer's upload queue, which runs while the caller is mounted. */
export function useRunningUploadQueue(): UploadQueue {
  const device = useDevice();
  const dependencies = useTransferDependencies();
  const { showBoundary } = useErrorBoundary();
  const [queue] = useState(() => new UploadQueue(dependencies));
  useEffect(() => {
    queue.start().catch(showBoundary);
    return () => queue.stop();
  }, [queue, showBoundary]);
  useEffect(
    () =>
      device.watchSuspension?.(isSuspended => queue.setSuspended(isSuspended)),
    [device, queue],
  );
  useReportActivity(queue);
  return queue;
}
