import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../../shared/format';
import { storeAssetList } from '../../../shared/navigation/assetLists';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { KeptAssetRow } from '../components/KeptAssetRow';
import { KeptSourceRow } from '../components/KeptSourceRow';
import { NoTransfers } from '../components/NoTransfers';
import { OfflineUsage } from '../components/OfflineUsage';
import { selectUsedBytes } from '../offline/keepStatus';
import type { KeptAsset } from '../offline/keptAsset';
import { useOfflineState, useOfflineLibrary } from '../transfersContext';

export function OfflineStorageScreen(): ReactNode {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const offlineLibrary = useOfflineLibrary();
  const isLoaded = useOfflineState(state => state.isLoaded);
  const usedBytes = useOfflineState(selectUsedBytes);
  const keptById = useOfflineState(state => state.keptAssets);
  const keptAssets = orderBy([...keptById.values()], ['keptAtMs'], ['desc']);
  const sources = useOfflineState(state => state.sources);
  const containers = [...sources.values()].filter(
    ({ type, missingSinceMs }) => type !== 'asset' && missingSinceMs === null,
  );
  const rows = [...orderBy(containers, ['keptAtMs'], ['desc']), ...keptAssets];
  const [isConfirming, setIsConfirming] = useState(false);

  // Swiping then moves between the project's kept assets, which all play offline.
  const openAsset = ({ projectId, assetId }: KeptAsset): void => {
    const siblings = keptAssets.filter(kept => kept.projectId === projectId);
    const assetListId = storeAssetList(siblings.map(kept => kept.assetId));
    navigation.navigate('Player', { projectId, assetId, assetListId });
  };

  return (
    <Screen>
      <Header title={t('offline.title')} onBack={goBack} />
      {!isLoaded && <SkeletonList />}
      {isLoaded && rows.length === 0 && (
        <NoTransfers
          icon="download-for-offline-outline"
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
        />
      )}
      {rows.length > 0 && (
        <VirtualList
          data={rows}
          keyExtractor={row => ('assetId' in row ? row.assetId : row.id)}
          ListHeaderComponent={
            <OfflineUsage onRemoveAll={() => setIsConfirming(true)} />
          }
          getItemType={row => ('assetId' in row ? 'asset' : 'source')}
          renderItem={({ item }) =>
            'assetId' in item ? (
              <KeptAssetRow kept={item} onOpen={openAsset} />
            ) : (
              <KeptSourceRow source={item} />
            )
          }
        />
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('offline.removeAllTitle', { size: formatBytes(usedBytes) })}
        message={t('offline.removeAllMessage')}
        confirmLabel={t('offline.removeAllConfirm')}
        onConfirm={() => offlineLibrary.releaseSources([...sources.keys()])}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
