import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { formatBytes } from '../../../shared/format';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { useProject } from '../../../sync/overviewHooks';
import { useAsset } from '../../../sync/recordHooks';
import { formatByteProgress, joinDetails } from '../formatProgress';
import { getAssetStatus } from '../offline/keepStatus';
import {
  listMissingMedia,
  listUsedKeys,
  sumStoredBytes,
  type KeptAsset,
} from '../offline/keptAsset';
import { useOfflineState } from '../transfersContext';
import { KeptRowActions } from './KeptRowActions';
import { TransferRow, transferStyles } from './TransferRow';

interface Props {
  kept: KeptAsset;
  onOpen: (kept: KeptAsset) => void;
}

export function KeptAssetRow({ kept, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { assetId, projectId } = kept;
  const asset = useAsset(projectId, assetId);
  const project = useProject(projectId);
  const isOnline = useIsOnline();
  const media = useOfflineState(state => state.media);
  const error = useOfflineState(state => state.errors[assetId]);
  const status = useOfflineState(state => getAssetStatus(state, kept));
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
    switch (kept.renditionState) {
      case 'pending':
        return t('offline.state.processing');
      case 'none':
        return t('offline.state.noPreview');
      case 'ready':
        return joinDetails([
          formatBytes(sumStoredBytes(listUsedKeys(kept), media)),
          project?.name,
        ]);
    }
  };

  return (
    <TransferRow
      name={name}
      status={error ?? formatStatus()}
      statusColor={status === 'failed' ? 'rejected' : undefined}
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
      <KeptRowActions id={assetId} name={name} canRetry={error !== undefined} />
    </TransferRow>
  );
}
