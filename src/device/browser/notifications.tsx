import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type {
  NotificationContent,
  NotificationServices,
} from '../../shared/device/notifications';
import { HEADER_HEIGHT, RADIUS, SPACE } from '../../shared/theme/metrics';
import { defineStyles } from '../../shared/theme/theme';
import { IconButton } from '../../shared/ui/IconButton';
import { Logo } from '../../shared/ui/Logo';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

const BANNER_DURATION_MS = 6000;

const bannerStore = createStore<{ content: NotificationContent | null }>(
  () => ({ content: null }),
);
const pressHandlers = new Set<(notificationId: string) => void>();

function hideBanner(): void {
  bannerStore.setState({ content: null });
}

function NotificationBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  const content = useStore(bannerStore, state => state.content);

  useEffect(() => {
    if (content) {
      const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  if (!content) {
    return null;
  }
  const openNotification = (): void => {
    hideBanner();
    pressHandlers.forEach(handler => handler(content.id));
  };
  return (
    <View
      style={[
        styles.anchor,
        {
          top: insets.top + HEADER_HEIGHT + SPACE.xs,
          marginRight: insets.right,
        },
      ]}
    >
      <View role="log" aria-label={t('banner.label')} style={styles.banner}>
        <Touchable onPress={openNotification} style={styles.content}>
          <Logo size={28} />
          <View style={styles.lines}>
            <Text size={13} weight="semibold" numberOfLines={2}>
              {content.title}
            </Text>
            <Text size={13} color="inkSoft" numberOfLines={2}>
              {content.body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          iconSize={18}
          color="inkSoft"
          label={t('banner.dismiss')}
          onPress={hideBanner}
        />
      </View>
    </View>
  );
}

export const notificationServices: NotificationServices = {
  notifier: {
    showNotification: async content => bannerStore.setState({ content }),
    onPress: handler => {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
    clearNotifications: async () => hideBanner(),
    Overlay: NotificationBanner,
  },
};

const useStyles = defineStyles(colors => ({
  anchor: {
    position: 'absolute',
    zIndex: 1,
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: 12,
  },
  lines: { flex: 1 },
}));
