export const account = {
  title: 'Account',
  changeName: 'Change name',
  notifications: 'Notifications',
  apiKeys: 'API keys',
  webhooks: 'Webhooks',
  members: 'Members',
  fields: 'Custom fields',
  device: 'This device',
  uploads: 'Uploads',
  offlineStorage: 'Offline storage',
  about: 'About',
  server: 'Server',
  version: 'Version',
  photo: {
    title: 'Your photo',
    change: 'Change photo',
    choose: 'Choose a photo',
    take: 'Take a photo',
    remove: 'Remove photo',
    processing: 'Preparing your photo',
  },
  password: {
    label: 'Password',
    notSet: 'Not set',
    set: 'Set a password',
    change: 'Change password',
    current: 'Current password',
    forgot: 'Forgot it? Email me a code',
    codeHint: 'We sent a 6-digit code to {{email}}.',
    saved: 'Password saved. Your other devices were signed out.',
  },
  display: {
    title: 'Display',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    tint: 'Tint',
    tints: {
      blue: 'Blue',
      teal: 'Teal',
      violet: 'Violet',
      rose: 'Rose',
      amber: 'Amber',
    },
    timeFormat: 'Time format',
    timeFormats: { clock: 'Clock', smpte: 'Timecode', frames: 'Frames' },
    timeFormatExamples: { clock: '00:12', smpte: '01:00:12:08', frames: '296' },
  },
  signOut: {
    here: 'Sign out',
    hereTitle: 'Sign out?',
    hereMessage:
      'Offline copies are removed from this device. Your projects stay on the server.',
    everywhere: 'Sign out everywhere',
    everywhereTitle: 'Sign out everywhere?',
    everywhereMessage:
      "You'll be signed out on every phone, tablet and browser, including this one.",
    unsentChanges_one:
      "1 comment or change hasn't been sent, and will be lost.",
    unsentChanges_other:
      "{{count, number}} comments or changes haven't been sent, and will be lost.",
    unfinishedUploads_one: "1 upload hasn't finished, and will be discarded.",
    unfinishedUploads_other:
      "{{count, number}} uploads haven't finished, and will be discarded.",
    discard: 'Discard and sign out',
  },
  deletion: {
    title: 'Delete account',
    message:
      "This can't be undone. In workspaces that others use, your uploads, comments and approvals stay, without your name.",
    soleWorkspaces_one:
      'Nobody else uses {{names}}, so it is deleted too, with all its projects, files and shares.',
    soleWorkspaces_other:
      'Nobody else uses {{names}}, so they are deleted too, with all their projects, files and shares.',
    confirmHint: 'Type {{email}} to confirm.',
    mismatch: "That isn't this account's email.",
    submit: 'Delete my account',
  },
} as const;
