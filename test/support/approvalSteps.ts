import type { ApiActor } from '../../dev/apiActor';
import type { ApprovalRequest } from '../../domain/schemas/approvals';
import { openVisit } from './shareSteps';
import type { Studio, TestUser } from './studio';

export function requestApproval(
  requester: ApiActor,
  assets: { id: string }[],
  approvers: { email: string }[],
  settings: object = {},
) {
  return requester.post<ApprovalRequest>('/approval-requests', {
    assetIds: assets.map(({ id }) => id),
    approvers: approvers.map(({ email }) => email),
    ...settings,
  });
}

export function readRequest({ admin }: Studio, { id }: { id: string }) {
  return admin.get<ApprovalRequest>(`/approval-requests/${id}`);
}

/** Opens the request's share as the outside approver `user`, and returns the visitor. */
export async function openRequestShare(
  { admin }: Studio,
  { shareId }: ApprovalRequest,
  user: TestUser,
) {
  return openVisit(user, await admin.get(`/shares/${shareId}`));
}
