import type { ReactNode } from 'react';
import type { Folder } from '../../../../../domain/schemas/folders';
import { NewVersionSheet } from '../../../versions/components/NewVersionSheet';
import { SelectionNotesSheet } from '../../../versions/components/notes/SelectionNotesSheet';
import { useBrowserState, useSheetProps } from '../../browserStore';
import { listItemRefs, useItemSet } from '../../itemSets';

/** "Upload new version" for one asset, and "Export notes" for items or for the open folder. */
export function VersionSheets({ folder }: { folder: Folder }): ReactNode {
  const itemIds = useBrowserState(state => state.sheetItemIds);
  const items = useItemSet(folder, itemIds);
  const uploadProps = useSheetProps('newVersion');
  const notesProps = useSheetProps('notes');
  const [asset] = items.assets;
  return (
    <>
      {asset && <NewVersionSheet {...uploadProps} asset={asset} />}
      <SelectionNotesSheet
        {...notesProps}
        projectId={folder.projectId}
        items={
          itemIds.includes(folder.id)
            ? [{ type: 'folder', id: folder.id }]
            : listItemRefs(items)
        }
      />
    </>
  );
}
