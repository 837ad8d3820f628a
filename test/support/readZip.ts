import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** The text of each entry, by path. A directory's path ends in a slash. */
export async function readZip(bytes: Buffer): Promise<Record<string, string>> {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const openEntry = promisify(zip.openReadStream.bind(zip));
  const contents = {};
  await new Promise((resolve, reject) => {
    zip.on('end', resolve).on('error', reject);
    zip.on('entry', async entry => {
      contents[entry.fileName] = await openEntry(entry)
        .then(text)
        .catch(reject);
      zip.readEntry();
    });
    zip.readEntry();
  });
  return contents;
}
