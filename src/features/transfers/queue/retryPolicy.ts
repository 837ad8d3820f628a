import { delay } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { i18n } from '../../../i18n';
import type { ApiClient } from '../../../shared/api/apiClient';
import { RequestError, toRequestError } from '../../../shared/api/requestError';
import { probeServer } from '../api/probeServer';
import type { Upload } from './upload';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** These cost an attempt only while the server otherwise answers. */
const GATEWAY_STATUSES: (number | null)[] = [502, 503, 504];
const WAIT_DELAY_MS = 5000;
const STORAGE_FULL_STATUS = 507;

type PauseStore = Pick<
  StoreApi<{ isPaused: boolean }>,
  'getState' | 'subscribe'
>;

export interface RetryContext {
  api: ApiClient;
  pauseStore: PauseStore;
  signal: AbortSignal;
  onRetryChange(
    change: Pick<Upload, 'attempts' | 'isRetrying' | 'waitReason'>,
  ): void;
}

/** Rejects once `signal` has aborted. */
async function waitWhilePaused({
  pauseStore,
  signal,
}: RetryContext): Promise<void> {
  if (pauseStore.getState().isPaused && !signal.aborted) {
    await new Promise<void>(resolve => {
      const stopWaiting = (): void => {
        unsubscribe();
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      };
      const unsubscribe = pauseStore.subscribe(({ isPaused }) => {
        if (!isPaused) {
          stopWaiting();
        }
      });
      signal.addEventListener('abort', stopWaiting);
    });
  }
  if (signal.aborted) {
    throw new Error('The upload was aborted');
  }
}

/** The server answers other requests, so "can't reach the server" would mislead. */
function describeRepeatedFailure(error: RequestError): RequestError {
  const { status, code } = error;
  if (!error.isUnreachable) {
    return error;
  }
  const message =
    status === null
      ? i18n.t('transfers:errors.interrupted')
      : i18n.t('transfers:errors.proxyFailure', { status });
  return new RequestError(status, code, message);
}

/** Sends `request` once, then again after each of `RETRY_DELAYS_MS`. A pause or an outage costs no attempt. */
export async function runWithRetries<Result>(
  context: RetryContext,
  request: () => Promise<Result>,
): Promise<Result> {
  const { api, pauseStore, signal, onRetryChange } = context;
  let attempts = 0;
  let wasPaused = false;
  const unsubscribe = pauseStore.subscribe(({ isPaused }) => {
    wasPaused ||= isPaused;
  });

  const waitBeforeRetry = async (error: RequestError): Promise<void> => {
    if (
      signal.aborted ||
      error.isRefusal ||
      error.status === STORAGE_FULL_STATUS
    ) {
      throw error;
    }
    const mayBeOutage =
      error.isUnreachable || GATEWAY_STATUSES.includes(error.status);
    const isOutage =
      error.code === 'storage_unavailable' ||
      (mayBeOutage && !wasPaused && !(await probeServer(api)));
    if (wasPaused) {
      return;
    }
    const mustWait = isOutage || error.isDeferral;
    const delayMs = mustWait ? WAIT_DELAY_MS : RETRY_DELAYS_MS[attempts++];
    if (delayMs === undefined) {
      throw describeRepeatedFailure(error);
    }
    onRetryChange({
      attempts,
      isRetrying: true,
      waitReason: mustWait ? error.message : undefined,
    });
    await delay(delayMs, { signal });
  };

  try {
    for (;;) {
      await waitWhilePaused(context);
      wasPaused = false;
      onRetryChange({ attempts, isRetrying: false });
      try {
        return await request();
      } catch (error) {
        await waitBeforeRetry(toRequestError(error));
      }
    }
  } finally {
    unsubscribe();
  }
}
