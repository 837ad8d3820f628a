import { useNavigation } from '@react-navigation/native';
import { useApi } from '../api/viewerContext';
import { useDevice } from '../device/device';

/** The function opens a share of the account's server as its recipients see it. */
export function useOpenShareLink(): (
  share: { token: string },
  assetId?: string,
) => void {
  const navigation = useNavigation();
  const { serverUrl } = useApi();
  const { canChangeServer } = useDevice();
  return ({ token }, assetId) =>
    navigation.navigate('SharedLink', {
      token,
      ...(assetId && { assetId }),
      ...(canChangeServer && { server: serverUrl }),
    });
}
