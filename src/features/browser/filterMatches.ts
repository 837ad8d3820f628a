import { createContext } from 'react';

/** The assets that match the filter at this moment; null without a filter. No folder matches one. */
export type FilterMatches = ReadonlySet<string> | null;

export const FilterMatchesContext = createContext<FilterMatches>(null);

/** What Select all, a group's checkbox or a drag takes of `ids`. Anything else needs its own tap. */
export function listMatchingIds(
  ids: string[],
  matches: FilterMatches,
): string[] {
  return matches ? ids.filter(id => matches.has(id)) : ids;
}

/** Whether some of `ids` are selected, and selecting all would add none. */
export function isFullySelected(
  ids: string[],
  selectedIds: ReadonlySet<string>,
  matches: FilterMatches,
): boolean {
  const isSelected = (id: string): boolean => selectedIds.has(id);
  return (
    ids.some(isSelected) && listMatchingIds(ids, matches).every(isSelected)
  );
}
