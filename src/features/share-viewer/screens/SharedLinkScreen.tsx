import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useDevice } from '../../../shared/device/device';
import type {
  EntryStackParams,
  ScreenProps,
} from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { serverUrlSchema } from '../../auth/serverUrl';
import { parseInviteeEmail, parseShareTarget } from '../linkContext';
import { SharedLink } from '../SharedLink';

function RoutedLink({
  params,
}: {
  params: EntryStackParams['SharedLink'];
}): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const { canChangeServer, defaultServerUrl } = useDevice();
  const { account } = useSessionState();
  const linkedServerUrl =
    canChangeServer && serverUrlSchema.safeParse(params.server).data;
  const [target, setTarget] = useState(() => parseShareTarget(params));
  const [folderId, setFolderId] = useState<string | null>(null);

  // In the Player or a subfolder, the back swipe would leave the whole share.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !target && !folderId });
  }, [navigation, target, folderId]);

  return (
    <SharedLink
      serverUrl={
        linkedServerUrl || defaultServerUrl || (account?.serverUrl ?? '')
      }
      token={params.token}
      inviteeEmail={parseInviteeEmail(params.email)}
      target={target}
      isActive={isFocused}
      onTargetChange={setTarget}
      folderId={folderId}
      onFolderChange={setFolderId}
      onOpenAccount={() =>
        navigation.navigate('Tabs', { screen: 'Account' }, { pop: true })
      }
      onClose={goBack}
    />
  );
}

export function SharedLinkScreen({
  route: { params },
}: ScreenProps<'SharedLink'>): ReactNode {
  return <RoutedLink key={JSON.stringify(params)} params={params} />;
}
