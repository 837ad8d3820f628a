import type { Status } from '../../../../domain/schemas/assets';
import type { Viewer } from '../access/viewer';
import type { ProjectWrite } from '../sync/writeProject';

/** Something a viewer did that others may be notified of. */
export type Activity =
  | { type: 'comment'; commentId: string }
  | { type: 'upload'; assetId: string; versionNumber: number }
  | { type: 'status'; assetIds: string[]; status: Status }
  | { type: 'share_view'; shareId: string };

/** Call inside the transaction that made the change. */
export async function recordActivity(
  _write: Pick<ProjectWrite, 'tx' | 'projectId' | 'now'>,
  _actor: Viewer,
  _activity: Activity,
): Promise<void> {}
