import { ApiActor } from '../../dev/apiActor';
import type { Mailbox } from '../../dev/mailbox';
import type { Asset } from '../../domain/schemas/assets';
import type { Member } from '../../domain/schemas/members';
import type { Studio, TestUser } from './studio';

export function setStatus(actor: ApiActor, assetId: string, status: string) {
  return actor.patch(`/assets/${assetId}`, {
    status,
    updatedAt: new Date().toISOString(),
  });
}

/** With `authorId`, sets that person's decision aside. */
export function withdrawDecision(
  actor: ApiActor,
  { id, projectId, versionId }: Asset,
  authorId?: string,
) {
  return actor.post(`/projects/${projectId}/decisions/withdraw`, {
    targets: [{ assetId: id, versionId }],
    authorId,
    updatedAt: new Date().toISOString(),
  });
}

export function deleteAsset({ admin, project }: Studio, assetId: string) {
  return admin.post(`/projects/${project.id}/items/delete`, {
    items: [{ type: 'asset', id: assetId }],
  });
}

export async function listMembers({
  admin,
  workspace,
}: Studio): Promise<Member[]> {
  return (await admin.get(`/workspaces/${workspace.id}/members`)).items;
}

export async function getMemberId(studio: Studio, user: TestUser) {
  return (await listMembers(studio)).find(member => member.userId === user.id)!
    .id;
}

/** The next sign-in mail for `email`, skipping any other mail. */
export async function takeSignInMail(mailbox: Mailbox, email: string) {
  for (;;) {
    const { subject, text } = await mailbox.takeMail(email);
    if (subject.includes('sign-in code')) {
      return {
        code: /^\d{6}$/m.exec(text)![0],
        link: /http\S+/.exec(text)![0],
      };
    }
  }
}

export async function signInByMail(
  serverUrl: string,
  mailbox: Mailbox,
  email: string,
) {
  const anonymous = new ApiActor(serverUrl);
  await anonymous.post('/auth/email-link', { email });
  const { code } = await takeSignInMail(mailbox, email);
  const session = await anonymous.post('/auth/verify', { email, code });
  return Object.assign(new ApiActor(serverUrl, session.accessToken), {
    id: session.user.id,
    email,
    session,
  });
}
