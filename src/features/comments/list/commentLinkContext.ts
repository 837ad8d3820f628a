import { createContext, useContext } from 'react';
import { buildAssetLink } from '../../../../domain/links';
import type { Comment } from '../../../../domain/schemas/comments';
import { useApi } from '../../../shared/api/viewerContext';
import { useCommentTarget } from '../session/sessionContext';

type BuildCommentLink = (comment: Pick<Comment, 'id' | 'assetId'>) => string;

/** A share provides this, since its visitors cannot open a link into the project. */
export const CommentLinkContext = createContext<BuildCommentLink | null>(null);

export function useBuildCommentLink(): BuildCommentLink {
  const { serverUrl } = useApi();
  const { projectId } = useCommentTarget().asset;
  const buildProjectLink: BuildCommentLink = ({ id, assetId }) =>
    buildAssetLink(serverUrl, { projectId, assetId, commentId: id });
  return useContext(CommentLinkContext) ?? buildProjectLink;
}
