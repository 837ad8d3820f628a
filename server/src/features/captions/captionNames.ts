import { splitExtension } from '../../../../domain/names';
import { toNameKey } from '../../../../domain/text';

const LANGUAGE_NAMES = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?$/;
// Many words, such as "new" and "alt", are the three-letter codes of rare languages.
const COMMON_LANGUAGE_PATTERN = /^([a-z]{2}|fil|yue)$/;
const VARIANT_NAMES = new Map([
  ['cc', 'CC'],
  ['sdh', 'SDH'],
  ['forced', 'forced'],
]);

interface CaptionName {
  /** The name keys that the file's video may have, with or without its extension. The best is first. */
  videoKeys: string[];
  language: string | null;
}

function findLanguageName(suffix: string): string | undefined {
  const tag = suffix.replaceAll('_', '-');
  return LANGUAGE_TAG_PATTERN.test(tag) &&
    COMMON_LANGUAGE_PATTERN.test(new Intl.Locale(tag).language ?? '')
    ? LANGUAGE_NAMES.of(tag)
    : undefined;
}

/** Parses `STEM[.LANGUAGE][.VARIANT].srt`. */
export function parseCaptionName(fileName: string): CaptionName {
  const parts = toNameKey(splitExtension(fileName).stem).split('.');
  const videoKeys = [parts.join('.')];
  const takeSuffix = (
    findName: (suffix: string) => string | undefined,
  ): string | undefined => {
    const name = parts.length > 1 ? findName(parts.at(-1) ?? '') : undefined;
    if (name) {
      parts.pop();
      videoKeys.push(parts.join('.'));
    }
    return name;
  };
  const variant = takeSuffix(suffix => VARIANT_NAMES.get(suffix));
  const language = takeSuffix(findLanguageName) ?? null;
  return {
    videoKeys,
    language: language && variant ? `${language} (${variant})` : language,
  };
}

export function listVideoKeys(videoName: string): string[] {
  return [videoName, splitExtension(videoName).stem].map(toNameKey);
}
