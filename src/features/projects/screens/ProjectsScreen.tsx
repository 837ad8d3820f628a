import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../shared/api/viewerContext';
import { SPACE } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Logo } from '../../../shared/ui/Logo';
import { Screen } from '../../../shared/ui/Screen';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useCurrentWorkspace } from '../../../sync/overviewHooks';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { createProject } from '../api/projectsApi';
import { CreationSheet } from '../components/CreationSheet';
import { NewWorkspaceSheet } from '../components/NewWorkspaceSheet';
import { OverviewPlaceholder } from '../components/OverviewPlaceholder';
import { ProjectListSkeleton } from '../components/ProjectListSkeleton';
import {
  WorkspaceProjects,
  type ProjectFilter,
} from '../components/WorkspaceProjects';
import { WorkspaceSwitcher } from '../components/WorkspaceSwitcher';
import { useInvitationList } from '../hooks/useInvitationList';
import { useProjectNameWarning } from '../hooks/useProjectNameWarning';
import { useSharesLanding } from '../hooks/useSharesLanding';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const api = useApi();
  const sync = useSync();
  const overview = useSyncState(state => state.overview);
  const workspace = useCurrentWorkspace();
  const getNameWarning = useProjectNameWarning(workspace?.id);
  const [filter, setFilter] = useState<ProjectFilter>('active');
  const [openSheet, setOpenSheet] = useState<'project' | 'workspace' | null>(
    null,
  );
  const { cards, declineSheet } = useInvitationList(
    overview?.invitations ?? [],
  );
  const [isPrivate, setIsPrivate] = useState(false);
  useSharesLanding(overview);

  const isAdmin = workspace?.role === 'admin';
  const openNewProject = (): void => {
    setIsPrivate(false);
    setOpenSheet('project');
  };
  const openNewWorkspace = (): void => setOpenSheet('workspace');
  const closeSheet = (): void => setOpenSheet(null);

  const renderBody = (): ReactNode => {
    if (!overview) {
      return <OverviewPlaceholder skeleton={<ProjectListSkeleton />} />;
    }
    if (!workspace && overview.canCreateWorkspace) {
      return (
        <EmptyState
          header={cards}
          icon="group-outline"
          title={t('empty.noWorkspaceTitle')}
          message={t('empty.noWorkspaceMessage')}
          action={{
            label: t('workspace.create'),
            icon: 'add',
            onPress: openNewWorkspace,
          }}
        />
      );
    }
    return (
      <WorkspaceProjects
        key={workspace?.id}
        header={cards}
        projects={overview.projects.filter(
          project => project.workspaceId === workspace?.id,
        )}
        filter={filter}
        onFilterChange={setFilter}
        onCreateProject={isAdmin ? openNewProject : undefined}
      />
    );
  };

  return (
    <Screen>
      <Header
        title={
          overview && workspace ? (
            <WorkspaceSwitcher
              workspace={workspace}
              overview={overview}
              onCreateWorkspace={openNewWorkspace}
            />
          ) : (
            t('title')
          )
        }
        leading={
          <View style={styles.logo}>
            <Logo size={26} />
          </View>
        }
        trailing={
          isAdmin && (
            <IconButton
              icon="add"
              color="tint"
              label={t('newProject')}
              onPress={openNewProject}
            />
          )
        }
      />
      {renderBody()}
      {declineSheet}
      {workspace && (
        <CreationSheet
          visible={openSheet === 'project'}
          title={t('newProject')}
          label={t('projectName')}
          getWarning={getNameWarning}
          options={
            <ToggleRow
              icon="lock-outline"
              label={t('privacy.label')}
              description={t('privacy.description')}
              checked={isPrivate}
              onChange={setIsPrivate}
            />
          }
          onCreate={async record => {
            await createProject(api, {
              ...record,
              isPrivate,
              workspaceId: workspace.id,
            });
            await sync.refreshOverview();
            setFilter('active');
          }}
          onClose={closeSheet}
        />
      )}
      <NewWorkspaceSheet
        visible={openSheet === 'workspace'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: SPACE.sm },
});
