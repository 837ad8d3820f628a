import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ManifestEntry } from './manifest';
import type { CaseEntry } from './values/cases';

const LIST_FILE_NAMES = ['manifest.json', 'cases.json'];

function listSearchTerms(entry: ManifestEntry | CaseEntry) {
  return 'check' in entry ? [entry.file, entry.check.type] : [entry.file];
}

/** The entries of both lists whose file name or check type matches `pattern`. */
export async function readEntries(directory: string, pattern: RegExp) {
  const lists: (ManifestEntry | CaseEntry)[][] = await Promise.all(
    LIST_FILE_NAMES.map(name => join(directory, name))
      .filter(existsSync)
      .map(async path => JSON.parse(await readFile(path, 'utf8'))),
  );
  const entries = lists
    .flat()
    .filter(entry => listSearchTerms(entry).some(term => pattern.test(term)));
  if (entries.length === 0) {
    throw new Error(
      `No entry of ${LIST_FILE_NAMES.join(' or ')} in ${directory} matches ${pattern}`,
    );
  }
  return entries;
}
