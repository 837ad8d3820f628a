import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../../domain/schemas/projects';
import { buildBrowserTarget } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { ProjectList } from './ProjectList';

export type ProjectFilter = 'active' | 'archived';

interface Props {
  projects: Project[];
  header: ReactElement | null;
  filter: ProjectFilter;
  onFilterChange: (filter: ProjectFilter) => void;
  /** Absent for a role that cannot create projects. */
  onCreateProject?: () => void;
}

export function WorkspaceProjects({
  projects,
  header,
  filter,
  onFilterChange,
  onCreateProject,
}: Props): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const createAction = onCreateProject && {
    label: t('newProject'),
    icon: 'add' as const,
    onPress: onCreateProject,
  };

  if (projects.length === 0) {
    return (
      <EmptyState
        header={header}
        icon="movie-outline"
        title={t(createAction ? 'empty.firstTitle' : 'empty.waitingTitle')}
        message={t(
          createAction ? 'empty.firstMessage' : 'empty.waitingMessage',
        )}
        action={createAction}
      />
    );
  }

  const showsArchived = filter === 'archived';
  const visibleProjects = projects.filter(
    project => project.archived === showsArchived,
  );
  return (
    <>
      <TabStrip
        tabs={[
          { value: 'active', label: t('active') },
          { value: 'archived', label: t('archived') },
        ]}
        value={filter}
        onChange={onFilterChange}
      />
      {visibleProjects.length > 0 ? (
        <ProjectList
          key={filter}
          header={header}
          projects={visibleProjects}
          onOpen={({ id }) =>
            navigation.navigate('Tabs', buildBrowserTarget({ projectId: id }), {
              pop: true,
            })
          }
        />
      ) : (
        <EmptyState
          header={header}
          icon="archive-outline"
          title={t(
            showsArchived ? 'empty.archivedTitle' : 'empty.noActiveTitle',
          )}
          message={t(
            showsArchived ? 'empty.archivedMessage' : 'empty.noActiveMessage',
          )}
          action={showsArchived ? undefined : createAction}
        />
      )}
    </>
  );
}
