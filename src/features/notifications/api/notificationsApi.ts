import { emptySchema } from '../../../../domain/schemas/common';
import {
  notificationPageSchema,
  notificationPrefsSchema,
  notificationSchema,
  unreadCountSchema,
  type InboxFilter,
  type Notification,
  type NotificationPage,
  type NotificationPrefs,
  type NotificationsQuery,
} from '../../../../domain/schemas/notifications';
import type { ApiClient } from '../../../shared/api/apiClient';
import type { PreferenceChange } from '../preferenceChange';

export function fetchNotifications(
  api: ApiClient,
  params: NotificationsQuery,
): Promise<NotificationPage> {
  return api.request('GET', '/notifications', notificationPageSchema, {
    params,
  });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  const { count } = await api.request(
    'GET',
    '/notifications/unread-count',
    unreadCountSchema,
  );
  return count;
}

export function markRead(
  api: ApiClient,
  notificationId: string,
): Promise<Notification> {
  return api.request(
    'POST',
    `/notifications/${notificationId}/read`,
    notificationSchema,
  );
}

export async function markAllRead(
  api: ApiClient,
  params: InboxFilter,
): Promise<void> {
  await api.request('POST', '/notifications/read', emptySchema, { params });
}

export function fetchPreferences(api: ApiClient): Promise<NotificationPrefs> {
  return api.request('GET', '/notification-prefs', notificationPrefsSchema);
}

export function savePreferenceChange(
  api: ApiClient,
  change: PreferenceChange,
): Promise<NotificationPrefs> {
  if ('projectId' in change) {
    return api.request(
      'PUT',
      `/projects/${change.projectId}/mute`,
      notificationPrefsSchema,
      { body: { muted: change.muted } },
    );
  }
  return api.request(
    'PATCH',
    `/notification-prefs/${change.type}`,
    notificationPrefsSchema,
    { body: change.switches },
  );
}
