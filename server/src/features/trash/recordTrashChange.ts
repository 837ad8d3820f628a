import { sortBy } from 'es-toolkit';
import { matchAnyId } from '../../platform/database';
import type { ActivityOf } from '../activity/events';
import { recordActivity } from '../activity/recordActivity';
import type { AuthorizedWrite } from '../writing/writeProject';
import { listTrashRows, type TrashRow } from './records';
import { deletions } from './tables';

export async function recordTrashChange(
  write: AuthorizedWrite,
  change: ActivityOf<'trash'>['change'],
  rows: TrashRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await recordActivity(write, write.access.viewer, {
    type: 'trash',
    change,
    items: sortBy(rows, [row => row.deletion.sequence]).map(
      ({ deletion, name, version }) => ({
        type: deletion.itemType,
        id: deletion.itemId,
        name,
        versionNumber: version?.number,
      }),
    ),
  });
}

/** Records the Trash entries that `write` has just added. */
export async function recordDeletions(
  write: AuthorizedWrite,
  deletionIds: string[],
): Promise<void> {
  const isAdded = matchAnyId(deletions.id, deletionIds);
  await recordTrashChange(
    write,
    'deleted',
    await listTrashRows(write.tx, write.projectId, isAdded, deletionIds.length),
  );
}
