import { delay, range } from 'es-toolkit';
import { countChunks } from '../../../../domain/chunks';
import { CHUNK_BYTES } from '../../../../domain/limits';
import type { PossibleCopy } from '../../../../domain/schemas/uploads';
import type { LocalFile } from '../../../shared/device/files';
import { fetchPossibleCopies } from '../api/uploads';
import { combineDigests, processChunk } from './fileDigests';
import { runWithRetries } from './retryPolicy';
import type { SendContext } from './sendUpload';
import type { Upload } from './upload';

const POLL_INTERVAL_MS = 1000;

async function computeChecksum(
  { files, signal, onProgress }: SendContext,
  file: LocalFile,
): Promise<string> {
  const digests: string[] = [];
  for (const index of range(countChunks(file.sizeBytes))) {
    if (signal.aborted) {
      throw new Error('The comparison was aborted');
    }
    onProgress(index * CHUNK_BYTES, 0);
    digests.push(await processChunk(files, file, index));
  }
  return combineDigests(files, digests);
}

/** The version in the upload's folder that has its file's name, size and checksum. It sends none of the bytes. */
export async function findStoredCopy(
  context: SendContext,
  { file, folderId }: Upload,
  onComparing: () => void,
): Promise<PossibleCopy | undefined> {
  const { name, sizeBytes } = file;
  const fetchCopies = (): Promise<PossibleCopy[]> =>
    runWithRetries(context, () =>
      fetchPossibleCopies(context.api, { folderId, name, sizeBytes }),
    );

  if ((await fetchCopies()).length === 0) {
    return undefined;
  }
  onComparing();
  const checksum = await computeChecksum(context, file);
  for (;;) {
    // Reading a large file takes minutes, in which its copy may have been deleted.
    const copies = await fetchCopies();
    const match = copies.find(copy => copy.checksum === checksum);
    if (match || copies.every(copy => copy.checksum !== null)) {
      return match;
    }
    await delay(POLL_INTERVAL_MS, { signal: context.signal });
  }
}
