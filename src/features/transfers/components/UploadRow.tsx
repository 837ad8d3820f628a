import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { findVersion } from '../../../../domain/versions';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import type { ColorName } from '../../../shared/theme/palette';
import { useTheme } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { useProject } from '../../../sync/overviewHooks';
import { useAsset } from '../../../sync/recordHooks';
import { selectFolders } from '../../../sync/selectors';
import type { SyncState } from '../../../sync/state';
import { useSyncState } from '../../../sync/syncContext';
import { formatUploadStatus } from '../formatUploads';
import { selectUploadSecondsLeft } from '../queue/queueSummary';
import {
  FOLDER_DELETED_CODE,
  isAccepted,
  isCancelling,
  isMissingFile,
  isRetryable,
  isUnfinished,
  type Upload,
} from '../queue/upload';
import { useUploadQueue, useUploadQueueState } from '../transfersContext';
import { RetryTransferButton } from './RetryTransferButton';
import { TransferRow } from './TransferRow';
import { UploadThumbnail } from './UploadThumbnail';

interface Props {
  upload: Upload;
  onCancel: (upload: Upload) => void;
  onClear: (upload: Upload) => void;
  onChooseFiles: () => void;
  onOpen?: (asset: Asset) => void;
}

/** `Footage / Day 2`: the folder and its parent. */
function selectDestination(
  state: SyncState,
  { projectId, folderId }: Upload,
): string {
  const folders = selectFolders(state, projectId);
  const parentId = folders.get(folderId)?.parentId ?? '';
  return [parentId, folderId]
    .flatMap(id => folders.get(id)?.name ?? [])
    .join(' / ');
}

function getStatusColor(upload: Upload): ColorName {
  if (upload.state === 'failed') {
    return isMissingFile(upload) ? 'needsReview' : 'rejected';
  }
  return upload.previewError ? 'needsReview' : 'inkSoft';
}

export function UploadRow({
  upload,
  onCancel,
  onClear,
  onChooseFiles,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { colors } = useTheme();
  const uploadQueue = useUploadQueue();
  const { localId, state, bytesSent, file, projectId, resultAssetId } = upload;
  const { name } = file;
  const asset = useAsset(projectId, resultAssetId);
  const encodeProgress =
    (asset && findVersion(asset, upload.resultVersionId)?.progress) ?? null;
  const destination = useSyncState(syncState =>
    selectDestination(syncState, upload),
  );
  const isPaused = useUploadQueueState(queue => queue.isPaused);
  const secondsLeft = useUploadQueueState(queue =>
    selectUploadSecondsLeft(queue, upload),
  );
  const project = useProject(projectId);
  const canRedirect = project && upload.error?.code === FOLDER_DELETED_CODE;

  return (
    <TransferRow
      name={name}
      status={
        canRedirect
          ? t('uploads.folderDeleted', { project: project.name })
          : formatUploadStatus(upload, {
              isPaused,
              secondsLeft,
              destination,
              encodeProgress,
            })
      }
      statusColor={getStatusColor(upload)}
      fraction={
        state === 'uploading'
          ? bytesSent / file.sizeBytes
          : (encodeProgress ?? undefined)
      }
      thumbnail={<UploadThumbnail upload={upload} asset={asset} />}
      onOpen={
        canRedirect
          ? () => uploadQueue.redirectUpload(upload, project.rootFolderId)
          : asset && onOpen && (() => onOpen(asset))
      }
    >
      {isRetryable(upload) && (
        <RetryTransferButton
          name={name}
          onPress={() => uploadQueue.retryUploads([localId])}
        />
      )}
      {isMissingFile(upload) && (
        <Button
          compact
          variant="outlined"
          label={t('uploads.choose')}
          aria-label={t('uploads.chooseFile', { name })}
          onPress={() => onChooseFiles()}
        />
      )}
      {isUnfinished(upload) && (
        <IconButton
          icon="close"
          color="inkSoft"
          label={t('uploads.cancelFile', { name })}
          onPress={() => onCancel(upload)}
        />
      )}
      {state === 'cancelled' && !isCancelling(upload) && (
        <IconButton
          icon="delete-outline"
          color="inkSoft"
          label={t('uploads.clearFile', { name })}
          onPress={() => onClear(upload)}
        />
      )}
      {(isAccepted(upload) || isCancelling(upload)) && (
        <View style={styles.outcome}>
          {state !== 'done' && (
            <ActivityIndicator
              size="small"
              color={colors.inkSoft}
              aria-hidden
            />
          )}
          {state === 'done' &&
            (upload.previewError ? (
              <Icon name="error-outline" color="needsReview" />
            ) : (
              <Icon name="check-circle" color="approved" />
            ))}
        </View>
      )}
    </TransferRow>
  );
}

const styles = StyleSheet.create({
  outcome: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
