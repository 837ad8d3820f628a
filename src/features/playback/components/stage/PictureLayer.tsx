import type { ReactNode } from 'react';
import { useMediaUrlResolver } from '../../../../shared/api/viewerContext';
import { useDevice } from '../../../../shared/device/device';

/** An image that fills the picture's rectangle. Nothing is drawn without a key. */
export function PictureLayer({
  mediaKey,
  onLoad,
  onError,
}: {
  mediaKey: string | null | undefined;
  onLoad?: () => void;
  onError?: () => void;
}): ReactNode {
  const { CachedImage } = useDevice();
  const resolveMediaUrl = useMediaUrlResolver();
  return mediaKey ? (
    <CachedImage
      uri={resolveMediaUrl(mediaKey)}
      resizeMode="stretch"
      onLoad={onLoad}
      onError={onError}
    />
  ) : null;
}
