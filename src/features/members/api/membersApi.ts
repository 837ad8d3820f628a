import { emptySchema } from '../../../../domain/schemas/common';
import {
  inviteReplySchema,
  memberSchema,
  type InviteReply,
  type InviteRequest,
  type RemovalOptions,
  type UpdateMemberRequest,
} from '../../../../domain/schemas/members';
import type { ApiClient } from '../../../shared/api/apiClient';

export function inviteMembers(
  api: ApiClient,
  workspaceId: string,
  body: InviteRequest,
): Promise<InviteReply> {
  return api.request(
    'POST',
    `/workspaces/${workspaceId}/members`,
    inviteReplySchema,
    { body },
  );
}

export async function resendInvitation(
  api: ApiClient,
  memberId: string,
): Promise<void> {
  await api.request('POST', `/members/${memberId}/resend`, emptySchema);
}

export async function changeMemberRole(
  api: ApiClient,
  memberId: string,
  body: UpdateMemberRequest,
): Promise<void> {
  await api.request('PATCH', `/members/${memberId}`, memberSchema, { body });
}

export async function removeMember(
  api: ApiClient,
  memberId: string,
  params: RemovalOptions,
): Promise<void> {
  await api.request('DELETE', `/members/${memberId}`, emptySchema, { params });
}
