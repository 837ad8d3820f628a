import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import type { Project } from '../../../../domain/schemas/projects';
import { getErrorMessage } from '../../../shared/api/requestError';
import { formatMemberName } from '../../../shared/format';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Avatar } from '../../../shared/ui/Avatar';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Spinner } from '../../../shared/ui/Skeleton';
import { useShowToast } from '../../../shared/ui/Toast';
import { ToggleRow } from '../../../shared/ui/Toggle';
import {
  useReviewerAccess,
  useWorkspaceMembers,
} from '../../../sync/workspaceMembers';

export function ProjectReviewers({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { id: projectId, workspaceId } = project;
  const {
    data: members,
    error,
    isPending,
    refetch,
  } = useWorkspaceMembers(workspaceId);
  const { hasProjectAccess, setProjectAccess } =
    useReviewerAccess(useShowToast());
  const { visibleItems: reviewers, moreButton } = useLimitedList(
    members?.filter(({ role }) => role === 'reviewer') ?? [],
  );

  return (
    <RowGroup
      title={t('settings.reviewers')}
      footnote={t('settings.reviewersFootnote')}
    >
      {isPending && <Spinner />}
      {error && !members && (
        <Row
          icon="refresh"
          label={t('common:retry')}
          description={getErrorMessage(error)}
          onPress={() => refetch()}
        />
      )}
      {reviewers.map(reviewer => (
        <ToggleRow
          key={reviewer.id}
          label={formatMemberName(reviewer)}
          description={
            reviewer.status === 'invited'
              ? t('settings.invited')
              : formatEmail(reviewer.email)
          }
          maxDescriptionLines={1}
          leading={
            <Avatar name={reviewer.displayName} imageUrl={reviewer.avatarUrl} />
          }
          checked={hasProjectAccess(reviewer, projectId)}
          onChange={hasAccess =>
            setProjectAccess({ memberId: reviewer.id, projectId, hasAccess })
          }
        />
      ))}
      {moreButton}
      <Row
        icon="person-add-outline"
        color="tint"
        label={t('settings.inviteReviewers')}
        onPress={() =>
          navigation.navigate('Members', {
            workspaceId,
            inviteToProjectId: projectId,
          })
        }
      />
    </RowGroup>
  );
}
