import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../domain/schemas/members';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatMemberName } from '../../../shared/format';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Sheet } from '../../../shared/ui/Sheet';
import { useSync } from '../../../sync/syncContext';
import { useRefreshMembers } from '../../../sync/workspaceMembers';
import { changeMemberRole, removeMember } from '../api/membersApi';
import { MemberDetails } from './MemberDetails';

type Confirmation =
  | { type: 'remove' | 'withdraw' | 'leave' }
  | { type: 'stepDown'; role: WorkspaceRole };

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
    await (pending.type === 'stepDown'
      ? changeMemberRole(api, id, pending.role)
      : removeMember(api, id));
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
  };

  return (
    <>
      <Sheet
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
            onRequestRole={
              isSelf
                ? role =>
                    requestConfirmation(member, { type: 'stepDown', role })
                : undefined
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
        onConfirm={applyPendingAction}
        onClose={() => setPending(null)}
      />
    </>
  );
}
