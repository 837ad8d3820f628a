import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { useProject } from '../../../sync/overviewHooks';
import { useSyncState } from '../../../sync/syncContext';
import { AdminsOnly } from '../components/AdminsOnly';
import { OverviewPlaceholder } from '../components/OverviewPlaceholder';
import { ProjectSettingsForm } from '../components/ProjectSettingsForm';

export function ProjectSettingsScreen({
  route,
}: ScreenProps<'ProjectSettings'>): ReactNode {
  const { t } = useTranslation('projects');
  const goBack = useGoBack();
  const project = useProject(route.params.projectId);
  const hasOverview = useSyncState(state => state.overview !== null);

  const renderBody = (): ReactNode => {
    if (!hasOverview) {
      return <OverviewPlaceholder skeleton={<SettingsSkeleton />} />;
    }
    if (!project?.permissions.includes('manageProject')) {
      return <AdminsOnly title={t('settings.unavailableTitle')} />;
    }
    return <ProjectSettingsForm savedProject={project} />;
  };

  return (
    <Screen>
      <Header
        title={t('settings.title')}
        subtitle={project?.name}
        onBack={goBack}
      />
      {renderBody()}
    </Screen>
  );
}
