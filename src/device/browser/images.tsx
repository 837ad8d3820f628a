import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import type {
  CachedImageProps,
  ImageServices,
} from '../../shared/device/device';

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  // Keeps the browser's image drag and long-press menu from taking over gestures.
  pointerEvents: 'none',
  userSelect: 'none',
};

// A plain <img> paints a cached picture in its first frame; react-native-web's Image does not.
function CachedImage({
  uri,
  resizeMode,
  style,
  onLoad,
  onError,
}: CachedImageProps): ReactNode {
  const objectFit = resizeMode === 'stretch' ? 'fill' : resizeMode;
  return (
    <View style={style}>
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
    </View>
  );
}

export const imageServices: ImageServices = {
  CachedImage,
  // A page cannot clear the HTTP cache; its entries are keyed by a grant that has ended.
  clearImageCache: async () => {},
};
