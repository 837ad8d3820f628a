import type { ArrangedItem } from './arrangement';
import { changeSelection } from './browserStore';
import { listMatchingIds, type FilterMatches } from './filterMatches';
import { sliceTileRange } from './rows';
import type { TileHit } from './tileHitTest';

/** The tile that a Shift-click extends from, and what the previous Shift-click from it added. */
export interface SelectionAnchor extends TileHit {
  rangeIds: string[];
}

interface Options {
  tiles: ArrangedItem[];
  matches: FilterMatches;
  selectedIds: ReadonlySet<string> | null;
  anchor: SelectionAnchor | null;
}

/** Without a usable anchor, a range starts at the first selected tile, or else at `tile`. */
function resolveAnchor(
  { tiles, selectedIds, anchor }: Options,
  tile: TileHit,
): SelectionAnchor {
  if (
    anchor &&
    selectedIds?.has(anchor.id) &&
    tiles[anchor.index]?.id === anchor.id
  ) {
    return anchor;
  }
  const index = tiles.findIndex(({ id }) => selectedIds?.has(id));
  const id = tiles[index]?.id;
  return { ...(id === undefined ? tile : { id, index }), rangeIds: [] };
}

/** The result of a Shift-click on `tile`. It replaces the previous range from the same anchor. */
export function extendSelection(
  options: Options,
  tile: TileHit,
): { selectedIds: Set<string>; anchor: SelectionAnchor } {
  const anchor = resolveAnchor(options, tile);
  const keptIds = changeSelection(
    options.selectedIds,
    anchor.rangeIds,
    false,
  ).add(anchor.id);
  const spannedIds = sliceTileRange(options.tiles, anchor.index, tile.index);
  const rangeIds = listMatchingIds(spannedIds, options.matches).filter(
    id => !keptIds.has(id),
  );
  return {
    selectedIds: changeSelection(keptIds, rangeIds, true),
    anchor: { ...anchor, rangeIds },
  };
}
