import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { findJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';

const CANCELLATION_CHECK_INTERVAL_MS = 100;

interface Supervision {
  signal: AbortSignal;
  intervalMs: number;
  checkIsWanted(): Promise<boolean>;
}

/** Runs `task`, and aborts it without an error once `checkIsWanted` resolves to false. */
export async function runWhileWanted(
  { logger }: Services,
  { signal: outerSignal, intervalMs, checkIsWanted }: Supervision,
  task: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const abortListener = addAbortListener(outerSignal, () => controller.abort());
  let isWanted = true;
  const checkRepeatedly = async (): Promise<void> => {
    while (
      isWanted &&
      (await setTimeout(intervalMs, true, { signal }).catch(noop))
    ) {
      try {
        isWanted = await checkIsWanted();
      } catch (err) {
        logger.warn({ err }, 'check of a running job failed');
      }
    }
    controller.abort();
  };
  const checks = checkRepeatedly();
  try {
    await task(signal);
  } catch (error) {
    if (isWanted) {
      throw error;
    }
  } finally {
    abortListener[Symbol.dispose]();
    controller.abort();
    await checks;
  }
}

/** Runs the task of a job that viewers await, until `cancelJob` removes `jobKey`. */
export async function runWhileQueued(
  services: Services,
  jobKey: string,
  signal: AbortSignal,
  task: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const findJobId = async (): Promise<string | undefined> =>
    (await findJob(services.db, jobKey))?.id;
  // After a cancellation, a new job may take the key before the next check.
  const jobId = await findJobId();
  const supervision = {
    signal,
    intervalMs: CANCELLATION_CHECK_INTERVAL_MS,
    checkIsWanted: async () =>
      jobId !== undefined && (await findJobId()) === jobId,
  };
  return runWhileWanted(services, supervision, task);
}
