import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invitation } from '../../../../domain/schemas/members';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { WORKSPACE_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import { acceptInvitation } from '../api/projectsApi';

interface Props {
  invitation: Invitation;
  onDecline: () => void;
}

export function InvitationCard({ invitation, onDecline }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('members');
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();
  const [, selectWorkspace] = usePreference(WORKSPACE_PREFERENCE);
  const workspace = invitation.workspaceName;
  const acceptance = useMutation({
    mutationFn: () => acceptInvitation(api, invitation.id),
    onSuccess: async () => {
      await sync.refreshOverview();
      selectWorkspace(invitation.workspaceId);
      showToast({ message: t('invitation.accepted', { workspace }) });
    },
    onError: error => {
      showToast({ message: getErrorMessage(error) });
      // The invitation may have been deleted with its workspace.
      sync.refreshOverview();
    },
  });

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <Avatar name={workspace} size={40} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={2}>
            {workspace}
          </Text>
          <Text size={13} color="inkSoft">
            {t(`invitation.roles.${invitation.role}`)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('invitation.decline')}
          aria-label={t('invitation.declineLabel', { workspace })}
          variant="outlined"
          disabled={acceptance.isPending}
          onPress={onDecline}
          style={styles.fill}
        />
        <Button
          label={t('invitation.accept')}
          aria-label={t('invitation.acceptLabel', { workspace })}
          busy={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  // The actions sit beside the summary on a tablet, and wrap under it on a phone.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  summary: {
    flexGrow: 100,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  actions: { flexGrow: 1, flexBasis: 240, flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
}));
