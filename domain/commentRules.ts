import type { ProjectPermission } from './permissions';
import type { Audience, Comment } from './schemas/comments';
import type { Media } from './schemas/media';
import type { WorkspaceRole } from './schemas/projects';

export interface CommentActor {
  /** A user's id or a guest's visit id. */
  authorId: string | null;
  permissions: readonly ProjectPermission[];
}

type CommentContent = Pick<Comment, 'text' | 'attachments' | 'annotationKey'>;

/** The fields that deletion overwrites. */
export const ERASED_CONTENT = {
  text: '',
  attachments: [],
  annotationKey: null,
  annotation: null,
  mentionedUserIds: [],
  editedAt: null,
} satisfies Partial<Comment>;

/** A stored comment has no content only if it was deleted and remains to hold its replies. */
export function hasContent(comment: CommentContent): boolean {
  return (
    comment.text !== '' ||
    comment.attachments.length > 0 ||
    comment.annotationKey !== null
  );
}

export function isOwnComment(
  { authorId }: Pick<CommentActor, 'authorId'>,
  comment: Pick<Comment, 'authorId'>,
): boolean {
  return authorId !== null && comment.authorId === authorId;
}

export function canEditComment(actor: CommentActor, comment: Comment): boolean {
  return actor.permissions.includes('comment') && isOwnComment(actor, comment);
}

export function canDeleteComment(
  actor: CommentActor,
  comment: Comment,
): boolean {
  return (
    actor.permissions.includes('deleteAny') || canEditComment(actor, comment)
  );
}

export function canResolveThread(actor: CommentActor, root: Comment): boolean {
  return (
    actor.permissions.includes('comment') &&
    (actor.permissions.includes('viewTeamThreads') || isOwnComment(actor, root))
  );
}

export function canReactToComment(
  actor: CommentActor,
  comment: Comment,
): boolean {
  return actor.permissions.includes('comment') && hasContent(comment);
}

export function canHaveCrop({ kind }: Pick<Media, 'kind'>): boolean {
  return kind === 'video' || kind === 'image';
}

/** Whether a user with `role` in the project reads threads of `audience`. */
export function canReadAudience(
  role: WorkspaceRole,
  audience: Audience,
): boolean {
  return audience === 'project' || role !== 'reviewer';
}

/**
 * The ids that leave the list when `target` is deleted. `thread` holds the root and its replies.
 * A root with replies stays, erased, until its last reply is deleted.
 */
export function listRemovedCommentIds(
  thread: Comment[],
  target: Comment,
): string[] {
  const hasOtherContent = thread.some(
    comment => comment.id !== target.id && hasContent(comment),
  );
  if (!hasOtherContent) {
    return thread.map(comment => comment.id);
  }
  return target.parentId ? [target.id] : [];
}
