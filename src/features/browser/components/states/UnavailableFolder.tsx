import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../../../shared/hooks/useIsTablet';
import { useGoBack } from '../../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { Header } from '../../../../shared/ui/Header';
import { useProject } from '../../../../sync/overviewHooks';
import type { ProjectLoad } from '../../../../sync/recordHooks';
import { useSyncState } from '../../../../sync/syncContext';
import { useHasPulled } from '../../../../sync/useHasPulled';
import { useFolderNavigation } from '../../hooks/useFolderNavigation';
import { FolderSidebarSkeleton } from '../FolderSidebar';
import { LoadingFolder } from './LoadingFolder';

interface Props {
  projectId: string;
  folderId: string;
  isCollection: boolean;
  load: ProjectLoad;
}

function Explanation({
  projectId,
  folderId,
  isCollection,
  load,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const isTablet = useIsTablet();
  const project = useProject(projectId);
  const overviewError = useSyncState(state => state.overviewError);
  const { openFolder, goUp } = useFolderNavigation(projectId, undefined);

  // A link may name a folder that is newer than the cached records.
  const hasPulled = useHasPulled(projectId);

  if (load.error?.isRefusal) {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('states.missingProject')}
        message={t('states.missingProjectMessage')}
        action={{ label: t('states.openProjects'), onPress: goUp }}
      />
    );
  }
  if (project && hasPulled && !load.error) {
    return (
      <EmptyState
        icon={isCollection ? 'bookmark-outline' : 'folder-off-outline'}
        title={t(isCollection ? 'collection.missing' : 'states.missingFolder')}
        message={t(
          isCollection
            ? 'collection.missingMessage'
            : 'states.missingFolderMessage',
        )}
        action={{
          label: t('states.openRoot'),
          onPress: () => openFolder(project.rootFolderId),
        }}
      />
    );
  }
  const error = load.error ?? (project ? null : overviewError);
  return (
    <View style={styles.body}>
      {isTablet && !error && <FolderSidebarSkeleton />}
      <View style={styles.main}>
        <LoadingFolder
          projectId={projectId}
          folderId={folderId}
          error={error}
        />
      </View>
    </View>
  );
}

/** The whole screen while the folder's own record is missing: not loaded yet, or deleted. */
export function UnavailableFolder(props: Props): ReactNode {
  const { t } = useTranslation('browser');
  const project = useProject(props.projectId);
  const goBack = useGoBack();
  return (
    <>
      <Header title={project?.name ?? t('project')} onBack={goBack} />
      <Explanation {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
