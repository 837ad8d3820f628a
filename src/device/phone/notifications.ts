import type { NotificationServices } from '../../shared/device/notifications';

export const notificationServices: NotificationServices = {};
