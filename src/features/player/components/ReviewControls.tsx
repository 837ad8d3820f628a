import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { HEADER_HEIGHT, RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { usePermissions } from '../../../sync/overviewHooks';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { findCurrentDecision } from '../decisions';
import { useReviewActions } from '../hooks/useReviewActions';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';
import { RatingPicker } from './RatingPicker';
import { StatusPicker } from './StatusPicker';

/** The least width that holds the labels of Status and Approve, and a full-size button for each star. */
const MIN_FULL_WIDTH = 465;

/** Status, Rating and Approve. A share's visitor gets Request changes and Approve instead. */
export function ReviewControls({
  asset,
  version,
  ignoresPresses,
}: {
  asset: Asset;
  version: Version;
  ignoresPresses?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { author } = useViewer();
  const hasFields = usePermissions(asset.projectId).includes('viewFields');
  const { setStatus, setRating } = useReviewActions({
    isSuspended: ignoresPresses,
  });
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);
  const [isWide, setIsWide] = useState(false);
  const ownStatus = findCurrentDecision(
    useAssetDecisions(asset.projectId, asset.id),
    version.versionId,
    author.authorId,
  )?.status;

  // Once Status has moved on from an approval, the newest version can be approved again.
  const isStatusOverridden =
    hasFields &&
    version.versionId === asset.versionId &&
    asset.status !== 'approved';
  const hasApproved = ownStatus === 'approved' && !isStatusOverridden;
  const hasRejected = ownStatus === 'rejected';

  const approveProps = {
    icon: hasApproved ? 'check-circle' : 'check',
    label: t(hasApproved ? 'review.approved' : 'review.approve'),
    onPress: () => setStatus?.('approved'),
  } as const;
  const approveButton = setStatus && (
    <Button
      {...approveProps}
      compact
      variant={hasApproved ? 'outlined' : 'approve'}
      style={hasFields ? styles.approve : styles.visitorButton}
    />
  );

  if (hasFields) {
    // Auto-advance needs one tap an asset, so on a narrow bar the stars take the labels' width.
    const hidesLabels =
      advancesAutomatically && !isWide && setRating !== undefined;
    return (
      <View
        style={styles.row}
        onLayout={event =>
          setIsWide(event.nativeEvent.layout.width >= MIN_FULL_WIDTH)
        }
      >
        <StatusPicker asset={asset} iconOnly={hidesLabels} />
        <View style={styles.rating}>
          <RatingPicker
            rating={asset.rating}
            isInline={isWide || hidesLabels}
            onChange={setRating}
          />
        </View>
        {hidesLabels ? (
          <IconButton
            {...approveProps}
            color={hasApproved ? 'approved' : 'onStatus'}
            style={!hasApproved && styles.approveIcon}
          />
        ) : (
          approveButton
        )}
      </View>
    );
  }
  return (
    setStatus && (
      <View style={[styles.row, styles.visitorRow]}>
        <Button
          compact
          variant={hasRejected ? 'destructive' : 'outlined'}
          icon={hasRejected ? 'cancel' : 'edit-outline'}
          label={t(
            hasRejected ? 'review.changesRequested' : 'review.requestChanges',
          )}
          onPress={() => setStatus('rejected')}
          style={styles.visitorButton}
        />
        {approveButton}
      </View>
    )
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  rating: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  approve: { minWidth: 100, paddingHorizontal: 6, gap: 4 },
  approveIcon: { borderRadius: RADIUS.md, backgroundColor: colors.approved },
  visitorRow: { gap: SPACE.sm },
  visitorButton: { flexGrow: 1 },
}));
