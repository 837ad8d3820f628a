export const folders = {
  newFolder: 'New folder',
  needsConnection: {
    create: 'Creating a folder needs a connection.',
    rename: 'Renaming needs a connection.',
    move: 'Moving needs a connection.',
    copy: 'Copying needs a connection.',
    delete: 'Deleting needs a connection.',
    export: 'Exporting needs a connection.',
  },
  pending: {
    move: 'Moving…',
    copy: 'Copying…',
    delete: 'Deleting…',
  },
  done: {
    move: 'Moved {{subject}} to {{folderName}}',
    copy: 'Copied {{subject}} to {{folderName}}',
    delete: 'Deleted {{subject}}',
    restore: 'Restored {{subject}}',
    edit: 'Updated {{subject}}',
  },
  quotedName: '"{{name}}"',
  items_one: '{{count, number}} item',
  items_other: '{{count, number}} items',
  picker: {
    title: { move: 'Move {{subject}}', copy: 'Copy {{subject}}' },
    confirm: { move: 'Move here', copy: 'Copy here' },
    alreadyHere: 'Already in {{folderName}}. Choose another folder.',
    destination: 'To {{folderName}}',
    noDestination: 'Choose a folder.',
    current: 'Current',
    expand: 'Expand {{name}}',
    collapse: 'Collapse {{name}}',
    loadFailed: "Couldn't load",
  },
  conflict: {
    title_one: 'That name is taken',
    title_other: '{{count, number}} names are taken',
    message_one:
      '{{folderName}} can hold only one item named {{names}}. Keep both adds a number to the new one.',
    message_other:
      'These names would appear twice in {{folderName}}: {{names}}. Keep both adds a number to the new ones.',
    othersDone_one: 'The other item is done.',
    othersDone_other: 'The other {{count, number}} items are done.',
    keepBoth: 'Keep both',
  },
  report: {
    title: '{{doneCount, number}} of {{totalCount, number}} done',
    unconfirmedTitle:
      '{{doneCount, number}} of {{totalCount, number}} confirmed',
    unconfirmed:
      "The server didn't answer, so this may have been done anyway. Check before you try again.",
    withReason:
      '{{doneCount, number}} of {{totalCount, number}} done. {{reason}}',
    moreNames: '{{names}} and {{count, number}} more',
  },
  trash: {
    title: 'Trash',
    notice: 'Deleted items are kept for 30 days.',
    emptyTitle: 'Trash is empty',
    emptyMessage:
      'Deleted files and folders wait here for 30 days, so you can restore them.',
    backToProject: 'Back to project',
    restore: 'Restore',
    restoreItem: 'Restore {{name}}',
    origin: 'From {{folderName}}',
    daysLeft_one: 'Last day',
    daysLeft_other: '{{count}} days left',
  },
} as const;
