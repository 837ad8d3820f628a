import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Asset } from '../../../../domain/schemas/assets';
import { MEDIA_KINDS } from '../../../../domain/schemas/media';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useDevice } from '../../../shared/device/device';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { isAccepted, type Upload } from '../queue/upload';
import { transferStyles } from './TransferRow';

interface Props {
  upload: Upload;
  asset: Asset | undefined;
}

/** The device's picture of the file, until the server has made a thumbnail. */
export function UploadThumbnail({ upload, asset }: Props): ReactNode {
  const { CachedImage, getPreviewUri } = useDevice();
  const { file } = upload;
  const { data: previewUri } = useQuery({
    queryKey: [...cacheKeys.filePreviews, file.id],
    queryFn: () => getPreviewUri(file),
    enabled: !isAccepted(upload),
    staleTime: Infinity,
  });
  const thumbKey = asset?.thumbKey ?? null;
  const kind =
    MEDIA_KINDS.find(mediaKind => file.mime.startsWith(`${mediaKind}/`)) ??
    'file';
  return (
    <MediaThumbnail
      thumbKey={thumbKey}
      kind={kind}
      style={transferStyles.thumbnail}
    >
      {previewUri && !thumbKey ? (
        <CachedImage uri={previewUri} resizeMode="cover" />
      ) : null}
    </MediaThumbnail>
  );
}
