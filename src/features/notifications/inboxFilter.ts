import type {
  InboxFilter,
  Notification,
} from '../../../domain/schemas/notifications';

export function isFilterSet(filter: InboxFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function matchesFilter(
  notification: Notification,
  { state, type, projectId }: InboxFilter,
): boolean {
  return (
    (!state || !notification.read) &&
    (!type || notification.type === type) &&
    (!projectId || notification.projectId === projectId)
  );
}
