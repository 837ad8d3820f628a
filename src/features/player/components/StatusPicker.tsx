import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePermissions } from '../../../sync/overviewHooks';
import { StatusLabel } from '../../fields/components/StatusLabel';
import { StatusSheet } from '../../fields/components/StatusSheet';
import { getAssetStatusAppearance } from '../../fields/statusAppearance';
import { useReviewActions } from '../hooks/useReviewActions';

// A fixed width keeps each star in one position from asset to asset.
const LABELLED_WIDTH = 132;

export function StatusPicker({
  asset,
  iconOnly,
}: {
  asset: Asset;
  iconOnly: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const permissions = usePermissions(asset.projectId);
  const { setStatus } = useReviewActions();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  if (!setStatus) {
    return <StatusLabel asset={asset} size={13} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('review.status', {
          status: getAssetStatusAppearance(asset).description,
        })}
        hitSlop={SPACE.xs}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          !iconOnly && { width: LABELLED_WIDTH * Math.max(1, fontScale) },
        ]}
      >
        <StatusLabel asset={asset} iconOnly={iconOnly} />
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

const useStyles = defineStyles(colors => ({
  button: {
    paddingLeft: 8,
    paddingRight: 4,
    minHeight: 34,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
