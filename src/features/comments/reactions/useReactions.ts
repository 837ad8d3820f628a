import { isOwnComment } from '../../../../domain/commentRules';
import type {
  Comment,
  ReactionChange,
} from '../../../../domain/schemas/comments';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useEnqueueEdit } from '../../../sync/editHooks';
import { useCommentTarget } from '../session/sessionContext';
import { useCommentActor } from '../session/useCommentActor';

interface Reactions {
  hasOwnReaction(comment: Comment, emoji: string): boolean;
  setReaction(comment: Comment, reaction: ReactionChange): Promise<void>;
}

export function useReactions(): Reactions {
  const actor = useCommentActor();
  const ensureAuthor = useEnsureAuthor();
  const enqueueEdit = useEnqueueEdit(useCommentTarget().asset.projectId);
  return {
    hasOwnReaction: ({ reactions }, emoji) =>
      reactions.some(
        reaction => reaction.emoji === emoji && isOwnComment(actor, reaction),
      ),
    setReaction: async ({ id, assetId }, reaction) => {
      if (await ensureAuthor()) {
        await enqueueEdit({
          type: 'reactToComment',
          assetId,
          commentId: id,
          reaction,
        });
      }
    },
  };
}
