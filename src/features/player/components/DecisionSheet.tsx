import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDeferredAction } from '../../../shared/hooks/useDeferredAction';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Sheet } from '../../../shared/ui/Sheet';
import type { DecisionView } from '../../../sync/assetOverlay';
import { useEnqueueEdit } from '../../../sync/editHooks';
import { usePermissions } from '../../../sync/overviewHooks';
import { AssetRequestRows } from '../../approvals/components/AssetRequestRows';
import { describeDecision, sortNewestFirst } from '../decisions';
import { DecisionRow, type DecisionAction } from './DecisionRow';

interface Props {
  visible: boolean;
  asset: Asset;
  decisions: DecisionView[];
  /** Undefined outside the team, who alone see approval requests. */
  onOpenRequest: ((requestId: string) => void) | undefined;
  onClose: () => void;
}

/** The history of an asset's decisions, where a standing one can be withdrawn or set aside. */
export function DecisionSheet({
  visible,
  asset,
  decisions,
  onOpenRequest,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'decisions' });
  const viewerId = useViewer().author.authorId;
  const permissions = usePermissions(asset.projectId);
  const enqueueEdit = useEnqueueEdit(asset.projectId);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { visibleItems, moreButton } = useLimitedList(
    sortNewestFirst(decisions),
  );
  const [candidate, setCandidate] = useState<DecisionView | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const endDecision = (
    { assetId, versionId }: DecisionView,
    authorId?: string,
  ): Promise<boolean> =>
    enqueueEdit({
      type: 'withdrawal',
      targets: [{ assetId, versionId }],
      authorId,
    });

  const findAction = (decision: DecisionView): DecisionAction | null => {
    const isOwn = decision.authorId === viewerId;
    if (
      decision.state !== 'standing' ||
      !permissions.includes(isOwn ? 'decide' : 'editFields')
    ) {
      return null;
    }
    if (isOwn) {
      return { label: t('withdraw'), onPress: () => endDecision(decision) };
    }
    return {
      label: t('setAside.action'),
      onPress: () => {
        setCandidate(decision);
        onClose();
        deferAction(() => setIsConfirming(true));
      },
    };
  };

  return (
    <>
      <Sheet
        visible={visible}
        title={t('title')}
        onClose={onClose}
        onClosed={runDeferredAction}
      >
        {onOpenRequest && (
          <AssetRequestRows
            asset={asset}
            onOpen={requestId => {
              onClose();
              deferAction(() => onOpenRequest(requestId));
            }}
          />
        )}
        {visibleItems.map(decision => (
          <DecisionRow
            key={decision.id}
            asset={asset}
            decision={decision}
            action={findAction(decision)}
          />
        ))}
        {moreButton}
      </Sheet>
      {candidate && (
        <ConfirmSheet
          visible={isConfirming}
          title={t('setAside.title')}
          message={t('setAside.message', {
            decision: describeDecision(candidate, viewerId),
          })}
          confirmLabel={t('setAside.action')}
          onConfirm={() =>
            endDecision(candidate, candidate.authorId ?? candidate.id)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
