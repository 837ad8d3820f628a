import { fileURLToPath } from 'node:url';
import { ConfigurationError } from '../settings';
import { DirectoryStorage } from './directoryStorage';
import { StorageUnavailableError, type Storage } from './storage';

export async function openStorage(storageUrl: string): Promise<Storage> {
  const url = new URL(storageUrl);
  try {
    if (url.protocol === 'file:') {
      return await DirectoryStorage.open(fileURLToPath(url));
    }
    // The AWS SDK is slow to load, so only servers that use it do.
    const { S3Storage } = await import('./s3Storage');
    return await S3Storage.open(url);
  } catch (error) {
    const { code, name, message } = error as NodeJS.ErrnoException;
    const reason = error instanceof StorageUnavailableError ? message : name;
    throw new ConfigurationError(
      `Cannot open the storage (${code ?? reason}). Set STORAGE_URL to a writable directory or an existing bucket.`,
    );
  }
}
