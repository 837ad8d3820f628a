import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { useReviewActions } from '../hooks/useReviewActions';

// Once the visitor has decided, only the button of that decision is filled.
const APPROVE_VARIANTS = {
  undecided: 'filled',
  approved: 'approve',
  rejected: 'outlined',
} as const;

/** Request changes and Approve, for a share's visitor. Empty when the share allows no approval. */
export function VisitorReviewBar({
  ignoresPresses,
}: {
  ignoresPresses: boolean;
}): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'review' });
  const { ownDecision, setStatus } = useReviewActions({
    isSuspended: ignoresPresses,
  });
  if (!setStatus) {
    return null;
  }
  const hasApproved = ownDecision === 'approved';
  const hasRejected = ownDecision === 'rejected';
  return (
    <View style={styles.row}>
      <Button
        compact
        variant={hasRejected ? 'destructive' : 'outlined'}
        icon={hasRejected ? 'cancel' : 'edit-outline'}
        label={t(hasRejected ? 'changesRequested' : 'requestChanges')}
        onPress={() => setStatus('rejected')}
        style={styles.button}
      />
      <Button
        compact
        variant={APPROVE_VARIANTS[ownDecision ?? 'undecided']}
        icon={hasApproved ? 'check-circle' : 'check'}
        label={t(hasApproved ? 'approved' : 'approve')}
        onPress={() => setStatus('approved')}
        style={styles.button}
      />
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
  button: { flexGrow: 1, flexShrink: 1 },
});
