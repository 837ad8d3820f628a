import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { useDecisionButtons } from '../hooks/useDecisionButtons';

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
  if (!pressDecision) {
    return null;
  }
  const hasApproved = ownDecision === 'approved';
  const hasRejected = ownDecision === 'rejected';
  return (
    <View style={styles.row}>
      {leading}
      <Button
        compact
        variant={hasRejected ? 'destructive' : 'outlined'}
        icon={hasRejected ? 'cancel' : 'edit-outline'}
        label={t(hasRejected ? 'changesRequested' : 'requestChanges')}
        onPress={() => pressDecision('rejected')}
        style={styles.button}
      />
      <Button
        compact
        variant={APPROVE_VARIANTS[ownDecision ?? 'undecided']}
        icon={hasApproved ? 'check-circle' : 'check'}
        label={approveLabel}
        onPress={() => pressDecision('approved')}
        style={styles.button}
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
});
