import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Screen } from '../../../shared/ui/Screen';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useProjectsByName } from '../../../sync/useProjectsByName';
import { ASSET_THUMBNAIL_SIZE } from '../components/AssetRow';
import { ReceivedShares } from '../components/ReceivedShares';
import { ShareList } from '../components/ShareList';
import { ShareSummary } from '../components/ShareSummary';
import { useReceivedShares, useSentShares } from '../hooks/useShareQueries';

export function SharesScreen(): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const projects = useProjectsByName().filter(({ permissions }) =>
    permissions.includes('manageShares'),
  );
  const sentQuery = useSentShares();
  const receivedQuery = useReceivedShares();
  const [tab, setTab] = useState<'sent' | 'received'>('sent');
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const canShare = projects.length > 0;
  const receivedCount = receivedQuery.data?.length;

  const openEditor = (projectId: string): void =>
    navigation.navigate('ShareEditor', { projectId });
  const startShare = (): void => {
    const [firstProject] = projects;
    if (firstProject && projects.length === 1) {
      openEditor(firstProject.id);
    } else {
      setIsChoosingProject(true);
    }
  };

  return (
    <Screen>
      <Header
        title={t(canShare ? 'title' : 'tabs.received')}
        trailing={
          canShare && (
            <IconButton
              icon="add"
              color="tint"
              label={t('newShare')}
              onPress={startShare}
            />
          )
        }
      />
      {canShare && (
        <TabStrip
          tabs={[
            { value: 'sent', label: t('tabs.sent') },
            {
              value: 'received',
              label: t('tabs.received'),
              count: receivedQuery.hasNextPage
                ? `${receivedCount}+`
                : receivedCount,
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      {canShare && tab === 'sent' ? (
        <ShareList
          query={sentQuery}
          emptyState={
            <EmptyState
              icon="link"
              title={t('sent.emptyTitle')}
              message={t('sent.emptyMessage')}
              action={{
                label: t('newShare'),
                icon: 'add',
                onPress: startShare,
              }}
            />
          }
          renderSummary={share => <ShareSummary share={share} />}
          onOpen={share =>
            navigation.navigate('ShareDetails', { shareId: share.id })
          }
        />
      ) : (
        <ReceivedShares query={receivedQuery} />
      )}
      <MenuSheet
        visible={isChoosingProject}
        title={t('chooseProject')}
        items={projects.map(({ id, name, thumbKey }) => ({
          label: name,
          leading: (
            <MediaThumbnail
              thumbKey={thumbKey}
              kind="video"
              style={ASSET_THUMBNAIL_SIZE}
            />
          ),
          onSelect: () => openEditor(id),
        }))}
        onClose={() => setIsChoosingProject(false)}
      />
    </Screen>
  );
}
