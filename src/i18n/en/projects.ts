export const projects = {
  title: 'Projects',
  active: 'Active',
  archived: 'Archived',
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
    reviewers: 'Reviewers',
    reviewersFootnote:
      'Admins and members see every project. A reviewer sees this one only while switched on here.',
    invited: 'Invited',
    inviteReviewers: 'Invite reviewers',
    trash: 'Trash',
    trashDescription: 'Deleted items are kept for 30 days',
    archive: 'Archive project',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage:
      'Everyone can still view it, but nobody can upload, comment or approve until you restore it.',
    restore: 'Restore project',
  },
} as const;
