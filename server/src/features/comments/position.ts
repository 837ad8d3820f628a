import { canHaveCrop } from '../../../../domain/commentRules';
import { getFrameAt } from '../../../../domain/frames';
import type {
  Comment,
  CreateCommentRequest,
} from '../../../../domain/schemas/comments';
import { createInvalidInputError } from '../../platform/http/errors';
import type { CommentableVersion } from './commentableVersions';

type CommentPosition = Pick<
  Comment,
  | 'timecodeMs'
  | 'frame'
  | 'endTimecodeMs'
  | 'endFrame'
  | 'page'
  | 'anchor'
  | 'crop'
>;

/** Validates a time and returns its frame. A variable-rate clip's default is left to the player. */
function resolveFrame(
  { durationMs, frameTiming }: CommentableVersion,
  timecodeMs: number | null,
  frame: number | null,
): number | null {
  if (timecodeMs === null) {
    if (frame !== null) {
      throw createInvalidInputError('A frame number needs its time too.');
    }
    return null;
  }
  if (durationMs === null && timecodeMs > 0) {
    throw createInvalidInputError(
      "This file has no duration, so a comment on it can't have a time.",
    );
  }
  const isPastLastFrame = frameTiming && (frame ?? 0) >= frameTiming.frameCount;
  if (timecodeMs > (durationMs ?? 0) || isPastLastFrame) {
    throw createInvalidInputError(
      "A comment's time can't be past the end of the clip.",
    );
  }
  if (frame !== null || !frameTiming || frameTiming.frameTimesKey) {
    return frame;
  }
  return getFrameAt({ ...frameTiming, frameTimesMs: null }, timecodeMs);
}

function resolvePage(
  { pageCount }: CommentableVersion,
  { page }: CreateCommentRequest,
): number | null {
  if (page && page > (pageCount ?? 0)) {
    throw createInvalidInputError(
      pageCount
        ? `This document ends at page ${pageCount}.`
        : "This file has no pages, so a comment on it can't have one.",
    );
  }
  return page ?? null;
}

/** Why `request` cannot have a pin or a drawing, or null if it can. */
function findMarkError(
  { kind, pageCount }: CommentableVersion,
  { page, timecodeMs = null }: CreateCommentRequest,
): string | null {
  if (pageCount) {
    return page ? null : 'A pin or a drawing on a document needs a page.';
  }
  if (kind === 'video') {
    return timecodeMs === null
      ? 'A pin or a drawing on a video needs a time.'
      : null;
  }
  return kind === 'image'
    ? null
    : 'Only a video, an image or a PDF can have a pin or a drawing.';
}

/** Validates where `request` places a comment in the time, pages and picture of `version`. */
export function resolvePosition(
  version: CommentableVersion,
  request: CreateCommentRequest,
): CommentPosition {
  const timecodeMs = request.timecodeMs ?? null;
  const endTimecodeMs = request.endTimecodeMs ?? null;
  if (
    endTimecodeMs !== null &&
    (timecodeMs === null || endTimecodeMs <= timecodeMs)
  ) {
    throw createInvalidInputError('A range must end after it starts.');
  }
  const markError =
    (request.anchor || request.annotation) && findMarkError(version, request);
  if (markError) {
    throw createInvalidInputError(markError);
  }
  if (request.crop && !canHaveCrop(version)) {
    throw createInvalidInputError(
      'Only a video or an image can have a frame guide.',
    );
  }
  return {
    timecodeMs:
      version.kind === 'image' || version.pageCount ? null : timecodeMs,
    frame: resolveFrame(version, timecodeMs, request.frame ?? null),
    endTimecodeMs,
    endFrame: resolveFrame(version, endTimecodeMs, request.endFrame ?? null),
    page: resolvePage(version, request),
    anchor: request.anchor ?? null,
    crop: request.crop ?? null,
  };
}
