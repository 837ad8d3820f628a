import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { useDecisionButtons } from '../hooks/useDecisionButtons';

/** Half of a narrower bar would wrap the longest label. */
const MIN_WIDTH_FOR_EQUAL_BUTTONS = 340;

// Once the viewer has decided, only the button of that decision is filled.
const APPROVE_VARIANTS = {
  undecided: 'filled',
  approved: 'approve',
  rejected: 'outlined',
} as const;

/** Request changes and Approve. Empty when the viewer may not decide. */
export function DecisionBar({
  leading,
  ignoresPresses,
}: {
  leading?: ReactNode;
  ignoresPresses: boolean;
}): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'review' });
  const { ownDecision, pressDecision, approveLabel, menu } =
    useDecisionButtons(ignoresPresses);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(MIN_WIDTH_FOR_EQUAL_BUTTONS);
  if (!pressDecision) {
    return null;
  }
  const hasApproved = ownDecision === 'approved';
  const hasRejected = ownDecision === 'rejected';
  const isWide = width >= MIN_WIDTH_FOR_EQUAL_BUTTONS * fontScale;
  const showsIcons = isWide || !leading;
  const rejectIcon = hasRejected ? 'cancel' : 'edit-outline';
  const approveIcon = hasApproved ? 'check-circle' : 'check';
  const buttonStyle = [styles.button, isWide && styles.equalWidth];
  return (
    <View
      style={styles.row}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {leading}
      <Button
        compact
        variant={hasRejected ? 'destructive' : 'outlined'}
        icon={showsIcons ? rejectIcon : undefined}
        label={t(hasRejected ? 'changesRequested' : 'requestChanges')}
        onPress={() => pressDecision('rejected')}
        style={buttonStyle}
      />
      <Button
        compact
        variant={APPROVE_VARIANTS[ownDecision ?? 'undecided']}
        icon={showsIcons ? approveIcon : undefined}
        label={approveLabel}
        onPress={() => pressDecision('approved')}
        style={buttonStyle}
      />
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2, gap: 4 },
  equalWidth: { flexBasis: 0 },
});
