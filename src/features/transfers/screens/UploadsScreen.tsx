import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Banner } from '../../../shared/ui/Banner';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useSync } from '../../../sync/syncContext';
import { CancelUploadsSheet } from '../components/CancelUploadsSheet';
import { NoTransfers } from '../components/NoTransfers';
import { UploadRow } from '../components/UploadRow';
import { formatQueueCounts } from '../formatUploads';
import { useQueueSummary } from '../hooks/useQueueSummary';
import { useReattachFiles } from '../hooks/useReattachFiles';
import { isUnfinished, type Upload, type UploadState } from '../queue/upload';
import { useTransfers, useUploadQueueState } from '../transfersContext';

// Failures come before the queued rows, which can number thousands.
const STATE_ORDER: UploadState[] = [
  'uploading',
  'failed',
  'queued',
  'processing',
  'done',
  'cancelled',
];

// Otherwise the list would scroll after a row that moves down on finishing.
const FIXED_SCROLL_POSITION = { disabled: true };

function sortByState(uploadsById: ReadonlyMap<string, Upload>): Upload[] {
  const uploads = [...uploadsById.values()];
  return STATE_ORDER.flatMap(state =>
    uploads.filter(upload => upload.state === state),
  );
}

/** Finished rows show their asset and folder, which a restarted app has not loaded yet. */
function useLoadDestinations(isLoaded: boolean): void {
  const sync = useSync();
  const { uploadQueue } = useTransfers();
  useEffect(() => {
    const uploads = [...uploadQueue.state.getState().uploads.values()];
    uniq(uploads.map(({ projectId }) => projectId)).forEach(projectId =>
      sync.pullProject(projectId),
    );
  }, [sync, uploadQueue, isLoaded]);
}

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { uploadQueue } = useTransfers();
  const reattachFiles = useReattachFiles();
  const isLoaded = useUploadQueueState(state => state.isLoaded);
  const uploads = sortByState(useUploadQueueState(state => state.uploads));
  const summary = useQueueSummary();
  const { activeCount, failedCount, missingFileCount } = summary;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [uploadsToCancel, setUploadsToCancel] = useState<Upload[]>([]);
  useLoadDestinations(isLoaded);

  const cancelUpload = (upload: Upload): void =>
    upload.file.isOnlyCopy
      ? setUploadsToCancel([upload])
      : uploadQueue.cancelUploads([upload.localId]);
  const openAsset = ({ id, projectId }: Asset): void =>
    navigation.navigate('Player', { projectId, assetId: id });
  const renderRow = ({ item }: { item: Upload }): ReactElement => (
    <UploadRow
      upload={item}
      onCancel={cancelUpload}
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
      <MenuSheet
        visible={isMenuOpen}
        title={t('uploads.title')}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: t('uploads.retryAll'),
            icon: 'refresh',
            disabled: failedCount === missingFileCount,
            onSelect: () =>
              uploadQueue.retryUploads(uploads.map(({ localId }) => localId)),
          },
          {
            label: t('uploads.clearFinished'),
            icon: 'clear-all',
            disabled: activeCount + failedCount === uploads.length,
            onSelect: () => uploadQueue.clearFinishedUploads(),
          },
          {
            label: t('uploads.cancelAll'),
            icon: 'close',
            color: 'rejected',
            disabled: activeCount + failedCount === 0,
            onSelect: () => setUploadsToCancel(uploads.filter(isUnfinished)),
          },
        ]}
      />
      <CancelUploadsSheet
        uploads={uploadsToCancel}
        onClose={() => setUploadsToCancel([])}
      />
    </Screen>
  );
}
