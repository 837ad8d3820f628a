import { compact, uniq, without } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { selectFolders } from '../../../sync/selectors';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { findCommonParentId, type LocatedItem } from '../itemRecords';
import {
  listDestinationProjects,
  listPickerNodes,
  type Destination,
  type PickerAction,
  type PickerNode,
} from '../pickerTree';

export interface PickerInput {
  projectId: string;
  action: PickerAction;
  /** Empty for `choose`, which starts at `initialFolderId`. */
  items: LocatedItem[];
  initialFolderId?: string;
}

interface FolderTree {
  nodes: PickerNode[];
  /** The folder that holds all the items, if one does. */
  currentFolderId: string | null;
  /** Undefined once the chosen folder is hidden, deleted or disabled. */
  selectedNode: PickerNode | undefined;
  selectFolder(folder: Destination): void;
  toggleNode(node: PickerNode): void;
  getLoadState(node: PickerNode): 'loaded' | 'loading' | 'failed';
}

/** The folder picker's state. It starts at the items' folder, and loads another project when opened. */
export function useFolderTree({
  projectId,
  action,
  items,
  initialFolderId,
}: PickerInput): FolderTree {
  const sync = useSync();
  const state = useSyncState(current => current);
  const parentIds = compact(
    uniq([initialFolderId, ...items.map(item => item.parentId)]),
  );
  const currentFolderId = findCommonParentId(items);
  const sourceIds = items
    .filter(item => item.type === 'folder')
    .map(item => item.id);

  const [selectedId, setSelectedId] = useState(
    initialFolderId ?? currentFolderId,
  );
  const [expandedIds, setExpandedIds] = useState(() => {
    const folders = selectFolders(state, projectId);
    return [
      ...parentIds.flatMap(id => folders.get(id)?.path ?? []),
      ...parentIds,
      ...sourceIds.slice(0, 1),
    ];
  });
  const nodes = listPickerNodes(
    state,
    listDestinationProjects(state, projectId, action),
    new Set(expandedIds),
    new Set(sourceIds),
  );

  const listExpandedProjectIds = useEffectEvent(() =>
    nodes.filter(node => node.isExpanded).map(node => node.projectId),
  );
  useEffect(() => sync.retainProjects(() => listExpandedProjectIds()), [sync]);

  const expandFolder = (folder: Destination): void => {
    setExpandedIds(ids => [...ids, folder.id]);
    // Another project may be in memory from the device's store, and out of date.
    if (
      folder.projectId !== projectId ||
      !state.projects[projectId]?.isComplete
    ) {
      sync.pullProject(folder.projectId);
    }
  };

  return {
    nodes,
    currentFolderId,
    selectedNode: nodes.find(
      node => node.id === selectedId && !node.isDisabled,
    ),
    selectFolder: folder => {
      setSelectedId(folder.id);
      expandFolder(folder);
    },
    toggleNode: node =>
      node.isExpanded
        ? setExpandedIds(ids => without(ids, node.id))
        : expandFolder(node),
    getLoadState: node => {
      const project = state.projects[node.projectId];
      if (node.depth > 0 || !node.isExpanded || project?.isComplete) {
        return 'loaded';
      }
      return project?.error ? 'failed' : 'loading';
    },
  };
}
