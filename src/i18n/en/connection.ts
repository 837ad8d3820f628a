export const connection = {
  offline: "You're offline.",
  offlineWithChanges_one: "You're offline. 1 change will sync.",
  offlineWithChanges_other:
    "You're offline. {{count, number}} changes will sync.",
  refusedCount_one: '1 change was not sent',
  refusedCount_other: '{{count, number}} changes were not sent',
} as const;
