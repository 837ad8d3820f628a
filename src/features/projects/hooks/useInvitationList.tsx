import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invitation } from '../../../../domain/schemas/members';
import { useApi } from '../../../shared/api/viewerContext';
import { SPACE } from '../../../shared/theme/metrics';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { useSync } from '../../../sync/syncContext';
import { declineInvitation } from '../api/projectsApi';
import { InvitationCard } from '../components/InvitationCard';

/** The invitations that await the user's answer. `cards` scroll with the screen's content. */
export function useInvitationList(invitations: Invitation[]): {
  cards: ReactElement | null;
  declineSheet: ReactNode;
} {
  const { t } = useTranslation('members');
  const api = useApi();
  const sync = useSync();
  // Kept after closing, so that the sheet keeps its text while it slides out.
  const [invitationToDecline, setInvitationToDecline] = useState<Invitation>();
  const [isConfirming, setIsConfirming] = useState(false);

  return {
    cards:
      invitations.length > 0 ? (
        <View style={styles.cards}>
          {invitations.map(invitation => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              onDecline={() => {
                setInvitationToDecline(invitation);
                setIsConfirming(true);
              }}
            />
          ))}
        </View>
      ) : null,
    declineSheet: invitationToDecline && (
      <ConfirmSheet
        visible={isConfirming}
        title={t('invitation.declineTitle')}
        message={t('invitation.declineMessage', {
          workspace: invitationToDecline.workspaceName,
        })}
        confirmLabel={t('invitation.declineAction')}
        destructive
        onConfirm={() =>
          declineInvitation(api, invitationToDecline.id).finally(() =>
            sync.refreshOverview(),
          )
        }
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}

const styles = StyleSheet.create({
  cards: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
