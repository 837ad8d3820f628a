import { buildMediaUrl } from '../../../../domain/mediaUrl';
import { i18n } from '../../../i18n';
import { RequestError } from '../../../shared/api/requestError';
import {
  DEFAULT_MIME,
  type StoredMedia,
  type TransferOptions,
} from '../../../shared/device/files';
import { runWithStallTimeout } from '../../../shared/api/stallTimeout';
import type { TransferDependencies } from '../transferDependencies';
import type { RequiredMedia } from './requiredMedia';

/** Downloads one media file into the device's media store. Rejects with a `RequestError`. */
export async function downloadMedia(
  { api, sync, files, storageScope }: TransferDependencies,
  mediaGrant: string,
  { key, sizeBytes }: RequiredMedia,
  options: TransferOptions,
): Promise<StoredMedia> {
  const remote = {
    url: buildMediaUrl(api.serverUrl, mediaGrant, key, sync.getServerTimeMs()),
    fileName: key,
    sizeBytes,
    mime: DEFAULT_MIME,
  };
  const file = await runWithStallTimeout(
    transferOptions => files.downloadFile(remote, transferOptions),
    options,
  );
  try {
    return await files.mediaStore.storeMedia(storageScope, key, file);
  } catch {
    throw new RequestError(
      null,
      'deviceFull',
      i18n.t('transfers:errors.deviceFull'),
    );
  } finally {
    await files.releaseFile(file);
  }
}
