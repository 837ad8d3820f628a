import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurgeImpact } from '../../../../domain/schemas/storage';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { formatBytes } from '../../../shared/format';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { PendingRow } from '../../../shared/ui/PendingRow';

interface Props extends Pick<
  ComponentProps<typeof ConfirmSheet>,
  'visible' | 'title' | 'message' | 'confirmLabel' | 'onConfirm' | 'onClose'
> {
  /** Identifies what `fetchImpact` counts. */
  target: unknown;
  fetchImpact: () => Promise<PurgeImpact>;
  /** The space is freed only when a retention period ends. */
  isDeferred?: boolean;
}

function ImpactRows({
  impact,
  isDeferred,
}: {
  impact: PurgeImpact;
  isDeferred?: boolean;
}): ReactNode {
  const { t } = useTranslation('folders', { keyPrefix: 'purge' });
  const {
    assetCount,
    versionCount,
    approvalRequestCount,
    freedBytes,
    retainedBytes,
  } = impact;
  const counts = [
    ['files', assetCount],
    ['folders', impact.folderCount],
    [assetCount > 0 ? 'otherVersions' : 'versions', versionCount - assetCount],
    ['comments', impact.commentCount],
  ] as const;
  const [headline = t('nothing'), ...otherParts] = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  return (
    <RowGroup flat>
      <Row
        icon="delete-outline"
        label={headline}
        description={otherParts.join(' · ')}
      />
      {approvalRequestCount > 0 && (
        <Row
          icon="checklist"
          label={t('requests', { count: approvalRequestCount })}
          description={t('requestsDescription')}
        />
      )}
      <Row
        icon="dns-outline"
        label={t(isDeferred ? 'freesLater' : 'frees', {
          size: formatBytes(freedBytes),
        })}
        description={
          retainedBytes > 0
            ? t('retained', { size: formatBytes(retainedBytes) })
            : undefined
        }
      />
    </RowGroup>
  );
}

/** Confirms a deletion, once it has shown what goes. It counts again each time that it opens. */
export function PurgeSheet({
  target,
  fetchImpact,
  isDeferred,
  ...sheetProps
}: Props): ReactNode {
  const query = useQuery({
    queryKey: [...cacheKeys.purgeImpact, target],
    queryFn: fetchImpact,
    enabled: sheetProps.visible,
    gcTime: 0,
  });
  const impact = query.isSuccess && !query.isFetching ? query.data : undefined;
  return (
    <ConfirmSheet {...sheetProps} destructive confirmDisabled={!impact}>
      {impact ? (
        <ImpactRows impact={impact} isDeferred={isDeferred} />
      ) : (
        <PendingRow query={query} />
      )}
    </ConfirmSheet>
  );
}
