import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../../domain/schemas/assets';
import {
  getIconKind,
  MediaThumbnail,
} from '../../../../shared/ui/MediaThumbnail';
import { SkeletonBlock } from '../../../../shared/ui/Skeleton';
import { useTileSettings } from '../../tileContext';
import { chooseThumbnail, type TileMetrics } from '../../tileMetrics';
import { AssetBadges } from './AssetBadges';
import { SkimFrame } from './SkimFrame';

const MIN_WIDTH_FOR_BADGES = 80;
/** In a lower picture the "Processing" badge would cover the kind's icon. */
const MIN_HEIGHT_FOR_PROCESSING_ICON = 80;
const ERROR_ICON_HEIGHT = 26;
const ERROR_LINE_HEIGHT = 15;

/** When false, a list row shows the badges beside the name. */
export function hasRoomForBadges({ variant, thumbSize }: TileMetrics): boolean {
  return variant === 'grid' || thumbSize.width >= MIN_WIDTH_FOR_BADGES;
}

export function AssetPicture({
  asset,
  isSkimmed,
}: {
  asset: Asset | undefined;
  isSkimmed: boolean;
}): ReactNode {
  const { metrics, view } = useTileSettings();
  const { thumbSize, variant } = metrics;
  const thumbnail = chooseThumbnail(
    asset?.thumbnails ?? [],
    thumbSize,
    view.thumbScaling,
    PixelRatio.get(),
  );
  const badges = asset && hasRoomForBadges(metrics) && (
    <AssetBadges asset={asset} isOnMedia />
  );
  if (
    badges &&
    asset.processing &&
    !thumbnail &&
    thumbSize.height < MIN_HEIGHT_FOR_PROCESSING_ICON
  ) {
    return (
      <View style={styles.picture}>
        <SkeletonBlock style={thumbSize} />
        {badges}
      </View>
    );
  }
  return (
    <MediaThumbnail
      thumbKey={thumbnail?.key ?? null}
      kind={asset ? getIconKind(asset) : 'file'}
      resizeMode={view.thumbScaling === 'fill' ? 'cover' : 'contain'}
      previewError={asset?.previewError}
      errorLineCount={
        variant === 'grid'
          ? Math.floor(
              (thumbSize.height - ERROR_ICON_HEIGHT) / ERROR_LINE_HEIGHT,
            )
          : 0
      }
      style={[styles.picture, thumbSize]}
    >
      {isSkimmed && asset?.scrubSheet && <SkimFrame sheet={asset.scrubSheet} />}
      {badges}
    </MediaThumbnail>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
