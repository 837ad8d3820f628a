import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useMediaUrlResolver } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { Size } from '../zoomGeometry';

interface Props {
  mediaKey: string;
  pixelSize: Size;
  displaySize: Size;
}

/**
 * An image laid out at its own pixel size, and scaled to `displaySize` by a transform.
 * Android decodes to the layout size, which would lose detail under zoom or enlarge a scrub sheet.
 */
export function ScaledImage({
  mediaKey,
  pixelSize,
  displaySize,
}: Props): ReactNode {
  const { CachedImage } = useDevice();
  const resolveMediaUrl = useMediaUrlResolver();
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const transform = [
    { scaleX: displaySize.width / width },
    { scaleY: displaySize.height / height },
  ];
  return (
    <View style={[styles.frame, { width, height, transform }]}>
      <CachedImage uri={resolveMediaUrl(mediaKey)} resizeMode="stretch" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
