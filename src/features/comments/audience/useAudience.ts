import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { canReadAudience } from '../../../../domain/commentRules';
import type {
  Audience,
  ShareAudience,
} from '../../../../domain/schemas/comments';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useProjectPeople, useProjectRole } from '../../../sync/overviewHooks';
import { fetchShareAudiences } from '../api/commentRequests';
import type { ThreadAudience } from '../drafts/drafts';
import type { Mentionable } from './mentions';
import { useCommentTarget, useThreads } from '../session/sessionContext';
import { flattenThreads } from '../session/threads';
import { useCommentActor } from '../session/useCommentActor';
import { useDraftState } from '../drafts/useDraft';

const SHARES_STALE_MS = 30_000;

export function useIsVisitor(): boolean {
  return useProjectRole(useCommentTarget().asset.projectId) === 'visitor';
}

export function useIsTeam(): boolean {
  return useCommentActor().permissions.includes('viewTeamThreads');
}

/** The asset's shares. They are fetched only while `isNeeded`, and only for the team. */
export function useShareAudiences(isNeeded: boolean): ShareAudience[] {
  const api = useApi();
  const assetId = useCommentTarget().asset.id;
  const isTeam = useIsTeam();
  const { data } = useQuery({
    queryKey: [...cacheKeys.shares, 'audiences', assetId],
    queryFn: () => fetchShareAudiences(api, assetId),
    enabled: isNeeded && isTeam,
    staleTime: SHARES_STALE_MS,
  });
  return data ?? [];
}

/** Who will read what the composer sends. */
export function useDraftAudience(): ThreadAudience {
  const isVisitor = useIsVisitor();
  const { audience, shareId } = useDraftState(
    draft => draft.edit ?? draft.replyTo ?? draft,
  );
  return { audience: isVisitor ? 'share' : audience, shareId };
}

/** Those who can read a thread of `audience`. A visitor knows only the users who have commented. */
export function useMentionablePeople(audience: Audience): Mentionable[] {
  const people = useProjectPeople(useCommentTarget().asset.projectId);
  const threads = useThreads();
  const isVisitor = useIsVisitor();
  if (!isVisitor) {
    return people.filter(({ role }) => canReadAudience(role, audience));
  }
  const authors = flattenThreads(threads).flatMap(({ comment }) =>
    comment.authorId && comment.authorName && !comment.authorIsGuest
      ? { id: comment.authorId, displayName: comment.authorName }
      : [],
  );
  return uniqBy(authors, author => author.id);
}
