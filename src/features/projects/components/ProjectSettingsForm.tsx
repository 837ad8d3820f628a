import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { projectNameSchema } from '../../../../domain/names';
import type {
  Project,
  UpdateProjectRequest,
} from '../../../../domain/schemas/projects';
import { useApi } from '../../../shared/api/viewerContext';
import { usePendingChanges } from '../../../shared/hooks/usePendingChanges';
import { Banner } from '../../../shared/ui/Banner';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { useShowToast } from '../../../shared/ui/Toast';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useSync } from '../../../sync/syncContext';
import { updateProject } from '../api/projectsApi';
import { useProjectNameWarning } from '../hooks/useProjectNameWarning';
import { ProjectReviewers } from './ProjectReviewers';

const SWITCH_NAMES = [
  'membersCanShare',
  'reviewersCanComment',
  'reviewersCanApprove',
  'reviewersCanDownload',
] as const;

export function ProjectSettingsForm({
  savedProject,
}: {
  savedProject: Project;
}): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const api = useApi();
  const sync = useSync();
  const navigation = useNavigation();
  const getNameWarning = useProjectNameWarning(savedProject.workspaceId);
  const [openSheet, setOpenSheet] = useState<'rename' | 'archive' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const saveChange = async (change: UpdateProjectRequest): Promise<void> => {
    await updateProject(api, savedProject.id, change);
    await sync.refreshOverview();
  };
  const { pendingChanges, submitChange } = usePendingChanges(
    saveChange,
    useShowToast(),
  );
  const project: Project = Object.assign({}, savedProject, ...pendingChanges);

  return (
    <>
      {project.archived && (
        <Banner
          tone="info"
          icon="archive-outline"
          message={t('settings.archivedNotice')}
        />
      )}
      <ScrollBody>
        <RowGroup>
          <Row
            chevron
            icon="edit-outline"
            label={t('common:name')}
            value={project.name}
            onPress={() => setOpenSheet('rename')}
          />
          <Row
            chevron
            icon="delete-outline"
            label={t('settings.trash')}
            description={t('settings.trashDescription')}
            onPress={() =>
              navigation.navigate('Trash', { projectId: project.id })
            }
          />
        </RowGroup>
        <RowGroup title={t('settings.permissions')}>
          {SWITCH_NAMES.map(name => (
            <ToggleRow
              key={name}
              label={t(`settings.${name}.label`)}
              description={t(`settings.${name}.description`)}
              checked={project[name]}
              onChange={checked => submitChange({ [name]: checked })}
            />
          ))}
        </RowGroup>
        <ProjectReviewers project={savedProject} />
        <RowGroup>
          {project.archived ? (
            <Row
              icon="unarchive-outline"
              color="tint"
              label={t('settings.restore')}
              onPress={() => submitChange({ archived: false })}
            />
          ) : (
            <Row
              icon="archive-outline"
              label={t('settings.archive')}
              onPress={() => setOpenSheet('archive')}
            />
          )}
        </RowGroup>
      </ScrollBody>
      <PromptSheet
        visible={openSheet === 'rename'}
        title={t('settings.rename')}
        label={t('projectName')}
        submitLabel={t('common:save')}
        initialText={project.name}
        schema={projectNameSchema}
        getWarning={name => getNameWarning({ id: project.id, name })}
        onSubmit={name => saveChange({ name })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'archive'}
        title={t('settings.archiveTitle', { name: project.name })}
        message={t('settings.archiveMessage')}
        confirmLabel={t('settings.archive')}
        onConfirm={() => saveChange({ archived: true })}
        onClose={closeSheet}
      />
    </>
  );
}
