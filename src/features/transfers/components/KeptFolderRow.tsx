import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildBrowserTarget } from '../../../shared/navigation/routes';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { useProject } from '../../../sync/overviewHooks';
import { selectFolders } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { joinDetails } from '../formatProgress';
import { selectStatusCounts } from '../offline/keepStatus';
import type { KeptSource } from '../offline/keptSource';
import { useOfflineState } from '../transfersContext';
import { KeptRowActions } from './KeptRowActions';
import { TransferRow, transferStyles } from './TransferRow';

export function KeptFolderRow({ source }: { source: KeptSource }): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const navigation = useNavigation();
  const { id: folderId, projectId } = source;
  const project = useProject(projectId);
  const folder = useSyncState(state =>
    selectFolders(state, projectId).get(folderId),
  );
  const { kept, downloading, failed } = useOfflineState(state =>
    selectStatusCounts(state, folderId),
  );
  const name = folder?.name ?? t('common:loading');
  const total = kept + downloading + failed;
  return (
    <TransferRow
      name={name}
      status={joinDetails([
        t('offline.folderProgress', { kept, count: total }),
        project?.name,
      ])}
      statusColor={failed > 0 ? 'rejected' : undefined}
      thumbnail={
        <MediaThumbnail
          thumbKey={null}
          kind="folder"
          style={transferStyles.thumbnail}
        />
      }
      onOpen={() =>
        navigation.navigate(
          'Tabs',
          buildBrowserTarget({ projectId, folderId }),
          { pop: true },
        )
      }
    >
      <KeptRowActions id={folderId} name={name} canRetry={failed > 0} />
    </TransferRow>
  );
}
