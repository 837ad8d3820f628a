import type { Stroke } from '../../../../domain/schemas/annotations';
import type { Anchor, Comment } from '../../../../domain/schemas/comments';
import type { LocalFile } from '../../../shared/device/files';
import type { ClipTime } from '../session/playhead';

export type ThreadAudience = Pick<Comment, 'audience' | 'shareId'>;

/** The composer's state for one version, as the device stores it. */
export interface Draft extends ThreadAudience {
  /** Finds the draft when its version is not on screen, or is gone. */
  assetId?: string;
  text: string;
  /** Chosen from the suggestions; it decides between people who have the same name. */
  pickedUserIds: string[];
  files: LocalFile[];
  /** The anchor toggle of video and audio. */
  isTimed: boolean;
  /** The held frame. Null while the draft is empty, when the composer follows the playhead. */
  time: ClipTime | null;
  endTime: ClipTime | null;
  anchor: Anchor | null;
  strokes: Stroke[];
  /** A reply sends only text and attachments; the other fields wait for the next new thread. */
  replyTo: (ThreadAudience & { threadId: string; authorName: string }) | null;
  /** An edit of a posted comment hides the rest of the draft until it ends. */
  edit: (ThreadAudience & { commentId: string; text: string }) | null;
}

export const EMPTY_DRAFT: Draft = {
  audience: 'project',
  shareId: null,
  text: '',
  pickedUserIds: [],
  files: [],
  isTimed: true,
  time: null,
  endTime: null,
  anchor: null,
  strokes: [],
  replyTo: null,
  edit: null,
};

/** Whether the draft has a pin, a region or a drawing, which bind it to its frame. */
export function marksPicture(draft: Draft): boolean {
  return draft.anchor !== null || draft.strokes.length > 0;
}

/** The text in the composer's input. */
export function getInputText(draft: Draft): string {
  return (draft.edit ?? draft).text;
}

export function isDraftEmpty(draft: Draft): boolean {
  return (
    draft.text === '' &&
    draft.files.length === 0 &&
    draft.endTime === null &&
    !marksPicture(draft)
  );
}

export function isComposerInUse(draft: Draft): boolean {
  return !isDraftEmpty(draft) || draft.edit !== null;
}

export function startsThread(draft: Draft): boolean {
  return draft.replyTo === null && draft.edit === null;
}

/** Content written for a restricted thread keeps that audience when it becomes a new thread. */
export function cancelReply(draft: Draft): Partial<Draft> {
  const { replyTo, text } = draft;
  const hasContent = text !== '' || draft.files.length > 0;
  return replyTo && replyTo.audience !== 'project' && hasContent
    ? { replyTo: null, audience: replyTo.audience, shareId: replyTo.shareId }
    : { replyTo: null };
}
