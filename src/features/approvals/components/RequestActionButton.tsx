import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovalRequest } from '../../../../domain/schemas/approvals';
import type { Asset } from '../../../../domain/schemas/assets';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { Button } from '../../../shared/ui/Button';
import { useShowToast } from '../../../shared/ui/Toast';
import { useVersionCheck } from '../../../sync/useVersionCheck';
import { runRequestAction, type RequestAction } from '../api/approvalsApi';
import { formatNames } from '../describeRequest';
import { useStoreRequest } from '../hooks/useApprovalQueries';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'compact' | 'variant' | 'disabled'
> {
  requestId: string;
  action: Exclude<RequestAction, 'cancel'>;
  /** The assets whose newest versions are on screen. A newer one stops the first press. */
  shownAssets?: Asset[];
  onDone?: (request: ApprovalRequest) => void;
}

/** Remind, or Ask again. A disabled Remind reads "Reminded". */
export function RequestActionButton({
  requestId,
  action,
  shownAssets = [],
  onDone,
  ...buttonProps
}: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const api = useApi();
  const showToast = useShowToast();
  const storeRequest = useStoreRequest();
  const checkVersions = useVersionCheck(shownAssets);
  const isReminder = action === 'remind';
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await checkVersions();
      return runRequestAction(api, requestId, action);
    },
    onSuccess: async request => {
      const names = formatNames(request.approvers);
      showToast({
        message: isReminder ? t('reminderSent') : t('sent', { names }),
      });
      await storeRequest(request);
      onDone?.(request);
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  const remindLabel = t(buttonProps.disabled ? 'remindedToday' : 'remind');
  return (
    <Button
      variant="outlined"
      {...buttonProps}
      label={isReminder ? remindLabel : t('askAgain')}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}

/** Shows while the request waits for someone whom a reminder would reach. */
export function RemindButton({
  request,
  compact,
}: {
  request: ApprovalRequest;
  compact?: boolean;
}): ReactNode {
  const { id, approvers, canRemind } = request;
  const isWaiting = approvers.some(
    approver =>
      approver.pendingCount > 0 &&
      approver.canDecide &&
      !approver.hasStoppedMail,
  );
  return (
    (canRemind || isWaiting) && (
      <RequestActionButton
        action="remind"
        requestId={id}
        compact={compact}
        variant={compact ? 'outlined' : 'tonal'}
        disabled={!canRemind}
      />
    )
  );
}
