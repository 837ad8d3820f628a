import type { WorkspaceRole } from '../../domain/schemas/projects';

export const DEMO_PASSWORD = 'circletake-demo';

export interface DemoUser {
  email: string;
  displayName: string;
}

export const DEMO_USERS: Record<WorkspaceRole, DemoUser> = {
  admin: { email: 'admin@example.com', displayName: 'Jo Ortiz' },
  member: { email: 'member@example.com', displayName: 'Mika Kim' },
  reviewer: { email: 'reviewer@example.com', displayName: 'Alex Lund' },
};

/** Approvers outside the workspace. */
export const DEMO_CLIENTS: Record<'rae' | 'lee', DemoUser> = {
  rae: { email: 'rae@agency.example', displayName: 'Rae Silva' },
  lee: { email: 'lee@brand.example', displayName: 'Lee Park' },
};
