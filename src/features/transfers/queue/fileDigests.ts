import { getChunkLength } from '../../../../domain/chunks';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { i18n } from '../../../i18n';
import { RequestError } from '../../../shared/api/requestError';
import type {
  LocalFile,
  LocalFileServices,
} from '../../../shared/device/files';

function throwUnreadableError(): never {
  throw new RequestError(
    null,
    'file_unreadable',
    i18n.t('transfers:errors.fileUnreadable'),
  );
}

/** Returns the chunk's digest, after passing its bytes to `send` if that is given. */
export async function processChunk(
  files: LocalFileServices,
  file: LocalFile,
  chunkIndex: number,
  send?: (chunk: LocalFile) => Promise<void>,
): Promise<string> {
  const chunk = await files
    .sliceFile(
      file,
      chunkIndex * CHUNK_BYTES,
      getChunkLength(file.sizeBytes, chunkIndex),
    )
    .catch(throwUnreadableError);
  try {
    const digest = await files.hashFile(chunk).catch(throwUnreadableError);
    await send?.(chunk);
    return digest;
  } finally {
    await files.releaseFile(chunk);
  }
}

export function combineDigests(
  files: LocalFileServices,
  digests: string[],
): Promise<string> {
  return files.hashText(digests.join('')).catch(throwUnreadableError);
}
