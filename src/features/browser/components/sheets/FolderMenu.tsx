import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHARE_ASSETS } from '../../../../../domain/limits';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Folder } from '../../../../../domain/schemas/folders';
import type { Project } from '../../../../../domain/schemas/projects';
import { storeAssetList } from '../../../../shared/navigation/assetLists';
import {
  groupMenuItems,
  MenuSheet,
  type MenuItem,
} from '../../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../../shared/ui/Toast';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useKeepOffline } from '../../../transfers/hooks/useKeepOffline';
import {
  listIds,
  listShownAssetIds,
  type Arrangement,
} from '../../arrangement';
import { useBrowserState, useSheetProps } from '../../browserStore';
import { FilterMatchesContext, listMatchingIds } from '../../filterMatches';
import { useCollectionActions } from '../../hooks/useCollectionActions';

interface Props {
  project: Project;
  folder: Folder;
  collection: Collection | undefined;
  arrangement: Arrangement;
  /** False while `arrangement` may still miss assets. */
  isSettled: boolean;
  onRefresh: () => void;
  onExportList: ItemActions['exportList'];
  onDeleteCollection: () => void;
}

/** The menu of the open folder or collection. */
export function FolderMenu({
  project: { id: projectId, workspaceId, permissions },
  folder,
  collection,
  arrangement,
  isSettled,
  onRefresh,
  onExportList,
  onDeleteCollection,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const sheetProps = useSheetProps('folderMenu');
  const setSelection = useBrowserState(state => state.setSelection);
  const openSheet = useBrowserState(state => state.openSheet);
  const offline = useKeepOffline([collection ?? folder]);
  const { deleteCollection, showError } = useCollectionActions(projectId);
  const matches = useContext(FilterMatchesContext);
  const hasItems = arrangement.folders.length + arrangement.assets.length > 0;
  const canOrganize = permissions.includes('organize');
  const canManage = permissions.includes('manageProject');

  const exportShownItems = (): void =>
    onExportList(
      [
        // A folder would add assets that the filter hides.
        ...listMatchingIds(listIds(arrangement.folders), matches).map(id => ({
          type: 'folder' as const,
          id,
        })),
        ...listShownAssetIds(arrangement).map(id => ({
          type: 'asset' as const,
          id,
        })),
      ],
      (collection ?? folder).name,
    );

  const shareCollection = (): void => {
    const assetIds = listShownAssetIds(arrangement);
    if (assetIds.length > MAX_SHARE_ASSETS) {
      const limit = MAX_SHARE_ASSETS;
      showToast({ message: t('commands.tooMany.ShareEditor', { limit }) });
    } else {
      const assetListId = storeAssetList(assetIds);
      navigation.navigate('ShareEditor', { projectId, assetListId });
    }
  };
  const shareItem: MenuItem = collection
    ? {
        label: t('menu.shareCollection'),
        description: t('menu.shareCollectionDescription'),
        disabled: !hasItems || !isSettled,
        onSelect: shareCollection,
      }
    : {
        label: t('menu.shareFolder'),
        onSelect: () =>
          navigation.navigate('ShareEditor', {
            projectId,
            folderId: folder.id,
          }),
      };

  const projectItems: (MenuItem | false)[] = [
    (canOrganize || canManage) && {
      icon: 'delete-outline',
      label: t('menu.trash'),
      onSelect: () => navigation.navigate('Trash', { projectId }),
    },
    canManage && {
      icon: 'tune',
      label: t('menu.fields'),
      onSelect: () => navigation.navigate('Fields', { workspaceId }),
    },
    canManage && {
      icon: 'settings-outline',
      label: t('menu.projectSettings'),
      onSelect: () => navigation.navigate('ProjectSettings', { projectId }),
    },
  ];
  const listCollectionItems = (
    openCollection: Collection,
  ): (MenuItem | false)[] => [
    canOrganize && {
      icon: 'edit-outline',
      label: t('commands.rename'),
      onSelect: () => openSheet('renameCollection'),
    },
    canOrganize && {
      icon: 'delete-outline',
      label: t('collection.delete'),
      color: 'rejected',
      onSelect: () =>
        deleteCollection(openCollection, onDeleteCollection).catch(showError),
    },
  ];

  return (
    <MenuSheet
      {...sheetProps}
      title={(collection ?? folder).name}
      items={[
        hasItems && {
          icon: 'check-circle-outline',
          label: t('menu.select'),
          onSelect: () => setSelection([]),
        },
        { icon: 'refresh', label: t('refresh'), onSelect: onRefresh },
        permissions.includes('manageShares') && {
          ...shareItem,
          icon: 'ios-share',
        },
        offline.isRequested
          ? {
              icon: 'offline-pin',
              label: t('commands.release'),
              onSelect: offline.releaseItems,
            }
          : {
              icon: 'download-for-offline-outline',
              label: t('commands.keep'),
              onSelect: offline.keepItems,
            },
        {
          startsGroup: true,
          icon: 'export-notes-outline',
          label: t('commands.exportNotes'),
          disabled: collection && !(hasItems && isSettled),
          onSelect: () =>
            openSheet(
              'notes',
              collection ? listShownAssetIds(arrangement) : [folder.id],
            ),
        },
        {
          icon: 'table-outline',
          label: t('commands.exportList'),
          disabled: !hasItems || !isSettled || matches?.size === 0,
          onSelect: exportShownItems,
        },
        canOrganize && {
          icon: 'bookmark-add-outline',
          label: t(collection ? 'collection.duplicate' : 'collection.create'),
          onSelect: () => openSheet('newCollection'),
        },
        ...groupMenuItems(
          collection ? listCollectionItems(collection) : projectItems,
        ),
      ]}
    />
  );
}
