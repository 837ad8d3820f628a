import { expect, test } from 'vitest';
import { formatEmail } from '../../domain/emailDomain';
import { signInCodeSchema } from '../../domain/schemas/auth';
import { emailSchema } from '../../domain/schemas/common';

test.each([
  ['spaces and capitals', "\u00a0O'Brien@Example.com "],
  ['direction marks', "\u202ao'brien@example.com\u202c"],
  ['a curly apostrophe and a full-width sign', 'o’brien＠example.com'],
  ['parentheses', "Pat (o'brien@example.com)"],
  ['a trailing name', "o'brien@example.com (Pat)"],
  ['a link scheme', "mailto:o'brien@example.com"],
  ['a display name', "Pat O'Brien <o'brien@example.com>"],
])('reads an email address with %s', (_name, text) => {
  expect(emailSchema.parse(text)).toBe("o'brien@example.com");
});

test.each([
  'Jo@MÜLLER.example',
  'jo@mu\u0308ller。example',
  'jo@xn--mller-kva.example',
])('stores %s with the ASCII form of its domain', text => {
  expect(emailSchema.parse(text)).toBe('jo@xn--mller-kva.example');
});

test.each(['jo@müller.example', 'jo@пример.рф', 'jo@xn--0.example'])(
  'shows %s as it was typed',
  text => {
    expect(formatEmail(emailSchema.parse(text))).toBe(text);
  },
);

test('two email addresses are not read as one', () => {
  expect(
    emailSchema.safeParse('jo@example.com, Mika <mika@example.com>').success,
  ).toBe(false);
});

test.each([
  '012 349',
  '012–349',
  '\u200e012349\n',
  '０１２３４９',
  '٠١٢٣٤٩',
  '۰۱۲۳۴۹',
])('reads the sign-in code %j', text => {
  expect(signInCodeSchema.parse(text)).toBe('012349');
});
