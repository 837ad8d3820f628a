import FastImage from '@d11/react-native-fast-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type {
  CachedImageProps,
  ImageServices,
} from '../../shared/device/device';

function CachedImage({ uri, ...imageProps }: CachedImageProps): ReactNode {
  return (
    <FastImage
      key={uri}
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

export const imageServices: ImageServices = {
  CachedImage,
  clearImageCache: async () => {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};
