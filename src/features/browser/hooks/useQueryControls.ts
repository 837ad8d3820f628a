import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { EMPTY_FILTER } from '../../../../domain/filtering';
import type { FolderQuery } from '../../../../domain/folderQuery';
import type { Collection } from '../../../../domain/schemas/collections';
import {
  assetFilterSchema,
  type AssetFilter,
} from '../../../../domain/schemas/filters';
import { useLatestCallback } from '../../../shared/hooks/useLatestCallback';
import { useStructuralSharing } from '../../../shared/hooks/useStructuralSharing';
import { FILTER_KEY_PREFIX } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useProjectFields } from '../../../sync/overviewHooks';
import { resolveViewPrefs, type ViewPrefs } from '../viewPrefs';
import { useViewPrefs, type ViewControls } from './useViewPrefs';

const storedFilterSchema = assetFilterSchema.catch(EMPTY_FILTER);

export interface FilterControls {
  filter: AssetFilter;
  updateFilter: (changes: Partial<AssetFilter>) => void;
}

/** What the viewer has changed in a collection. The team sees it only once it is saved. */
export interface CollectionDraft {
  content: Pick<Collection, 'filter' | 'view'>;
  discardChanges: () => void;
}

interface Controls extends ViewControls, FilterControls {
  draft?: CollectionDraft;
}

export interface QueryControls extends Controls {
  query: FolderQuery;
}

function useFolderControls(projectId: string, folderId: string): Controls {
  // Stored apart from the view, since "Use for all folders" must not hide assets elsewhere.
  const [filter, setFilter] = usePreference({
    key: FILTER_KEY_PREFIX + folderId,
    schema: storedFilterSchema,
  });
  return {
    ...useViewPrefs(projectId, folderId),
    filter,
    updateFilter: changes => setFilter({ ...filter, ...changes }),
  };
}

interface CollectionChanges {
  collectionId?: string;
  filter?: Partial<AssetFilter>;
  view?: Partial<ViewPrefs>;
}

/** Holds only the changed properties, so that a teammate's changes to the others still arrive. */
function useCollectionControls(
  projectId: string,
  collection: Collection | undefined,
): Controls | undefined {
  const fields = useProjectFields(projectId);
  const collectionId = collection?.id;
  const [changes, setChanges] = useState<CollectionChanges>({ collectionId });
  if (changes.collectionId !== collectionId) {
    setChanges({ collectionId });
  }
  if (!collection) {
    return undefined;
  }
  const saved = {
    filter: collection.filter,
    view: resolveViewPrefs(collection.view, fields),
  };
  const content = {
    filter: { ...saved.filter, ...changes.filter },
    view: resolveViewPrefs({ ...saved.view, ...changes.view }, fields),
  };
  return {
    ...content,
    updateFilter: filter =>
      setChanges(last => ({ ...last, filter: { ...last.filter, ...filter } })),
    updateView: view =>
      setChanges(last => ({ ...last, view: { ...last.view, ...view } })),
    draft: isEqual(content, saved)
      ? undefined
      : { content, discardChanges: () => setChanges({ collectionId }) },
  };
}

/** The filter and view of `collection` if there is one, or else of the folder. */
export function useQueryControls(
  projectId: string,
  folderId: string,
  collection: Collection | undefined,
): QueryControls {
  const folderControls = useFolderControls(projectId, folderId);
  const controls =
    useCollectionControls(projectId, collection) ?? folderControls;
  const { view, filter } = controls;
  const { sortField, sortDir, groupBy } = view;
  // A preference is parsed anew on each change, which would render every part of an open sheet.
  const values = useStructuralSharing({
    view,
    filter,
    query: { folderId, sortField, sortDir, groupBy, filter },
  });
  const updateView = useLatestCallback(controls.updateView);
  const updateFilter = useLatestCallback(controls.updateFilter);
  return { ...controls, ...values, updateView, updateFilter };
}
