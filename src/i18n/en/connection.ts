export const connection = {
  offline: "You're offline.",
  offlineWithChanges_one: "You're offline. 1 change will sync.",
  offlineWithChanges_other:
    "You're offline. {{count, number}} changes will sync.",
  reloadToUpdate: 'Circletake was updated. Reload this page.',
  changesKept_one: '{{advice}} Your unsent change is kept.',
  changesKept_other:
    '{{advice}} Your {{count, number}} unsent changes are kept.',
  refusedCount_one: '1 change was not sent',
  refusedCount_other: '{{count, number}} changes were not sent',
  notSent: {
    title: 'Not sent',
    assetAndOthers: '{{name}} and {{count, number}} more',
    missingAsset: 'An asset that is no longer here',
    withdrawal: 'Withdraw your decision',
    setAside: 'Set a decision aside',
    outdatedUndo:
      'The app was updated before this Undo was sent. Retry sets this Status as your own decision.',
    undo: 'Undo this change:',
    status: 'Status: {{value}}',
    rating: 'Rating: {{value}} of 5',
    addTags: 'Add tags: {{value}}',
    removeTags: 'Remove tags: {{value}}',
    field: '{{name}}: {{value}}',
    deletedField: 'Deleted field',
    cleared: 'cleared',
    copyText: 'Copy text',
    copied: 'Text copied',
  },
} as const;
