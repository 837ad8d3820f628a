export const members = {
  title: 'Members',
  roles: { admin: 'Admin', member: 'Member', reviewer: 'Reviewer' },
} as const;
