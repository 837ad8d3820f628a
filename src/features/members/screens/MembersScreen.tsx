import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../shared/api/requestError';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { useSyncState } from '../../../sync/syncContext';
import { useWorkspaceMembers } from '../../../sync/workspaceMembers';
import { InviteSheet } from '../components/InviteSheet';
import { MemberGroups } from '../components/MemberGroups';
import { MemberSheets } from '../components/MemberSheets';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation('members');
  const goBack = useGoBack();
  const { workspaceId, inviteToProjectId, inviteRole } = route.params;
  const workspaceName = useSyncState(
    state =>
      state.overview?.workspaces.find(({ id }) => id === workspaceId)?.name ??
      '',
  );
  const { data: members, error, refetch } = useWorkspaceMembers(workspaceId);
  const [isInviting, setIsInviting] = useState(inviteToProjectId !== undefined);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const renderBody = (): ReactNode => {
    if (error && toRequestError(error).isRefusal) {
      return (
        <EmptyState
          icon="lock-outline"
          title={t('adminsOnlyTitle')}
          message={t('adminsOnlyMessage')}
        />
      );
    }
    if (!members) {
      return error ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <SettingsSkeleton />
      );
    }
    return (
      <ScrollBody>
        <RowGroup>
          <Row
            icon="person-add-outline"
            color="tint"
            label={t('invite.title')}
            onPress={() => setIsInviting(true)}
          />
        </RowGroup>
        <MemberGroups members={members} onSelect={setSelectedId} />
      </ScrollBody>
    );
  };

  return (
    <Screen>
      <Header title={t('title')} subtitle={workspaceName} onBack={goBack} />
      {renderBody()}
      <InviteSheet
        visible={isInviting}
        workspaceId={workspaceId}
        initialRole={inviteRole}
        initialProjectId={inviteToProjectId}
        onClose={() => setIsInviting(false)}
      />
      <MemberSheets
        member={members?.find(({ id }) => id === selectedId)}
        workspaceName={workspaceName}
        onClose={() => setSelectedId(null)}
        onAdminRoleLost={goBack}
      />
    </Screen>
  );
}
