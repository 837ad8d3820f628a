import { desc, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { hasContent } from '../../../../domain/commentRules';
import {
  MAX_COMMENT_EMOJIS,
  MAX_COMMENT_REACTIONS,
} from '../../../../domain/limits';
import type {
  Comment,
  ReactionChange,
} from '../../../../domain/schemas/comments';
import { matchAnyId } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
} from '../../platform/http/errors';
import { getAuthorColumns } from '../access/authors';
import type { AuthorizedWrite } from '../writing/writeProject';
import { comments, reactions, type ReactionRow } from './tables';

// Hermes lacks the `v` flag, so the schema that the app shares cannot hold this pattern.
const EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');
const VARIATION_SELECTOR = '\ufe0f';
const MAX_TOMBSTONES = MAX_COMMENT_REACTIONS;

/** Keyboards differ on the variation selector, which must not split one emoji into two. */
function normalizeEmoji(text: string): string {
  const bare = text.replaceAll(VARIATION_SELECTOR, '');
  const emoji = [text, bare, bare + VARIATION_SELECTOR].find(candidate =>
    EMOJI_PATTERN.test(candidate),
  );
  if (!emoji) {
    throw createInvalidInputError('A reaction must be one emoji.');
  }
  return emoji;
}

function checkReactionLimits(activeRows: ReactionRow[], emoji: string): void {
  if (activeRows.length >= MAX_COMMENT_REACTIONS) {
    throw createInvalidInputError(
      `A comment can have up to ${MAX_COMMENT_REACTIONS} reactions.`,
    );
  }
  if (
    new Set(activeRows.map(row => row.emoji)).add(emoji).size >
    MAX_COMMENT_EMOJIS
  ) {
    throw createInvalidInputError(
      `A comment can have up to ${MAX_COMMENT_EMOJIS} different emoji.`,
    );
  }
}

/** Adds or removes the viewer's reaction. It records no activity, so nobody is notified. */
export async function updateReaction(
  { tx, access, revision }: AuthorizedWrite,
  comment: Comment,
  change: ReactionChange,
  editTime: Date,
): Promise<void> {
  if (!hasContent(comment)) {
    throw createNotFoundError('comment');
  }
  const emoji = normalizeEmoji(change.emoji);
  const author = getAuthorColumns(access.viewer);
  const rows = await tx
    .select()
    .from(reactions)
    .where(eq(reactions.commentId, comment.id))
    .orderBy(desc(reactions.updatedAt));
  const [replacedRows, otherRows] = partition(
    rows,
    row =>
      row.emoji === emoji &&
      row.authorUserId === author.authorUserId &&
      row.authorVisitId === author.authorVisitId,
  );
  if (replacedRows.some(row => row.updatedAt > editTime)) {
    return;
  }
  const [activeRows, tombstones] = partition(otherRows, row => row.active);
  if (change.active) {
    checkReactionLimits(activeRows, emoji);
  }

  const obsoleteIds = [
    ...replacedRows,
    ...tombstones.slice(MAX_TOMBSTONES),
  ].map(row => row.id);
  await tx.delete(reactions).where(matchAnyId(reactions.id, obsoleteIds));
  await tx.insert(reactions).values({
    ...author,
    commentId: comment.id,
    emoji,
    active: change.active,
    updatedAt: editTime,
  });
  await tx
    .update(comments)
    .set({ revision })
    .where(eq(comments.id, comment.id));
}
