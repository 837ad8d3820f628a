import type { CommentActor } from '../../../../domain/commentRules';
import type { ProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';

/** The `authorId` of the records that `viewer` creates. */
export function getAuthorId(viewer: Viewer): string {
  return viewer.kind === 'user'
    ? viewer.userId
    : (viewer.userId ?? viewer.visitId);
}

export function getCommentActor(access: ProjectAccess): CommentActor {
  return {
    authorId: getAuthorId(access.viewer),
    permissions: access.permissions,
  };
}
