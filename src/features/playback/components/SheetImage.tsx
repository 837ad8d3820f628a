import type { ReactNode } from 'react';
import type { ScrubSheet } from '../../../../domain/schemas/media';
import type { Size } from '../zoomGeometry';
import { ScaledImage } from './ScaledImage';

/** The whole scrub sheet, at the scale where one tile measures `tileSize`. */
export function SheetImage({
  sheet,
  tileSize,
}: {
  sheet: ScrubSheet;
  tileSize: Size;
}): ReactNode {
  const { key, columnCount, rowCount, tileWidth, tileHeight } = sheet;
  return (
    <ScaledImage
      mediaKey={key}
      pixelSize={{
        width: columnCount * tileWidth,
        height: rowCount * tileHeight,
      }}
      displaySize={{
        width: columnCount * tileSize.width,
        height: rowCount * tileSize.height,
      }}
    />
  );
}
