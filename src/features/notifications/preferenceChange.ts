import type {
  ChannelSwitches,
  NotificationPrefs,
  NotificationType,
} from '../../../domain/schemas/notifications';

export type PreferenceChange =
  | { type: NotificationType; switches: Partial<ChannelSwitches> }
  | { projectId: string; muted: boolean };

export function applyPreferenceChange(
  { types, mutedProjectIds }: NotificationPrefs,
  change: PreferenceChange,
): NotificationPrefs {
  if ('projectId' in change) {
    const otherIds = mutedProjectIds.filter(id => id !== change.projectId);
    return {
      types,
      mutedProjectIds: change.muted
        ? [...otherIds, change.projectId]
        : otherIds,
    };
  }
  const switches = { ...types[change.type], ...change.switches };
  return { types: { ...types, [change.type]: switches }, mutedProjectIds };
}
