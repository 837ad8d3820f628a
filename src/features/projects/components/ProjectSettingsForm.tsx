import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { projectNameSchema } from '../../../../domain/names';
import type { Project } from '../../../../domain/schemas/projects';
import { useDialog } from '../../../shared/hooks/useDialog';
import { usePendingChanges } from '../../../shared/hooks/usePendingChanges';
import { Banner } from '../../../shared/ui/Banner';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { useShowToast } from '../../../shared/ui/Toast';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useProjectNameWarning } from '../hooks/useProjectNameWarning';
import { useSaveProject } from '../hooks/useSaveProject';
import { ArchiveSheet } from './settings/ArchiveSheet';
import { DeleteProjectSheet } from './settings/DeleteProjectSheet';
import { PrivacySheet } from './settings/PrivacySheet';
import { ProjectPeople } from './settings/ProjectPeople';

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
  const navigation = useNavigation();
  const getNameWarning = useProjectNameWarning(savedProject.workspaceId);
  const [isRenaming, setIsRenaming] = useState(false);
  const privacyDialog = useDialog(PrivacySheet);
  const archiveDialog = useDialog(ArchiveSheet);
  const deletionDialog = useDialog(DeleteProjectSheet);

  const saveChange = useSaveProject(savedProject.id);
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
            onPress={() => setIsRenaming(true)}
          />
          <Row
            chevron
            icon="history"
            label={t('activity.title')}
            description={t('activity.description')}
            onPress={() =>
              navigation.navigate('ProjectActivity', { projectId: project.id })
            }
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
        <RowGroup>
          <ToggleRow
            icon="lock-outline"
            label={t('privacy.label')}
            description={t('privacy.description')}
            checked={project.isPrivate}
            onChange={() => privacyDialog.open(project)}
          />
        </RowGroup>
        {project.isPrivate && (
          <ProjectPeople project={savedProject} memberRole="member" />
        )}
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
        <ProjectPeople project={savedProject} memberRole="reviewer" />
        <RowGroup>
          {project.archived ? (
            <Row
              icon="unarchive-outline"
              color="tint"
              label={t('settings.restore')}
              onPress={() => archiveDialog.open(project)}
            />
          ) : (
            <Row
              icon="archive-outline"
              label={t('settings.archive')}
              onPress={() => archiveDialog.open(project)}
            />
          )}
          <Row
            icon="delete-outline"
            color="rejected"
            label={t('deletion.action')}
            onPress={() => deletionDialog.open(project)}
          />
        </RowGroup>
      </ScrollBody>
      <PromptSheet
        visible={isRenaming}
        title={t('settings.rename')}
        label={t('projectName')}
        submitLabel={t('common:save')}
        initialText={project.name}
        schema={projectNameSchema}
        getWarning={name => getNameWarning({ id: project.id, name })}
        onSubmit={name => saveChange({ name })}
        onClose={() => setIsRenaming(false)}
      />
      {privacyDialog.element}
      {archiveDialog.element}
      {deletionDialog.element}
    </>
  );
}
