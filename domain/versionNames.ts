import { splitExtension } from './names';
import { simplifyTypography, toNameKey } from './text';

// The patterns read lower-case words and numbers, each with one space before and after it.
const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const YEAR = '20\\d\\d';
const SHORT_YEAR = '[23]\\d';
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DATE_FORMS = [
  `${YEAR} ?${MONTH} ?${DAY}`,
  `${YEAR} \\d\\d? \\d\\d?`,
  `\\d\\d? \\d\\d? (?:${YEAR}|${SHORT_YEAR})`,
  `(?:${DAY}${MONTH}|${MONTH}${DAY})(?:${YEAR}|${SHORT_YEAR})`,
  `${SHORT_YEAR}${MONTH}${DAY}`,
  `(?:\\d\\d? ?${MONTH_NAME}|${MONTH_NAME} ?\\d\\d?)(?: ?${YEAR})?`,
];
const DATE_PATTERN = new RegExp(` (?:${DATE_FORMS.join('|')})(?= )`, 'g');
const NUMBER_PATTERN =
  / (?:v|vers?|version|r|rev|revision|round|draft) ?(\d{1,3}(?:\.\d\d?)?)[a-z]?(?= )/g;
const STAGE_PATTERN =
  / (?:final(?: ?\d)?|latest|revised|updated|draft|wip)(?= )/g;
/** Cameras and screen recorders tell unrelated files apart by their date. */
const DEVICE_NAME_PATTERN =
  /^(?:img|vid|pxl|dji|dsc|screen ?(?:shot|recording)|whats ?app)\b/;

interface ParsedName {
  /** The name without its version marks. Empty if nothing identifies the work. */
  title: string;
  /** Equal for names that differ only in separators, case or extension. */
  words: string;
  number: number | null;
  isFinal: boolean;
  /** Whether it has a version number, a date, or a word such as "final". */
  hasVersionMark: boolean;
}

function splitWords(name: string): string {
  const spaced = simplifyTypography(splitExtension(name).stem)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([^a-z])(v\d)/gi, '$1 $2')
    .replace(
      /(v\d+\.\d\d?(?![\d.]))|[\s_.,()[\]-]+/gi,
      (_, decimalVersion) => decimalVersion ?? ' ',
    );
  return ` ${toNameKey(spaced)} `;
}

export function parseVersionName(name: string): ParsedName {
  const words = splitWords(name);
  const number = [...words.matchAll(NUMBER_PATTERN)].at(-1)?.[1];
  // A leading "Final" or "Draft" belongs to the title.
  const title = words
    .replace(NUMBER_PATTERN, '')
    .replace(DATE_PATTERN, '')
    .trimStart()
    .replace(STAGE_PATTERN, '');
  return {
    title: DEVICE_NAME_PATTERN.test(title)
      ? ''
      : title.replaceAll(/ (?!\d)/g, ''),
    words,
    number: number ? Number(number) : null,
    isFinal: /. final/.test(words),
    hasVersionMark: title !== words.trimStart(),
  };
}

/** The name that a version is shown under: the asset's, unless that names one version, as "Spot_v1.mov" does. */
export function chooseVersionTitle(
  assetName: string,
  versionName: string | null,
): string {
  return versionName && parseVersionName(assetName).hasVersionMark
    ? versionName
    : assetName;
}

export function hasVersionNumber(name: string, number: number): boolean {
  return parseVersionName(name).number === number;
}

/** "v2 of Spot.mov", or "Spot_v2.mov" alone. For mail. */
export function formatVersionTitle(title: string, number: number): string {
  return hasVersionNumber(title, number) ? title : `v${number} of ${title}`;
}
