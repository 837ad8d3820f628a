import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChangedRegion } from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import type { ChangedRegion } from '../../../../domain/schemas/comparisons';
import type { ScrubSheet } from '../../../../domain/schemas/media';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { SheetImage } from '../../playback/components/SheetImage';
import { PictureLayer } from '../../playback/components/stage/PictureLayer';
import { useCanPrefetch } from '../../playback/hooks/useCanPrefetch';
import {
  getDetailPage,
  getDetailPageIndex,
  locateTile,
} from '../../playback/scrubGeometry';
import type { Size } from '../../playback/zoomGeometry';
import type { ChangeItem } from '../changeItems';
import { useChanges } from '../changesContext';

const THUMBNAIL_SIZE = { width: 64, height: 36 };
const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };
const MAX_MAGNIFICATION = 8;

/** The picture's rectangle, such that it covers the thumbnail and `region` nearly fills it. */
function layOutPicture(
  version: Version,
  region: ChangedRegion,
): Size & { left: number; top: number } {
  const aspectRatio = (version.width ?? 1) / (version.height ?? 1);
  const fullHeightWidth = THUMBNAIL_SIZE.height * aspectRatio;
  const coverWidth = Math.max(THUMBNAIL_SIZE.width, fullHeightWidth);
  const width = clamp(
    Math.min(
      THUMBNAIL_SIZE.width / region.width,
      fullHeightWidth / region.height,
    ),
    coverWidth,
    coverWidth * MAX_MAGNIFICATION,
  );
  const height = width / aspectRatio;
  const getOffset = (
    center: number,
    length: number,
    visibleLength: number,
  ): number =>
    clamp(visibleLength / 2 - center * length, visibleLength - length, 0);
  return {
    width,
    height,
    left: getOffset(region.x + region.width / 2, width, THUMBNAIL_SIZE.width),
    top: getOffset(region.y + region.height / 2, height, THUMBNAIL_SIZE.height),
  };
}

function NearestTile({
  sheet,
  timeMs,
  size,
}: {
  sheet: ScrubSheet;
  timeMs: number;
  size: Size;
}): ReactNode {
  // A long video's denser images are not kept offline.
  const detailPage =
    useIsOnline() &&
    getDetailPage(sheet, getDetailPageIndex(sheet, timeMs) ?? 0);
  const page = detailPage || { sheet, startMs: 0 };
  const { column, row } = locateTile(
    page.sheet,
    timeMs - page.startMs + page.sheet.intervalMs / 2,
  );
  const offset = { left: -column * size.width, top: -row * size.height };
  return (
    <View style={[styles.layer, offset]}>
      <SheetImage sheet={page.sheet} tileSize={size} />
    </View>
  );
}

/** The middle of a change, or a still's changed region. `version` is the one that holds it. */
export function ChangeThumbnail({
  item,
  version,
}: {
  item: ChangeItem;
  version: Version;
}): ReactNode {
  const canPrefetch = useCanPrefetch(useChanges().playback);
  const { kind, scrubSheet, thumbnails } = version;
  const bounds = layOutPicture(
    version,
    getChangedRegion(item.change) ?? WHOLE_PICTURE,
  );
  const startMs = item.kind === 'removed' ? item.sourceStartMs : item.startMs;
  return (
    kind !== 'audio' && (
      <MediaThumbnail thumbKey={null} kind={kind} style={THUMBNAIL_SIZE}>
        <View style={[styles.layer, bounds]}>
          {kind === 'image' && (
            <PictureLayer mediaKey={thumbnails.at(-1)?.key} />
          )}
          {scrubSheet && canPrefetch && (
            <NearestTile
              sheet={scrubSheet}
              timeMs={startMs + item.durationMs / 2}
              size={bounds}
            />
          )}
        </View>
      </MediaThumbnail>
    )
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
