import { i18n } from '../../i18n';
import { RequestError } from './requestError';
import { DownloadError, type TransferOptions } from '../device/files';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * Runs a device's transfer, and aborts it after `timeoutMs` without progress.
 * Every failure becomes a `RequestError`.
 */
export async function runWithStallTimeout<Result>(
  transfer: (options: TransferOptions) => Promise<Result>,
  { onProgress, signal }: Partial<TransferOptions>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);
  let isSettled = false;
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) {
    abortTransfer();
  }
  try {
    return await transfer({
      signal: controller.signal,
      onProgress: (transferredBytes, totalBytes) => {
        // Progress events are throttled, so the last one can follow the reply.
        if (!isSettled) {
          clearTimeout(timer);
          timer = setTimeout(abortTransfer, timeoutMs);
          onProgress?.(transferredBytes, totalBytes);
        }
      },
    });
  } catch (error) {
    if (signal?.aborted) {
      throw new RequestError(null, 'aborted', i18n.t('errors.unexpected'));
    }
    if (error instanceof DownloadError) {
      throw new RequestError(
        null,
        error.reason,
        i18n.t(`transfers:errors.${error.reason}`),
      );
    }
    const code = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new RequestError(null, code, i18n.t(`errors.${code}`));
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
