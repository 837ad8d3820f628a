export const compare = {
  viewLabel: 'How to compare',
  views: { both: 'Both', wipe: 'Wipe', flip: 'Flip' },
  end: 'Stop comparing',
  wipePosition: 'Wipe divider',
  flipTo: 'Flip to v{{number}}',
  sound: { label: 'Sound from', option: 'Sound from v{{number}}' },
  gaps: {
    added: 'Not in v{{number}}',
    removed: 'Cut from v{{number}}',
    outside: 'Nothing in v{{number}} at this time',
    page: 'No such page in v{{number}}',
  },
  pages: {
    paired: 'With page {{page}} of v{{number}}',
    unpaired: 'With no page of v{{number}}',
    hint: 'The arrows pair another page',
    previous: 'Pair with the previous page of v{{number}}',
    next: 'Pair with the next page of v{{number}}',
  },
  steps: {
    previous: 'Previous change',
    next: 'Next change',
    upcoming: 'Next: change {{number}} of {{count}}',
  },
  match: {
    label: 'Follow the match',
    hint: 'Turn off to set an offset yourself.',
  },
  unmatched: {
    pending: 'Lined up by time for now',
    unavailable: 'Lined up by time',
  },
  offset: {
    start: 'Offset',
    title: 'Offset of v{{number}}',
    frames_one: '{{count}} frame',
    frames_other: '{{count}} frames',
    seconds: '{{seconds}} s',
    earlier: 'Move v{{number}} back {{step}}',
    later: 'Move v{{number}} forward {{step}}',
    steps: {
      second: 'a second',
      frame: 'a frame',
      soundFrame: 'a hundredth of a second',
    },
  },
  notes: {
    count_zero: 'No comments yet',
    count_one: 'Show {{count}} comment',
    count_other: 'Show {{count}} comments',
    open: 'Open this comment',
  },
} as const;
