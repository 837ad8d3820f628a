import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { formatBytes } from '../../../shared/format';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { useProject } from '../../../sync/overviewHooks';
import { useAsset } from '../../../sync/recordHooks';
import { formatByteProgress, joinDetails } from '../formatProgress';
import {
  listMissingMedia,
  listUsedKeys,
  sumStoredBytes,
  type KeptAsset,
} from '../offline/keptAsset';
import { isAwaitingRendition } from '../offline/requiredMedia';
import { useOfflineState, useTransfers } from '../transfersContext';
import { TransferRow, transferStyles } from './TransferRow';

interface Props {
  kept: KeptAsset;
  onOpen: (kept: KeptAsset) => void;
  onRemove: (kept: KeptAsset) => void;
}

export function KeptAssetRow({ kept, onOpen, onRemove }: Props): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { offlineLibrary } = useTransfers();
  const { assetId, projectId } = kept;
  const asset = useAsset(projectId, assetId);
  const project = useProject(projectId);
  const isOnline = useIsOnline();
  const media = useOfflineState(state => state.media);
  const error = useOfflineState(state => state.errors[assetId]);
  const download = useOfflineState(({ activeDownload }) =>
    activeDownload?.assetId === assetId ? activeDownload : null,
  );
  const name = asset?.name ?? t('common:loading');

  const formatStatus = (): string => {
    if (download) {
      const { receivedBytes, totalBytes } = download;
      return joinDetails([
        t('offline.state.downloading'),
        totalBytes > 0 && formatByteProgress(receivedBytes, totalBytes),
      ]);
    }
    if (listMissingMedia(kept, media).length > 0) {
      return t(isOnline ? 'offline.state.queued' : 'offline.state.paused');
    }
    if (asset && isAwaitingRendition(asset)) {
      return t('offline.state.processing');
    }
    return (
      asset?.previewError ??
      joinDetails([
        formatBytes(sumStoredBytes(listUsedKeys(kept), media)),
        project?.name,
      ])
    );
  };

  return (
    <TransferRow
      name={name}
      status={error ?? formatStatus()}
      statusColor={error ? 'rejected' : undefined}
      fraction={
        download ? download.receivedBytes / download.totalBytes : undefined
      }
      thumbnail={
        <MediaThumbnail
          thumbKey={asset?.thumbKey ?? null}
          kind={asset?.kind ?? 'file'}
          style={transferStyles.thumbnail}
        />
      }
      onOpen={() => onOpen(kept)}
    >
      {error !== undefined && (
        <Button
          compact
          variant="outlined"
          icon="refresh"
          label={t('common:retry')}
          aria-label={t('uploads.retryFile', { name })}
          onPress={() => offlineLibrary.retryDownloads()}
        />
      )}
      <IconButton
        icon="close"
        color="inkSoft"
        label={t('offline.removeAsset', { name })}
        onPress={() => onRemove(kept)}
      />
    </TransferRow>
  );
}
