import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { ChannelMatrix } from '../components/ChannelMatrix';
import { ProjectMuteList } from '../components/ProjectMuteList';
import { PushNotice } from '../components/PushNotice';
import { useNotificationPrefs } from '../hooks/useNotificationPrefs';

function SettingsBody(): ReactNode {
  const { preferences, error, refetch, submitChange } = useNotificationPrefs();
  if (!preferences) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SettingsSkeleton />
    );
  }
  return (
    <ScrollBody>
      <ChannelMatrix
        switchesByType={preferences.types}
        onChange={submitChange}
      />
      <ProjectMuteList
        mutedProjectIds={preferences.mutedProjectIds}
        onChange={submitChange}
      />
    </ScrollBody>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const goBack = useGoBack();
  return (
    <Screen>
      <Header title={t('settings.title')} onBack={goBack} />
      <PushNotice />
      <SettingsBody />
    </Screen>
  );
}
