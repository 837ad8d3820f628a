import { expect, test } from 'vitest';
import {
  findMentions,
  suggestMentions,
} from '../../../src/features/comments/audience/mentions';

const PEOPLE = [
  { id: 'jo', displayName: 'Jo' },
  { id: 'ortiz', displayName: 'Jo Ortiz' },
  { id: 'zoe', displayName: 'Zoë Åberg' },
  { id: 'li', displayName: '李明' },
];

test.each([
  ['@Jo Ortiz, please look', ['ortiz']],
  ['@jo and (@zoë åberg)', ['jo', 'zoe']],
  ['请@李明看一下', ['li']],
  ['@Joanna', []],
  ['mail@Jo or example.com/@Jo', []],
])('%s mentions %j', (text, expectedIds) => {
  expect(findMentions(text, PEOPLE).map(({ userId }) => userId)).toEqual(
    expectedIds,
  );
});

test.each([
  ['Hi @', ['jo', 'ortiz', 'zoe', 'li']],
  ['Hi @abe', ['zoe']],
  ['Hi @Jo O', ['ortiz']],
  ['Hi @Jo Ortiz ', undefined],
  ['Meet @ ', undefined],
  ['mail@', undefined],
])('"%s" suggests %j', (text, expectedIds) => {
  const suggestions = suggestMentions(`${text} and more`, text.length, PEOPLE);
  expect(suggestions?.people.map(({ id }) => id)).toEqual(expectedIds);
});
