import { finished, type PassThrough, type Readable } from 'node:stream';
import { sumBy } from 'es-toolkit';
import { ZipFile } from 'yazl';
import type { Storage } from '../../platform/storage/storage';
import type { ArchiveEntry } from './archiveLayout';

/** An upper bound on a central directory record, without its path. */
const DIRECTORY_RECORD_BYTES = 100;

/** From a 64 KiB central directory on, yazl counts a ZIP64 trailer that it writes only if forced. */
function needsZip64Trailer(entries: ArchiveEntry[]): boolean {
  return (
    sumBy(
      entries,
      ({ path }) => DIRECTORY_RECORD_BYTES + Buffer.byteLength(path),
    ) >= 0xffff
  );
}

/**
 * A ZIP without compression, so its size is known before the first byte. Objects are opened one at
 * a time as `body` is read. Destroying `body` stops the reading; a storage failure destroys `body`.
 */
export async function streamArchive(
  storage: Storage,
  entries: ArchiveEntry[],
): Promise<{ body: Readable; sizeBytes: number }> {
  const zip = new ZipFile();
  const body = zip.outputStream as PassThrough;
  let currentSource: Readable | undefined;
  zip.on('error', error => body.destroy(error));
  finished(body, () => currentSource?.destroy());

  const openSource = async (key: string): Promise<Readable> => {
    currentSource = await storage.readObject(key);
    currentSource.on('error', error => body.destroy(error));
    return body.destroyed ? currentSource.destroy() : currentSource;
  };

  // Directories come first: yazl recurses once for each directory that waits behind a file.
  for (const { path, modifiedAt } of entries.filter(entry => !entry.object)) {
    zip.addEmptyDirectory(path, { mtime: modifiedAt });
  }
  for (const { path, modifiedAt, object } of entries) {
    if (object) {
      zip.addReadStreamLazy(
        path,
        { mtime: modifiedAt, size: object.sizeBytes, compress: false },
        provideSource =>
          openSource(object.key).then(
            source => provideSource(null, source),
            error => body.destroy(error),
          ),
      );
    }
  }
  const sizeBytes = await new Promise<number>(resolve =>
    // @types/yazl omits the callback's parameter, which is the total size.
    zip.end(
      { forceZip64Format: needsZip64Trailer(entries), comment: '' },
      resolve as () => void,
    ),
  );
  return { body, sizeBytes };
}
