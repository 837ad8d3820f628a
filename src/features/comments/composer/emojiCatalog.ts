import { chunk } from 'es-toolkit';
import { toSearchKey } from '../../../../domain/text';

// Newer emoji show as empty boxes on phones that are a few years old.
const MAX_EMOJI_VERSION = 13;

export interface Emoji {
  emoji: string;
  name: string;
}

interface EmojiGroup {
  name: string;
  emojis: Emoji[];
}

/** A row of the picker: a group's title, or a line of emoji. */
export type EmojiRow = string | Emoji[];

/** They show before the catalogue has loaded, and also when it cannot be. */
export const REVIEW_EMOJIS: Emoji[] = [
  { emoji: '👍', name: 'thumbs up' },
  { emoji: '👎', name: 'thumbs down' },
  { emoji: '❤️', name: 'red heart' },
  { emoji: '🔥', name: 'fire' },
  { emoji: '👏', name: 'clapping hands' },
  { emoji: '🙏', name: 'folded hands' },
  { emoji: '👀', name: 'eyes' },
  { emoji: '✅', name: 'check mark button' },
  { emoji: '🎬', name: 'clapper board' },
  { emoji: '✂️', name: 'scissors' },
  { emoji: '🤔', name: 'thinking face' },
  { emoji: '😂', name: 'face with tears of joy' },
  { emoji: '🎉', name: 'party popper' },
  { emoji: '💡', name: 'light bulb' },
];

/** The catalogue is a separate download in a browser. */
export async function loadEmojiGroups(): Promise<EmojiGroup[]> {
  const { default: groups } =
    await import('unicode-emoji-json/data-by-group.json');
  return groups.map(group => ({
    name: group.name,
    emojis: group.emojis
      .filter(entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
      .map(({ emoji, name }) => ({ emoji, name })),
  }));
}

/** Keeps the emoji whose name holds every word of `query`. */
export function buildEmojiRows(
  groups: EmojiGroup[],
  query: string,
  columnCount: number,
): EmojiRow[] {
  const words = toSearchKey(query).split(/\s+/);
  return groups.flatMap(group => {
    const matches = group.emojis.filter(({ name }) =>
      words.every(word => name.toLowerCase().includes(word)),
    );
    return matches.length > 0
      ? [group.name, ...chunk(matches, columnCount)]
      : [];
  });
}
