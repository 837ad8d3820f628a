import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { errorSchema } from '../../../domain/schemas/common';
import { i18n } from '../../i18n';
import { validateReply, type ApiClient } from './apiClient';
import { RequestError } from './requestError';
import {
  DEFAULT_MIME,
  type HttpReply,
  type LocalFile,
  type LocalFileServices,
  type TransferOptions,
} from '../device/files';
import { runWithStallTimeout } from './stallTimeout';

// Progress ends once the bytes are in a socket's or a proxy's buffer, long before the reply.
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

function parseReply<Schema extends z.ZodType>(
  { status, body }: HttpReply,
  replySchema: Schema,
): z.infer<Schema> {
  const [, json] = attempt((): unknown => JSON.parse(body));
  if (status >= 200 && status < 300) {
    return validateReply(json, replySchema);
  }
  const error = errorSchema.safeParse(json);
  if (error.success) {
    throw new RequestError(status, error.data.code, error.data.message);
  }
  // A response without our error body came from a proxy.
  throw status === 413
    ? new RequestError(
        status,
        'proxy_limit',
        i18n.t('transfers:errors.proxyLimit'),
      )
    : new RequestError(
        status >= 500 || status === 429 ? status : null,
        'unreachable',
        i18n.t('errors.unreachable'),
      );
}

/** PUTs the bytes of a file that fits in memory, with token renewal. Rejects with a `RequestError`. */
export function putFile<Schema extends z.ZodType>(
  {
    api,
    files,
  }: { api: ApiClient; files: Pick<LocalFileServices, 'sendFile'> },
  file: LocalFile,
  path: string,
  replySchema: Schema,
  options: Partial<TransferOptions> = {},
): Promise<z.infer<Schema>> {
  return api.runWithToken(async token => {
    const url = api.serverUrl + path;
    const headers = {
      'Content-Type': DEFAULT_MIME,
      Authorization: `Bearer ${token}`,
    };
    const httpReply = await runWithStallTimeout(
      transferOptions =>
        files.sendFile(file, { url, headers, ...transferOptions }),
      options,
      UPLOAD_STALL_TIMEOUT_MS,
    );
    const reply = parseReply(httpReply, replySchema);
    api.setOnline(true);
    return reply;
  });
}
