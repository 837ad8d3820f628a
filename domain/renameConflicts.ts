import { toNameKey } from './text';

interface Rename {
  id: string;
  parentId: string | null;
  oldName: string;
  name: string;
}

function toSiblingKey(parentId: string | null, name: string): string {
  return `${parentId}/${toNameKey(name)}`;
}

/**
 * The ids of the renames whose new name is taken once all the others apply. `siblings` are the
 * present children of the items' folders. Of two items that ask for one name, the first gets it.
 */
export function findRenameConflicts(
  renames: readonly Rename[],
  siblings: readonly { parentId: string | null; name: string }[],
): Set<string> {
  const changes = renames
    .map(({ id, parentId, oldName, name }) => ({
      id,
      oldKey: toSiblingKey(parentId, oldName),
      newKey: toSiblingKey(parentId, name),
    }))
    .filter(({ oldKey, newKey }) => oldKey !== newKey);
  const keptKeys = new Set(
    siblings.map(({ parentId, name }) => toSiblingKey(parentId, name)),
  );
  changes.forEach(({ oldKey }) => keptKeys.delete(oldKey));

  const refused: typeof changes = [];
  const acceptedByNewKey = new Map<string, (typeof changes)[number]>();
  for (const change of changes) {
    if (keptKeys.has(change.newKey) || acceptedByNewKey.has(change.newKey)) {
      refused.push(change);
    } else {
      acceptedByNewKey.set(change.newKey, change);
    }
  }

  // A refused item keeps its old name, which refuses the item that was to take it.
  const conflictIds = new Set<string>();
  for (let change = refused.pop(); change; change = refused.pop()) {
    conflictIds.add(change.id);
    const blocked = acceptedByNewKey.get(change.oldKey);
    if (blocked && !conflictIds.has(blocked.id)) {
      refused.push(blocked);
    }
  }
  return conflictIds;
}
