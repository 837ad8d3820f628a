import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../../domain/schemas/members';
import { useApi } from '../../../../shared/api/viewerContext';
import { formatMemberName } from '../../../../shared/format';
import { useLiveShareQuestion } from '../../../../shared/liveShares/useLiveShareQuestion';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import {
  sendAccessChange,
  useRefreshMembers,
} from '../../../../sync/workspaceMembers';
import type { DialogProps } from '../../../../shared/hooks/useDialog';

/** Asks what should happen to the links of someone who is taken off a project. */
export function RemoveMemberSheet({
  visible,
  input: { member, projectId },
  onAnswer,
}: DialogProps<{ member: Member; projectId: string }, never>): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'privacy' });
  const api = useApi();
  const refreshMembers = useRefreshMembers();
  const memberId = member.id;
  const { element, isAnswered, revokeShares } = useLiveShareQuestion({
    memberId,
    projectId,
  });
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('removeTitle', { name: formatMemberName(member) })}
      message={t('removeMessage')}
      confirmLabel={t('remove')}
      confirmDisabled={!isAnswered}
      onConfirm={async () => {
        await sendAccessChange(
          api,
          { memberId, projectId, hasAccess: false },
          { revokeShares },
        );
        await refreshMembers();
      }}
      onClose={() => onAnswer(null)}
    >
      {element}
    </ConfirmSheet>
  );
}
