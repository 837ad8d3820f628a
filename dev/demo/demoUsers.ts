import type { WorkspaceRole } from '../../domain/schemas/projects';

export const DEMO_PASSWORD = 'circletake-demo';

export const DEMO_USERS: Record<
  WorkspaceRole,
  { email: string; displayName: string }
> = {
  admin: { email: 'admin@example.com', displayName: 'Jo Ortiz' },
  member: { email: 'member@example.com', displayName: 'Mika Kim' },
  reviewer: { email: 'reviewer@example.com', displayName: 'Alex Lund' },
};
