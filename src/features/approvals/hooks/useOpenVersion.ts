import { useNavigation } from '@react-navigation/native';
import {
  storeAssetList,
  type AssetLocations,
} from '../../../shared/navigation/assetLists';

type VersionRef = Record<'projectId' | 'assetId' | 'versionId', string>;

/** Opens the Player on a version, with `locations` as the list that it pages through. */
export function useOpenVersion(): (
  version: VersionRef,
  locations: AssetLocations,
) => void {
  const navigation = useNavigation();
  return ({ projectId, assetId, versionId }, locations) =>
    navigation.navigate('Player', {
      projectId,
      assetId,
      versionId,
      assetListId: storeAssetList(Object.keys(locations), locations),
    });
}
