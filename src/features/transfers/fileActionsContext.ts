import { createRequiredContext } from '../../shared/createRequiredContext';
import type { PermissionProblem, RemoteFile } from '../../shared/device/files';

/** The link's `url` is relative to the server's address. */
export type RequestLink = () => Promise<RemoteFile>;

export interface FileActions {
  explainPermission(problem: PermissionProblem): void;
  startExport(requestLink: RequestLink): void;
}

export const [FileActionsContext, useFileActions] =
  createRequiredContext<FileActions>('FileActionsContext');
