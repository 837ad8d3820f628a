import { and, inArray, type SQL } from 'drizzle-orm';
import type { ChannelSwitches } from '../../../../domain/schemas/notifications';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Subscriber } from './subscribers';
import { notifications, pendingMails } from './tables';

/** Takes the notifications that match `condition` off each of `channels` by which `subscribers` now get another. */
export async function supersedeNotifications(
  tx: Executor,
  condition: SQL | undefined,
  subscribers: Subscriber[],
  channels: readonly (keyof ChannelSwitches)[],
): Promise<void> {
  for (const channel of channels) {
    const isSuperseded = and(
      condition,
      matchAnyId(
        notifications.userId,
        subscribers.filter(entry => entry[channel]).map(({ userId }) => userId),
      ),
    );
    if (channel === 'email') {
      const mailedIds = tx
        .select({ id: notifications.id })
        .from(notifications)
        .where(isSuperseded);
      await tx
        .delete(pendingMails)
        .where(inArray(pendingMails.notificationId, mailedIds));
    } else {
      await tx
        .update(notifications)
        .set({ [channel]: false })
        .where(isSuperseded);
    }
  }
}
