export const search = {
  title: 'Search',
  placeholder: 'Names, tags, comments',
  clearText: 'Clear search',
  inProject: 'In {{name}}',
  types: {
    all: 'All',
    asset: 'Assets',
    folder: 'Folders',
    project: 'Projects',
    comment: 'Comments',
  },
  project: 'Project',
  olderVersion: 'v{{number}} of {{name}}',
  introTitle: 'Find anything',
  introMessage:
    'Search the assets, folders, projects and comments you can see. Words can be in any order.',
  recent: 'Recent searches',
  clearRecent: 'Clear recent searches',
  searchEverywhere: 'Search everywhere',
  truncated: 'There are more matches. Add a word to narrow them down.',
  offline: "You're offline. Searching only saved items.",
} as const;
