import { expect, test } from 'vitest';
import {
  findMentions,
  listMentionedUserIds,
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

const NAMESAKES = [
  { id: 'first', displayName: 'Sam', detail: 'Member' },
  { id: 'second', displayName: 'sam', detail: 'Member' },
  { id: 'third', displayName: 'Sam', detail: 'Reviewer' },
  { id: 'other', displayName: 'Samira', detail: 'Member' },
];

test('suggestions tell apart only the people who have the same name', () => {
  const { people } = suggestMentions('@sa', 3, NAMESAKES);
  expect(people.map(({ hint }) => hint)).toEqual([
    'Member (1)',
    'Member (2)',
    'Reviewer',
    null,
  ]);
});

test.each([
  ['@Sam', ['second'], ['second']],
  ['@Sam', ['first', 'third'], ['third']],
  ['@Sam and @Sam', ['third', 'first'], ['third', 'first']],
  ['@Sam', [], ['first', 'second', 'third']],
  ['Sam', ['first'], []],
])('%s, after picking %j, mentions %j', (text, pickedUserIds, expectedIds) => {
  expect(listMentionedUserIds({ text, pickedUserIds }, NAMESAKES)).toEqual(
    expectedIds,
  );
});
