import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { selectProject } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

/** Tells those who may share of the files that wait in a followed folder, one share at a time. */
export function WaitingFilesBanner(): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const share = useSyncState(state =>
    state.overview?.followedFolders?.find(
      ({ waitingCount, projectId }) =>
        waitingCount > 0 &&
        selectProject(state, projectId)?.permissions.includes('manageShares'),
    ),
  );
  return (
    share && (
      <Banner
        tone="info"
        icon="folder-shared"
        message={t('waiting.banner', {
          count: share.waitingCount,
          title: share.title,
        })}
        onPress={() =>
          navigation.navigate('ShareDetails', { shareId: share.shareId })
        }
      />
    )
  );
}
