import type { ComponentType } from 'react';
import type {
  Notification,
  NotificationPrefs,
} from '../../../domain/schemas/notifications';
import type { ServerMessage } from '../../../domain/schemas/sync';
import type { ApiClient } from '../api/apiClient';

type Unsubscribe = () => void;

/** The signed-in account's connection to its server. */
export interface PushAccount {
  api: ApiClient;
  addMessageListener(listener: (message: ServerMessage) => void): Unsubscribe;
}

/** Delivers the notifications that the server has stamped for push. */
export interface PushGateway {
  /** Starts delivery for one account, retrying on its own. The result ends it. */
  register(account: PushAccount): Unsubscribe;
  onMessage(handler: (message: Notification) => void): Unsubscribe;
  /** Receives the user's settings after each change that the server has accepted. */
  setPrefs(prefs: NotificationPrefs): void;
}

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export interface NotificationPermission {
  isGranted(): Promise<boolean>;
  /** Prompts only if the system still allows it. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Shows notifications on the device. */
export interface Notifier {
  showNotification(content: NotificationContent): Promise<void>;
  /** Also reports a press that came before the subscription, such as the one that launched the app. */
  onPress(handler: (notificationId: string) => void): Unsubscribe;
  clearNotifications(): Promise<void>;
  /** Absent where none is needed. */
  permission?: NotificationPermission;
  /** Drawn over the signed-in app, where the system has no notifications of its own. */
  Overlay?: ComponentType;
}

export interface NotificationServices {
  notifier: Notifier;
  /** Absent unless an entry point hands one in. */
  pushGateway?: PushGateway;
}
