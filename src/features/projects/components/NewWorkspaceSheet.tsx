import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../shared/api/viewerContext';
import { WORKSPACE_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useSync } from '../../../sync/syncContext';
import { createWorkspace } from '../api/projectsApi';
import { CreationSheet } from './CreationSheet';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function NewWorkspaceSheet({ visible, onClose }: Props): ReactNode {
  const { t } = useTranslation('projects');
  const api = useApi();
  const sync = useSync();
  const [, selectWorkspace] = usePreference(WORKSPACE_PREFERENCE);
  return (
    <CreationSheet
      visible={visible}
      title={t('workspace.create')}
      label={t('workspace.name')}
      onCreate={async record => {
        const workspace = await createWorkspace(api, record);
        await sync.refreshOverview();
        selectWorkspace(workspace.id);
      }}
      onClose={onClose}
    />
  );
}
