import type { ReactNode } from 'react';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Project } from '../../../../../domain/schemas/projects';
import type { QueryControls } from '../../hooks/useQueryControls';
import { CollectionNameSheets } from '../collections/CollectionNameSheets';
import { FilterSheet } from '../filter/FilterSheet';
import { GroupSheet } from './GroupSheet';
import { SheetSlot } from './SheetSlot';
import { SortSheet } from './SortSheet';
import { ViewSheet } from './ViewSheet';

interface Props {
  project: Project;
  collection: Collection | undefined;
  controls: QueryControls;
  /** Undefined while assets are still loading. */
  matchCount: number | undefined;
  onOpenCollection: (collectionId: string) => void;
}

/** The sheets that change the view and the filter, or save them as a collection. */
export function QuerySheets({
  project: { id: projectId, permissions },
  collection,
  controls,
  matchCount,
  onOpenCollection,
}: Props): ReactNode {
  const { view, filter, updateView, updateFilter, applyToAllFolders } =
    controls;
  const viewProps = { projectId, view, updateView };
  return (
    <>
      <SheetSlot names={['view']}>
        <ViewSheet {...viewProps} applyToAllFolders={applyToAllFolders} />
      </SheetSlot>
      <SheetSlot names={['sort']}>
        <SortSheet {...viewProps} />
      </SheetSlot>
      <SheetSlot names={['group']}>
        <GroupSheet {...viewProps} updateFilter={updateFilter} />
      </SheetSlot>
      <SheetSlot names={['filter']}>
        <FilterSheet
          projectId={projectId}
          filter={filter}
          updateFilter={updateFilter}
          matchCount={matchCount}
          canSave={!collection && permissions.includes('organize')}
        />
      </SheetSlot>
      <SheetSlot names={['newCollection', 'renameCollection']}>
        <CollectionNameSheets
          projectId={projectId}
          collection={collection}
          controls={controls}
          onCreated={onOpenCollection}
        />
      </SheetSlot>
    </>
  );
}
