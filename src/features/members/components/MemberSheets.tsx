import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../domain/schemas/members';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatMemberName } from '../../../shared/format';
import { useLiveShareQuestion } from '../../../shared/liveShares/useLiveShareQuestion';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Sheet } from '../../../shared/ui/Sheet';
import { useSync } from '../../../sync/syncContext';
import { useRefreshMembers } from '../../../sync/workspaceMembers';
import { changeMemberRole, removeMember } from '../api/membersApi';
import { MemberDetails } from './MemberDetails';

type Confirmation =
  | { type: 'remove' | 'withdraw' | 'leave' }
  | { type: 'stepDown' | 'demote'; role: WorkspaceRole };

interface Props {
  /** Undefined closes the sheets. */
  member: Member | undefined;
  workspaceName: string;
  onClose: () => void;
  /** The viewer has left the workspace, or is no longer its admin. */
  onAdminRoleLost: () => void;
}

/** One member's details, and the confirmations that they lead to. */
export function MemberSheets({
  member,
  workspaceName,
  onClose,
  onAdminRoleLost,
}: Props): ReactNode {
  const { t } = useTranslation('members');
  const { api, author } = useViewer();
  const sync = useSync();
  const refreshMembers = useRefreshMembers();
  const [pending, setPending] = useState<
    (Confirmation & { target: Member }) | null
  >(null);
  const shareQuestion = useLiveShareQuestion(
    pending && { memberId: pending.target.id },
  );

  const requestConfirmation = (
    target: Member,
    confirmation: Confirmation,
  ): void => {
    onClose();
    setPending({ ...confirmation, target });
  };
  const applyPendingAction = async (): Promise<void> => {
    if (!pending) {
      return;
    }
    const { id, userId } = pending.target;
    const { revokeShares } = shareQuestion;
    await ('role' in pending
      ? changeMemberRole(api, id, { role: pending.role, revokeShares })
      : removeMember(api, id, { revokeShares }));
    if (userId === author.authorId) {
      await sync.refreshOverview();
      onAdminRoleLost();
    } else {
      await refreshMembers();
    }
  };

  const isSelf = member?.userId === author.authorId;
  const otherRemovalType = member?.status === 'invited' ? 'withdraw' : 'remove';
  const removalType = isSelf ? 'leave' : otherRemovalType;
  const pendingType = pending?.type ?? 'remove';
  const names = {
    name: pending ? formatMemberName(pending.target) : '',
    workspace: workspaceName,
    role: pending && 'role' in pending ? t(`roles.${pending.role}`) : '',
  };

  return (
    <>
      <Sheet
        isMenu
        visible={member !== undefined}
        title={member ? formatMemberName(member) : ''}
        onClose={onClose}
      >
        {member && (
          <MemberDetails
            member={member}
            workspaceName={workspaceName}
            removeLabel={t(`${removalType}.action`)}
            onRemove={() => requestConfirmation(member, { type: removalType })}
            onRequestRole={role =>
              requestConfirmation(member, {
                type: isSelf ? 'stepDown' : 'demote',
                role,
              })
            }
            onClose={onClose}
          />
        )}
      </Sheet>
      <ConfirmSheet
        destructive
        visible={pending !== null}
        title={t(`${pendingType}.title`, names)}
        message={t(`${pendingType}.message`, names)}
        confirmLabel={t(`${pendingType}.action`)}
        confirmDisabled={!shareQuestion.isAnswered}
        onConfirm={applyPendingAction}
        onClose={() => setPending(null)}
      >
        {shareQuestion.element}
      </ConfirmSheet>
    </>
  );
}
