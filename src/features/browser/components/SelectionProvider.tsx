import type { ReactNode } from 'react';
import type { Folder } from '../../../../domain/schemas/folders';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { listShownIds, type Arrangement } from '../arrangement';
import { useBrowserState } from '../browserStore';
import {
  FilterMatchesContext,
  isFullySelected,
  type FilterMatches,
} from '../filterMatches';
import { useItemSet, type ItemSet } from '../itemSets';

interface Selection {
  /** The records of the selected items, in the order shown. */
  items: ItemSet;
  /** Every item that could be selected, in the order shown. Empty outside multi-select. */
  shownIds: string[];
  isAllSelected: boolean;
  /** False while the folder is partly loaded, when "all" would miss items. */
  canSelectAll: boolean;
}

const [SelectionContext, useSelection] =
  createRequiredContext<Selection>('SelectionContext');
export { useSelection };

interface Props {
  folder: Folder;
  arrangement: Arrangement;
  matches: FilterMatches;
  canSelectAll: boolean;
  children: ReactNode;
}

/** A hook of its own, so that React Compiler doesn't repeat it when the selection changes. */
function useShownIds(arrangement: Arrangement | null): string[] {
  'use memo';
  return arrangement ? listShownIds(arrangement) : [];
}

/** Resolves the selection once for all bars. A change renders only the users of `useSelection`. */
export function SelectionProvider({
  folder,
  arrangement,
  matches,
  canSelectAll,
  children,
}: Props): ReactNode {
  const selectedIds = useBrowserState(state => state.selectedIds);
  const shownIds = useShownIds(selectedIds && arrangement);
  const ids = shownIds.filter(id => selectedIds?.has(id));
  const items = useItemSet(folder, ids);
  const isAllSelected =
    selectedIds !== null && isFullySelected(shownIds, selectedIds, matches);
  return (
    <SelectionContext value={{ items, shownIds, isAllSelected, canSelectAll }}>
      <FilterMatchesContext value={matches}>{children}</FilterMatchesContext>
    </SelectionContext>
  );
}
