import { compact, union, without } from 'es-toolkit';
import type { Anchor, Comment } from '../../../../domain/schemas/comments';
import type { Crop } from '../../../../domain/schemas/crops';
import type { LocalFile } from '../../../shared/device/files';
import type { ClipTime } from '../session/playhead';
import {
  EMPTY_DRAFT,
  hasMessage,
  isDraftEmpty,
  isSameAudience,
  marksPicture,
  widensAudience,
  type Draft,
  type InputText,
  type ReplyTarget,
  type ThreadAudience,
} from './drafts';

export type DraftDrawing = Pick<Draft, 'strokes' | 'time' | 'page' | 'isTimed'>;

/** Text that shows during a range of the clip. */
export interface Quote {
  text: string;
  time: ClipTime;
  endTime: ClipTime;
}

const UNEDITED_QUOTE_PATTERN = /^“[^”]*” $/;

export type DraftAction =
  | { type: 'changeText'; text: string; pickedUserId?: string }
  | { type: 'chooseAudience'; choice: ThreadAudience }
  | { type: 'attachFile' | 'removeFile'; file: LocalFile }
  /** Ignored once the draft holds a frame. */
  | { type: 'holdFrame'; time: ClipTime }
  /** Ignored once the draft holds a page. */
  | { type: 'holdPage'; page: number }
  /** Ignored if the draft marks the picture. */
  | { type: 'setPage'; page: number }
  /** An omitted end of the range stays as it is. */
  | { type: 'setRange'; time?: ClipTime; endTime?: ClipTime | null }
  | { type: 'removeTime' }
  /** `holdCrop` is ignored once the draft holds a frame guide. */
  | { type: 'holdCrop' | 'setCrop'; crop: Crop | null }
  | {
      type: 'setAnchor';
      anchor: Anchor | null;
      time: ClipTime | null;
      page?: number | null;
    }
  | { type: 'setDrawing'; drawing: DraftDrawing }
  /** Needs the user's consent where `widensAudience` holds. */
  | { type: 'startReply'; replyTo: ReplyTarget }
  | { type: 'startEdit'; comment: Comment }
  /** Leaves any edit or reply, and keeps the typed text. */
  | { type: 'addQuote'; quote: Quote }
  /** Leaves the edit, or else the reply. */
  | { type: 'cancel' }
  | { type: 'markSent' }
  | { type: 'restore'; draft: Draft };

function changeText<Input extends InputText>(
  input: Input,
  { text, pickedUserId }: { text: string; pickedUserId?: string },
): Input {
  const pickedUserIds = pickedUserId
    ? [...without(input.pickedUserIds, pickedUserId), pickedUserId]
    : input.pickedUserIds;
  return { ...input, text, pickedUserIds };
}

/** The reply's message joins the new thread's marks. Only the team is in two different audiences. */
function cancelReply(draft: Draft): Draft {
  const mixesAudiences =
    hasMessage(draft) && !isSameAudience(draft.replyTo ?? draft, draft);
  return mixesAudiences
    ? { ...draft, replyTo: null, audience: 'team', shareId: null }
    : { ...draft, replyTo: null };
}

/** The audience stays, so that the next comment never widens it. */
function removeSentParts(draft: Draft): Draft {
  if (draft.edit) {
    return { ...draft, edit: null };
  }
  return draft.replyTo
    ? { ...draft, text: '', pickedUserIds: [], files: [], replyTo: null }
    : { ...EMPTY_DRAFT, audience: draft.audience, shareId: draft.shareId };
}

/** Sending can fail as late as a request's timeout, when `draft` may already hold the next message. */
function mergeUnsentDraft(draft: Draft, unsent: Draft): Draft {
  if (unsent.edit) {
    return { ...draft, edit: draft.edit ?? unsent.edit };
  }
  const merged = {
    ...unsent,
    text: compact([unsent.text, draft.text]).join('\n'),
    pickedUserIds: union(unsent.pickedUserIds, draft.pickedUserIds),
    files: [...unsent.files, ...draft.files],
    edit: draft.edit,
  };
  return widensAudience(draft, unsent.replyTo ?? unsent)
    ? { ...merged, replyTo: null, audience: 'team', shareId: null }
    : merged;
}

function applyAction(draft: Draft, action: DraftAction): Draft {
  switch (action.type) {
    case 'changeText':
      return draft.edit
        ? { ...draft, edit: changeText(draft.edit, action) }
        : changeText(draft, action);
    case 'chooseAudience':
      return { ...draft, ...action.choice };
    case 'attachFile':
      return { ...draft, files: [...draft.files, action.file] };
    case 'removeFile':
      return { ...draft, files: without(draft.files, action.file) };
    case 'holdFrame':
      return { ...draft, time: draft.time ?? action.time };
    case 'holdPage':
      return { ...draft, page: draft.page ?? action.page };
    case 'setPage':
      return marksPicture(draft)
        ? draft
        : { ...draft, isTimed: true, page: action.page };
    case 'setRange': {
      const { time = draft.time, endTime = draft.endTime } = action;
      const start = marksPicture(draft) ? draft.time : time;
      return { ...draft, isTimed: true, time: start, endTime };
    }
    case 'removeTime':
      return { ...draft, isTimed: false, endTime: null };
    case 'holdCrop':
      return { ...draft, crop: draft.crop ?? action.crop };
    case 'setCrop':
      return { ...draft, crop: action.crop };
    case 'setAnchor':
      return {
        ...draft,
        isTimed: true,
        anchor: action.anchor,
        time: action.time,
        page: action.page ?? draft.page,
      };
    case 'setDrawing': {
      const { strokes, time, page, isTimed } = action.drawing;
      return { ...draft, strokes, time, page, isTimed };
    }
    case 'startReply':
      return { ...draft, replyTo: action.replyTo, edit: null };
    case 'startEdit': {
      const { id, text, audience, shareId, mentionedUserIds } = action.comment;
      const input = { text, pickedUserIds: mentionedUserIds };
      return { ...draft, edit: { ...input, commentId: id, audience, shareId } };
    }
    case 'addQuote': {
      const { text, ...range } = action.quote;
      const typedText = draft.text.replace(UNEDITED_QUOTE_PATTERN, '');
      const quotingDraft = {
        ...cancelReply(draft),
        edit: null,
        text: `${typedText}\n“${text}” `.trimStart(),
      };
      return applyAction(quotingDraft, { type: 'setRange', ...range });
    }
    case 'cancel':
      return draft.edit ? { ...draft, edit: null } : cancelReply(draft);
    case 'markSent':
      return removeSentParts(draft);
    case 'restore':
      return mergeUnsentDraft(draft, action.draft);
  }
}

/** Every change to a draft. An empty draft holds no frame, page or frame guide. */
export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const next = applyAction(draft, action);
  return isDraftEmpty(next)
    ? { ...next, time: null, page: null, crop: null }
    : next;
}

/** What moves to another version. The time, the marks and the thread belong to the old one. */
export function detachFromVersion(draft: Draft): Draft {
  const { assetId, projectId, text, pickedUserIds, files, audience, shareId } =
    cancelReply(draft);
  const message = { text, pickedUserIds, files, audience, shareId };
  return { ...EMPTY_DRAFT, ...message, assetId, projectId, isTimed: false };
}
