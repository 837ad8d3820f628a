import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useProjectsByName } from '../../../sync/useProjectsByName';

interface Props {
  workspaceId: string;
  /** Lists only the private projects, and nothing if there are none. */
  privateOnly?: boolean;
  isSelected: (projectId: string) => boolean;
  onChange: (projectId: string, isSelected: boolean) => void;
}

/** Chooses the projects that a reviewer or member is added to. */
export function ProjectSwitches({
  workspaceId,
  privateOnly,
  isSelected,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation(['members', 'projects']);
  const projects = useProjectsByName().filter(
    project =>
      project.workspaceId === workspaceId &&
      (project.isPrivate || !privateOnly),
  );
  const { visibleItems, moreButton } = useLimitedList(projects);
  if (privateOnly && projects.length === 0) {
    return null;
  }
  return (
    <RowGroup
      flat
      title={t(privateOnly ? 'privateProjects' : 'projects')}
      footnote={projects.length === 0 ? t('noProjects') : undefined}
    >
      {visibleItems.map(({ id, name, archived, isPrivate }) => (
        <ToggleRow
          key={id}
          label={name}
          description={compact([
            isPrivate && !privateOnly && t('projects:private'),
            archived && t('projects:archived'),
          ]).join(' · ')}
          checked={isSelected(id)}
          onChange={checked => onChange(id, checked)}
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
