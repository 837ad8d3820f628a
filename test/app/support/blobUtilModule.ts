import { createHash } from 'node:crypto';
import { basename, dirname } from 'node:path';

const DOCUMENT_DIRECTORY = '/container/Documents';
export const CACHE_DIRECTORY = '/container/Caches';

/**
 * The native module of react-native-blob-util, on a disk in memory. Like the iOS one, it takes
 * only plain paths, and `mv` fails if the target exists. Sizes are strings, as on both platforms.
 */
export function createBlobUtilModule(disk = new Map<string, Buffer>()) {
  const directories = new Set<string>();
  const listPathsUnder = (paths, root) =>
    [...paths].filter(path => path === root || path.startsWith(`${root}/`));
  const describeFile = path => ({
    path,
    filename: path.split('/').at(-1),
    size: String(disk.get(path).length),
    lastModified: '0',
    type: 'file',
  });
  return {
    disk,
    getConstants: () => ({
      DocumentDir: DOCUMENT_DIRECTORY,
      CacheDir: CACHE_DIRECTORY,
    }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    mkdir: async path => {
      if (directories.has(path)) {
        throw Object.assign(new Error(`Directory '${path}' already exists`), {
          code: 'EEXIST',
        });
      }
      directories.add(path);
    },
    exists: (path, callback) =>
      callback(disk.has(path) || directories.has(path), directories.has(path)),
    ls: async parent =>
      [...directories, ...disk.keys()]
        .filter(path => dirname(path) === parent)
        .map(path => basename(path)),
    cp: (source, target, callback) => {
      if (!disk.has(source)) {
        return callback(`“${source}” couldn’t be copied`, false);
      }
      disk.set(target, disk.get(source));
      callback(null, true);
    },
    stat: (path, callback) =>
      disk.has(path)
        ? callback(null, describeFile(path))
        : callback(`failed to stat path \`${path}\``),
    lstat: (path, callback) =>
      callback(null, listPathsUnder(disk.keys(), path).map(describeFile)),
    mv: (source, target, callback) => {
      const parent = target.slice(0, target.lastIndexOf('/'));
      if (!disk.has(source) || disk.has(target) || !directories.has(parent)) {
        return callback(`“${source}” couldn’t be moved`);
      }
      disk.set(target, disk.get(source));
      disk.delete(source);
      callback(null, true);
    },
    unlink: (path, callback) => {
      listPathsUnder(disk.keys(), path).forEach(filePath =>
        disk.delete(filePath),
      );
      listPathsUnder(directories, path).forEach(directory =>
        directories.delete(directory),
      );
      callback(null);
    },
    slice: jest.fn(async (source, target, start, end) => {
      disk.set(target, disk.get(source).subarray(start, end));
      return target;
    }),
    writeFile: async (path, encoding, text) => {
      disk.set(path, Buffer.from(text, encoding));
    },
    hash: async (path, algorithm) =>
      createHash(algorithm).update(disk.get(path)).digest('hex'),
    df: jest.fn(callback => callback(null, { free: 1e9, total: 64e9 })),
    excludeFromBackupKey: jest.fn(async () => [null]),
    copyToMediaStore: jest.fn(
      async () => 'content://media/external/downloads/1',
    ),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
    enableProgressReport: jest.fn(),
    enableUploadProgressReport: jest.fn(),
  };
}
