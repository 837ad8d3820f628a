import type { Folder } from '../../../domain/schemas/folders';
import type { Project } from '../../../domain/schemas/projects';
import { sortByName } from '../../../domain/sorting';
import { selectChildFolders } from '../../sync/selectors';
import type { SyncState } from '../../sync/state';
import type { PlaceAction } from './api/itemApi';

const MAX_LEVEL_INDENT = 18;
const MAX_TOTAL_INDENT = 72;

export type PickerAction = PlaceAction | 'choose';

export type Destination = Pick<Folder, 'id' | 'projectId' | 'name'>;

export interface PickerNode extends Destination {
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
  /** True for a folder that is being moved or copied, and for its descendants. */
  isDisabled: boolean;
}

/** The items' own project, and for a copy the workspace's other writable projects after it. */
export function listDestinationProjects(
  state: SyncState,
  projectId: string,
  action: PickerAction,
): Project[] {
  const projects = state.overview?.projects ?? [];
  const source = projects.find(project => project.id === projectId);
  if (!source) {
    return [];
  }
  const otherProjects = projects.filter(
    project =>
      project !== source &&
      project.workspaceId === source.workspaceId &&
      project.permissions.includes('organize'),
  );
  return action === 'copy' ? [source, ...sortByName(otherProjects)] : [source];
}

/** The visible rows of the projects' folder trees, depth first. */
export function listPickerNodes(
  state: SyncState,
  projects: Project[],
  expandedIds: ReadonlySet<string>,
  sourceIds: ReadonlySet<string>,
): PickerNode[] {
  const listBranch = (
    { id, projectId, name }: Destination,
    parent?: PickerNode,
  ): PickerNode[] => {
    const children = selectChildFolders(state, projectId, id);
    const isExpanded = expandedIds.has(id);
    // A project is pulled when its root is expanded, so until then it may have unknown folders.
    const isUnloadedRoot =
      !parent && !(isExpanded && state.projects[projectId]?.isComplete);
    const node = {
      id,
      projectId,
      name,
      depth: parent ? parent.depth + 1 : 0,
      hasChildren: children.length > 0 || isUnloadedRoot,
      isExpanded,
      isDisabled: sourceIds.has(id) || Boolean(parent?.isDisabled),
    };
    const visibleChildren = node.isExpanded ? sortByName(children) : [];
    return [node, ...visibleChildren.flatMap(child => listBranch(child, node))];
  };
  return projects.flatMap(({ id, rootFolderId, name }) =>
    listBranch({ id: rootFolderId, projectId: id, name }),
  );
}

/** The indent for each level. It shrinks as the tree deepens, so that names keep their room. */
export function measureLevelIndent(nodes: PickerNode[]): number {
  const maxDepth = nodes.reduce((max, { depth }) => Math.max(max, depth), 1);
  return Math.min(MAX_LEVEL_INDENT, MAX_TOTAL_INDENT / maxDepth);
}
