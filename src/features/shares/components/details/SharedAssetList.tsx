import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareDetails } from '../../../../../domain/schemas/shares';
import { formatApprovalCounts } from '../../../../shared/approvalCounts';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { storeAssetList } from '../../../../shared/navigation/assetLists';
import { VerdictLabel } from '../../../../shared/ui/VerdictLabel';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useProjectLoad } from '../../../../sync/recordHooks';
import { AssetRow } from '../../../../shared/ui/AssetRow';

export function SharedAssetList({
  share: { projectId, assets, assetIds },
}: {
  share: ShareDetails;
}): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const { visibleItems, moreButton } = useLimitedList(assets);
  // Loads the records that the Player opens with.
  useProjectLoad(projectId);
  return (
    <RowGroup title={t('assets.titleWithCount', { count: assets.length })}>
      {visibleItems.map(asset => (
        <AssetRow
          key={asset.id}
          chevron
          asset={asset}
          description={asset.approval && formatApprovalCounts(asset.approval)}
          footer={asset.verdict && <VerdictLabel verdict={asset.verdict} />}
          onPress={() =>
            navigation.navigate('Player', {
              projectId,
              assetId: asset.id,
              versionId: asset.versionId,
              assetListId: storeAssetList(assetIds),
            })
          }
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
