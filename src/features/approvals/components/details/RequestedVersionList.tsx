import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ApprovalRequest,
  RequestedVersion,
} from '../../../../../domain/schemas/approvals';
import { getErrorMessage } from '../../../../shared/api/requestError';
import { useApi } from '../../../../shared/api/viewerContext';
import { formatApprovalCounts } from '../../../../shared/approvalCounts';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { AssetRow } from '../../../../shared/ui/AssetRow';
import { Button } from '../../../../shared/ui/Button';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useProjectLoad } from '../../../../sync/recordHooks';
import { updateRequest } from '../../api/approvalsApi';
import { useStoreRequest } from '../../hooks/useApprovalQueries';
import { useOpenVersion } from '../../hooks/useOpenVersion';

interface Props {
  request: ApprovalRequest;
  canChange: boolean;
}

export function RequestedVersionList({
  request: { id, projectId, versions, approvers },
  canChange,
}: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const api = useApi();
  const openInPlayer = useOpenVersion();
  const showToast = useShowToast();
  const storeRequest = useStoreRequest();
  const { visibleItems, moreButton } = useLimitedList(versions);
  // Loads the records that the Player opens with.
  useProjectLoad(projectId);
  const removal = useMutation({
    mutationFn: (versionId: string) =>
      updateRequest(api, id, { removedVersionIds: [versionId] }).then(
        storeRequest,
      ),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  const openVersion = ({ assetId, versionId }: RequestedVersion): void => {
    const locations = Object.fromEntries(
      versions
        .filter(({ isTrashed }) => !isTrashed)
        .map(version => [
          version.assetId,
          { projectId, versionId: version.versionId },
        ]),
    );
    openInPlayer({ projectId, assetId, versionId }, locations);
  };
  const describeVersion = ({
    isTrashed,
    verdict,
    approvedCount,
  }: RequestedVersion): string =>
    compact([
      isTrashed && t('details.trashed'),
      verdict === 'rejected'
        ? t('common:verdicts.rejected')
        : formatApprovalCounts({
            approvedCount,
            approverCount: approvers.length,
          }),
    ]).join(' · ');

  return (
    <RowGroup title={t('fileCount', { count: versions.length })}>
      {visibleItems.map(version => (
        <AssetRow
          key={version.versionId}
          asset={version}
          description={describeVersion(version)}
          chevron={!version.isTrashed}
          onPress={version.isTrashed ? undefined : () => openVersion(version)}
          trailing={
            version.isTrashed &&
            canChange &&
            versions.length > 1 && (
              <Button
                compact
                variant="outlined"
                label={t('common:remove')}
                disabled={removal.isPending}
                onPress={() => removal.mutate(version.versionId)}
              />
            )
          }
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
