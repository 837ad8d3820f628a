import type { Crop } from '../../../../domain/schemas/crops';
import type { Thread } from './threads';

interface CropState {
  chosenCrop: Crop | null;
  cropThreadId: string | null;
  selectedCommentId: string | null;
}

/** The crop of the comment that the user selected, or else their own. A reply uses its thread's. */
export function findShownCrop(
  threads: Thread[],
  { chosenCrop, cropThreadId, selectedCommentId }: CropState,
): Crop | null {
  const thread = threads.find(({ root }) => root.id === cropThreadId);
  const selected =
    thread &&
    [thread.root, ...thread.replies].find(({ id }) => id === selectedCommentId);
  const commentCrop = selected && (selected.crop ?? thread?.root.crop);
  return commentCrop ?? chosenCrop;
}
