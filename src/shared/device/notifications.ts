export interface NotificationServices {}
