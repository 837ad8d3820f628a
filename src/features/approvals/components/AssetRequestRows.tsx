import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { countApprovals } from '../../../../domain/verdict';
import { listVersions } from '../../../../domain/versions';
import { formatApprovalCounts } from '../../../shared/approvalCounts';
import { Row } from '../../../shared/ui/Row';
import { useAssetDecisions } from '../../../sync/recordHooks';

interface Props {
  asset: Asset;
  onOpen: (requestId: string) => void;
}

/** A row for each approval request on the asset, newest version first. */
export function AssetRequestRows({ asset, onOpen }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const decisions = useAssetDecisions(asset.projectId, asset.id);
  return listVersions(asset).flatMap(({ versionId, versionNumber, approval }) =>
    (approval?.requests ?? []).map(({ id, approvers }) => {
      const counts = countApprovals(
        approvers,
        decisions.filter(decision => decision.versionId === versionId),
      );
      return (
        <Row
          key={id}
          chevron
          icon="checklist"
          label={t('details.title')}
          description={`${t('version', { number: versionNumber })} · ${formatApprovalCounts(counts)}`}
          onPress={() => onOpen(id)}
        />
      );
    }),
  );
}
