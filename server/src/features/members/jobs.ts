import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { formatEmail } from '../../../../domain/emailDomain';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import { defineJob } from '../../platform/jobs';
import { composeMail } from '../../platform/mailLayout';
import { users } from '../users/tables';
import { loadLetterhead } from '../workspaces/studios';
import { members, workspaces } from '../workspaces/tables';

const ROLE_DESCRIPTIONS: Record<WorkspaceRole, string> = {
  admin: 'As an admin, you can manage its projects, members and shares.',
  member:
    "As a member, you can upload, organise and review in its open projects, and in private ones you're added to.",
  reviewer:
    "As a reviewer, you can view and review the projects you're added to.",
};

/** The mail carries no credential, since it may be forwarded. */
export const sendInvitationMailJob = defineJob({
  name: 'send_invitation_mail',
  pool: 'mail',
  payloadSchema: z.object({ memberId: z.string(), inviterId: z.string() }),
  run: async ({ db, mailer, settings, storage }, { memberId, inviterId }) => {
    const [invitation] = await db
      .select({
        email: members.email,
        role: members.role,
        workspaceName: workspaces.name,
        logo: workspaces.logo,
        inviterName: users.displayName,
      })
      .from(members)
      .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
      .leftJoin(users, eq(users.id, inviterId))
      .where(eq(members.id, memberId));
    if (!invitation) {
      return;
    }
    const { email, role, workspaceName, logo, inviterName } = invitation;
    await mailer.sendMail(
      composeMail(
        email,
        `${inviterName || 'An admin'} invited you to ${workspaceName}`,
        [
          {
            type: 'paragraph',
            text: `${workspaceName} reviews video, images and sound in Circletake. ${ROLE_DESCRIPTIONS[role]}`,
          },
          {
            type: 'paragraph',
            text: `To join, open Circletake, enter ${formatEmail(email)} and choose "Email me a sign-in link". If you already have an account, accept the invitation at the top of Projects.`,
          },
          {
            type: 'button',
            label: 'Open Circletake',
            url: `${settings.PUBLIC_URL}/app`,
          },
          {
            type: 'footnote',
            text: `In the phone app, set Server to ${settings.PUBLIC_URL} first. If you weren't expecting this, you can ignore this email.`,
          },
        ],
        await loadLetterhead(storage, { name: workspaceName, logo }),
      ),
    );
  },
});

export const memberJobs = [sendInvitationMailJob];
