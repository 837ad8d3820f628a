import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTeamRole } from '../../../../domain/permissions';
import type { Project } from '../../../../domain/schemas/projects';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Screen } from '../../../shared/ui/Screen';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useProjectsByName } from '../../../sync/useProjectsByName';
import { ASSET_THUMBNAIL_SIZE } from '../../../shared/ui/AssetRow';
import { ReceivedShares } from '../components/ReceivedShares';
import { ShareList } from '../components/ShareList';
import { ShareSummary } from '../components/ShareSummary';
import { useReceivedShares, useSentShares } from '../hooks/useShareQueries';

function canShareProject({ permissions }: Project): boolean {
  return permissions.includes('manageShares');
}

export function SharesScreen(): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const projects = useProjectsByName().filter(({ role }) => isTeamRole(role));
  const sentQuery = useSentShares();
  const receivedQuery = useReceivedShares();
  const [tab, setTab] = useState<'sent' | 'received'>('sent');
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const canShare = projects.some(canShareProject);
  const receivedCount = receivedQuery.data?.length;

  // The editor tells a member who may not share why.
  const openEditor = (projectId: string): void =>
    navigation.navigate('ShareEditor', { projectId });
  const startShare = (): void => {
    const [firstProject] = projects;
    if (firstProject && (projects.length === 1 || !canShare)) {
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
          projects.length > 0 && (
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
        items={projects.map(project => ({
          label: project.name,
          description: canShareProject(project)
            ? undefined
            : t('forbidden.title'),
          leading: (
            <MediaThumbnail
              thumbKey={project.thumbKey}
              kind="video"
              style={ASSET_THUMBNAIL_SIZE}
            />
          ),
          onSelect: () => openEditor(project.id),
        }))}
        onClose={() => setIsChoosingProject(false)}
      />
    </Screen>
  );
}
