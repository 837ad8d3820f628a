import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../../domain/schemas/members';
import type { Project } from '../../../../../domain/schemas/projects';
import { getErrorMessage } from '../../../../shared/api/requestError';
import { useApi } from '../../../../shared/api/viewerContext';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { hasLiveShares } from '../../../../shared/liveShares/liveSharesApi';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useShowToast } from '../../../../shared/ui/Toast';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import {
  useMemberAccess,
  useWorkspaceMembers,
} from '../../../../sync/workspaceMembers';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { PendingRow } from '../../../../shared/ui/PendingRow';
import { getMemberRowProps } from './memberRowProps';
import { RemoveMemberSheet } from './RemoveMemberSheet';

interface Props {
  project: Project;
  memberRole: 'member' | 'reviewer';
}

/** A switch for each person in a role that has to be added to the project. */
export function ProjectPeople({ project, memberRole }: Props): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'settings' });
  const navigation = useNavigation();
  const api = useApi();
  const showToast = useShowToast();
  const { id: projectId, workspaceId } = project;
  const query = useWorkspaceMembers(workspaceId);
  const { hasProjectAccess, setProjectAccess } = useMemberAccess(showToast);
  const removalDialog = useDialog(RemoveMemberSheet);
  const { visibleItems: members, moreButton } = useLimitedList(
    query.data?.filter(({ role }) => role === memberRole) ?? [],
  );

  const changeAccess = async (
    member: Member,
    hasAccess: boolean,
  ): Promise<void> => {
    if (!hasAccess && (await hasLiveShares(api, member, projectId))) {
      removalDialog.open({ member, projectId });
    } else {
      setProjectAccess({ memberId: member.id, projectId, hasAccess });
    }
  };

  return (
    <>
      <RowGroup
        title={t(`${memberRole}.title`)}
        footnote={t(`${memberRole}.footnote`)}
      >
        {!query.data && <PendingRow query={query} />}
        {members.map(member => (
          <ToggleRow
            key={member.id}
            {...getMemberRowProps(member)}
            checked={hasProjectAccess(member, projectId)}
            onChange={hasAccess =>
              changeAccess(member, hasAccess).catch(error =>
                showToast({ message: getErrorMessage(error) }),
              )
            }
          />
        ))}
        {moreButton}
        <Row
          icon="person-add-outline"
          color="tint"
          label={t(`${memberRole}.invite`)}
          onPress={() =>
            navigation.navigate('Members', {
              workspaceId,
              inviteToProjectId: projectId,
              inviteRole: memberRole,
            })
          }
        />
      </RowGroup>
      {removalDialog.element}
    </>
  );
}
