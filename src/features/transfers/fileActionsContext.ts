import { createRequiredContext } from '../../shared/createRequiredContext';
import type { PermissionProblem, RemoteFile } from '../../shared/device/files';

/** The link's `url` is relative to the server's address. `signal` aborts when the user cancels. */
export type RequestLink = (signal: AbortSignal) => Promise<RemoteFile>;

export interface FileActions {
  /** A picker is open, or is still fetching or copying the chosen files. */
  isPicking: boolean;
  /** Sets `isPicking` until `pick` settles. */
  trackPick<Result>(pick: Promise<Result>): Promise<Result>;
  explainPermission(problem: PermissionProblem): void;
  startExport(requestLink: RequestLink): void;
}

export const [FileActionsContext, useFileActions] =
  createRequiredContext<FileActions>('FileActionsContext');
