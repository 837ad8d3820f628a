import { coalesceByKey } from '../../domain/coalesce';
import type { Notification } from '../../domain/schemas/notifications';
import { fetchNotifications } from '../../src/features/notifications/api/notificationsApi';
import type {
  PushAccount,
  PushGateway,
} from '../../src/shared/device/notifications';

/** A PushGateway with no vendor. While the app is open, it raises the feed's items that are stamped for push. */
export function createLocalPushGateway(): PushGateway {
  const handlers = new Set<(message: Notification) => void>();

  const register = ({ api, addMessageListener }: PushAccount): (() => void) => {
    // A growing batch returns to the top of the feed under the same id, and is raised only once.
    const raisedIds = new Set<string>();
    // Whatever the first read finds arrived while the app was closed, and is not raised.
    let baselineSequence: number | undefined;
    let isRegistered = true;

    const raiseNewItems = coalesceByKey<void>(async () => {
      // After a failure, the socket's next `ready` causes another read.
      const page = await fetchNotifications(api, { channel: 'push' }).catch(
        () => null,
      );
      if (!page || !isRegistered) {
        return;
      }
      baselineSequence ??= page.items[0]?.sequence ?? 0;
      for (const item of page.items.reverse()) {
        if (
          item.sequence > baselineSequence &&
          !item.read &&
          !raisedIds.has(item.id)
        ) {
          raisedIds.add(item.id);
          handlers.forEach(handler => handler(item));
        }
      }
    });

    const stopListening = addMessageListener(({ type }) => {
      if (type === 'notification.created' || type === 'ready') {
        raiseNewItems();
      }
    });
    raiseNewItems();
    return () => {
      isRegistered = false;
      stopListening();
    };
  };

  return {
    register,
    onMessage: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    // The server has already applied the settings to the feed, so this gateway needs no copy.
    setPrefs: () => {},
  };
}
