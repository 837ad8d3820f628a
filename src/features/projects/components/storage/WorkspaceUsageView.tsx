import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ProjectUsage,
  WorkspaceUsage,
} from '../../../../../domain/schemas/storage';
import { sumCategoryBytes } from '../../../../../domain/storageTotals';
import { formatBytes } from '../../../../shared/format';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { ScrollBody } from '../../../../shared/ui/ScrollBody';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { PurgeProjectSheet, RestoreProjectSheet } from './DeletedProjectSheets';
import { ProjectUsageList } from './ProjectUsageList';
import { UsageSummary } from './UsageSummary';

export function WorkspaceUsageView({
  usage,
}: {
  usage: WorkspaceUsage;
}): ReactNode {
  const { t } = useTranslation(['projects', 'folders']);
  const navigation = useNavigation();
  const [menu, setMenu] = useState<{
    project: ProjectUsage;
    isOpen: boolean;
  }>();
  const restoreDialog = useDialog(RestoreProjectSheet);
  const purgeDialog = useDialog(PurgeProjectSheet);
  const [deletedProjects, liveProjects] = partition(
    usage.projects,
    ({ purgeAt }) => purgeAt !== null,
  );
  const [largest] = usage.projects;
  const listProps = {
    maxBytes: largest ? sumCategoryBytes(largest.bytes) : 0,
    onSelect: (project: ProjectUsage) => setMenu({ project, isOpen: true }),
  };

  const listMenuItems = (project: ProjectUsage): MenuItem[] => {
    const params = { projectId: project.id };
    return project.purgeAt
      ? [
          {
            icon: 'undo',
            label: t('settings.restore'),
            onSelect: () => restoreDialog.open(project),
          },
          {
            icon: 'delete-outline',
            color: 'rejected',
            label: t('folders:purge.action'),
            onSelect: () => purgeDialog.open(project),
          },
        ]
      : [
          {
            icon: 'delete-outline',
            label: t('settings.trash'),
            description: formatBytes(project.bytes.trash),
            onSelect: () => navigation.navigate('Trash', params),
          },
          {
            icon: 'settings-outline',
            label: t('settings.title'),
            description: t('storage.settingsDescription'),
            onSelect: () => navigation.navigate('ProjectSettings', params),
          },
        ];
  };

  return (
    <>
      <ScrollBody>
        <UsageSummary usage={usage} />
        <ProjectUsageList
          {...listProps}
          title={t('storage.deleted')}
          projects={deletedProjects}
        />
        <ProjectUsageList
          {...listProps}
          title={t('title')}
          footnote={t('storage.footnote')}
          projects={liveProjects}
        />
      </ScrollBody>
      <MenuSheet
        visible={menu?.isOpen ?? false}
        title={menu?.project.name ?? ''}
        items={menu ? listMenuItems(menu.project) : []}
        onClose={() => setMenu(menu && { ...menu, isOpen: false })}
      />
      {restoreDialog.element}
      {purgeDialog.element}
    </>
  );
}
