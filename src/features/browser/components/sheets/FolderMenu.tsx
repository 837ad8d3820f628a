import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../../../domain/schemas/folders';
import type { Project } from '../../../../../domain/schemas/projects';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { useKeepOffline } from '../../../transfers/hooks/useKeepOffline';
import { useBrowserState, useSheetProps } from '../../browserStore';

interface Props {
  project: Project;
  folder: Folder;
  canSelect: boolean;
  onRefresh: () => void;
}

export function FolderMenu({
  project: { id: projectId, workspaceId, permissions },
  folder,
  canSelect,
  onRefresh,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const navigation = useNavigation();
  const sheetProps = useSheetProps('folderMenu');
  const setSelection = useBrowserState(state => state.setSelection);
  const openSheet = useBrowserState(state => state.openSheet);
  const offline = useKeepOffline([folder]);
  const canManage = permissions.includes('manageProject');
  return (
    <MenuSheet
      {...sheetProps}
      title={folder.name}
      items={[
        canSelect && {
          icon: 'check-circle-outline',
          label: t('menu.select'),
          onSelect: () => setSelection([]),
        },
        { icon: 'refresh', label: t('refresh'), onSelect: onRefresh },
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
          icon: 'export-notes-outline',
          label: t('commands.exportNotes'),
          onSelect: () => openSheet('notes', [folder.id]),
        },
        permissions.includes('organize') && {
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
      ]}
    />
  );
}
