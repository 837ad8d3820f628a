import { useState, type ReactNode } from 'react';
import type { CachedImageProps, Device } from '../src/shared/device/device';

/** The poster that the server wrote into the page, if `uri` is a size of the same picture. */
function findCoverPoster(uri: string): HTMLImageElement | null {
  const poster = document.querySelector<HTMLImageElement>('#cover [data-keys]');
  const keys = poster?.dataset.keys?.split(' ') ?? [];
  return keys.some(key => uri.includes(key)) ? poster : null;
}

/** Shows the cover's poster under the gallery's own until that has loaded, so that it does not blink. */
export function reuseCoverPoster(device: Device): Device {
  const { CachedImage } = device;

  function ImageWithPlaceholder(props: CachedImageProps): ReactNode {
    const { uri, resizeMode, onLoad } = props;
    const [initialUri] = useState(uri);
    const [poster, setPoster] = useState(() => findCoverPoster(uri));
    return (
      <>
        {/* A list recycles this component for other assets. */}
        {poster && uri === initialUri && (
          <CachedImage uri={poster.src} resizeMode={resizeMode} />
        )}
        <CachedImage
          {...props}
          onLoad={() => {
            poster?.remove();
            setPoster(null);
            onLoad?.();
          }}
        />
      </>
    );
  }

  return { ...device, CachedImage: ImageWithPlaceholder };
}
