import { difference, xor } from 'es-toolkit';
import { useState } from 'react';
import type { Deletion } from '../../../../domain/schemas/items';
import { absorbSecondTap } from '../../../shared/ui/DoubleTapGuard';
import { formatDeletionName, formatSubject } from '../bulkReport';
import { useRestoreItems } from './useRestoreItems';

export interface TrashSelection {
  /** Null outside multi-select. */
  selectedIds: string[] | null;
  restoringIds: string[];
  setSelectedIds(ids: string[] | null): void;
  toggleDeletion(id: string): void;
  /** Those that fail stay selected. */
  restoreDeletions(deletions: Deletion[]): Promise<void>;
}

export function useTrashSelection(projectId: string): TrashSelection {
  const restoreItems = useRestoreItems(projectId);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [restoringIds, setRestoringIds] = useState<string[]>([]);

  const restoreDeletions = async (deletions: Deletion[]): Promise<void> => {
    const ids = deletions.map(({ id }) => id);
    const subject = formatSubject(
      deletions.map(deletion => ({ name: formatDeletionName(deletion) })),
    );
    // The next row's Restore button is about to take the pressed one's place.
    absorbSecondTap();
    setRestoringIds(current => current.concat(ids));
    const { failedIds } = await restoreItems(ids, subject);
    setRestoringIds(current => difference(current, ids));
    // A selection that began while one row was restored must stay.
    if (selectedIds) {
      setSelectedIds(current =>
        current && failedIds.length > 0 ? failedIds : null,
      );
    }
  };

  return {
    selectedIds,
    restoringIds,
    setSelectedIds,
    toggleDeletion: id => setSelectedIds(current => xor(current ?? [], [id])),
    restoreDeletions,
  };
}
