import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../shared/api/requestError';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { Text } from '../../../shared/ui/Text';
import { useProject } from '../../../sync/overviewHooks';
import { ApproverList } from '../components/details/ApproverList';
import { RequestActions } from '../components/details/RequestActions';
import { RequestedVersionList } from '../components/details/RequestedVersionList';
import { RequestSummary } from '../components/FileSummary';
import {
  RemindButton,
  RequestActionButton,
} from '../components/RequestActionButton';
import { useApprovalRequest } from '../hooks/useApprovalQueries';

export function ApprovalRequestScreen({
  route,
}: ScreenProps<'ApprovalRequest'>): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const { requestId } = route.params;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const now = useCurrentMinute();
  const { data, error, refetch } = useApprovalRequest(requestId);
  const request = error && toRequestError(error).isRefusal ? undefined : data;
  const project = useProject(request?.projectId ?? '');

  if (!request) {
    return (
      <Screen>
        <Header title={t('details.title')} onBack={goBack} />
        {error ? (
          <LoadFailure error={error} onRetry={refetch} />
        ) : (
          <SettingsSkeleton />
        )}
      </Screen>
    );
  }

  const { projectId, state, message, nextRequestId } = request;
  const canChange =
    state !== 'cancelled' &&
    nextRequestId === null &&
    project?.permissions.includes('editFields') === true;
  const editButton = canChange && (
    <Button
      variant="plain"
      label={t('common:edit')}
      onPress={() =>
        navigation.navigate('ApprovalEditor', { projectId, requestId })
      }
    />
  );
  return (
    <Screen>
      <Header
        title={t('details.title')}
        subtitle={project?.name}
        trailing={editButton}
        onBack={goBack}
      />
      <ScrollBody>
        <RequestSummary request={request} now={now} />
        {message !== '' && <Text selectable>{message}</Text>}
        {canChange && request.canAskAgain && (
          <RequestActionButton
            variant="filled"
            action="ask-again"
            requestId={requestId}
            onDone={({ id }) =>
              navigation.dispatch(
                StackActions.replace('ApprovalRequest', { requestId: id }),
              )
            }
          />
        )}
        <ApproverList request={request} now={now} />
        {canChange && <RemindButton request={request} />}
        <RequestedVersionList request={request} canChange={canChange} />
        <RequestActions request={request} />
      </ScrollBody>
    </Screen>
  );
}
