import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { EMPTY_FILTER } from '../../../../../domain/filtering';
import {
  collectionNameSchema,
  type Collection,
} from '../../../../../domain/schemas/collections';
import { PromptSheet } from '../../../../shared/ui/PromptSheet';
import { useSheetProps } from '../../browserStore';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import type { QueryControls } from '../../hooks/useQueryControls';

interface Props {
  projectId: string;
  /** The open collection, if any. */
  collection: Collection | undefined;
  controls: QueryControls;
  onCreated: (collectionId: string) => void;
}

/** "Save as collection", and the open collection's Rename. */
export function CollectionNameSheets({
  projectId,
  collection,
  controls,
  onCreated,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const actions = useCollectionActions(projectId);
  const createProps = useSheetProps('newCollection');
  const renameProps = useSheetProps('renameCollection');
  // The same for each attempt, so that a retry after a lost reply is not refused for its name.
  const [id, setId] = useState(() => createUuid());
  const formProps = {
    label: t('common:name'),
    submitLabel: t('common:save'),
    schema: collectionNameSchema,
  };

  const saveAsCollection = async (name: string): Promise<void> => {
    const { query, filter, view } = controls;
    const { folderId } = query;
    await actions.createCollection({ id, name, folderId, filter, view });
    setId(createUuid());
    // The filter now lives in the new collection, so its origin goes back to how it was.
    if (collection) {
      controls.draft?.discardChanges();
    } else {
      controls.updateFilter(EMPTY_FILTER);
    }
    onCreated(id);
  };

  return (
    <>
      <PromptSheet
        {...createProps}
        {...formProps}
        title={t('collection.create')}
        inputProps={{ hint: t('collection.createHint') }}
        onSubmit={saveAsCollection}
      />
      {collection && (
        <PromptSheet
          {...renameProps}
          {...formProps}
          title={t('common:rename')}
          initialText={collection.name}
          onSubmit={name => actions.updateCollection(collection.id, { name })}
        />
      )}
    </>
  );
}
