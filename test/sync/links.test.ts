import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from '../../src/shared/links/splitLinks';

const listUrls = text => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.studio)', 'https://www.example.studio'],
  ['As on Example.com, please', 'https://Example.com'],
  ['example.co.uk', 'https://example.co.uk'],
  ['example.com/reel', 'https://example.com/reel'],
  ['example.be/Ab3', 'https://example.be/Ab3'],
  ['HTTP://EXAMPLE.COM', 'HTTP://EXAMPLE.COM'],
  ['https://example.com/Cut.mov', 'https://example.com/Cut.mov'],
])('%s links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'Fix the logo.It is too big',
  'fix the logo.it is too big',
  'Good cut.Net result: shorter',
  'Use v2.final',
  'Use Cut.mov, Logo.ai and stems.zip',
  'Cut.mov/Cut.mp4',
  /* eslint-disable no-script-url -- The input under test. */
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  /* eslint-enable no-script-url */
  'file:///notes.txt circletake://app/verify ftp://example.com',
  'jo@example.com',
])('%s has no link', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments of any text join to that text', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', '\n', 'https://example.com/', '?a=@Jo', '❤️'),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const text = parts.join('');
      const segments = splitLinks(text);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
