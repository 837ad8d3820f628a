import type { Stroke } from '../../../../domain/schemas/annotations';
import type { Anchor, Comment } from '../../../../domain/schemas/comments';
import type { Crop } from '../../../../domain/schemas/crops';
import type { LocalFile } from '../../../shared/device/files';
import type { ClipTime } from '../session/playhead';

export type ThreadAudience = Pick<Comment, 'audience' | 'shareId'>;

export interface InputText {
  text: string;
  /** Chosen from the suggestions, latest last. They decide between people who have the same name. */
  pickedUserIds: string[];
}

export type ReplyTarget = ThreadAudience & {
  threadId: string;
  authorName: string;
};

/** The composer's state for one version, as the device stores it. */
export interface Draft extends ThreadAudience, InputText {
  /** Finds the draft when its version is not on screen, or is gone. */
  assetId?: string;
  /** Finds the draft when the viewer loses the project. */
  projectId?: string;
  files: LocalFile[];
  /** The anchor toggle of video, audio and documents. */
  isTimed: boolean;
  /** The held frame. Null while the draft is empty, when the composer follows the playhead. */
  time: ClipTime | null;
  endTime: ClipTime | null;
  /** The held page of a document. Null while the draft is empty. */
  page: number | null;
  /** The held frame guide. Null while the draft is empty. */
  crop: Crop | null;
  anchor: Anchor | null;
  strokes: Stroke[];
  /** A reply sends only text and attachments; the other fields wait for the next new thread. */
  replyTo: ReplyTarget | null;
  /** An edit of a posted comment hides the rest of the draft until it ends. */
  edit: (ThreadAudience & InputText & { commentId: string }) | null;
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
  page: null,
  crop: null,
  anchor: null,
  strokes: [],
  replyTo: null,
  edit: null,
};

/** Whether the draft has a pin, a region or a drawing, which bind it to its frame or page. */
export function marksPicture(draft: Draft): boolean {
  return draft.anchor !== null || draft.strokes.length > 0;
}

/** The text in the composer's input. */
export function getInputText(draft: Draft): string {
  return (draft.edit ?? draft).text;
}

export function isDraftEmpty(draft: Draft): boolean {
  return !hasMessage(draft) && draft.endTime === null && !marksPicture(draft);
}

export function isComposerInUse(draft: Draft): boolean {
  return !isDraftEmpty(draft) || draft.edit !== null;
}

export function startsThread(draft: Draft): boolean {
  return draft.replyTo === null && draft.edit === null;
}

/** Whether the draft has the parts that go with it into a reply, and back. */
export function hasMessage(draft: Draft): boolean {
  return draft.text !== '' || draft.files.length > 0;
}

export function isSameAudience(
  first: ThreadAudience,
  second: ThreadAudience,
): boolean {
  return first.audience === second.audience && first.shareId === second.shareId;
}

/** Whether a reply in `thread` would show the draft to someone it was not written for. */
export function widensAudience(draft: Draft, thread: ThreadAudience): boolean {
  return (
    hasMessage(draft) &&
    thread.audience !== 'team' &&
    !isSameAudience(draft.replyTo ?? draft, thread)
  );
}
