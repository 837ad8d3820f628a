export const members = {
  title: 'Members',
  role: 'Role',
  roles: { admin: 'Admin', member: 'Member', reviewer: 'Reviewer' },
  roleDescriptions: {
    admin:
      'Manages projects, members, fields and shares, and can delete anything.',
    member:
      'Sees open projects, and the private ones you choose. Uploads, organises, comments and edits fields.',
    reviewer: 'Sees only the projects you choose. Comments and approves.',
  },
  groups: { team: 'Team', reviewers: 'Reviewers', invited: 'Invited' },
  invitedFootnote:
    'An invited person joins by signing up with that address, or by accepting in the app.',
  you: '{{name}} (you)',
  invitedOn: 'Invited {{date}}',
  projectCount_zero: 'No projects',
  projectCount_one: '1 project',
  projectCount_other: '{{count, number}} projects',
  projects: 'Projects',
  privateProjects: 'Private projects',
  hasProjectLinks:
    "They have live links in that project. Remove them in the project's settings, where you can revoke the links too.",
  noProjects:
    'There are no projects yet. You can add reviewers to a project in its settings.',
  adminsOnlyTitle: 'Only admins can manage members',
  adminsOnlyMessage: 'Ask an admin of this workspace.',
  invite: {
    title: 'Invite people',
    emails: 'Email addresses',
    emailsHint: 'Separate addresses with commas, spaces or new lines.',
    submit: 'Send invitations',
    sent_one: 'Invitation sent.',
    sent_other: '{{count, number}} invitations sent.',
    existing_one: '{{email}} was already in this workspace.',
    existing_other: '{{count, number}} people were already in this workspace.',
    resend: 'Resend invitation',
    copy: 'Copy invitation',
    copied: 'Invitation copied.',
    text: 'Join {{workspace}} on Circletake: open {{server}}/app, enter {{email}} and choose "Email me a sign-in link". In the phone app, set Server to {{server}} first. If you already have an account, accept the invitation at the top of Projects.',
  },
  invitation: {
    roles: {
      admin: 'Invited you to join as an admin',
      member: 'Invited you to join as a member',
      reviewer: 'Invited you to join as a reviewer',
    },
    accept: 'Accept',
    acceptLabel: 'Accept the invitation to {{workspace}}',
    accepted: 'You joined {{workspace}}.',
    decline: 'Decline',
    declineLabel: 'Decline the invitation to {{workspace}}',
    declineTitle: 'Decline the invitation?',
    declineMessage:
      "The admins of {{workspace}} will see that it's gone. To join later, you'll need a new one.",
    declineAction: 'Decline invitation',
  },
  remove: {
    action: 'Remove from workspace',
    title: 'Remove {{name}}?',
    message:
      'They lose access to every project at once. Their uploads and comments stay.',
  },
  withdraw: {
    action: 'Withdraw invitation',
    title: 'Withdraw the invitation?',
    message: '{{name}} will no longer be able to join.',
  },
  leave: {
    action: 'Leave workspace',
    title: 'Leave {{workspace}}?',
    message:
      "You'll lose access to its projects until an admin invites you again. Your uploads and comments stay.",
  },
  liveShares: {
    question_one: 'What should happen to 1 live share link?',
    question_other: 'What should happen to {{count, number}} live share links?',
    quotedTitle: '"{{title}}"',
    moreTitles: '{{titleList}} and {{unlistedCount, number}} more',
    revoke_one: 'Revoke the link',
    revoke_other: 'Revoke the links',
    revokeDescription: "Recipients lose access too. This can't be undone.",
    keep_one: 'Keep the link live',
    keep_other: 'Keep the links live',
    keepDescription:
      'Whoever has a link keeps access, until an admin revokes it.',
  },
  demote: {
    action: 'Change role',
    title: 'Change the role of {{name}}?',
    message:
      "Their new role is {{role}}. The links they've shared don't end by themselves.",
  },
  stepDown: {
    action: 'Change my role',
    title: 'Stop being an admin?',
    message: 'Only another admin can make you an admin again.',
  },
} as const;
