export const shareViewer = {
  gallery: {
    counts: {
      video_one: '1 video',
      video_other: '{{count}} videos',
      image_one: '1 image',
      image_other: '{{count}} images',
      audio_one: '1 track',
      audio_other: '{{count}} tracks',
      file_one: '1 file',
      file_other: '{{count}} files',
    },
    openUntil: 'Open until {{date}}',
    position: '{{number}} of {{total}}',
    open: 'Open {{name}}',
    top: 'All files',
    path: 'Folder path',
    comment: 'Comment',
    approval: {
      undecided: 'Approve',
      pending: 'Not sent yet',
      approved: 'You approved',
    },
    download: 'Download {{name}}',
    downloadAll: 'Download all',
    reviewingAs: 'Reviewing as {{name}}',
    engagementNotice: 'The sender sees what you play and download.',
    credit: 'Shared with Circletake',
  },
  paused: {
    title: 'This link is paused',
    message:
      'Ask the person who sent it to resume it. The same link will then work again.',
  },
  expired: {
    title: 'This link has expired',
    message:
      'Ask the person who sent it to extend it. The same link will then work again.',
  },
  revoked: {
    title: 'This link was turned off',
    message: 'Ask the person who sent it for a new one.',
  },
  unknown: {
    title: "This link doesn't exist",
    message:
      'Check that you have the whole link, or ask the person who sent it for a new one.',
  },
  emptied: {
    title: "There's nothing here any more",
    message:
      'Everything in this link was removed. Ask the person who sent it for an update.',
  },
  emptyFolder: {
    title: 'Nothing here yet',
    message:
      'Files appear in "{{title}}" as {{studioName}} adds them. Keep this link.',
  },
  closed: {
    title: 'This link is closed',
    message: 'Ask the person who sent it if you still need it.',
  },
  uploads: {
    title: 'Send files',
    heading: 'Send files to {{studioName}}',
    privacy: 'Only people in the project get them.',
    chooseFiles: 'Choose files',
    chooseMedia: 'Photos and videos',
    room: 'Room for {{size}}',
    full: "This link can't take more files",
    fullMessage: 'Ask {{studioName}} if you have more to send.',
    listTitle: 'Your files',
    keepOpen: 'Keep this link open until they are sent.',
    sent: 'Sent {{date}} · {{size}}',
    loadFailed: "Couldn't load what you sent earlier.",
    sendingAs: 'Sending as {{name}}',
  },
  unsent_one: "1 of your changes wasn't sent. It's kept on this device.",
  unsent_other:
    "{{count}} of your changes weren't sent. They're kept on this device.",
  passcode: {
    title: 'Enter the passcode',
    message: 'This link is protected. The person who sent it has the passcode.',
    studioMessage:
      'This link from {{studio}} is protected. The person who sent it has the passcode.',
    label: 'Passcode',
    show: 'Show passcode',
    hide: 'Hide passcode',
    submit: 'Open',
  },
  signIn: {
    title: '{{studio}} invited you',
    unknownStudioTitle: 'This review is private',
    linkedEmail:
      "This review is private. To check that it's you, we'll send a code to {{email}}.",
    enterEmail:
      "This review is private. Enter the address that was invited, and we'll send it a code.",
    replacesAccount:
      "You're signed in as {{email}}. The code switches account.",
    codeMessage:
      'Enter the 6-digit code for {{email}}. It works for 15 minutes.',
    codeHelp:
      'Nothing arrived? Look in your spam folder, or ask the sender to invite this address.',
    usePassword: 'Sign in with a password',
    passwordMessage:
      'This link is invite-only. Sign in to {{server}} with the address that was invited.',
    notInvitedTitle: "You're not on the list",
    notInvitedMessage:
      "This link wasn't shared with {{email}}. Use the address that was invited, or ask the sender to add this one.",
    switchAccount: 'Use another address',
  },
  archived: 'This review is closed. You can still view it.',
  identity: {
    changeName: 'Change name',
    signOutMessage:
      "Your comments and decisions stay under your name, but you won't be able to change them again.",
    account: 'Your account',
    accountDescription: 'Change your name or sign out',
  },
  signedOut: {
    title: "You've signed out",
    message: 'Your name has been removed from this device.',
    reopen: 'Open the link again',
  },
  name: {
    title: "What's your name?",
    label: 'Your name',
    hint: 'It appears on your comments and approvals.',
    submit: 'Continue',
    useEmail: 'Been here before? Use your email',
  },
  watermark: {
    gate: '{{studioName}} shared "{{title}}" in confidence. Your name and the date will show on everything you see.',
    useEmail: 'Use your email instead',
    footer: 'Watermarked for {{label}}',
  },
  email: {
    start: 'Get updates by email',
    stop: 'Stop emails',
    title: 'Confirm your email',
    message:
      'Hear of replies and new versions, and be the same person on every device where you confirm it. This creates no account.',
    submit: 'Send code',
    codeMessage:
      'A 6-digit code is on its way to {{email}}. It works for 15 minutes.',
    confirm: 'Confirm',
    retry: 'Send again, or change address',
    confirmed: 'Email confirmed',
    started: "You'll hear of replies and new versions",
    stopped: 'Emails about this review are off',
    signOutMessage:
      'Your comments and decisions stay under your name. Confirm your email again to change them.',
  },
} as const;
