import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findMentions,
  suggestMentions,
} from '../../../src/features/comments/audience/mentions';
import { splitCommentText } from '../../../src/features/comments/list/textSegments';

const PEOPLE = [
  { id: 'jo', displayName: 'Jo' },
  { id: 'ortiz', displayName: 'Jo Ortiz' },
  { id: 'zoe', displayName: 'Zoë Åberg' },
  { id: 'li', displayName: '李明' },
];

describe('links', () => {
  test.each([
    ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
    ['(www.example.com)', ['https://www.example.com']],
    ['example.com/reel', ['https://example.com/reel']],
    ['HTTP://EXAMPLE.COM', ['HTTP://EXAMPLE.COM']],
    ['https://example.com/Cut.mov', ['https://example.com/Cut.mov']],
    ['Use Cut.mov, Logo.ai and stems.zip', []],
    /* eslint-disable no-script-url -- The input under test. */
    ['javascript:alert(1)', []],
    ['javascript://example.com/%0Aalert(1)', []],
    /* eslint-enable no-script-url */
    ['file:///notes.txt circletake://app/verify ftp://example.com', []],
    ['jo@example.com', []],
  ])('%s links to %j', (text, expectedUrls) => {
    const links = splitCommentText(text, []).filter(
      ({ type }) => type === 'link',
    );
    expect(links.map(link => link.url)).toEqual(expectedUrls);
  });

  test('the segments of any text join to that text', () => {
    const part = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(
        '@Jo',
        '@Jo Ortiz',
        ' ',
        '\n',
        'https://example.com/',
        '?a=@Jo',
        '❤️',
      ),
    );
    fc.assert(
      fc.property(fc.array(part), parts => {
        const text = parts.join('');
        expect(
          splitCommentText(text, PEOPLE)
            .map(segment => segment.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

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
