import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { AccountScreen } from '../../features/account/screens/AccountScreen';
import { BrowserScreen } from '../../features/browser/screens/BrowserScreen';
import { InboxScreen } from '../../features/notifications/screens/InboxScreen';
import { ProjectsScreen } from '../../features/projects/screens/ProjectsScreen';
import { SearchScreen } from '../../features/search/screens/SearchScreen';
import { SharesScreen } from '../../features/shares/screens/SharesScreen';
import type {
  ProjectsStackParams,
  TabParams,
} from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

// In a browser, the navigator only covers the other tabs, so their controls stay in the tab order.
const INACTIVE_STYLE = Platform.select<object>({
  web: { visibility: 'hidden' },
});

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ProjectsStackParams>();

function ProjectsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      {/* A swipe anywhere but the edge skims a tile. */}
      <Stack.Screen
        name="Browser"
        component={BrowserScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}

/** The tab bar already covers the bottom safe area. */
function TabContent({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View style={[styles.content, !isFocused && INACTIVE_STYLE]}>
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

const renderScreenLayout = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <TabContent>{children}</TabContent>;

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
    >
      <Tabs.Screen name="ProjectsTab" component={ProjectsStack} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Shares" component={SharesScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
