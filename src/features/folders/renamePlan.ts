import { escapeRegExp } from 'es-toolkit';
import type { FolderPaths } from '../../../domain/folderPaths';
import { itemNameSchema, splitExtension } from '../../../domain/names';
import { findRenameConflicts } from '../../../domain/renameConflicts';
import { toNameKey } from '../../../domain/text';
import { i18n } from '../../i18n';
import type { LocatedItem } from './itemRecords';

const TOKEN_PATTERN = /[{｛]([^{}｛｝]*)[}｝]/g;
const FIRST_NUMBER_PATTERN = /^\d{1,9}$/;

/** The tokens that need only the item's name and position. */
export const BASIC_TOKENS = ['Name', 'Number'] as const;

export interface RenameOptions {
  mode: 'pattern' | 'replace';
  pattern: string;
  /** As typed: its leading zeros set the width of every number. */
  firstNumber: string;
  searchText: string;
  replacement: string;
}

export interface RenameToken {
  name: string;
  getValue(item: LocatedItem): string;
}

export interface RenameSource {
  /** In the order that numbers them. */
  items: LocatedItem[];
  /** Every child of the items' folders. */
  siblings: Pick<LocatedItem, 'parentId' | 'name'>[];
  tokens: RenameToken[];
  /** Set when the items span folders, where names can repeat. */
  folderPaths?: FolderPaths;
}

export interface PlannedRename extends LocatedItem {
  oldName: string;
  /** Why the item keeps its old name, in words for the user. */
  error: string | null;
}

function readFirstNumber({ firstNumber }: RenameOptions): string {
  return firstNumber.normalize('NFKC').trim();
}

/** The errors of the form's own inputs. */
export function validateRenameOptions(
  options: RenameOptions,
  tokenNames: string[],
): { pattern?: string; firstNumber?: string } {
  if (options.mode === 'replace') {
    return {};
  }
  const knownKeys = tokenNames.map(toNameKey);
  const unknownToken = [...options.pattern.matchAll(TOKEN_PATTERN)].find(
    ([, name = '']) => !knownKeys.includes(toNameKey(name)),
  );
  return {
    ...(unknownToken && {
      pattern: i18n.t('folders:rename.unknownToken', {
        name: unknownToken[1] ?? '',
      }),
    }),
    ...(!FIRST_NUMBER_PATTERN.test(readFirstNumber(options)) && {
      firstNumber: i18n.t('folders:rename.invalidNumber'),
    }),
  };
}

function buildName(
  item: LocatedItem,
  index: number,
  tokens: RenameToken[],
  options: RenameOptions,
): string {
  const { stem, extension } =
    item.type === 'asset'
      ? splitExtension(item.name)
      : { stem: item.name, extension: '' };
  const expandToken = (_match: string, name: string): string => {
    const key = toNameKey(name);
    if (key === 'number') {
      const digits = readFirstNumber(options);
      return String(Number(digits) + index).padStart(digits.length, '0');
    }
    const value =
      key === 'name'
        ? stem
        : tokens.find(token => toNameKey(token.name) === key)?.getValue(item);
    return (value ?? '').replaceAll('/', '-');
  };
  const replaceText = (): string =>
    options.searchText === ''
      ? stem
      : stem.replace(
          new RegExp(escapeRegExp(options.searchText.normalize('NFC')), 'gi'),
          () => options.replacement,
        );

  const newStem = (
    options.mode === 'pattern'
      ? options.pattern.replace(TOKEN_PATTERN, expandToken)
      : replaceText()
  ).trim();
  const needsExtension =
    newStem !== '' && !newStem.toLowerCase().endsWith(extension.toLowerCase());
  return newStem === stem.trim()
    ? item.name
    : newStem + (needsExtension ? extension : '');
}

/** Each item's new name. An asset keeps its extension. */
export function planRenames(
  { items, siblings, tokens }: RenameSource,
  options: RenameOptions,
): PlannedRename[] {
  const renames = items.map((item, index): PlannedRename => {
    const name = buildName(item, index, tokens, options);
    const { data, error } = itemNameSchema.safeParse(name);
    return {
      ...item,
      oldName: item.name,
      name: data ?? name,
      error: error?.issues[0]?.message ?? null,
    };
  });
  const conflictIds = findRenameConflicts(
    renames.filter(({ error }) => error === null),
    siblings,
  );
  const error = i18n.t('folders:rename.taken');
  return renames.map(rename =>
    conflictIds.has(rename.id) ? { ...rename, error } : rename,
  );
}

export function isApplicable({ name, oldName, error }: PlannedRename): boolean {
  return error === null && name !== oldName;
}
