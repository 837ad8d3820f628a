import { groupBy, orderBy, partition, sortBy } from 'es-toolkit';
import { isOwnComment } from '../../../../domain/commentRules';
import type { NoteMarks } from '../../../../domain/markPlacement';
import type {
  NotePlacement,
  NoteTimes,
} from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import type { CommentView } from '../../../sync/commentEdits';

export const THREAD_SORTS = ['timecode', 'oldest', 'newest'] as const;
type ThreadSort = (typeof THREAD_SORTS)[number];

export const THREAD_FILTERS = [
  'all',
  'open',
  'resolved',
  'mine',
  'mentions',
] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

/** Where a comment of an earlier version was written, and what became of that moment. */
export interface NoteOrigin {
  version: Version;
  times: NoteTimes;
  marks: NoteMarks;
  comparisonState: Comparison['state'];
  /** Null until the comparison is ready, and for a comment about the whole asset. */
  placement: NotePlacement | null;
}

/** Its times and marks are those of the version on screen. Only a comment of an earlier version has `origin`. */
export type PlacedComment = CommentView & { origin?: NoteOrigin };

export interface Thread {
  root: PlacedComment;
  /** Oldest first. */
  replies: PlacedComment[];
}

/** One row of the list. */
export interface ThreadEntry {
  comment: PlacedComment;
  thread: Thread;
}

/** Oldest first. Queued comments come last, since the server dates a comment when it arrives. */
export function buildThreads(comments: PlacedComment[]): Thread[] {
  const [roots, replies] = partition(
    sortBy(comments, [({ localFiles }) => (localFiles ? 1 : 0), 'createdAt']),
    comment => comment.parentId === null,
  );
  const repliesByRootId = groupBy(replies, reply => reply.parentId ?? '');
  return roots.map(root => ({ root, replies: repliesByRootId[root.id] ?? [] }));
}

/** `threads` must be oldest first. By timecode, threads without a time or page come last. */
export function sortThreads(threads: Thread[], sort: ThreadSort): Thread[] {
  switch (sort) {
    case 'timecode':
      return orderBy(
        threads,
        [({ root }) => root.timecodeMs ?? root.page ?? Infinity],
        ['asc'],
      );
    case 'oldest':
      return threads;
    case 'newest':
      return [...threads].reverse();
  }
}

export function filterThreads(
  threads: Thread[],
  filter: ThreadFilter,
  authorId: string | null,
): Thread[] {
  return threads.filter(({ root, replies }) => {
    switch (filter) {
      case 'all':
        return true;
      case 'open':
        return !root.resolved;
      case 'resolved':
        return root.resolved;
      case 'mine':
        return [root, ...replies].some(comment =>
          isOwnComment({ authorId }, comment),
        );
      case 'mentions':
        return [root, ...replies].some(comment =>
          comment.mentionedUserIds.some(userId => userId === authorId),
        );
    }
  });
}

export function flattenThreads(
  threads: Thread[],
  isExpanded: (thread: Thread) => boolean = () => true,
): ThreadEntry[] {
  return threads.flatMap(thread =>
    [thread.root, ...(isExpanded(thread) ? thread.replies : [])].map(
      comment => ({ comment, thread }),
    ),
  );
}
