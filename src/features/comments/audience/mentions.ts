import { countBy, intersection, orderBy, takeRight } from 'es-toolkit';
import type { Person } from '../../../../domain/schemas/projects';
import { normalizeText, toNameKey, toSearchKey } from '../../../../domain/text';
import type { InputText } from '../drafts/drafts';

const MAX_SUGGESTIONS = 20;
// An "@" after one of these is part of an email address or a URL.
const ADDRESS_CHARACTER = /[\w./+-]/;
// Scripts without case, such as Chinese, put no space after a name.
const NAME_CONTINUATION = /[\p{Ll}\p{Lu}\p{N}]/u;

export interface Mentionable extends Pick<Person, 'id' | 'displayName'> {
  /** What the viewer may know of the person besides their name. */
  detail: string;
}

/** `hint` tells apart people who have the same name, and is null for anyone else. */
export type MentionSuggestion = Mentionable & { hint: string | null };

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

function listNamesakes(
  { displayName }: Mentionable,
  people: Mentionable[],
): Mentionable[] {
  const nameKey = toNameKey(displayName);
  return people.filter(person => toNameKey(person.displayName) === nameKey);
}

/** A name that several people have means those picked last, or all of them if it was typed out. */
export function listMentionedUserIds(
  { text, pickedUserIds }: InputText,
  people: Mentionable[],
): string[] {
  const mentions = findMentions(normalizeText(text), people);
  const mentionCounts = countBy(mentions, ({ userId }) => userId);
  return people.flatMap(person => {
    const mentionCount = mentionCounts[person.id];
    if (!mentionCount) {
      return [];
    }
    const namesakeIds = listNamesakes(person, people).map(({ id }) => id);
    const pickedIds = intersection(pickedUserIds, namesakeIds);
    return pickedIds.length > 0
      ? takeRight(pickedIds, mentionCount)
      : namesakeIds;
  });
}

function getNamesakeHint(
  person: Mentionable,
  people: Mentionable[],
): string | null {
  const namesakes = listNamesakes(person, people);
  const identical = namesakes.filter(({ detail }) => detail === person.detail);
  if (identical.length > 1) {
    return `${person.detail} (${identical.indexOf(person) + 1})`;
  }
  return namesakes.length > 1 ? person.detail : null;
}

/** The people who match the unfinished mention before `caretIndex`, and the index of its "@". */
export function suggestMentions(
  text: string,
  caretIndex: number,
  people: Mentionable[],
): { start: number; people: MentionSuggestion[] } | null {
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
  const shown = matches.slice(0, MAX_SUGGESTIONS);
  const suggestions = shown.map(person => ({
    ...person,
    hint: getNamesakeHint(person, shown),
  }));
  return suggestions.length > 0 ? { start, people: suggestions } : null;
}
