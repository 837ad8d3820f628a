import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { projectNameSchema } from '../../../../domain/names';
import { useApi } from '../../../shared/api/viewerContext';
import { WORKSPACE_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { useSync } from '../../../sync/syncContext';
import { createWorkspace } from '../api/projectsApi';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function NewWorkspaceSheet({ visible, onClose }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const api = useApi();
  const sync = useSync();
  const [, selectWorkspace] = usePreference(WORKSPACE_PREFERENCE);
  return (
    <PromptSheet
      visible={visible}
      title={t('workspace.create')}
      label={t('workspace.name')}
      submitLabel={t('common:create')}
      schema={projectNameSchema}
      onSubmit={async name => {
        const workspace = await createWorkspace(api, name);
        await sync.refreshOverview();
        selectWorkspace(workspace.id);
      }}
      onClose={onClose}
    />
  );
}
