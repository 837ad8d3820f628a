import { splitExtension } from './names';

/** Per path segment, on every common file system. 120 Japanese characters take 360 bytes. */
const MAX_FILE_NAME_BYTES = 255;

export function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Truncates `stem` so that the result is within MAX_FILE_NAME_BYTES. */
export function joinFileName(stem: string, suffix: string): string {
  let remainingBytes = MAX_FILE_NAME_BYTES - countUtf8Bytes(suffix);
  let keptStem = '';
  for (const character of stem) {
    remainingBytes -= countUtf8Bytes(character);
    if (remainingBytes < 0) {
      // Windows rejects a name that ends in a space or a dot.
      return keptStem.replace(/[. ]+$/, '') + suffix;
    }
    keptStem += character;
  }
  return stem + suffix;
}

/** Keeps the extension. */
export function shortenFileName(name: string): string {
  const { stem, extension } = splitExtension(name);
  return joinFileName(stem, extension);
}

/** A name that is one valid path segment on Windows, macOS and Linux. */
export function toPortableName(name: string): string {
  return shortenFileName(
    name
      .replace(/[/\\:*?"<>|]/g, '_')
      .replace(/[. ]$/, '_')
      .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1_'),
  );
}
