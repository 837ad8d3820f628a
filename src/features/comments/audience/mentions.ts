import { orderBy } from 'es-toolkit';
import type { Person } from '../../../../domain/schemas/projects';
import { toNameKey, toSearchKey } from '../../../../domain/text';

const MAX_SUGGESTIONS = 20;
// An "@" after one of these is part of an email address or a URL.
const ADDRESS_CHARACTER = /[\w./+-]/;
// Scripts without case, such as Chinese, put no space after a name.
const NAME_CONTINUATION = /[\p{Ll}\p{Lu}\p{N}]/u;

export type Mentionable = Pick<Person, 'id' | 'displayName'>;

/** `start` is the index of the "@", and `end` is exclusive. */
interface Mention {
  start: number;
  end: number;
  userId: string;
}

function listMentionStarts(text: string): number[] {
  return [...text.matchAll(/@/g)]
    .map(match => match.index)
    .filter(index => !ADDRESS_CHARACTER.test(text.charAt(index - 1)));
}

/** Finds each "@Full Name". The longest name wins, then the earliest in `people`. */
export function findMentions(text: string, people: Mentionable[]): Mention[] {
  const candidates = orderBy(
    people.filter(person => person.displayName !== ''),
    [person => person.displayName.length],
    ['desc'],
  );
  return listMentionStarts(text).flatMap(start => {
    const getEnd = (name: string): number => start + 1 + name.length;
    const person = candidates.find(
      ({ displayName }) =>
        toNameKey(text.slice(start + 1, getEnd(displayName))) ===
          toNameKey(displayName) &&
        !NAME_CONTINUATION.test(text.charAt(getEnd(displayName))),
    );
    return person
      ? { start, end: getEnd(person.displayName), userId: person.id }
      : [];
  });
}

/** The people who match the unfinished mention before `caretIndex`, and the index of its "@". */
export function suggestMentions(
  text: string,
  caretIndex: number,
  people: Mentionable[],
): { start: number; people: Mentionable[] } | null {
  const start = listMentionStarts(text.slice(0, caretIndex)).at(-1);
  if (start === undefined) {
    return null;
  }
  const query = text.slice(start + 1, caretIndex);
  if (/^\s|\n/.test(query)) {
    return null;
  }
  // The trailing space is kept, so that the suggestions close after a completed name.
  const queryKey = toSearchKey(query) + (query.endsWith(' ') ? ' ' : '');
  const matches = people.filter(({ displayName }) =>
    ` ${toSearchKey(displayName)}`.includes(` ${queryKey}`),
  );
  return matches.length > 0
    ? { start, people: matches.slice(0, MAX_SUGGESTIONS) }
    : null;
}
