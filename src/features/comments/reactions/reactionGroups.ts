import { uniq } from 'es-toolkit';
import type { Reaction } from '../../../../domain/schemas/comments';

interface ReactionGroup {
  emoji: string;
  reactions: Reaction[];
}

/** In the order of each emoji's first reaction. */
export function groupReactions(reactions: Reaction[]): ReactionGroup[] {
  return uniq(reactions.map(({ emoji }) => emoji)).map(emoji => ({
    emoji,
    reactions: reactions.filter(reaction => reaction.emoji === emoji),
  }));
}
