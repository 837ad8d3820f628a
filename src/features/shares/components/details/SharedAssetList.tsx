import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShareDetails } from '../../../../../domain/schemas/shares';
import { formatApprovalCounts } from '../../../../shared/approvalCounts';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { storeAssetList } from '../../../../shared/navigation/assetLists';
import { Button } from '../../../../shared/ui/Button';
import { VerdictLabel } from '../../../../shared/ui/VerdictLabel';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useProjectLoad } from '../../../../sync/recordHooks';
import { AssetRow } from '../../../../shared/ui/AssetRow';
import { useUpdateShare } from '../../hooks/useUpdateShare';

export function SharedAssetList({
  share: { id: shareId, projectId, folderId, state, assets, assetIds },
}: {
  share: ShareDetails;
}): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const { visibleItems, moreButton } = useLimitedList(assets);
  const { mutate: saveChange } = useUpdateShare(shareId);
  // Any other share's assets are removed in its editor.
  const canHide = folderId !== null && state !== 'revoked';
  // Loads the records that the Player opens with.
  useProjectLoad(projectId);
  return (
    <RowGroup title={t('assets.titleWithCount', { count: assets.length })}>
      {visibleItems.map(asset => (
        <View key={asset.id} style={styles.row}>
          <AssetRow
            chevron={!canHide}
            style={styles.summary}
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
          {canHide && (
            <Button
              variant="plain"
              label={t('folder.hide')}
              aria-label={t('folder.hideAsset', { name: asset.name })}
              onPress={() => saveChange({ removedAssetIds: [asset.id] })}
              style={styles.hide}
            />
          )}
        </View>
      ))}
      {moreButton}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  hide: { marginRight: -11 },
});
