import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createListSchema, emptySchema } from '../../domain/schemas/common';
import {
  memberSchema,
  type Member,
  type RemovalOptions,
} from '../../domain/schemas/members';
import type { ApiClient } from '../shared/api/apiClient';
import { cacheKeys } from '../shared/api/cacheKeys';
import { useApi } from '../shared/api/viewerContext';
import { usePendingChanges } from '../shared/hooks/usePendingChanges';
import { useLiveInvalidation } from './useLiveInvalidation';

// Members and Project settings both show a workspace's members and change their projects.

const memberListSchema = createListSchema(memberSchema);
const MEMBER_MESSAGE_TYPES = ['overview.changed'] as const;

/** For admins only. Unlike the overview's people, it has addresses and open invitations. */
export function useWorkspaceMembers(
  workspaceId: string,
): UseQueryResult<Member[]> {
  const api = useApi();
  useLiveInvalidation(cacheKeys.members, MEMBER_MESSAGE_TYPES);
  return useQuery({
    queryKey: [...cacheKeys.members, workspaceId],
    queryFn: async () => {
      const { items } = await api.request(
        'GET',
        `/workspaces/${workspaceId}/members`,
        memberListSchema,
      );
      return items;
    },
  });
}

export function useRefreshMembers(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: cacheKeys.members });
}

interface AccessChange {
  memberId: string;
  projectId: string;
  hasAccess: boolean;
}

export async function sendAccessChange(
  api: ApiClient,
  { memberId, projectId, hasAccess }: AccessChange,
  params?: RemovalOptions,
): Promise<void> {
  await api.request(
    hasAccess ? 'PUT' : 'DELETE',
    `/projects/${projectId}/reviewers/${memberId}`,
    emptySchema,
    { params },
  );
}

interface MemberAccess {
  /** Includes the changes that are still being saved. */
  hasProjectAccess: (member: Member, projectId: string) => boolean;
  setProjectAccess: (change: AccessChange) => void;
}

export function useMemberAccess(
  onFailure: (failure: { message: string }) => void,
): MemberAccess {
  const api = useApi();
  const refreshMembers = useRefreshMembers();
  const { pendingChanges, submitChange } = usePendingChanges(
    async (change: AccessChange) => {
      await sendAccessChange(api, change);
      await refreshMembers();
    },
    onFailure,
  );

  return {
    hasProjectAccess: (member, projectId) => {
      const changes = pendingChanges.filter(
        change =>
          change.memberId === member.id && change.projectId === projectId,
      );
      return changes.at(-1)?.hasAccess ?? member.projectIds.includes(projectId);
    },
    setProjectAccess: submitChange,
  };
}
