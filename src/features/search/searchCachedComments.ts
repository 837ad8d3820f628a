import { orderBy } from 'es-toolkit';
import type { CommentResult } from '../../../domain/schemas/search';
import { matchesAllWords } from '../../../domain/search';
import { findVersion } from '../../../domain/versions';
import { selectAssets, selectComments } from '../../sync/selectors';
import type { SyncState } from '../../sync/state';
import { listPathNames } from './listPathNames';

/** Newest first, as on the server. The device holds only the comments that the viewer may read. */
export function searchCachedComments(
  state: SyncState,
  projectIds: string[],
  words: string[],
): CommentResult[] {
  const results = projectIds.flatMap(projectId => {
    const assets = selectAssets(state, projectId);
    const comments = selectComments(state, projectId);
    return comments
      .values()
      .filter(({ text }) => matchesAllWords([text], words))
      .flatMap(comment => {
        const asset = assets.get(comment.assetId);
        const version = asset && findVersion(asset, comment.versionId);
        if (!asset || !version) {
          return [];
        }
        return {
          ...comment,
          type: 'comment' as const,
          projectId,
          name: asset.name,
          path: listPathNames(state, projectId, asset.folderId),
          kind: version.kind,
          thumbKey: version.thumbKey,
          matchedValues: [],
          olderVersionNumber: version === asset ? null : version.versionNumber,
          timecodeMs:
            comment.timecodeMs ??
            comments.get(comment.parentId ?? '')?.timecodeMs ??
            null,
          page:
            comment.page ?? comments.get(comment.parentId ?? '')?.page ?? null,
        };
      });
  });
  return orderBy(results, ['createdAt', 'id'], ['desc']);
}
