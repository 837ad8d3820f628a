import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../../../domain/schemas/projects';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { CheckboxRow } from '../../../../shared/ui/CheckboxRow';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useWorkspaceMembers } from '../../../../sync/workspaceMembers';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { useSaveProject } from '../../hooks/useSaveProject';
import { LinkSwitch } from './LinkSwitch';
import { PendingRow } from '../../../../shared/ui/PendingRow';
import { getMemberRowProps } from './memberRowProps';

/** Makes the project private, with the members who keep it, or opens a private one. */
export function PrivacySheet({
  visible,
  input: project,
  onAnswer,
}: DialogProps<Project, never>): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'privacy' });
  const saveChange = useSaveProject(project.id);
  const query = useWorkspaceMembers(project.workspaceId);
  const { visibleItems: members, moreButton } = useLimitedList(
    query.data?.filter(({ role }) => role === 'member') ?? [],
  );
  const [addedMemberIds, setAddedMemberIds] = useState<string[]>([]);
  const [revokeShares, setRevokeShares] = useState(false);
  const isPrivate = !project.isPrivate;
  const action = isPrivate ? 'makePrivate' : 'makeOpen';
  return (
    <ConfirmSheet
      visible={visible}
      title={t(`${action}.title`, { name: project.name })}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.action`)}
      confirmDisabled={isPrivate && !query.data}
      onConfirm={() => saveChange({ isPrivate, addedMemberIds, revokeShares })}
      onClose={() => onAnswer(null)}
    >
      {isPrivate && !query.data && <PendingRow query={query} />}
      {isPrivate && members.length > 0 && (
        <RowGroup flat title={t('chosenMembers')}>
          {members.map(member => (
            <CheckboxRow
              key={member.id}
              {...getMemberRowProps(member)}
              checked={addedMemberIds.includes(member.id)}
              onPress={() =>
                setAddedMemberIds(xor(addedMemberIds, [member.id]))
              }
            />
          ))}
          {moreButton}
        </RowGroup>
      )}
      {isPrivate && (
        <LinkSwitch
          projectId={project.id}
          purpose="revoke"
          checked={revokeShares}
          onChange={setRevokeShares}
        />
      )}
    </ConfirmSheet>
  );
}
