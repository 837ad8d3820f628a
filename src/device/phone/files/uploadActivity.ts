import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { throttle } from 'es-toolkit';
import { AppState, NativeModules, Platform } from 'react-native';
import { coalesceByKey } from '../../../../domain/coalesce';
import { i18n } from '../../../i18n';
import type { UploadActivity } from '../../../shared/device/files';
import { keepScreenAwake } from '../keepScreenAwake';

const NOTIFICATION_ID = 'uploads';
// Android drops notification updates that come faster.
const UPDATE_INTERVAL_MS = 1000;
// Android 15 crashes an app whose dataSync service runs for six hours after it left the screen.
const BACKGROUND_TIMEOUT_MS = 5.5 * 3_600_000;
// Paused uploads need timers to reconnect, but a long outage must not drain the battery.
const PAUSED_WAKE_LOCK_TIMEOUT_MS = 10 * 60_000;

/** `UploadWakeLockModule.kt`, on Android only. */
const wakeLock: {
  acquireLock(timeoutMs: number): void;
  releaseLock(): void;
} = NativeModules.UploadWakeLock;

let currentActivity: UploadActivity | null = null;
let isServiceRunning = false;
let hasBackgroundTimedOut = false;
let finishServiceTask: (() => void) | undefined;
let releaseScreen: (() => void) | undefined;

/** Call it from the entry file. The task keeps JavaScript timers running until the service stops. */
export function registerUploadService(): void {
  notifee.registerForegroundService(
    () =>
      new Promise<void>(resolve => {
        finishServiceTask = resolve;
      }),
  );
}

async function displayServiceNotification({
  title,
  percent,
}: UploadActivity): Promise<void> {
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: i18n.t('transfers:uploads.title'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      smallIcon: 'ic_notification',
      ongoing: true,
      onlyAlertOnce: true,
      progress: { max: 100, current: percent },
      pressAction: { id: 'default' },
    },
  });
}

const updateService = coalesceByKey<void>(async () => {
  const activity = hasBackgroundTimedOut ? null : currentActivity;
  // Android refuses to start a foreground service from the background.
  if (activity && (isServiceRunning || AppState.currentState === 'active')) {
    await displayServiceNotification(activity);
    isServiceRunning = true;
    wakeLock.acquireLock(
      activity.isPaused ? PAUSED_WAKE_LOCK_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS,
    );
  } else if (!activity && isServiceRunning) {
    isServiceRunning = false;
    await notifee.stopForegroundService().finally(() => wakeLock.releaseLock());
    finishServiceTask?.();
  }
});

const scheduleServiceUpdate = throttle(() => {
  // Without the service, uploads still run while the app is open; the next update tries again.
  updateService().catch(() => {});
}, UPDATE_INTERVAL_MS);

export function setUploadActivity(activity: UploadActivity | null): void {
  currentActivity = activity;
  if (Platform.OS === 'android') {
    scheduleServiceUpdate();
  } else if (activity && !activity.isPaused) {
    // iOS suspends the app when the screen locks.
    releaseScreen ??= keepScreenAwake();
  } else {
    releaseScreen?.();
    releaseScreen = undefined;
  }
}

export function watchSuspension(
  listener: (isSuspended: boolean) => void,
): () => void {
  let backgroundTimer: ReturnType<typeof setTimeout> | undefined;
  const handleBackgroundTimeout = (): void => {
    hasBackgroundTimedOut = true;
    listener(true);
    scheduleServiceUpdate();
  };
  const resetBackgroundTimeout = (): void => {
    clearTimeout(backgroundTimer);
    hasBackgroundTimedOut = false;
  };

  const subscription = AppState.addEventListener('change', appState => {
    listener(appState === 'background' && !isServiceRunning);
    resetBackgroundTimeout();
    if (appState === 'active') {
      setUploadActivity(currentActivity);
    } else if (isServiceRunning) {
      backgroundTimer = setTimeout(
        handleBackgroundTimeout,
        BACKGROUND_TIMEOUT_MS,
      );
    }
  });
  return () => {
    subscription.remove();
    resetBackgroundTimeout();
  };
}
