/** A file that the app holds. It is JSON-serializable; only the device interprets `id`. */
export interface LocalFile {
  id: string;
  name: string;
  sizeBytes: number;
  /** As the picker claims it. The server decides from the bytes. */
  mime: string;
  /** A camera capture, which exists nowhere else on the device. */
  isOnlyCopy?: boolean;
}

export const DEFAULT_MIME = 'application/octet-stream';

export type PickSource =
  'library' | 'photoCamera' | 'videoCamera' | 'documents';

export interface PickOptions {
  imagesOnly?: boolean;
  limit?: number;
  /** Files up to the size of an attachment survive a restart, in a browser too. */
  durable?: boolean;
}

export type PermissionProblem = 'cameraDenied' | 'libraryDenied';

/** One folder of a picked or dropped tree, with its own files. */
export interface LocalFolder {
  /** The names from the picked folder down to this one. */
  path: string[];
  files: LocalFile[];
}

/** A cancelled pick has no files and no problem. */
export interface PickResult {
  files: LocalFile[];
  folders?: LocalFolder[];
  /** With `unreadable`, `files` holds the rest of the selection. */
  problem?: PermissionProblem | 'cameraUnavailable' | 'unreadable';
}

export interface FileDropHandlers {
  onDragChange(isDraggingOver: boolean): void;
  onDrop(result: PickResult): void;
}

interface PickerServices {
  /** Never rejects. It may return more than `options.limit` files. */
  pickFiles(source: PickSource, options: PickOptions): Promise<PickResult>;
  /** Never rejects. */
  pickFolder?(): Promise<PickResult>;
  openPermissionSettings?(): Promise<void>;
  /** `view` is the ref of a View. Returns the unsubscribe function. */
  watchFileDrops?(view: unknown, handlers: FileDropHandlers): () => void;
}

export interface TransferOptions {
  /** `transferredBytes` decreases when the platform repeats a request. `totalBytes` is a download's Content-Length. */
  onProgress(transferredBytes: number, totalBytes?: number): void;
  signal: AbortSignal;
}

export interface SendRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

export interface HttpReply {
  status: number;
  body: string;
}

export interface LocalFileServices {
  hasFile(file: LocalFile): Promise<boolean>;
  /** Makes `file` survive a restart where that needs no copy. Use the result in its place. Idempotent. */
  retainFile(file: LocalFile): Promise<LocalFile>;
  /** Deletes the app's copy. Idempotent, and never rejects. */
  releaseFile(file: LocalFile): Promise<void>;
  /** The caller releases the slice. */
  sliceFile(
    file: LocalFile,
    offset: number,
    length: number,
  ): Promise<LocalFile>;
  /** Lower-case hex SHA-256 of a file no larger than a chunk. */
  hashFile(file: LocalFile): Promise<string>;
  hashText(text: string): Promise<string>;
  /** PUTs a file that fits in memory. Resolves for every HTTP status. */
  sendFile(file: LocalFile, request: SendRequest): Promise<HttpReply>;
  /** A picture of the file for `CachedImage`, or null if the device cannot make one. */
  getPreviewUri(file: LocalFile): Promise<string | null>;
}

export interface RemoteFile {
  url: string;
  fileName: string;
  /** Null when the server does not know it in advance. */
  sizeBytes: number | null;
  mime: string;
}

/** A download failed although the server answered. Any other rejection is a network failure. */
export class DownloadError extends Error {
  constructor(readonly reason: 'refused' | 'incomplete' | 'deviceFull') {
    super(`Download failed: ${reason}`);
  }
}

interface DownloadServices {
  /** The caller releases the result. */
  downloadFile(
    remote: RemoteFile,
    options: TransferOptions,
  ): Promise<LocalFile>;
  /** Hands `remote` to the system's download manager if it is too large for `downloadFile`. */
  delegateDownload?(remote: RemoteFile): boolean;
  /** Saves a copy in Downloads. Every device has this, `shareFile` or both. */
  saveFile?(file: LocalFile): Promise<void>;
  shareFile?(file: LocalFile): Promise<void>;
}

export interface StoredMedia {
  key: string;
  uri: string;
  sizeBytes: number;
}

/** Media kept offline, by account scope and media key. */
export interface MediaStore {
  listMedia(scope: string): Promise<StoredMedia[]>;
  storeMedia(scope: string, key: string, file: LocalFile): Promise<StoredMedia>;
  deleteMedia(scope: string, media: StoredMedia): Promise<void>;
}

export interface UploadActivity {
  title: string;
  percent: number;
  isPaused: boolean;
}

interface BackgroundServices {
  /** Keeps uploads running as far as the platform allows. Null ends that. */
  setUploadActivity(activity: UploadActivity | null): void;
  /** Stops the screen from locking, which would suspend the app. Returns the release function. */
  keepScreenAwake?(): () => void;
  /** Reports when the system freezes the app and its connections. Returns the unsubscribe function. */
  watchSuspension?(listener: (isSuspended: boolean) => void): () => void;
}

export interface FileServices
  extends
    PickerServices,
    LocalFileServices,
    DownloadServices,
    BackgroundServices {
  mediaStore: MediaStore;
}
