import { escape } from 'es-toolkit';
import { XMLBuilder } from 'fast-xml-parser';

/** Characters that XML 1.0 cannot hold, even as references. */
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** The builder's own escaping leaves tabs and line breaks, which parsers read as spaces in attributes. */
export function escapeXmlText(text: string): string {
  return escape(text)
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/[\t\n\r]/g, character => `&#${character.charCodeAt(0)};`);
}

function escapeValue(_name: string, value: unknown): string {
  return escapeXmlText(String(value));
}

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: '$',
  suppressEmptyNode: true,
  // By default the value "true" is written as a bare attribute name, which is not XML.
  suppressBooleanAttributes: false,
  processEntities: false,
  tagValueProcessor: escapeValue,
  attributeValueProcessor: escapeValue,
});

/** Keys of `root` that start with `$` become attributes. */
export function writeXmlDocument(rootName: string, root: object): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<!DOCTYPE ${rootName}>`,
    builder.build({ [rootName]: root }),
  ].join('\n');
}
