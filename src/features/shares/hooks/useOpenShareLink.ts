import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';

/** The function opens a share of the account's server as its recipients see it. */
export function useOpenShareLink(): (share: { token: string }) => void {
  const navigation = useNavigation();
  const { serverUrl } = useApi();
  const { canChangeServer } = useDevice();
  return ({ token }) =>
    navigation.navigate('SharedLink', {
      token,
      ...(canChangeServer && { server: serverUrl }),
    });
}
