import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../../domain/schemas/assets';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  RatingStars,
  StarsGraphic,
} from '../../../fields/components/RatingStars';
import {
  StatusContent,
  StatusLabel,
} from '../../../fields/components/StatusLabel';
import { getAssetStatusAppearance } from '../../../fields/statusAppearance';
import { useBrowserStore } from '../../browserStore';
import { getStarSize } from '../../fieldLines';
import { useTileSettings } from '../../tileContext';

const HIT_SLOP = { top: 8, bottom: 16, left: 4, right: 4 };

interface Props {
  field: 'status' | 'rating';
  asset: Asset;
  isCompact?: boolean;
}

/** An asset's Status or Rating. Pressing it opens the editor, for those who may change it. */
export function FieldControl({ field, asset, isCompact }: Props): ReactNode {
  const store = useBrowserStore();
  const { labels, permissions, metrics } = useTileSettings();
  const isStatus = field === 'status';
  const { name, rating } = asset;
  const isEditable = permissions.includes(isStatus ? 'decide' : 'editFields');
  // The button's label tells the value, so its content needs no labelled view of its own.
  const Status = isEditable ? StatusContent : StatusLabel;
  const Stars = isEditable ? StarsGraphic : RatingStars;
  const value = isStatus ? (
    <Status asset={asset} iconOnly={isCompact} />
  ) : (
    <Stars rating={rating} size={getStarSize(metrics.textWidth)} />
  );

  if (!isEditable) {
    return <View style={[styles.control, styles.readOnly]}>{value}</View>;
  }
  return (
    <Touchable
      aria-label={
        isStatus
          ? labels.formatStatusLabel(
              name,
              getAssetStatusAppearance(asset).description,
            )
          : labels.formatRatingLabel(name, rating)
      }
      hitSlop={HIT_SLOP}
      onPress={() => store.getState().openSheet(field, [asset.id])}
      style={[styles.control, isStatus && styles.shrinking]}
    >
      {value}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinking: { flexShrink: 1 },
  readOnly: { flexShrink: 1, pointerEvents: 'none' },
});
