import { uniq } from 'es-toolkit';
import { splitExtension } from './names';
import type { Asset } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import { SEARCH_TYPES, type SearchType } from './schemas/search';
import { toSearchKey, truncateCharacters } from './text';
import { chooseVersionTitle } from './versionNames';

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export function splitSearchWords(query: string): string[] {
  // Tiles show tags as "#aerial", so people type them that way. They also add quotes and commas.
  const words = toSearchKey(query)
    .split(/\s+/)
    .map(word => word.replace(/^["#]|[",]+$/g, '') || word);
  return uniq(words.filter(Boolean));
}

/** The title of an asset's newest version, unless that is the asset's name. */
export function listAlternateTitles({
  name,
  versionName,
}: Pick<Asset, 'name' | 'versionName'>): string[] {
  const title = chooseVersionTitle(name, versionName);
  return title === name ? [] : [title];
}

/** An asset's tags and the values of its text fields. */
export function listSearchableValues(
  { tags, custom }: Pick<Asset, 'tags' | 'custom'>,
  fields: Pick<FieldDefinition, 'id' | 'type'>[],
): string[] {
  const textValues = fields.flatMap(field =>
    field.type === 'text' ? (custom[field.id] ?? []) : [],
  );
  return [...tags, ...textValues.map(String)];
}

/** The matching rule: every word occurs somewhere in the texts. The server's LIKE query mirrors it. */
export function matchesAllWords(texts: string[], words: string[]): boolean {
  const searchKey = toSearchKey(texts.join(' '));
  return words.every(word => searchKey.includes(word));
}

export function listMatchedValues(
  name: string,
  values: string[],
  words: string[],
): string[] {
  const missingWords = words.filter(word => !matchesAllWords([name], [word]));
  return values.filter(value =>
    missingWords.some(word => matchesAllWords([value], [word])),
  );
}

/** From 0, the whole name, to 4, a match that needs tags or fields. */
function computeRank(nameKey: string, words: string[]): number {
  const phrase = words.join(' ');
  if (nameKey.startsWith(phrase)) {
    return nameKey === phrase || splitExtension(nameKey).stem === phrase
      ? 0
      : 1;
  }
  if (!words.every(word => nameKey.includes(word))) {
    return 4;
  }
  const nameWords = nameKey.split(/[\s_.-]+/);
  return words.every(word =>
    nameWords.some(nameWord => nameWord.startsWith(word)),
  )
    ? 2
    : 3;
}

export interface SearchCandidate {
  type: SearchType;
  id: string;
  /** The search key of the name. */
  searchKey: string;
}

export function sortByRelevance<Candidate extends SearchCandidate>(
  candidates: Candidate[],
  words: string[],
): Candidate[] {
  return candidates
    .map(candidate => ({
      candidate,
      rank: computeRank(candidate.searchKey, words),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        SEARCH_TYPES.indexOf(first.candidate.type) -
          SEARCH_TYPES.indexOf(second.candidate.type) ||
        NAME_COLLATOR.compare(
          first.candidate.searchKey,
          second.candidate.searchKey,
        ) ||
        (first.candidate.id < second.candidate.id ? -1 : 1),
    )
    .map(({ candidate }) => candidate);
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs that are, or are not, part of one of `words`. */
export function splitByMatches(text: string, words: string[]): TextSegment[] {
  const characters = Array.from(text);
  const characterKeys = characters.map(
    character => toSearchKey(character) || (/\s/.test(character) ? ' ' : ''),
  );
  // A character's key can be longer or shorter than it, as with "ß", so offsets are mapped back.
  const characterIndexes = characterKeys.flatMap((key, index) =>
    Array<number>(key.length).fill(index),
  );
  const searchKey = characterKeys.join('');

  const matchedIndexes = new Set<number>();
  for (const word of words) {
    for (
      let offset = searchKey.indexOf(word);
      offset >= 0;
      offset = searchKey.indexOf(word, offset + 1)
    ) {
      characterIndexes
        .slice(offset, offset + word.length)
        .forEach(index => matchedIndexes.add(index));
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const previous = segments.at(-1);
    const isMatch = matchedIndexes.has(index);
    if (
      previous &&
      (previous.isMatch === isMatch || characterKeys[index] === '')
    ) {
      previous.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** How much of a long text is kept before its first match. */
const EXCERPT_LEAD_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 300;

/** `text` on one line, from shortly before the first of `words`. */
export function buildExcerpt(text: string, words: string[]): string {
  const line = text.replace(/\s+/g, ' ');
  const [first, next] = splitByMatches(line, words);
  const lead = first && next && !first.isMatch ? first.text : '';
  const keptLead = Array.from(lead).slice(-EXCERPT_LEAD_LENGTH).join('');
  const shownLead =
    keptLead === lead ? lead : `…${keptLead.replace(/^\S* /, '')}`;
  return truncateCharacters(
    shownLead + line.slice(lead.length),
    MAX_EXCERPT_LENGTH,
  );
}
