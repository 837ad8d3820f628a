import type { ReactNode } from 'react';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { Banner } from '../../../../shared/ui/Banner';
import { isActive } from '../../../transfers/queue/upload';
import { useUploadQueueState } from '../../../transfers/transfersContext';
import { useVersionOffer } from '../../hooks/useShareQueries';
import { describeOffer } from './describeOffer';
import { VersionOfferSheet } from './VersionOfferSheet';

/** It waits for the batch's last version, and stays until answered. With `assetId`, it shows only for an offer of that asset. */
export function VersionOfferBanner({
  assetId,
}: {
  assetId?: string;
}): ReactNode {
  const offer = useVersionOffer();
  const offerDialog = useDialog(VersionOfferSheet);
  const isUploadingVersions = useUploadQueueState(({ uploads }) =>
    [...uploads.values()].some(upload => upload.assetId && isActive(upload)),
  );
  const isOffered = offer?.versions.some(
    version => !assetId || version.assetId === assetId,
  );
  return (
    <>
      {offer && isOffered && !isUploadingVersions && (
        <Banner
          tone="info"
          icon="link"
          message={describeOffer(offer)}
          onPress={() => offerDialog.open(offer)}
        />
      )}
      {offerDialog.element}
    </>
  );
}
