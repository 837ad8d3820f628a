import type { Notification } from '../../../domain/schemas/notifications';
import type { Notifier, PushGateway } from '../../shared/device/notifications';
import { toNotificationContent } from './describeNotification';

/**
 * Shows each message of `gateway` whose target is not on screen, asking for permission at the
 * first. Returns the unsubscribe function.
 */
export function showPushMessages(
  gateway: PushGateway,
  notifier: Notifier,
  isTargetOnScreen: (message: Notification) => boolean,
  onError: (error: unknown) => void,
): () => void {
  const { permission } = notifier;
  let permissionPrompt: Promise<unknown> | undefined;

  const showMessage = async (message: Notification): Promise<void> => {
    if (isTargetOnScreen(message)) {
      return;
    }
    permissionPrompt ??= permission?.requestPermission().catch(onError);
    await permissionPrompt;
    if (!permission || (await permission.isGranted())) {
      await notifier.showNotification(toNotificationContent(message));
    }
  };
  return gateway.onMessage(message => showMessage(message).catch(onError));
}
