import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { SignOutSheet } from '../../features/account/components/SignOutSheet';
import { SignInFlow } from '../../features/auth/screens/SignInFlow';
import { useSessionState } from '../../shared/api/sessionContext';
import { getAccountScope } from '../../shared/api/sessionManager';
import { LayeredScreens } from '../../shared/ui/LayeredScreens';
import { AccountProvider } from '../AccountProvider';
import { AccountStack } from './AccountStack';

/** After an expired session, sign-in covers the account's screens, which stay mounted as they were. */
export function HomeRoute(): ReactNode {
  const { account, isExpired } = useSessionState();
  const isFocused = useIsFocused();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasProfile = account !== null && account.user.displayName !== '';
  return (
    <LayeredScreens
      overlay={
        (!hasProfile || isExpired) && (
          <SignInFlow
            onSignOut={hasProfile ? () => setIsSigningOut(true) : undefined}
          />
        )
      }
      // Otherwise Android's Back would close the covered screens, one by one.
      onCloseOverlay={isExpired && isFocused ? BackHandler.exitApp : undefined}
    >
      {hasProfile && (
        <AccountProvider key={getAccountScope(account)} account={account}>
          <AccountStack />
          <SignOutSheet
            visible={isSigningOut}
            account={account}
            scope="here"
            onClose={() => setIsSigningOut(false)}
          />
        </AccountProvider>
      )}
    </LayeredScreens>
  );
}
