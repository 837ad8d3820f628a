import type {
  ChannelSwitches,
  NotificationPrefs,
} from '../../../../domain/schemas/notifications';
import type { Executor } from '../../platform/database';
import type {
  DeliveryPlan,
  NotificationSource,
  Recipient,
} from './planDelivery';
import { loadPreferences, selectChannels } from './preferences';

export type Subscriber = Recipient & ChannelSwitches;

function hasChannel({ push, inApp, email }: ChannelSwitches): boolean {
  return push || inApp || email;
}

/**
 * A mention is also a comment, and arrives as one by the channels that are on only for comments.
 * Push off for mentions holds, though, unless mentions are off altogether.
 */
function listSubscriptions(
  recipient: Recipient,
  preferences: NotificationPrefs,
  projectId: string,
): Subscriber[] {
  const channels = selectChannels(preferences, recipient.type, projectId);
  if (recipient.type !== 'mention') {
    return [{ ...recipient, ...channels }];
  }
  const commentChannels = selectChannels(preferences, 'comment', projectId);
  return [
    { ...recipient, ...channels },
    {
      ...recipient,
      type: 'comment',
      inApp: commentChannels.inApp && !channels.inApp,
      email: commentChannels.email && !channels.email,
      push: commentChannels.push && !hasChannel(channels),
    },
  ];
}

/** Omits the activity's author, and those who turned every channel off. */
export async function listSubscribers(
  tx: Executor,
  { projectId, authorUserId }: NotificationSource,
  { recipients, includesAuthor }: DeliveryPlan,
): Promise<Subscriber[]> {
  const lookUpPreferences = await loadPreferences(
    tx,
    recipients.map(({ userId }) => userId),
  );
  return recipients
    .filter(({ userId }) => includesAuthor || userId !== authorUserId)
    .flatMap(recipient =>
      listSubscriptions(
        recipient,
        lookUpPreferences(recipient.userId),
        projectId,
      ),
    )
    .filter(hasChannel);
}
