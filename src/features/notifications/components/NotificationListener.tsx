import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { useSync } from '../../../sync/syncContext';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import { useIsTargetOnScreen } from '../hooks/useIsTargetOnScreen';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useSavedInbox } from '../hooks/useSavedInbox';
import { showPushMessages } from '../showPushMessages';

// `overview.changed` covers new thumbnails, deletions, lost access and reads on other devices.
const INBOX_MESSAGE_TYPES = [
  'notification.created',
  'overview.changed',
  'ready',
] as const;

/** Keeps the Inbox and its badge live and saved, shows push messages, and opens the pressed ones. */
export function NotificationListener(): ReactNode {
  const api = useApi();
  const sync = useSync();
  const { notifier, pushGateway, crashReporter } = useDevice();
  const handlePress = useEffectEvent(
    useOpenNotification().openNotificationById,
  );
  const isTargetOnScreen = useEffectEvent(useIsTargetOnScreen());
  useLiveInvalidation(cacheKeys.inbox, INBOX_MESSAGE_TYPES);
  useSavedInbox();

  useEffect(
    () => notifier.onPress(notificationId => handlePress(notificationId)),
    [notifier],
  );

  useEffect(() => {
    if (!pushGateway) {
      return;
    }
    const stopShowing = showPushMessages(
      pushGateway,
      notifier,
      message => isTargetOnScreen(message),
      error => crashReporter?.reportError(error),
    );
    const unregister = pushGateway.register({
      api,
      addMessageListener: listener => sync.addMessageListener(listener),
    });
    return () => {
      unregister();
      stopShowing();
    };
  }, [api, sync, notifier, pushGateway, crashReporter]);

  return notifier.Overlay && <notifier.Overlay />;
}
