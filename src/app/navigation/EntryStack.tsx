import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { VerifyLinkScreen } from '../../features/auth/screens/VerifyLinkScreen';
import { SharedLinkScreen } from '../../features/share-viewer/screens/SharedLinkScreen';
import type { EntryStackParams } from '../../shared/navigation/routes';
import { useTheme, type Theme } from '../../shared/theme/theme';
import { useStatusBarOptions } from '../../shared/ui/statusBar';
import { HomeRoute } from './HomeRoute';
import { linking } from './linking';

const Stack = createNativeStackNavigator<EntryStackParams>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.tint,
      background: colors.backdrop,
      card: colors.panel,
      text: colors.ink,
      border: colors.line,
      notification: colors.tint,
    },
  };
}

/** A nested stack's status bar options would override these, so none sets any. */
function EntryNavigator(): ReactNode {
  const statusBarOptions = useStatusBarOptions(useTheme().scheme);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, ...statusBarOptions }}
    >
      <Stack.Screen name="Home" component={HomeRoute} />
      <Stack.Screen name="VerifyLink" component={VerifyLinkScreen} />
      <Stack.Screen name="SharedLink" component={SharedLinkScreen} />
    </Stack.Navigator>
  );
}

/** The top level: the account's screens, and the two kinds of link that open without an account. */
export function EntryStack(): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer
      linking={linking}
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <EntryNavigator />
    </NavigationContainer>
  );
}
