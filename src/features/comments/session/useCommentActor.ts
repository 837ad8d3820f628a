import type { CommentActor } from '../../../../domain/commentRules';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePermissions } from '../../../sync/overviewHooks';
import { useCommentTarget } from './sessionContext';

export function useCommentActor(): CommentActor {
  const { authorId } = useViewer().author;
  const permissions = usePermissions(useCommentTarget().asset.projectId);
  return { authorId, permissions };
}
