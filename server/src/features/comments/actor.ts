import type { CommentActor } from '../../../../domain/commentRules';
import { getAuthorId } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';

export function getCommentActor(access: ProjectAccess): CommentActor {
  return {
    authorId: getAuthorId(access.viewer),
    permissions: access.permissions,
  };
}
