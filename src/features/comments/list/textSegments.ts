import { sortBy } from 'es-toolkit';
import { find as findLinks } from 'linkifyjs';
import { isWebUrl } from '../../../shared/device/comments';
import { findMentions, type Mentionable } from '../audience/mentions';

// These file extensions are also top-level domains, but "Cut.mov" in a review is a file.
const BARE_FILE_NAME = /^(?!www\.)[^/]+\.(mov|zip|ai|ps|md|sh|py|ma|cc)$/i;

type TextSegment = { text: string } & (
  { type: 'plain' | 'mention' } | { type: 'link'; url: string }
);

interface Span {
  start: number;
  end: number;
  segment: TextSegment;
}

/** As for the host in "other-scheme://example.com", or a directory in a file path. */
function isInsidePath(text: string, index: number): boolean {
  return text.charAt(index - 1) === '/';
}

function listLinkSpans(text: string): Span[] {
  return findLinks(text, 'url', { defaultProtocol: 'https' })
    .filter(({ href, value }) => isWebUrl(href) && !BARE_FILE_NAME.test(value))
    .filter(({ start }) => !isInsidePath(text, start))
    .map(({ start, end, href, value }) => ({
      start,
      end,
      segment: { type: 'link', text: value, url: href },
    }));
}

function listMentionSpans(text: string, people: Mentionable[]): Span[] {
  return findMentions(text, people).map(({ start, end }) => ({
    start,
    end,
    segment: { type: 'mention', text: text.slice(start, end) },
  }));
}

/** Splits `text` into plain text, web links and mentions. Joined, the segments equal `text`. */
export function splitCommentText(
  text: string,
  mentionedPeople: Mentionable[],
): TextSegment[] {
  const spans = sortBy(
    [...listLinkSpans(text), ...listMentionSpans(text, mentionedPeople)],
    ['start'],
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, segment } of spans) {
    if (start >= offset) {
      segments.push(
        { type: 'plain', text: text.slice(offset, start) },
        segment,
      );
      offset = end;
    }
  }
  segments.push({ type: 'plain', text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}
