import { find as findLinks } from 'linkifyjs';
import { isWebUrl } from '../device/comments';

const EXPLICIT_ADDRESS = /^(https?:\/\/|www\.)/i;
const COMMON_HOST =
  /^[^/]+\.(com|org|net|edu|gov|io|tv|com?\.[a-z]{2})($|[/?#:])/i;
const COUNTRY_HOST_WITH_PATH = /^[^/]+\.[a-z]{2}\/./i;
const SENTENCE_START_IN_HOST = /^[^/]+\.[A-Z][a-z]+($|\/)/;

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Many words and file extensions are top-level domains, as in "logo.It", "v2.final" and "Cut.mov". */
function isIntendedAddress(text: string): boolean {
  const isBareAddress =
    (COMMON_HOST.test(text) || COUNTRY_HOST_WITH_PATH.test(text)) &&
    !SENTENCE_START_IN_HOST.test(text);
  return EXPLICIT_ADDRESS.test(text) || isBareAddress;
}

/** As for the host in "other-scheme://example.com", or a directory in a file path. */
function isInsidePath(text: string, index: number): boolean {
  return text.charAt(index - 1) === '/';
}

/** Splits `text` into plain text and web links. Joined, the segments equal `text`. */
export function splitLinks(text: string): TextSegment[] {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' }).filter(
    ({ href, value, start }) =>
      isWebUrl(href) && isIntendedAddress(value) && !isInsidePath(text, start),
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, href } of links) {
    segments.push(
      { text: text.slice(offset, start), url: null },
      { text: text.slice(start, end), url: href },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter(segment => segment.text !== '');
}
