import type { ReactNode } from 'react';
import type { Folder } from '../../../../../domain/schemas/folders';
import { NewVersionSheet } from '../../../versions/components/NewVersionSheet';
import { SelectionNotesSheet } from '../../../versions/components/notes/SelectionNotesSheet';
import { StackSheet } from '../../../versions/components/StackSheet';
import { UnstackSheet } from '../../../versions/components/UnstackSheet';
import { useBrowserState, useSheetProps } from '../../browserStore';
import { listItemRefs, useItemSet } from '../../itemSets';
import { useFolderPaths } from '../../queryScope';

/** The sheets that add, stack and take out versions, and "Export notes" for items or for the open folder. */
export function VersionSheets({ folder }: { folder: Folder }): ReactNode {
  const itemIds = useBrowserState(state => state.sheetItemIds);
  const items = useItemSet(folder, itemIds);
  const folderPaths = useFolderPaths();
  const uploadProps = useSheetProps('newVersion');
  const notesProps = useSheetProps('notes');
  const stackProps = useSheetProps('stack');
  const unstackProps = useSheetProps('unstack');
  const endSelection = useBrowserState(state => state.endSelection);
  const [asset] = items.assets;
  return (
    <>
      {asset && <NewVersionSheet {...uploadProps} asset={asset} />}
      {asset && <UnstackSheet {...unstackProps} asset={asset} />}
      <StackSheet
        {...stackProps}
        projectId={folder.projectId}
        assets={items.assets}
        folderPaths={folderPaths}
        onStacked={endSelection}
      />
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
