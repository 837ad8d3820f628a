import type { CSSProperties, ReactNode } from 'react';
import type {
  CachedImageProps,
  ImageServices,
} from '../../shared/device/device';

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  // Keeps the browser's image drag and long-press menu from taking over gestures.
  pointerEvents: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

// A plain <img> paints a cached picture in its first frame; react-native-web's Image does not.
function CachedImage({
  uri,
  resizeMode,
  onLoad,
  onError,
}: CachedImageProps): ReactNode {
  const objectFit = resizeMode === 'stretch' ? 'fill' : resizeMode;
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      decoding="async"
      style={{ ...IMAGE_STYLE, objectFit }}
      onLoad={onLoad}
      onError={event => {
        event.currentTarget.hidden = true;
        onError?.();
      }}
    />
  );
}

const CACHE_COOKIE_NAME = 'cacheGeneration';
const CACHE_COOKIE_MAX_AGE_SECONDS = 365 * 24 * 3600;

/**
 * Media is sent with `Vary: Cookie`, so after this no cached reply is used without asking the
 * server. Unlike Clear-Site-Data, it works offline and over plain HTTP.
 */
function startCacheGeneration(): void {
  document.cookie = `${CACHE_COOKIE_NAME}=${Date.now()}; path=/; max-age=${CACHE_COOKIE_MAX_AGE_SECONDS}; samesite=lax`;
}

export function createImageServices(): ImageServices {
  // A reply cached without the cookie would match again once the cookie is deleted.
  if (!document.cookie.includes(`${CACHE_COOKIE_NAME}=`)) {
    startCacheGeneration();
  }
  return { CachedImage, clearImageCache: async () => startCacheGeneration() };
}
