import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { useViewer } from '../../../shared/api/viewerContext';
import { HEADER_HEIGHT, RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePermissions } from '../../../sync/overviewHooks';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { RatingStars } from '../../fields/components/RatingStars';
import { StatusLabel } from '../../fields/components/StatusLabel';
import { StatusSheet } from '../../fields/components/StatusSheet';
import { getStatusAppearance } from '../../fields/statusAppearance';
import { listCurrentDecisions } from '../decisions';
import { useReviewActions } from '../hooks/useReviewActions';

function StatusPicker({ asset }: { asset: Asset }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const permissions = usePermissions(asset.projectId);
  const { setStatus } = useReviewActions();
  const [isOpen, setIsOpen] = useState(false);
  if (!setStatus) {
    return <StatusLabel status={asset.status} size={13} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('review.status', {
          status: getStatusAppearance(asset.status).label,
        })}
        hitSlop={SPACE.xs}
        onPress={() => setIsOpen(true)}
        style={styles.status}
      >
        <StatusLabel status={asset.status} />
        <Icon name="keyboard-arrow-down" size={16} />
      </Touchable>
      <StatusSheet
        visible={isOpen}
        value={asset.status}
        permissions={permissions}
        onSelect={setStatus}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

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
  const ownStatus = listCurrentDecisions(
    useAssetDecisions(asset.projectId, asset.id),
    version.versionId,
  ).find(({ authorId }) => authorId === author.authorId)?.status;

  // Once Status has moved on from an approval, the newest version can be approved again.
  const isStatusOverridden =
    hasFields &&
    version.versionId === asset.versionId &&
    asset.status !== 'approved';
  const hasApproved = ownStatus === 'approved' && !isStatusOverridden;
  const hasRejected = ownStatus === 'rejected';

  const approveButton = setStatus && (
    <Button
      compact
      variant={hasApproved ? 'outlined' : 'approve'}
      icon={hasApproved ? 'check-circle' : 'check'}
      label={t(hasApproved ? 'review.approved' : 'review.approve')}
      onPress={() => setStatus('approved')}
      style={hasFields ? styles.approve : styles.visitorButton}
    />
  );

  if (hasFields) {
    return (
      <View style={styles.row}>
        <StatusPicker asset={asset} />
        <View style={styles.rating}>
          <RatingStars rating={asset.rating} size={18} onChange={setRating} />
        </View>
        {approveButton}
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
  // Fixed widths keep each star in one position from asset to asset.
  status: {
    width: 132,
    paddingLeft: 8,
    paddingRight: 4,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  rating: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  approve: { minWidth: 100, paddingHorizontal: 6, gap: 4 },
  visitorRow: { gap: SPACE.sm },
  visitorButton: { flexGrow: 1 },
}));
