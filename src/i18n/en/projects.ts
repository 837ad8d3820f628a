export const projects = {
  title: 'Projects',
  active: 'Active',
  archived: 'Archived',
  private: 'Private',
  newProject: 'New project',
  projectName: 'Project name',
  duplicateName: {
    active: 'Another project already has this name.',
    archived: 'An archived project already has this name.',
  },
  assetCount_one: '1 asset',
  assetCount_other: '{{count, number}} assets',
  needsReviewCount_one: '1 needs review',
  needsReviewCount_other: '{{count, number}} need review',
  empty: {
    firstTitle: 'Create your first project',
    firstMessage:
      'A project holds the footage, stills and sound of one job, and every note on them.',
    noActiveTitle: 'No active projects',
    noActiveMessage: 'Finished projects are under Archived.',
    waitingTitle: 'No projects yet',
    waitingMessage: 'Projects appear here once an admin gives you access.',
    archivedTitle: 'Nothing archived',
    archivedMessage:
      'An admin can archive a finished project in its settings. It stays here, read-only.',
    noWorkspaceTitle: 'Create a workspace',
    noWorkspaceMessage:
      "A workspace holds your team and its projects. You're not in one yet.",
  },
  workspace: {
    menu: 'Workspaces',
    switch: 'Workspace: {{name}}',
    create: 'New workspace',
    name: 'Workspace name',
    rename: 'Rename workspace',
    members: 'Members',
    fields: 'Custom fields',
  },
  logo: {
    title: 'Logo',
    none: 'No logo yet',
    hint: 'It appears on your links, emails and PDFs. A PNG or SVG with a transparent background looks best.',
    choosePhoto: 'Choose from photos',
    chooseFile: 'Choose a file',
    remove: 'Remove logo',
    failed: "That picture couldn't be read. Choose another one.",
  },
  settings: {
    title: 'Project settings',
    rename: 'Rename project',
    unavailableTitle: 'Only admins can change a project',
    unavailableMessage: 'Ask an admin of this workspace.',
    archivedNotice: 'This project is archived and read-only.',
    permissions: 'Permissions',
    membersCanShare: {
      label: 'Members can share',
      description: 'Create and manage share links',
    },
    reviewersCanComment: {
      label: 'Reviewers can comment',
      description: 'Write, draw and reply',
    },
    reviewersCanApprove: {
      label: 'Reviewers can approve',
      description: 'Set Status to Approved or Rejected',
    },
    reviewersCanDownload: {
      label: 'Reviewers can download',
      description: 'Play and save original files',
    },
    member: {
      title: 'Members',
      footnote:
        'Admins see every project. A member sees this one only while switched on here.',
      invite: 'Invite members',
    },
    reviewer: {
      title: 'Reviewers',
      footnote: 'A reviewer sees this project only while switched on here.',
      invite: 'Invite reviewers',
    },
    invited: 'Invited',
    trash: 'Trash',
    trashDescription: 'Deleted items are kept for 30 days',
    archive: 'Archive project',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage:
      'Its people can still view it, but nobody can upload, comment or approve until you restore it.',
    restore: 'Restore project',
    restoreTitle: 'Restore {{name}}?',
    restoreMessage: 'Its people can upload, comment and approve again.',
  },
  privacy: {
    label: 'Private project',
    description: 'Only admins and chosen people see it',
    chosenMembers: 'Members who keep it',
    makePrivate: {
      title: 'Make {{name}} private?',
      message:
        "Admins and its reviewers keep it. Any member you don't choose loses it at once, on their devices too.",
      action: 'Make private',
    },
    makeOpen: {
      title: 'Open {{name}} to all members?',
      message:
        'Every member of the workspace will see its files and all its comments.',
      action: 'Open to all members',
    },
    remove: 'Remove from project',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      "They lose this project at once. The links they've shared don't end by themselves.",
  },
  links: {
    archive: {
      label: 'End its links',
      description_one:
        '1 link is live. You can turn it back on when you restore the project.',
      description_other:
        '{{count, number}} links are live. You can turn them back on when you restore the project.',
    },
    revoke: {
      label: 'Revoke its links',
      description_one:
        'Otherwise its 1 live link stays open to whoever has it.',
      description_other:
        'Otherwise its {{count, number}} live links stay open to whoever has them.',
    },
    restore: {
      label: 'Turn its links back on',
      description_one: 'Otherwise 1 link stays off for good.',
      description_other: 'Otherwise {{count, number}} links stay off for good.',
    },
  },
  deletion: {
    action: 'Delete project',
    title: 'Delete {{name}}?',
    message:
      'Everyone loses it now, and its links end. For 30 days, an admin can restore it or delete it for good in Storage.',
    done: 'Deleted {{name}}.',
    restoreMessage:
      'It comes back for the same people, with its files and comments.',
    purgeMessage:
      "This can't be undone, and its activity goes too. Copies in other projects stay as they are.",
  },
  activity: {
    title: 'Activity',
    description: 'Who did what, and when',
    filter: 'Show',
    categories: {
      all: 'All activity',
      upload: 'Uploads',
      share: 'Sharing',
      download: 'Downloads',
      decision: 'Decisions',
      deletion: 'Deletions',
      access: 'Access',
    },
    export: 'Export CSV',
    today: 'Today',
    guest: '{{name}} (guest)',
    undone: 'Undone',
    emptyTitle: 'No activity yet',
    emptyMessage:
      'Uploads, links, downloads, decisions, deletions and changes of access appear here.',
    noMatchesTitle: 'Nothing of this kind yet',
    showAll: 'Show all activity',
    unavailableTitle: "Only admins can see a project's activity",
  },
  storage: {
    title: 'Storage',
    description: 'Space in use, and deleted projects',
    used_one: 'Used by 1 project',
    used_other: 'Used by {{count, number}} projects',
    measuring: 'Still counting previews',
    categories: {
      originals: 'Originals',
      oldVersions: 'Old versions',
      previews: 'Previews',
      trash: 'Trash',
    },
    copied: '{{size}} counted elsewhere',
    emptyProject: 'No files',
    deleted: 'Deleted projects',
    footnote: 'A file and its copies share their space, so they count once.',
    settingsDescription: 'Archive or delete the project',
    emptyTitle: 'Nothing is stored yet',
    emptyMessage: 'Once you create a project, its use of space appears here.',
    unavailableTitle: 'Only admins can see Storage',
  },
} as const;
