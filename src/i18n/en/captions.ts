export const captions = {
  title: 'Captions',
  off: 'Off',
  none: 'None',
  track: {
    numbered: 'Track {{number}}',
    embedded: 'In the video file',
    parsing: 'Reading…',
    notShared: 'Not on links',
  },
  list: {
    title: 'Caption list',
    search: 'Search captions',
    close: 'Close the caption list',
    comment: 'Comment on “{{text}}”',
    commentAgain: 'Comment again on “{{text}}”',
    skipped_one: '1 caption is timed outside this video.',
    skipped_other: '{{count, number}} captions are timed outside this video.',
  },
  loadFailed: "Captions didn't load. Tap to try again.",
  add: {
    title: 'Add captions',
    upload: 'Upload a file',
    formats: 'SRT or WebVTT',
    wrongType: 'Choose a file that ends in .srt or .vtt.',
    uploading: 'Uploading {{name}}',
    done: 'Captions added',
  },
  remove: {
    action: 'Remove {{name}}',
    hint: 'The file stays in its folder',
    done: 'Captions removed',
  },
  sharing: {
    question: 'Show the new captions on links?',
    message_one:
      '{{names}} joined a version that is already shared. People with a link see these captions only if you show them.',
    message_other:
      '{{names}} joined versions that are already shared. People with a link see these captions only if you show them.',
    moreNames: '{{names}} and {{count, number}} more',
    share: 'Show on links',
    withhold: 'Keep off links',
    shared: 'Captions are on links',
    withheld: 'Captions are kept off links',
  },
} as const;
