import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEmail } from '../../../../domain/emailDomain';
import type { Member } from '../../../../domain/schemas/members';
import {
  WORKSPACE_ROLES,
  type WorkspaceRole,
} from '../../../../domain/schemas/projects';
import { toRequestError } from '../../../shared/api/requestError';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { usePendingChanges } from '../../../shared/hooks/usePendingChanges';
import {
  fetchLiveShareSummary,
  hasLiveShares,
} from '../../../shared/liveShares/liveSharesApi';
import { SPACE } from '../../../shared/theme/metrics';
import { InlineError } from '../../../shared/ui/InlineError';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';
import {
  useRefreshMembers,
  useMemberAccess,
} from '../../../sync/workspaceMembers';
import { changeMemberRole, resendInvitation } from '../api/membersApi';
import { ProjectSwitches } from './ProjectSwitches';
import { RolePicker } from './RolePicker';

interface Props {
  member: Member;
  workspaceName: string;
  removeLabel: string;
  onRemove: () => void;
  /** Takes over a change of role that needs confirmation. */
  onRequestRole: (role: WorkspaceRole) => void;
  onClose: () => void;
}

/** Failures show inline, because a sheet covers toasts. */
export function MemberDetails({
  member,
  workspaceName,
  removeLabel,
  onRemove,
  onRequestRole,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('members');
  const { api, author } = useViewer();
  const { copyText } = useDevice();
  const showToast = useShowToast();
  const refreshMembers = useRefreshMembers();
  const [failure, setFailure] = useState<{ message: string } | null>(null);
  const { hasProjectAccess, setProjectAccess } = useMemberAccess(setFailure);
  const needsShareQuestion = async (
    newRole: WorkspaceRole,
  ): Promise<boolean> => {
    const isDemotion =
      WORKSPACE_ROLES.indexOf(newRole) > WORKSPACE_ROLES.indexOf(member.role);
    return (
      isDemotion &&
      (await fetchLiveShareSummary(api, { memberId: member.id })).count > 0
    );
  };
  const roleChanges = usePendingChanges(async (newRole: WorkspaceRole) => {
    if (
      member.userId === author.authorId ||
      (await needsShareQuestion(newRole))
    ) {
      onRequestRole(newRole);
    } else {
      await changeMemberRole(api, member.id, { role: newRole });
      await refreshMembers();
    }
  }, setFailure);
  const role = roleChanges.pendingChanges.at(-1) ?? member.role;
  const isInvited = member.status === 'invited';

  const selectRole = (newRole: WorkspaceRole): void => {
    if (newRole !== role) {
      setFailure(null);
      roleChanges.submitChange(newRole);
    }
  };
  const selectProject = async (
    projectId: string,
    hasAccess: boolean,
  ): Promise<void> => {
    setFailure(null);
    // Project settings asks what should happen to the links.
    if (!hasAccess && (await hasLiveShares(api, member, projectId))) {
      setFailure({ message: t('hasProjectLinks') });
    } else {
      setProjectAccess({ memberId: member.id, projectId, hasAccess });
    }
  };
  const closeWithToast = (message: string): void => {
    onClose();
    showToast({ message });
  };
  const resend = useMutation({
    mutationFn: () => resendInvitation(api, member.id),
    onSuccess: () => closeWithToast(t('invite.sent', { count: 1 })),
    onError: error => setFailure(toRequestError(error)),
  });
  const copyInvitation = async (): Promise<void> => {
    await copyText(
      t('invite.text', {
        workspace: workspaceName,
        server: api.serverUrl,
        email: formatEmail(member.email),
      }),
    );
    closeWithToast(t('invite.copied'));
  };

  return (
    <View style={styles.details}>
      {!isInvited && (
        <Text selectable color="inkSoft" style={styles.email}>
          {formatEmail(member.email)}
        </Text>
      )}
      <InlineError message={failure?.message} />
      <RolePicker value={role} onChange={selectRole} />
      {role !== 'admin' && (
        <ProjectSwitches
          privateOnly={role === 'member'}
          workspaceId={member.workspaceId}
          isSelected={projectId => hasProjectAccess(member, projectId)}
          onChange={(projectId, hasAccess) =>
            selectProject(projectId, hasAccess).catch(error =>
              setFailure(toRequestError(error)),
            )
          }
        />
      )}
      <RowGroup>
        {isInvited && (
          <Row
            icon="mail-outline"
            label={t('invite.resend')}
            disabled={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
        {isInvited && (
          <Row
            icon="content-copy-outline"
            label={t('invite.copy')}
            onPress={copyInvitation}
          />
        )}
        <Row
          icon="person-remove-outline"
          color="rejected"
          label={removeLabel}
          onPress={onRemove}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md },
  email: { marginBottom: -SPACE.xs },
});
