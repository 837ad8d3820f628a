import { compact, groupBy, sortBy } from 'es-toolkit';
import { hasContent } from '../../../../domain/commentRules';
import type { Audience, Comment } from '../../../../domain/schemas/comments';
import type { NoteScope } from '../../../../domain/schemas/notes';

const PIN_SERIES_NAMES: Record<Audience, string> = {
  project: 'pin',
  team: 'team pin',
  share: 'share pin',
};

export type Note = Comment & {
  shareName?: string;
  /** Set for a thread that was carried over from an earlier version. */
  origin?: string;
};

export interface NoteThread {
  root: Note;
  replies: Note[];
}

/** In order of time or page, after the threads with neither. `comments` must be oldest first. */
export function buildNoteThreads(
  comments: Note[],
  scope: NoteScope,
): NoteThread[] {
  const commentsByParentId = groupBy(
    comments,
    ({ parentId }) => parentId ?? '',
  );
  const roots = comments.filter(
    ({ parentId, resolved }) => !parentId && (scope === 'all' || !resolved),
  );
  return sortBy(roots, [root => root.timecodeMs ?? root.page ?? -1]).map(
    root => ({
      root,
      replies: commentsByParentId[root.id] ?? [],
    }),
  );
}

/** A guest chooses any name, so it is marked as a guest's. */
export function formatNoteAuthor({
  authorName,
  authorIsGuest,
}: Comment): string {
  if (!authorName) {
    return 'Former member';
  }
  return authorIsGuest ? `${authorName} (guest)` : authorName;
}

function formatPin({ audience, pinNumber, shareName }: Note): string {
  const shareSuffix = shareName ? ` in "${shareName}"` : '';
  return `(${PIN_SERIES_NAMES[audience]} ${pinNumber}${shareSuffix})`;
}

/** The comment's text, followed by a mention of what an export cannot hold. */
export function formatNoteText(comment: Note): string {
  if (!hasContent(comment)) {
    return '(deleted)';
  }
  return compact([
    comment.text,
    comment.pinNumber && formatPin(comment),
    comment.annotationKey && '(drawing)',
    ...comment.attachments.map(({ name }) => `(attached: ${name})`),
  ]).join(' ');
}
