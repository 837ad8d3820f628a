/** The root of each React Query key. A query appends its parameters: `[...cacheKeys.trash, id]`. */
export const cacheKeys = {
  account: ['account'],
  annotations: ['annotations'],
  approvals: ['approvals'],
  comments: ['comments'],
  comparisons: ['comparisons'],
  filePreviews: ['filePreviews'],
  inbox: ['inbox'],
  mediaJson: ['mediaJson'],
  members: ['members'],
  notificationPreferences: ['notificationPreferences'],
  search: ['search'],
  sharedLink: ['sharedLink'],
  shares: ['shares'],
  streamAdmission: ['streamAdmission'],
  trash: ['trash'],
  viewedVersions: ['viewedVersions'],
} as const;
