import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import type {
  NotificationContent,
  NotificationServices,
} from '../../shared/device/notifications';

// One press can arrive both as an event and as the initial notification.
const pressedIds = new Set<string>();
let pressHandler: ((notificationId: string) => void) | undefined;
let pendingPressId: string | undefined;

/** Undefined for the app's other notifications, such as upload progress. */
function readNotificationId(
  notification: Notification | undefined,
): string | undefined {
  const notificationId = notification?.data?.notificationId;
  return typeof notificationId === 'string' ? notificationId : undefined;
}

function flushPendingPress(): void {
  if (pressHandler && pendingPressId) {
    pressHandler(pendingPressId);
    pendingPressId = undefined;
  }
}

function reportPress(notification: Notification | undefined): void {
  const notificationId = readNotificationId(notification);
  if (notificationId && !pressedIds.has(notificationId)) {
    pressedIds.add(notificationId);
    pendingPressId = notificationId;
    flushPendingPress();
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

// Android delivers background events before any component mounts, so both register on import.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function watchPresses(handler: (notificationId: string) => void): () => void {
  pressHandler = handler;
  flushPendingPress();
  notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification));
  return () => {
    pressHandler = undefined;
  };
}

/** On Android, Notifee renders the title and body as HTML. */
function toPlainText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function showNotification({
  id,
  title,
  body,
}: NotificationContent): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: i18n.t('androidChannel', { ns: 'notifications' }),
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title: toPlainText(title),
    body: toPlainText(body),
    data: { notificationId: id },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const notificationServices: NotificationServices = {
  notifier: {
    showNotification,
    onPress: watchPresses,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    permission: {
      isGranted: async () =>
        isAuthorized(await notifee.getNotificationSettings()),
      requestPermission: async () =>
        isAuthorized(await notifee.requestPermission()),
      openSettings: () => Linking.openSettings(),
    },
  },
};
