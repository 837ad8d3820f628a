import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ApprovalRequest } from '../../../../../domain/schemas/approvals';
import { RecordButton } from '../../../transfers/components/RecordButton';
import { RequestSummary } from '../FileSummary';
import { RemindButton, RequestActionButton } from '../RequestActionButton';
import { WaitingRow } from './WaitingRow';

// The keys keep a recycled row from showing another request's button as busy.
function renderAction(request: ApprovalRequest): ReactNode {
  const { id, state, canAskAgain } = request;
  if (state === 'approved') {
    return <RecordButton key={id} requestId={id} />;
  }
  if (canAskAgain) {
    return (
      <RequestActionButton key={id} compact action="ask-again" requestId={id} />
    );
  }
  return (
    state === 'open' && <RemindButton key={id} compact request={request} />
  );
}

export function RequestRow({
  request,
  now,
}: {
  request: ApprovalRequest;
  now: Date;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <WaitingRow
      action={renderAction(request)}
      onPress={() =>
        navigation.navigate('ApprovalRequest', { requestId: request.id })
      }
    >
      <RequestSummary request={request} now={now} />
    </WaitingRow>
  );
}
