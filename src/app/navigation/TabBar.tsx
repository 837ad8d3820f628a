import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '../../features/notifications/hooks/useUnreadCount';
import { VersionOfferBanner } from '../../features/shares/components/offer/VersionOfferBanner';
import { WaitingFilesBanner } from '../../features/shares/components/WaitingFilesBanner';
import { UploadBar } from '../../features/transfers/components/UploadBar';
import type { TabParams } from '../../shared/navigation/routes';
import { useIsTabBarHidden } from '../../shared/navigation/tabBarVisibility';
import { READABLE_WIDTH } from '../../shared/theme/metrics';
import { defineStyles } from '../../shared/theme/theme';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { useSyncState } from '../../sync/syncContext';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<
  keyof TabParams,
  { idle: IconName; selected: IconName }
> = {
  ProjectsTab: { idle: 'folder-outline', selected: 'folder' },
  Search: { idle: 'search', selected: 'search' },
  Shares: { idle: 'link', selected: 'link' },
  Inbox: { idle: 'notifications-outline', selected: 'notifications' },
  Account: { idle: 'account-circle-outline', selected: 'account-circle' },
};

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'tint' : 'inkSoft';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('tabs.unread', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
        size={24}
        color={color}
      />
      <Text
        size={11}
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View testID="icon-badge" style={styles.badge}>
          <Text
            size={11}
            weight="bold"
            color="onTint"
            allowFontScaling={false}
            centered
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isHidden = useIsTabBarHidden();
  const badgeCounts: Record<string, number> = {
    Inbox: useUnreadCount(),
    ProjectsTab: useSyncState(
      ({ overview }) => overview?.invitations.length ?? 0,
    ),
  };

  const selectTab = (route: (typeof state.routes)[number]): void => {
    // A nested stack listens for this event to pop to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== state.routes[state.index]) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      style={[
        styles.container,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {!isHidden && (
        <>
          <UploadBar />
          <VersionOfferBanner />
          <WaitingFilesBanner />
          <View style={styles.divider} />
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                name={route.name as keyof TabParams}
                isSelected={index === state.index}
                badgeCount={badgeCounts[route.name] ?? 0}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  container: { backgroundColor: colors.panel },
  divider: { height: 1, backgroundColor: colors.line },
  tabs: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.tint,
  },
}));
