import { sortBy, uniq } from 'es-toolkit';
import { groupToMap } from '../../../domain/groupToMap';
import { sanitizeUploadName, splitExtension } from '../../../domain/names';
import type { Asset } from '../../../domain/schemas/assets';
import { simplifyTypography, toNameKey } from '../../../domain/text';
import { getVersionName } from '../../../domain/versions';
import type { LocalFile } from '../../shared/device/files';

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

function parseName(name: string): ParsedName {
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
  };
}

/** Oldest first, as far as the names say. Otherwise the order stays. */
export function sortByVersionName<Item>(
  items: Item[],
  getName: (item: Item) => string,
): Item[] {
  const entries = items.map(item => ({ item, ...parseName(getName(item)) }));
  return sortBy(entries, [
    ({ number, isFinal }) => number ?? (isFinal ? Infinity : 0),
    'isFinal',
  ]).map(({ item }) => item);
}

/** By name, then by upload time. */
export function sortAsVersions(assets: Asset[]): Asset[] {
  return sortByVersionName(sortBy(assets, ['versionCreatedAt']), asset =>
    getVersionName(asset, asset),
  );
}

function isLaterVersion(file: LocalFile, name: string, asset: Asset): boolean {
  const currentName = getVersionName(asset, asset);
  if (toNameKey(name) === toNameKey(currentName)) {
    return true;
  }
  const [next, current] = [parseName(name), parseName(currentName)];
  const isSameKind =
    file.mime.startsWith(`${asset.kind}/`) ||
    toNameKey(splitExtension(name).extension) ===
      toNameKey(splitExtension(currentName).extension);
  const isEarlier = next.number !== null && next.number < (current.number ?? 0);
  return isSameKind && next.words !== current.words && !isEarlier;
}

export interface VersionMatch {
  file: LocalFile;
  asset: Asset;
  isSameName: boolean;
}

/** The assets that have each of `titles`, latest first. */
function groupByTitle(
  assets: Asset[],
  titles: Set<string>,
): Map<string, Asset[]> {
  const entries = assets
    .flatMap(asset =>
      uniq([asset.name, getVersionName(asset, asset)]).map(name => ({
        asset,
        title: parseName(name).title,
      })),
    )
    .filter(({ title }) => title !== '' && titles.has(title));
  return new Map(
    [...groupToMap(entries, entry => entry.title)].map(([title, group]) => [
      title,
      sortAsVersions(group.map(entry => entry.asset)).reverse(),
    ]),
  );
}

/** Pairs each file with the asset that it has the name of, or that its name makes it a later version of. */
export function matchFilesToAssets(
  files: LocalFile[],
  assets: Asset[],
): VersionMatch[] {
  const uploads = files.map(file => {
    const name = sanitizeUploadName(file.name);
    return { file, name, title: parseName(name).title };
  });
  const assetsByNameKey = new Map(
    assets.map(asset => [toNameKey(asset.name), asset]),
  );
  const assetsByTitle = groupByTitle(
    assets,
    new Set(uploads.map(upload => upload.title)),
  );

  return uploads.flatMap(({ file, name, title }) => {
    const namesake = assetsByNameKey.get(toNameKey(name));
    const asset =
      namesake ??
      assetsByTitle
        .get(title)
        ?.find(candidate => isLaterVersion(file, name, candidate));
    return asset ? { file, asset, isSameName: asset === namesake } : [];
  });
}
