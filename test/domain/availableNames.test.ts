import { expect, test } from 'vitest';
import { assignAvailableNames } from '../../domain/names';

const assignNames = (type, names, takenKeys = []) =>
  assignAvailableNames(
    names.map(name => ({ type, name })),
    takenKeys,
  ).map(item => item.name);

test('items of one name are numbered in order, before the extension', () => {
  expect(assignNames('asset', ['Cut.mov', 'cut.mov', 'Cut.mov'])).toEqual([
    'Cut.mov',
    'cut (2).mov',
    'Cut (3).mov',
  ]);
});

test('a folder is numbered at the end of its name', () => {
  expect(assignNames('folder', ['Day.one'], ['day.one'])).toEqual([
    'Day.one (2)',
  ]);
});

test('a name at the length limit is shortened to fit its number', () => {
  const name = `${'x'.repeat(116)}.mov`;
  expect(assignNames('asset', [name], [name])).toEqual([
    `${'x'.repeat(112)} (2).mov`,
  ]);
});
