import type { Asset } from '../../../../domain/schemas/assets';
import type { Comment } from '../../../../domain/schemas/comments';
import type { NoteScope } from '../../../../domain/schemas/notes';
import { useAssetComments } from '../../../sync/recordHooks';

/** The first comment of each thread on a version. */
export function useVersionNotes(
  asset: Asset,
  versionId: string,
): Record<NoteScope, Comment[]> {
  const notes = useAssetComments(asset.projectId, asset.id).filter(
    comment => comment.versionId === versionId && !comment.parentId,
  );
  return { all: notes, open: notes.filter(note => !note.resolved) };
}
