import { findTag, type ProbedStream } from './probeReport';

const TITLE_TAGS = ['title', 'name', 'track_name'];
const MAX_TITLE_LENGTH = 80;
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

export function readTitle({ tags }: ProbedStream): string | null {
  const title = TITLE_TAGS.map(name => findTag(tags, name)?.trim()).find(
    Boolean,
  );
  return title ? [...title].slice(0, MAX_TITLE_LENGTH).join('') : null;
}

export function readLanguage({ tags }: ProbedStream): string | null {
  const code = findTag(tags, 'language') ?? '';
  return /^(?!und)[a-z]{2,3}(-[a-z]{2})?$/i.test(code)
    ? (LANGUAGE_NAMES.of(code) ?? null)
    : null;
}
