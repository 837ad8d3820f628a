import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { HEADER_HEIGHT, RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { useCompare } from '../../compare/compareContext';
import { useDecisionButtons } from '../hooks/useDecisionButtons';
import { useReviewActions } from '../hooks/useReviewActions';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';
import { RatingPicker } from './RatingPicker';
import { StatusPicker } from './StatusPicker';

/** The least width that holds the labels of Status and Approve, and a full-size button for each star. */
const MIN_FULL_WIDTH = 465;
/** A narrower bar would truncate the label of Status. */
const MIN_STATUS_LABEL_WIDTH = 320;

/** Status, Rating and Approve. */
export function TeamReviewBar({
  asset,
  ignoresPresses,
}: {
  asset: Asset;
  ignoresPresses: boolean;
}): ReactNode {
  const styles = useStyles();
  const isComparing = useCompare() !== null;
  const { ownDecision, pressDecision, approveLabel, menu } =
    useDecisionButtons(ignoresPresses);
  const { setRating } = useReviewActions({
    isSuspended: ignoresPresses,
  });
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);
  const [width, setWidth] = useState(MIN_STATUS_LABEL_WIDTH);
  const isWide = width >= MIN_FULL_WIDTH;
  const hasApproved = ownDecision === 'approved';
  // Auto-advance needs one tap an asset, so on a narrow bar the stars take the labels' width.
  const hidesLabels =
    advancesAutomatically && !isWide && setRating !== undefined;

  const approveProps = {
    icon: hasApproved ? 'check-circle' : 'check',
    label: approveLabel,
    onPress: () => pressDecision?.('approved'),
  } as const;
  const approveButton = hidesLabels ? (
    <IconButton
      {...approveProps}
      color={hasApproved ? 'approved' : 'onStatus'}
      hitSlop={{ top: SPACE.xs, bottom: SPACE.xs }}
      style={[styles.approveIcon, !hasApproved && styles.filled]}
    />
  ) : (
    <Button
      {...approveProps}
      // The version's number takes the icon's place.
      icon={isComparing ? undefined : approveProps.icon}
      compact
      variant={hasApproved ? 'outlined' : 'approve'}
      style={styles.approve}
    />
  );

  return (
    <View
      style={styles.row}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <StatusPicker
        asset={asset}
        iconOnly={hidesLabels || width < MIN_STATUS_LABEL_WIDTH}
      />
      <View style={[styles.rating, isWide && styles.besideStatus]}>
        <RatingPicker
          rating={asset.rating}
          isInline={isWide || hidesLabels}
          onChange={setRating}
        />
      </View>
      {pressDecision && approveButton}
      {menu}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  // On a bar that is too narrow, Status shrinks and the five small stars stay whole.
  rating: {
    flex: 1,
    minWidth: 86,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  besideStatus: { justifyContent: 'flex-start' },
  approve: { minWidth: 100, paddingHorizontal: 6, gap: 4 },
  approveIcon: { height: 34, borderRadius: RADIUS.md },
  filled: { backgroundColor: colors.approved },
}));
