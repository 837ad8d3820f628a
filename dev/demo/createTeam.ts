import type { Session } from '../../domain/schemas/auth';
import type { WorkspaceRole } from '../../domain/schemas/projects';
import { ApiActor } from '../apiActor';
import type { Mailbox } from '../mailbox';
import { DEMO_PASSWORD, DEMO_USERS, type DemoUser } from './demoUsers';
import { renderLogo } from './media/renderLogo';

export interface Team {
  workspaceId: string;
  users: Record<WorkspaceRole, { id: string; actor: ApiActor }>;
}

/** Skips other mail to `email`, such as its invitation. */
async function takeSignInToken(
  mailbox: Mailbox,
  email: string,
): Promise<string> {
  const { text } = await mailbox.takeMail(email);
  return /token=([\w.-]+)/.exec(text)?.[1] ?? takeSignInToken(mailbox, email);
}

export async function signUp(
  anonymous: ApiActor,
  mailbox: Mailbox,
  { email, displayName }: DemoUser,
): Promise<Team['users'][WorkspaceRole]> {
  await anonymous.post('/auth/email-link', { email });
  const session = await anonymous.post<Session>('/auth/verify', {
    token: await takeSignInToken(mailbox, email),
  });
  const actor = new ApiActor(anonymous.serverUrl, session.accessToken);
  await actor.patch('/me', { displayName });
  await actor.put('/me/password', { password: DEMO_PASSWORD });
  return { id: session.user.id, actor };
}

/** A workspace with one user in each role. */
export async function createTeam(
  anonymous: ApiActor,
  mailbox: Mailbox,
): Promise<Team> {
  const admin = await signUp(anonymous, mailbox, DEMO_USERS.admin);
  const { workspaces } = await admin.actor.get('/overview');
  const workspaceId: string = workspaces[0].id;
  await admin.actor.patch(`/workspaces/${workspaceId}`, {
    name: 'North Studio',
  });
  await admin.actor.put(`/workspaces/${workspaceId}/logo`, await renderLogo());
  for (const role of ['member', 'reviewer'] as const) {
    await admin.actor.post(`/workspaces/${workspaceId}/members`, {
      emails: [DEMO_USERS[role].email],
      role,
    });
  }
  const member = await signUp(anonymous, mailbox, DEMO_USERS.member);
  const reviewer = await signUp(anonymous, mailbox, DEMO_USERS.reviewer);
  return { workspaceId, users: { admin, member, reviewer } };
}
