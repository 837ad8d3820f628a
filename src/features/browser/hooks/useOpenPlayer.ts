import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  findAssetList,
  markAssetViewed,
  storeAssetList,
} from '../../../shared/navigation/assetLists';
import { listShownAssetIds, type Arrangement } from '../arrangement';
import { useBrowserStore } from '../browserStore';

/** Opens the Player on the assets as arranged, and reveals the last one viewed on return. */
export function useOpenPlayer(
  projectId: string,
  arrangement: Arrangement,
): (assetId: string) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const store = useBrowserStore();
  const assetListIdRef = useRef<string>(undefined);

  const revealLastViewedAsset = useEffectEvent(() => {
    const revealId = findAssetList(assetListIdRef.current)?.lastViewedAssetId;
    assetListIdRef.current = undefined;
    if (revealId) {
      const groupKey = arrangement.groups?.find(group =>
        group.assets.some(({ id }) => id === revealId),
      )?.key;
      store.setState(({ collapsedKeys }) => ({
        revealId,
        collapsedKeys: collapsedKeys.filter(key => key !== groupKey),
      }));
    }
  });
  useEffect(() => {
    if (isFocused) {
      revealLastViewedAsset();
    }
  }, [isFocused]);

  return assetId => {
    const assetListId = storeAssetList(listShownAssetIds(arrangement));
    markAssetViewed(assetListId, assetId);
    assetListIdRef.current = assetListId;
    navigation.navigate('Player', { projectId, assetId, assetListId });
  };
}
