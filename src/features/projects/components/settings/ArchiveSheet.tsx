import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../../../domain/schemas/projects';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { useSaveProject } from '../../hooks/useSaveProject';
import { LinkSwitch } from './LinkSwitch';

/** Archives the project, or restores an archived one. */
export function ArchiveSheet({
  visible,
  input: project,
  onAnswer,
}: DialogProps<Project, never>): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'settings' });
  const saveChange = useSaveProject(project.id);
  const action = project.archived ? 'restore' : 'archive';
  const [includesLinks, setIncludesLinks] = useState(!project.archived);
  return (
    <ConfirmSheet
      visible={visible}
      title={t(`${action}Title`, { name: project.name })}
      message={t(`${action}Message`)}
      confirmLabel={t(action)}
      onConfirm={() =>
        saveChange(
          project.archived
            ? { archived: false, restoreShares: includesLinks }
            : { archived: true, revokeShares: includesLinks },
        )
      }
      onClose={() => onAnswer(null)}
    >
      <LinkSwitch
        projectId={project.id}
        purpose={action}
        checked={includesLinks}
        onChange={setIncludesLinks}
      />
    </ConfirmSheet>
  );
}
