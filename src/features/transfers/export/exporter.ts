import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../../../shared/api/requestError';
import type {
  FileServices,
  LocalFile,
  RemoteFile,
} from '../../../shared/device/files';
import { runWithStallTimeout } from '../../../shared/api/stallTimeout';
import type { RequestLink } from '../fileActionsContext';

interface ExportState {
  /** `delegated`: the system's download manager has taken over. */
  phase: 'idle' | 'running' | 'delegated' | 'downloaded' | 'failed';
  remote?: RemoteFile;
  receivedBytes: number;
  /** A ZIP's size is known only once its download has started. */
  totalBytes?: number;
  errorMessage?: string;
}

/** Downloads one export at a time. */
export class Exporter {
  readonly state = createStore<ExportState>(() => ({
    phase: 'idle',
    receivedBytes: 0,
  }));
  private run: AbortController | undefined;
  private requestLink: RequestLink | undefined;
  private file: LocalFile | undefined;

  constructor(
    private readonly serverUrl: string,
    private readonly files: Pick<
      FileServices,
      'downloadFile' | 'delegateDownload' | 'releaseFile'
    >,
  ) {}

  /** Never rejects; a failure becomes `errorMessage`. */
  async startExport(requestLink: RequestLink): Promise<void> {
    this.cancelExport();
    this.requestLink = requestLink;
    this.run = new AbortController();
    const { signal } = this.run;
    this.state.setState({ phase: 'running', receivedBytes: 0 }, true);
    try {
      const link = await requestLink(signal);
      if (!signal.aborted) {
        await this.downloadRemoteFile(
          { ...link, url: this.serverUrl + link.url },
          signal,
        );
      }
    } catch (error) {
      if (!signal.aborted) {
        this.state.setState({
          phase: 'failed',
          errorMessage: getErrorMessage(error),
        });
      }
    }
  }

  /** Requests a new link, since the previous one may have expired. */
  retryExport(): void {
    if (this.requestLink) {
      this.startExport(this.requestLink);
    }
  }

  cancelExport(): void {
    this.run?.abort();
    const file = this.takeFile();
    if (file) {
      this.files.releaseFile(file);
    }
  }

  /** Ends the export, and passes the downloaded file to the caller, who releases it. */
  takeFile(): LocalFile | undefined {
    const { file } = this;
    this.file = undefined;
    this.state.setState({ phase: 'idle' });
    return file;
  }

  private async downloadRemoteFile(
    remote: RemoteFile,
    signal: AbortSignal,
  ): Promise<void> {
    if (this.files.delegateDownload?.(remote)) {
      this.state.setState({ phase: 'delegated', remote });
      return;
    }
    this.state.setState({ remote });
    const file = await runWithStallTimeout(
      options => this.files.downloadFile(remote, options),
      {
        signal,
        onProgress: (receivedBytes, totalBytes) =>
          this.state.setState({ receivedBytes, totalBytes }),
      },
    );
    if (signal.aborted) {
      await this.files.releaseFile(file);
    } else {
      this.file = file;
      this.state.setState({
        phase: 'downloaded',
        receivedBytes: file.sizeBytes,
      });
    }
  }
}
