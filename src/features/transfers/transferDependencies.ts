import type { ApiClient } from '../../shared/api/apiClient';
import type {
  FileServices,
  LocalFileServices,
} from '../../shared/device/files';
import type { RecordStore } from '../../shared/device/recordStore';
import type { Sync } from '../../sync/sync';

/** What the upload queue and the offline library need. None of it imports React Native. */
export interface TransferDependencies {
  api: ApiClient;
  sync: Sync;
  files: LocalFileServices & Pick<FileServices, 'downloadFile' | 'mediaStore'>;
  records: RecordStore;
  /** The prefix of the account's scopes in `records`. */
  storageScope: string;
}
