import { chunk } from 'es-toolkit';
import { MAX_BULK_ITEMS } from '../../../../domain/limits';
import type {
  BulkResult,
  ErrorBody,
  ItemResult,
} from '../../../../domain/schemas/common';
import { i18n } from '../../../i18n';
import type { ApiClient } from '../../../shared/api/apiClient';
import { toRequestError } from '../../../shared/api/requestError';
import { probeServer } from '../../transfers/api/probeServer';
import { UNCONFIRMED_CODE } from '../bulkReport';

function buildFailures(
  entries: readonly { id: string }[],
  { code, message }: ErrorBody,
): ItemResult[] {
  return entries.map(({ id }) => ({ id, error: { code, message } }));
}

/**
 * Never rejects: a failed request becomes the error of its entries. Nothing is sent while the server
 * is unreachable, so only a batch that went out and got no reply is unconfirmed.
 */
export async function sendInBatches<
  Entry extends { id: string },
  Reply extends BulkResult,
>(
  api: ApiClient,
  entries: readonly Entry[],
  sendBatch: (batch: Entry[]) => Promise<Reply>,
  batchSize = MAX_BULK_ITEMS,
): Promise<{ results: ItemResult[]; replies: Reply[] }> {
  const replies: Reply[] = [];
  const settleBatch = async (batch: Entry[]): Promise<ItemResult[]> => {
    if (!api.connectivity.getState().isOnline) {
      const message = i18n.t('folders:report.notSent');
      return buildFailures(batch, { code: 'not_sent', message });
    }
    try {
      const reply = await sendBatch(batch);
      replies.push(reply);
      return reply.results;
    } catch (cause) {
      const error = toRequestError(cause);
      const message = i18n.t('folders:report.unconfirmed');
      return buildFailures(
        batch,
        error.isUnreachable ? { code: UNCONFIRMED_CODE, message } : error,
      );
    }
  };

  if (api.connectivity.getState().isOnline) {
    // Detects a lost connection before a batch does, whose outcome would be unknown.
    await probeServer(api);
  }
  let results: ItemResult[] = [];
  for (const batch of chunk(entries, batchSize)) {
    results = results.concat(await settleBatch(batch));
  }
  return { results, replies };
}
