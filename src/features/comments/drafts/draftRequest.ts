import { v4 as createUuid } from 'uuid';
import type { Version } from '../../../../domain/schemas/assets';
import { normalizeText } from '../../../../domain/text';
import {
  listEditFiles,
  type CreateCommentEdit,
} from '../../../sync/commentEdits';
import { EMPTY_DRAFT, type Draft } from './drafts';
import { listMentionedUserIds, type Mentionable } from '../audience/mentions';
import type { ClipTime } from '../session/playhead';

type CommentRequest = CreateCommentEdit['request'];

/** A player's clock can run slightly past the probed duration, which the server would refuse. */
function toTimecodeMs(time: ClipTime, { durationMs }: Version): number {
  return Math.min(Math.round(time.timecodeMs), durationMs ?? 0);
}

function buildTimeFields(
  { isTimed, time, endTime }: Draft,
  version: Version,
): Partial<CommentRequest> {
  if (!isTimed || !time) {
    return {};
  }
  const start = { timecodeMs: toTimecodeMs(time, version), frame: time.frame };
  const endTimecodeMs = endTime ? toTimecodeMs(endTime, version) : 0;
  return endTimecodeMs > start.timecodeMs
    ? { ...start, endTimecodeMs, endFrame: endTime?.frame }
    : start;
}

function buildCommentRequest(
  draft: Draft,
  version: Version,
  people: Mentionable[],
): CommentRequest {
  const { audience, shareId } = draft.replyTo ?? draft;
  const request = {
    id: createUuid(),
    versionId: version.versionId,
    text: normalizeText(draft.text),
    mentionedUserIds: listMentionedUserIds(draft, people),
    audience,
    shareId,
  };
  if (draft.replyTo) {
    return { ...request, parentId: draft.replyTo.threadId };
  }
  return {
    ...request,
    ...buildTimeFields(draft, version),
    page: draft.isTimed ? draft.page : null,
    anchor: draft.anchor,
    annotation: draft.strokes.length > 0 ? { strokes: draft.strokes } : null,
    crop: draft.crop,
  };
}

export function buildCommentEdit(
  draft: Draft,
  assetId: string,
  version: Version,
  people: Mentionable[],
): CreateCommentEdit {
  return {
    type: 'createComment',
    assetId,
    request: buildCommentRequest(draft, version, people),
    uploads: draft.files.map(file => ({ key: createUuid(), file })),
  };
}

function toClipTime(
  timecodeMs: number | null = null,
  frame: number | null = null,
): ClipTime | null {
  return timecodeMs === null ? null : { timecodeMs, frame };
}

/** Turns a refused comment back into the draft of a new thread. */
export function restoreDraft(edit: CreateCommentEdit): Draft {
  const { request } = edit;
  const time = toClipTime(request.timecodeMs, request.frame);
  return {
    ...EMPTY_DRAFT,
    text: request.text,
    pickedUserIds: request.mentionedUserIds ?? [],
    files: listEditFiles(edit),
    audience: request.audience ?? 'project',
    shareId: request.shareId ?? null,
    isTimed: time !== null || Boolean(request.page),
    page: request.page ?? null,
    time,
    endTime: toClipTime(request.endTimecodeMs, request.endFrame),
    crop: request.crop ?? null,
    anchor: request.anchor ?? null,
    strokes: request.annotation?.strokes ?? [],
  };
}
