import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog, type DialogProps } from '../../../shared/hooks/useDialog';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { AudienceNotice } from '../../../sync/AudienceNotice';
import { useProject } from '../../../sync/overviewHooks';
import { useSync } from '../../../sync/syncContext';
import { requestNewFolder } from '../api/itemApi';
import { formatSubject } from '../bulkReport';
import { useFolderTree, type PickerInput } from '../hooks/useFolderTree';
import {
  measureLevelIndent,
  type Destination,
  type PickerNode,
} from '../pickerTree';
import { FolderPickerRow } from './FolderPickerRow';
import { NameSheet } from './NameSheet';

/** How many rows show above the selected one when the list opens. */
const LEADING_ROW_COUNT = 6;

export function FolderPicker({
  visible,
  input,
  onAnswer,
}: DialogProps<PickerInput, Destination>): ReactNode {
  const { t } = useTranslation(['folders', 'common']);
  const api = useApi();
  const sync = useSync();
  const nameDialog = useDialog(NameSheet);
  const {
    nodes,
    currentFolderId,
    selectedNode,
    selectFolder,
    toggleNode,
    getLoadState,
  } = useFolderTree(input);
  const { action, items } = input;
  const isAlreadyThere =
    action === 'move' && selectedNode?.id === currentFolderId;
  const source = useProject(input.projectId);
  const destination = useProject(selectedNode?.projectId ?? input.projectId);
  const firstRowIndex =
    nodes.findIndex(node => node === selectedNode) - LEADING_ROW_COUNT;

  const createFolder = (parent: Destination): void => {
    selectFolder(parent);
    nameDialog.open({
      saveName: async name => {
        const folder = await requestNewFolder(api, {
          parentId: parent.id,
          name,
        });
        await sync.pullProject(folder.projectId);
        selectFolder(folder);
      },
    });
  };

  const indent = measureLevelIndent(nodes);

  const getNote = (node: PickerNode): string | null => {
    const loadState = getLoadState(node);
    if (loadState !== 'loaded') {
      return t(loadState === 'failed' ? 'picker.loadFailed' : 'common:loading');
    }
    return node.id === currentFolderId ? t('picker.current') : null;
  };

  const destinationNotes = (
    <>
      {selectedNode && !isAlreadyThere && (
        <AudienceNotice folder={selectedNode} />
      )}
      <Text size={13} color="inkSoft" numberOfLines={2} centered>
        {selectedNode
          ? t(isAlreadyThere ? 'picker.alreadyHere' : 'picker.destination', {
              folderName: selectedNode.name,
            })
          : t('picker.noDestination')}
      </Text>
      {source?.isPrivate && destination && destination !== source && (
        <Text
          role="alert"
          size={13}
          weight="medium"
          color="needsReview"
          centered
        >
          {t('picker.leavesPrivate', { name: destination.name })}
        </Text>
      )}
    </>
  );
  const footer = (
    <>
      {action !== 'choose' && destinationNotes}
      <Button
        label={t(`picker.confirm.${action}`)}
        disabled={!selectedNode || isAlreadyThere}
        onPress={() => onAnswer(selectedNode ?? null)}
      />
    </>
  );

  return (
    <>
      <Sheet
        visible={visible && !nameDialog.isOpen}
        layout="fill"
        title={t(`picker.title.${action}`, { subject: formatSubject(items) })}
        action={
          <Button
            variant="plain"
            icon="create-new-folder-outline"
            label={t('newFolder')}
            disabled={!selectedNode}
            onPress={() => selectedNode && createFolder(selectedNode)}
          />
        }
        footer={footer}
        onClose={() => onAnswer(null)}
      >
        <VirtualList
          data={nodes}
          initialScrollIndex={firstRowIndex > 0 ? firstRowIndex : undefined}
          keyExtractor={node => node.id}
          renderItem={({ item: node }) => (
            <FolderPickerRow
              node={node}
              indent={indent}
              isSelected={node === selectedNode}
              trailing={
                <>
                  <Text size={12} color="inkSoft">
                    {getNote(node)}
                  </Text>
                  {node === selectedNode && <Icon name="check" color="tint" />}
                </>
              }
              onSelect={selectFolder}
              onToggle={toggleNode}
            />
          )}
        />
      </Sheet>
      {nameDialog.element}
    </>
  );
}
