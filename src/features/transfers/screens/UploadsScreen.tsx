import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Banner } from '../../../shared/ui/Banner';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useSync } from '../../../sync/syncContext';
import { NoTransfers } from '../components/NoTransfers';
import { UploadRow } from '../components/UploadRow';
import { UploadsMenu } from '../components/UploadsMenu';
import { formatQueueCounts } from '../formatUploads';
import { useQueueSummary } from '../hooks/useQueueSummary';
import { useReattachFiles } from '../hooks/useReattachFiles';
import { holdsOnlyCopy, listLocalIds, type Upload } from '../queue/upload';
import { sortByState } from '../queue/uploadOrder';
import { useUploadQueue, useUploadQueueState } from '../transfersContext';

// Otherwise the list would scroll after a row that moves down on finishing.
const FIXED_SCROLL_POSITION = { disabled: true };

/** Finished rows show their asset and folder, which a restarted app has not loaded yet. */
function useLoadDestinations(isLoaded: boolean): void {
  const sync = useSync();
  const uploadQueue = useUploadQueue();
  useEffect(() => {
    const uploads = [...uploadQueue.state.getState().uploads.values()];
    const projectIds = uniq(uploads.map(({ projectId }) => projectId));
    projectIds.forEach(projectId => sync.pullProject(projectId));
    return sync.retainProjects(() => projectIds);
  }, [sync, uploadQueue, isLoaded]);
}

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const uploadQueue = useUploadQueue();
  const reattachFiles = useReattachFiles();
  const isLoaded = useUploadQueueState(state => state.isLoaded);
  const uploads = sortByState(useUploadQueueState(state => state.uploads));
  const summary = useQueueSummary();
  const { missingFileCount } = summary;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [idsToClear, setIdsToClear] = useState<string[]>([]);
  useLoadDestinations(isLoaded);

  const clearUploads = (cleared: Upload[]): void => {
    if (cleared.some(holdsOnlyCopy)) {
      setIdsToClear(listLocalIds(cleared));
    } else {
      uploadQueue.clearUploads(listLocalIds(cleared));
    }
  };
  const openAsset = ({ id, projectId }: Asset): void =>
    navigation.navigate('Player', { projectId, assetId: id });
  const renderRow = ({ item }: { item: Upload }): ReactElement => (
    <UploadRow
      upload={item}
      onCancel={({ localId }) => uploadQueue.cancelUploads([localId])}
      onClear={upload => clearUploads([upload])}
      onChooseFiles={reattachFiles}
      onOpen={openAsset}
    />
  );

  return (
    <Screen>
      <Header
        title={t('uploads.title')}
        subtitle={formatQueueCounts(summary)}
        onBack={goBack}
        trailing={
          uploads.length > 0 && (
            <IconButton
              icon="more-horiz"
              label={t('common:more')}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {missingFileCount > 0 && (
        <Banner
          tone="info"
          icon="upload"
          message={t('uploads.chooseAgain', { count: missingFileCount })}
          onPress={reattachFiles}
        />
      )}
      {!isLoaded && <SkeletonList />}
      {isLoaded && uploads.length === 0 && (
        <NoTransfers
          icon="upload"
          title={t('uploads.emptyTitle')}
          message={t('uploads.emptyMessage')}
        />
      )}
      {uploads.length > 0 && (
        <VirtualList
          data={uploads}
          keyExtractor={({ localId }) => localId}
          renderItem={renderRow}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        />
      )}
      <UploadsMenu
        visible={isMenuOpen}
        uploads={uploads}
        onClear={clearUploads}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmSheet
        destructive
        visible={idsToClear.length > 0}
        title={t('uploads.onlyCopyTitle')}
        message={t('uploads.onlyCopyMessage')}
        confirmLabel={t('common:delete')}
        cancelLabel={t('uploads.keep')}
        onConfirm={() => uploadQueue.clearUploads(idsToClear)}
        onClose={() => setIdsToClear([])}
      />
    </Screen>
  );
}
