import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { canReadAudience } from '../../../../domain/commentRules';
import type { Version } from '../../../../domain/schemas/assets';
import type {
  Audience,
  ShareAudience,
} from '../../../../domain/schemas/comments';
import { truncateCharacters } from '../../../../domain/text';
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
const EXCERPT_LENGTH = 24;
const VISITOR_AUDIENCE: ThreadAudience = { audience: 'share', shareId: null };

export function useIsVisitor(): boolean {
  return useProjectRole(useCommentTarget().asset.projectId) === 'visitor';
}

export function useIsTeam(): boolean {
  return useCommentActor().permissions.includes('viewTeamThreads');
}

/** The asset's shares. They are fetched only while `isNeeded`, and only for the team. */
export function useShareAudiences(
  isNeeded: boolean,
  freshness: { staleTime: number; refetchInterval?: number } = {
    staleTime: SHARES_STALE_MS,
  },
): ShareAudience[] | undefined {
  const api = useApi();
  const assetId = useCommentTarget().asset.id;
  const isTeam = useIsTeam();
  return useQuery({
    ...freshness,
    queryKey: [...cacheKeys.shares, 'audiences', assetId],
    queryFn: () => fetchShareAudiences(api, assetId),
    enabled: isNeeded && isTeam,
  }).data;
}

/** Who will read what the composer sends. A visitor has only one audience. */
export function useDraftAudience(): ThreadAudience {
  const isVisitor = useIsVisitor();
  const { audience, shareId } = useDraftState(
    draft => draft.edit ?? draft.replyTo ?? draft,
  );
  return isVisitor ? VISITOR_AUDIENCE : { audience, shareId };
}

/** The version that the draft goes to. A reply or an edit stays on that of its thread. */
export function useDraftVersion(): Version {
  const { version } = useCommentTarget();
  const commentId = useDraftState(
    draft => draft.edit?.commentId ?? draft.replyTo?.threadId,
  );
  const entry = flattenThreads(useThreads()).find(
    ({ comment }) => comment.id === commentId,
  );
  return entry?.comment.origin?.version ?? version;
}

/** Those who can read a thread of `audience`. A visitor knows only the users who have commented. */
export function useMentionablePeople(audience: Audience): Mentionable[] {
  const people = useProjectPeople(useCommentTarget().asset.projectId);
  const threads = useThreads();
  const isVisitor = useIsVisitor();
  const { t } = useTranslation('members');
  if (!isVisitor) {
    return people
      .filter(({ role }) => canReadAudience(role, audience))
      .map(({ id, displayName, email, role }) => ({
        id,
        displayName,
        detail: email ?? t(`roles.${role}`),
      }));
  }
  const authors = flattenThreads(threads).flatMap(({ comment }) =>
    comment.authorId && comment.authorName && !comment.authorIsGuest
      ? {
          id: comment.authorId,
          displayName: comment.authorName,
          detail: `“${truncateCharacters(comment.text, EXCERPT_LENGTH)}…”`,
        }
      : [],
  );
  return uniqBy(authors, author => author.id);
}
