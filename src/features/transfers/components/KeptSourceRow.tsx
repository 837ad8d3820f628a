import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildBrowserTarget } from '../../../shared/navigation/routes';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { useProject } from '../../../sync/overviewHooks';
import { selectProjectState } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { joinDetails } from '../formatProgress';
import { selectStatusCounts } from '../offline/keepStatus';
import type { KeptSource } from '../offline/keptSource';
import { useOfflineState } from '../transfersContext';
import { KeptRowActions } from './KeptRowActions';
import { TransferRow, transferStyles } from './TransferRow';

/** A kept folder or collection. */
export function KeptSourceRow({ source }: { source: KeptSource }): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const navigation = useNavigation();
  const { id, projectId } = source;
  const isFolder = source.type === 'folder';
  const project = useProject(projectId);
  const record = useSyncState(state => {
    const { folders, collections } = selectProjectState(state, projectId);
    return (isFolder ? folders : collections).get(id);
  });
  const { kept, downloading, failed } = useOfflineState(state =>
    selectStatusCounts(state, id),
  );
  const name = record?.name ?? t('common:loading');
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
          kind={isFolder ? 'folder' : 'collection'}
          style={transferStyles.thumbnail}
        />
      }
      onOpen={() =>
        navigation.navigate(
          'Tabs',
          buildBrowserTarget(
            isFolder
              ? { projectId, folderId: id }
              : { projectId, collectionId: id },
          ),
          { pop: true },
        )
      }
    >
      <KeptRowActions id={id} name={name} canRetry={failed > 0} />
    </TransferRow>
  );
}
