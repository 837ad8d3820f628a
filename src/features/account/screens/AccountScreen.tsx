import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useDevice } from '../../../shared/device/device';
import { formatBytes } from '../../../shared/format';
import { Header } from '../../../shared/ui/Header';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { useCurrentWorkspace } from '../../../sync/overviewHooks';
import { formatServerName } from '../../auth/serverUrl';
import { useAccountTransfers } from '../../transfers/hooks/useAccountTransfers';
import { DisplaySettings } from '../components/DisplaySettings';
import { ProfileHeader } from '../components/ProfileHeader';
import { ProfileSettings } from '../components/ProfileSettings';
import { SessionActions } from '../components/SessionActions';

function WorkspaceLinks(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const workspace = useCurrentWorkspace();
  if (workspace?.role !== 'admin') {
    return null;
  }
  const params = { workspaceId: workspace.id };
  return (
    <RowGroup title={workspace.name}>
      <Row
        chevron
        icon="group-outline"
        label={t('members')}
        onPress={() => navigation.navigate('Members', params)}
      />
      <Row
        chevron
        icon="tune"
        label={t('fields')}
        onPress={() => navigation.navigate('Fields', params)}
      />
      <Row
        chevron
        icon="code"
        label={t('apiKeys')}
        onPress={() => navigation.navigate('ApiKeys', params)}
      />
      <Row
        chevron
        icon="webhook"
        label={t('webhooks')}
        onPress={() => navigation.navigate('Webhooks', params)}
      />
    </RowGroup>
  );
}

function DeviceLinks(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { offlineBytes } = useAccountTransfers();
  return (
    <RowGroup title={t('device')}>
      <Row
        chevron
        icon="upload"
        label={t('uploads')}
        onPress={() => navigation.navigate('Uploads')}
      />
      <Row
        chevron
        icon="download-for-offline-outline"
        label={t('offlineStorage')}
        value={offlineBytes > 0 ? formatBytes(offlineBytes) : undefined}
        onPress={() => navigation.navigate('OfflineStorage')}
      />
    </RowGroup>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { appVersion } = useDevice();
  const { account } = useSessionState();
  if (!account) {
    return null;
  }
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollBody>
        <ProfileHeader user={account.user} />
        <ProfileSettings user={account.user} />
        <WorkspaceLinks />
        <DisplaySettings />
        <DeviceLinks />
        <RowGroup title={t('about')}>
          <Row
            icon="dns-outline"
            label={t('server')}
            value={formatServerName(account.serverUrl)}
          />
          <Row icon="info-outline" label={t('version')} value={appVersion} />
        </RowGroup>
        <SessionActions account={account} />
      </ScrollBody>
    </Screen>
  );
}
