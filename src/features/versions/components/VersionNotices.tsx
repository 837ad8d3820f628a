import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { isRetryable, isUnfinished } from '../../transfers/queue/upload';
import {
  useUploadQueue,
  useUploadQueueState,
} from '../../transfers/transfersContext';
import { useVersionSession } from '../sessionContext';
import { StoredVersionNotice } from './StoredVersionNotice';

/** A banner is a live region, so a screen reader announces every step. */
const PERCENT_STEP = 5;

/** The Player covers the upload bar, so it reports its own asset's upload. A small phone has room for one banner. */
function UploadNotice({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation('versions');
  const uploadQueue = useUploadQueue();
  const isPaused = useUploadQueueState(state => state.isPaused);
  const upload = useUploadQueueState(state =>
    [...state.uploads.values()]
      .filter(entry => entry.assetId === assetId)
      .at(-1),
  );
  if (!upload || !isUnfinished(upload)) {
    return <NewerVersionNotice />;
  }
  if (upload.state === 'failed') {
    const canRetry = isRetryable(upload);
    return (
      <Banner
        icon="error-outline"
        message={t(canRetry ? 'upload.failedWithRetry' : 'upload.failed', {
          reason: upload.error?.message ?? '',
        })}
        onPress={
          canRetry
            ? () => uploadQueue.retryUploads([upload.localId])
            : undefined
        }
      />
    );
  }
  const fraction = upload.bytesSent / Math.max(1, upload.file.sizeBytes);
  const percent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
  return (
    <Banner
      tone="info"
      icon="upload"
      message={
        isPaused ? t('upload.paused') : t('upload.progress', { percent })
      }
    />
  );
}

/** Says that a newer version than the one on screen exists, and opens it. */
export function NewerVersionNotice(): ReactNode {
  const { t } = useTranslation('versions');
  const { asset, version, isComparing, selectVersion } = useVersionSession();
  if (
    !asset ||
    !version ||
    version.versionId === asset.versionId ||
    isComparing
  ) {
    return null;
  }
  return (
    <Banner
      icon="history"
      message={t('olderNotice', {
        number: version.versionNumber,
        newest: asset.versionNumber,
      })}
      onPress={() => selectVersion(asset.versionId)}
    />
  );
}

/** Says that a new version is uploading, or has arrived. */
export function VersionNotices(): ReactNode {
  const { asset, canUpload } = useVersionSession();
  return (
    <>
      {asset && canUpload ? (
        <UploadNotice assetId={asset.id} />
      ) : (
        <NewerVersionNotice />
      )}
      <StoredVersionNotice />
    </>
  );
}
