import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useProjectsByName } from '../../../sync/useProjectsByName';

interface Props {
  workspaceId: string;
  isSelected: (projectId: string) => boolean;
  onChange: (projectId: string, isSelected: boolean) => void;
}

/** Chooses the projects that a reviewer sees. */
export function ProjectSwitches({
  workspaceId,
  isSelected,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation(['members', 'projects']);
  const projects = useProjectsByName().filter(
    project => project.workspaceId === workspaceId,
  );
  const { visibleItems, moreButton } = useLimitedList(projects);
  return (
    <RowGroup
      flat
      title={t('projects')}
      footnote={projects.length === 0 ? t('noProjects') : undefined}
    >
      {visibleItems.map(({ id, name, archived }) => (
        <ToggleRow
          key={id}
          label={name}
          description={archived ? t('projects:archived') : undefined}
          checked={isSelected(id)}
          onChange={checked => onChange(id, checked)}
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
