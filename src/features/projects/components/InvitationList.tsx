import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Invitation } from '../../../../domain/schemas/members';
import { useApi } from '../../../shared/api/viewerContext';
import { SPACE } from '../../../shared/theme/metrics';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { useSync } from '../../../sync/syncContext';
import { declineInvitation } from '../api/projectsApi';
import { InvitationCard } from './InvitationCard';

/** The header, the tabs above the projects and the tab bar. */
const BARS_HEIGHT = 140;

/** The invitations that await the user's answer. */
export function InvitationList({
  invitations,
}: {
  invitations: Invitation[];
}): ReactNode {
  const { t } = useTranslation('members');
  const api = useApi();
  const sync = useSync();
  // The projects keep half of the room.
  const maxHeight = (useWindowDimensions().height - BARS_HEIGHT) / 2;
  // Kept after closing, so that the sheet keeps its text while it slides out.
  const [invitationToDecline, setInvitationToDecline] = useState<Invitation>();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {invitations.length > 0 && (
        <ScrollView
          scrollsToTop={false}
          alwaysBounceVertical={false}
          style={[styles.list, { maxHeight }]}
          contentContainerStyle={styles.content}
        >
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
        </ScrollView>
      )}
      {invitationToDecline && (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
